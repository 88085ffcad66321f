import type { ReactNode } from 'react';

export function LinkedDocuments(_props: { eventId: string } | { expenseId: string }): ReactNode {
  return null;
}
