import { and, eq, inArray } from 'drizzle-orm';

import type { Database } from '@/server/db/connection';
import { places } from '@/server/db/schema/places';
import { searchPlaces } from '@/shared/place-search';
import type { Place } from '@/shared/records/kinds/places';

import { selectRecords } from './records/read-records';

const MOST_RESULTS = 50;

/** Matches with the app's own code and not in SQL, so a search finds the same with no signal. */
export async function findPlaces(db: Database, groupId: string, query: string): Promise<Place[]> {
  const candidates = await db
    .select({ id: places.id, name: places.name, address: places.address })
    .from(places)
    .where(and(eq(places.groupId, groupId), eq(places.deleted, false)));
  const ids = searchPlaces(candidates, query)
    .slice(0, MOST_RESULTS)
    .map(({ id }) => id);
  return searchPlaces(await selectRecords(db, groupId, 'places', inArray(places.id, ids)), query);
}
