import { eq } from 'drizzle-orm';

import type { Database } from '@/server/db/connection';
import { invites } from '@/server/db/schema/groups';
import type { Services } from '@/server/services';
import { Refusal } from '@/shared/errors';
import type { MyGroup } from '@/shared/groups';
import { isActive } from '@/shared/members';

import { getMyGroup } from './access';
import { changeGroup } from './group-change';
import { requireRoomForGroup } from './group-limit';
import { addSeat, requireFreeSeat, updateSeat } from './seats';

async function groupIdOfCode(db: Database, code: string, now: string): Promise<string> {
  const [invite] = await db.select().from(invites).where(eq(invites.code, code));
  if (!invite) throw new Refusal('invite_unknown');
  if (invite.expiresAt <= now) throw new Refusal('invite_expired');
  return invite.groupId;
}

export async function joinGroup(
  services: Services,
  userId: string,
  code: string,
): Promise<MyGroup> {
  const groupId = await groupIdOfCode(services.db, code, services.now().toISOString());
  await changeGroup(services, groupId, async (change) => {
    // The code may have ended while this request waited for the lock.
    await groupIdOfCode(change.db, code, change.now);
    const seat = change.members.find((member) => member.userId === userId);
    if (seat && isActive(seat)) return;
    await requireRoomForGroup(change.db, services.settings, userId);
    requireFreeSeat(change);
    if (seat) await updateSeat(change, seat.id, { status: 'active', removedAt: null });
    else await addSeat(change, { userId });
  });
  return getMyGroup(services, userId, groupId);
}
