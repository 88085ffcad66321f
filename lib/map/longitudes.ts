import type { Position } from '@/shared/records/kinds/places';

/** The same meridian, on the copy of the world that lies nearest to `anchor`. */
export function nearLongitude(lng: number, anchor: number): number {
  return lng + Math.round((anchor - lng) / 360) * 360;
}

/** Lets longitudes run past 180°, so that each step takes the short way round the world. */
export function unbroken(path: readonly Position[]): Position[] {
  let last = path[0]?.lng ?? 0;
  return path.map(({ lat, lng }) => ({ lat, lng: (last = nearLongitude(lng, last)) }));
}
