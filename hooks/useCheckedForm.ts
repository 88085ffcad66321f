import {
  type DefaultValues,
  type FieldErrors,
  type FieldValues,
  get,
  set,
  useForm,
  type UseFormReturn,
} from 'react-hook-form';
import type { z } from 'zod';

import { describeIssue } from '@/lib/format/problems';
import { type FieldIssue, fieldIssues } from '@/shared/issues';

export type CheckedForm<Draft extends FieldValues, Output> = UseFormReturn<Draft, unknown, Output>;

/** A form checked by the schema that the server uses, or by one that pipes into it. */
export function useCheckedForm<Draft extends FieldValues, Output>(
  schema: z.ZodType<Output, Draft>,
  initial: NoInfer<Draft>,
  describe: (issue: FieldIssue, draft: Draft) => string = describeIssue,
): CheckedForm<Draft, Output> {
  return useForm<Draft, unknown, Output>({
    defaultValues: initial as DefaultValues<Draft>,
    resolver(draft) {
      const result = schema.safeParse(draft);
      if (result.success) return { values: result.data, errors: {} };
      const errors: FieldErrors<Draft> = {};
      for (const issue of fieldIssues(result.error)) {
        const path = issue.path || 'form';
        if (!get(errors, path))
          set(errors, path, { type: issue.code, message: describe(issue, draft) });
      }
      return { values: {}, errors };
    },
  });
}
