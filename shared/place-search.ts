import { ascending } from './order';
import type { Place } from './records/kinds/places';
import { fold, matcherFor } from './search';

/** The places whose name or address holds every word of the query, by name. */
export function searchPlaces<Found extends Pick<Place, 'name' | 'address'>>(
  places: readonly Found[],
  query: string,
): Found[] {
  const matches = matcherFor(query);
  return places
    .filter(({ name, address }) => matches(`${name} ${address ?? ''}`))
    .map((place) => ({ place, key: fold(place.name) }))
    .sort((a, b) => ascending(a.key, b.key))
    .map(({ place }) => place);
}
