import type { ReactNode } from 'react';

export function BalanceSection(): ReactNode {
  return null;
}
