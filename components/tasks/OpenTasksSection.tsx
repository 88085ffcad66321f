import type { ReactNode } from 'react';

export function OpenTasksSection(): ReactNode {
  return null;
}
