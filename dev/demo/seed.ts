import type { MyGroup } from '@/shared/groups';

import { signInCast } from './cast';
import { seedCouple } from './couple';
import { seedFlat } from './flat';
import { seedTrip } from './trip';

/** Adds a flat, a couple and a trip, unless any of their people is in a group already. */
export async function seedDemo(serverUrl: string): Promise<void> {
  const cast = await signInCast(serverUrl);
  const lists = await Promise.all(
    Object.values(cast).map(({ api }) => api.get<{ items: MyGroup[] }>('/groups')),
  );
  if (lists.some(({ items }) => items.length > 0)) return;
  for (const seed of [seedFlat, seedCouple, seedTrip]) await seed(cast);
}
