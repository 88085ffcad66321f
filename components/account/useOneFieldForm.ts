import type { Control, FieldPath, FieldValues } from 'react-hook-form';
import type { z } from 'zod';

import { useAction } from '@/hooks/useAction';
import { useCheckedForm } from '@/hooks/useCheckedForm';
import { describeError } from '@/lib/format/problems';

interface OneFieldForm<Draft extends FieldValues, Output> {
  /** Props for a `FormText`. */
  field: {
    control: Control<Draft, unknown, Output>;
    name: FieldPath<Draft>;
    onSubmitEditing(): void;
  };
  /** Props for a `Button`. */
  button: { busy: boolean; onPress(): void };
}

/** A form that waits for the server, and shows a failure under its only field. */
export function useOneFieldForm<Draft extends FieldValues, Output>(
  schema: z.ZodType<Output, Draft>,
  initial: NoInfer<Draft>,
  name: FieldPath<NoInfer<Draft>>,
  send: (output: Output) => Promise<void>,
): OneFieldForm<Draft, Output> {
  const { control, handleSubmit, setError } = useCheckedForm(schema, initial);
  const sending = useAction(send, (error) => setError(name, { message: describeError(error) }));
  const submit = (): void => void handleSubmit((output) => sending.run(output))();
  return {
    field: { control, name, onSubmitEditing: submit },
    button: { busy: sending.isRunning, onPress: submit },
  };
}
