import type { IconName } from '@/constants/icons';
import type { Shown } from '@/lib/sync/overlay';
import type { PlaceCategory } from '@/shared/records/kinds/places';

/** A saved place, or a search result that could become one. */
export interface Spot extends Pick<
  Shown<'places'>,
  'id' | 'name' | 'lat' | 'lng' | 'address' | 'category' | 'note' | 'pending'
> {
  unsaved?: 'town' | 'coordinates';
}

/** `series` is the index of its colour, on the map and in lists. */
export const CATEGORY_LOOKS: Record<PlaceCategory, { icon: IconName; series: number }> = {
  home: { icon: 'home-outline', series: 1 },
  food: { icon: 'restaurant-outline', series: 0 },
  meeting: { icon: 'people-outline', series: 4 },
  lodging: { icon: 'bed-outline', series: 3 },
  other: { icon: 'flag-outline', series: 7 },
};
