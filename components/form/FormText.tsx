import type { ReactNode } from 'react';
import { type Control, Controller, type FieldPath, type FieldValues } from 'react-hook-form';

import { TextField, type TextFieldProps } from '@/components/ui/TextField';

interface Props<Draft extends FieldValues, Output> extends TextFieldProps {
  control: Control<Draft, unknown, Output>;
  name: FieldPath<Draft>;
  /** Holds null, and not empty text, while nothing is typed. */
  optional?: boolean;
}

export function FormText<Draft extends FieldValues, Output>({
  control,
  name,
  optional,
  ...props
}: Props<Draft, Output>): ReactNode {
  return (
    <Controller
      control={control}
      name={name}
      render={({ field: { ref, value, onChange, onBlur }, fieldState }) => (
        <TextField
          {...props}
          ref={ref}
          value={value ?? ''}
          error={fieldState.error?.message}
          onBlur={onBlur}
          onChangeText={(text) => onChange(optional && text === '' ? null : text)}
        />
      )}
    />
  );
}
