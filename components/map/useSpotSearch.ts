import { useQuery } from '@tanstack/react-query';
import { useDeferredValue, useEffect, useMemo, useState } from 'react';

import { useGroup } from '@/context/GroupContext';
import { useAccount } from '@/context/SessionContext';
import { lazyHook } from '@/hooks/useLazy';
import type { Load } from '@/hooks/useLoad';
import { useRecords } from '@/hooks/useRecords';
import { loadTowns } from '@/lib/map/bundled';
import { formatCoordinates, readCoordinates } from '@/lib/map/coordinates';
import { searchTowns, type Town } from '@/lib/map/towns';
import { title } from '@/shared/fields';
import { searchPlaces } from '@/shared/place-search';
import type { Place, Position } from '@/shared/records/kinds/places';

import type { Spot } from './spot';

const TYPING_PAUSE_MS = 300;

const useTowns = lazyHook(loadTowns);

function unsavedSpot(
  unsaved: Spot['unsaved'],
  { lat, lng }: Position,
  name: string,
  address: string | null = null,
): Spot {
  return {
    id: `${name} ${lat} ${lng}`,
    name,
    address,
    lat,
    lng,
    category: 'other',
    note: null,
    unsaved,
  };
}

function findSpots(query: string, places: Spot[], towns: Town[] = []): Spot[] {
  const position = readCoordinates(query);
  if (position) return [unsavedSpot('coordinates', position, formatCoordinates(position))];
  return [
    ...searchPlaces(places, query),
    ...searchTowns(towns, query).map((town) => unsavedSpot('town', town, town.name, town.region)),
  ];
}

/** The server's matches, once typing pauses. Coordinates may be my own, so they are never sent. */
function useServerMatches(query: string): Place[] | undefined {
  const { api } = useAccount().replica;
  const groupId = useGroup().group.id;
  const [q, setQ] = useState('');
  useEffect(() => {
    const timer = setTimeout(() => setQ(query), TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [query]);
  return useQuery({
    queryKey: ['map', 'search', groupId, q],
    queryFn: () => api.get<{ items: Place[] }>(`/groups/${groupId}/places/search`, { q }),
    enabled: title.safeParse(q).success && !readCoordinates(q),
    gcTime: 0,
  }).data?.items;
}

/** Saved places, then towns, or the spot that pasted coordinates name. No query gives every saved place. */
export function useSpotSearch(typed: string): { spots: Spot[]; load: Load; townsMissing: boolean } {
  const query = useDeferredValue(typed.trim());
  const { records, byId, load } = useRecords('places');
  const fromServer = useServerMatches(query);
  const { part: towns, load: townsLoad } = useTowns();

  const spots = useMemo(() => {
    // The phone's copy answers at once and knows my pending edits. The server adds what it lacks.
    const notYetHere = fromServer?.filter(({ id }) => !byId.has(id)) ?? [];
    return findSpots(query, [...records, ...notYetHere], towns);
  }, [query, records, byId, fromServer, towns]);

  const lacksTowns = query !== '' && !towns;
  const awaitsTowns = lacksTowns && townsLoad.status === 'loading';
  const loadIfEmpty = awaitsTowns ? townsLoad : load;
  return {
    spots,
    load: spots.length > 0 ? { status: 'ready' } : loadIfEmpty,
    townsMissing: lacksTowns && !awaitsTowns,
  };
}
