import type { ReactNode } from 'react';

export function ExpenseNotices(): ReactNode {
  return null;
}
