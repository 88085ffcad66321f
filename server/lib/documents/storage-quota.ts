import { and, eq, sum } from 'drizzle-orm';

import type { Database } from '@/server/db/connection';
import { documents } from '@/server/db/schema/documents';
import { memberships } from '@/server/db/schema/groups';
import type { Settings } from '@/server/settings';
import { Refusal } from '@/shared/errors';
import { bytesIn } from '@/shared/limits';

import { lockUser } from '../accounts/users';

/** The bytes of every live document that this user uploaded, in any group. */
export async function storageUsedBy(db: Database, userId: string): Promise<number> {
  const [row] = await db
    .select({ bytes: sum(documents.sizeBytes) })
    .from(documents)
    .innerJoin(
      memberships,
      and(eq(memberships.groupId, documents.groupId), eq(memberships.id, documents.uploadedBy)),
    )
    .where(and(eq(memberships.userId, userId), eq(documents.deleted, false)));
  return Number(row?.bytes ?? 0);
}

/** Call in the transaction that stores the document, so simultaneous uploads cannot pass the limit. */
export async function requireRoomForFile(
  transaction: Database,
  settings: Settings,
  userId: string,
  sizeBytes: number,
): Promise<void> {
  const { premium } = await lockUser(transaction, userId);
  const limitMb = settings.FREE_STORAGE_MB;
  if (!premium && (await storageUsedBy(transaction, userId)) + sizeBytes > bytesIn(limitMb))
    throw new Refusal('storage_limit', { limitMb });
}
