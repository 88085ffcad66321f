import type { ReactNode } from 'react';

export function PlaceField(_props: {
  label: string;
  value: string | null | undefined;
  onChange(placeId: string | null): void;
}): ReactNode {
  return null;
}
