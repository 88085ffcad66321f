import { useMemo } from 'react';

import { allLoaded, type Load } from '@/hooks/useLoad';
import { useRecords } from '@/hooks/useRecords';
import type { Shown } from '@/lib/sync/overlay';
import { inListOrder } from '@/shared/positions';
import type { Stop } from '@/shared/records/kinds/stops';

export type Visit = Shown<'stops'> & { place: Shown<'places'> };

export function orderOf(stop: Stop): number {
  return stop.order;
}

/** An event's stops in order, or with no event, the whole trip's. */
export function useItinerary(eventId: string | null): { visits: Visit[]; load: Load } {
  const { records: stops, load: stopsLoad } = useRecords('stops');
  const { byId: places, load: placesLoad } = useRecords('places');
  const visits = useMemo(
    () =>
      inListOrder(
        stops.filter((stop) => stop.eventId === eventId),
        orderOf,
      ).flatMap((stop) => {
        const place = places.get(stop.placeId);
        // The server removes a deleted place's stops, but the delete may still be on its way.
        return place && !place.deleted ? { ...stop, place } : [];
      }),
    [stops, places, eventId],
  );
  return { visits, load: allLoaded(stopsLoad, placesLoad) };
}
