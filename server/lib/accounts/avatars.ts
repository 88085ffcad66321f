import { randomUUID } from 'node:crypto';
import path from 'node:path/posix';

import { and, eq, inArray } from 'drizzle-orm';

import type { Database } from '@/server/db/connection';
import { users } from '@/server/db/schema/accounts';
import { memberships } from '@/server/db/schema/groups';
import type { Settings } from '@/server/settings';
import { Refusal } from '@/shared/errors';
import { bytesIn } from '@/shared/limits';

import { judgeType, type Upload } from '../files/receive-upload';
import { keepUpload, removeStored } from '../files/stored-files';

export const AVATAR_BYTES = bytesIn(2);

function storedName(avatarUrl: string): string {
  return `avatars/${path.basename(avatarUrl)}`;
}

/** Returns the picture's address. Each gets a new one, so phones may keep it for good. */
export async function storeAvatar(
  settings: Settings,
  userId: string,
  upload: Upload,
): Promise<string> {
  const mime = await judgeType(upload, ['image/jpeg', 'image/png']);
  const avatarUrl = `/api/users/${userId}/avatar/${randomUUID()}.${path.basename(mime)}`;
  await keepUpload(settings, upload, storedName(avatarUrl));
  return avatarUrl;
}

export async function removeAvatar(settings: Settings, avatarUrl: string | null): Promise<void> {
  if (avatarUrl) await removeStored(settings, storedName(avatarUrl));
}

async function shareAGroup(db: Database, userIds: [string, string]): Promise<boolean> {
  const seats = await db
    .select({ groupId: memberships.groupId })
    .from(memberships)
    .where(and(inArray(memberships.userId, userIds), eq(memberships.status, 'active')));
  return new Set(seats.map(({ groupId }) => groupId)).size < seats.length;
}

/** To anyone who shares no group with its owner, a picture does not exist. */
export async function findAvatar(
  db: Database,
  viewerId: string,
  ownerId: string,
  fileName: unknown,
): Promise<{ name: string; mime: string }> {
  const [owner] = await db.select().from(users).where(eq(users.id, ownerId));
  const avatarUrl = owner?.avatarUrl;
  if (!avatarUrl || path.basename(avatarUrl) !== fileName) throw new Refusal('not_found');
  if (viewerId !== ownerId && !(await shareAGroup(db, [viewerId, ownerId])))
    throw new Refusal('not_found');
  return { name: storedName(avatarUrl), mime: `image/${path.extname(avatarUrl).slice(1)}` };
}
