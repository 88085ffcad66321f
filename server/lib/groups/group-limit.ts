import { and, eq } from 'drizzle-orm';

import type { Database } from '@/server/db/connection';
import { memberships } from '@/server/db/schema/groups';
import type { Settings } from '@/server/settings';
import { Refusal } from '@/shared/errors';

import { lockUser } from '../accounts/users';

export async function countGroupsOf(db: Database, userId: string): Promise<number> {
  return db.$count(
    memberships,
    and(eq(memberships.userId, userId), eq(memberships.status, 'active')),
  );
}

/** Call in the transaction that adds the seat, so simultaneous requests cannot pass the limit. */
export async function requireRoomForGroup(
  transaction: Database,
  settings: Settings,
  userId: string,
): Promise<void> {
  const { premium } = await lockUser(transaction, userId);
  const limit = settings.FREE_GROUP_LIMIT;
  if (!premium && (await countGroupsOf(transaction, userId)) >= limit)
    throw new Refusal('group_limit', { limit });
}
