import type { ReactNode } from 'react';

export function NextEventSection(): ReactNode {
  return null;
}
