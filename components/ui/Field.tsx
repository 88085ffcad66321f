import type { ReactNode } from 'react';

import { Column } from './Stack';
import { Text } from './Text';

export interface FieldProps {
  label: string;
  /** For a control whose purpose is plain from where it stands. Screen readers still get the label. */
  hideLabel?: boolean;
  hint?: string;
  error?: string;
}

export function FieldError({ message }: { message: string | undefined }): ReactNode {
  return message ? (
    <Text role="alert" aria-live="polite" variant="meta" color="error">
      {message}
    </Text>
  ) : null;
}

/** A label above a control, and its hint or error below. */
export function Field({
  label,
  hideLabel,
  hint,
  error,
  children,
}: FieldProps & { children: ReactNode }): ReactNode {
  return (
    <Column gap="small">
      {!hideLabel && <Text variant="label">{label}</Text>}
      {children}
      <FieldError message={error} />
      {hint && !error ? (
        <Text variant="meta" color="muted">
          {hint}
        </Text>
      ) : null}
    </Column>
  );
}
