import type { ReactNode } from 'react';

export function AskedOfMeSection(): ReactNode {
  return null;
}
