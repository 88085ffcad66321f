import type { ReactNode } from 'react';

export function EventPlaces(_props: { eventId: string; placeId: string | null }): ReactNode {
  return null;
}
