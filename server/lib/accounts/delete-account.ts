import { eq } from 'drizzle-orm';

import { mailedCodes, users } from '@/server/db/schema/accounts';
import { memberships } from '@/server/db/schema/groups';
import type { Services } from '@/server/services';
import { Refusal } from '@/shared/errors';
import { type Member, possibleOwners } from '@/shared/members';
import type { User } from '@/shared/users';

import type { GroupChange } from '../groups/group-change';
import { deleteGroup } from '../groups/lifecycle';
import { handOver } from '../groups/members';
import { updateSeat } from '../groups/seats';
import { removeAvatar } from './avatars';
import { changeEachSeat } from './own-seats';
import { queueRevocations, type Revocation, sendRevocations } from './revocations';

/** Leaves a nameless seat that keeps its records and its balance. */
async function vacate(change: GroupChange, seat: Member): Promise<void> {
  if (seat.role === 'owner') {
    const [heir] = possibleOwners(change.members);
    if (!heir) return deleteGroup(change);
    await handOver(change, heir.id);
  }
  await updateSeat(change, seat.id, {
    userId: null,
    guestName: null,
    status: 'removed',
    removedAt: seat.removedAt ?? change.now,
  });
}

/** Null if the user has a seat, having joined a group from another device just now. */
function eraseUser(
  { db, now }: Services,
  userId: string,
): Promise<{ user: User; revocations: Revocation[] } | null> {
  return db.transaction(async (transaction) => {
    const [user] = await transaction.select().from(users).where(eq(users.id, userId)).for('update');
    if (!user) throw new Refusal('signed_out');
    if (await transaction.$count(memberships, eq(memberships.userId, userId))) return null;
    const revocations = await queueRevocations(transaction, userId, now());
    if (user.email) await transaction.delete(mailedCodes).where(eq(mailedCodes.email, user.email));
    await transaction.delete(users).where(eq(users.id, userId));
    return { user, revocations };
  });
}

/** The account itself goes last, so a deletion that is cut short can be asked for again. */
export async function deleteAccount(services: Services, userId: string): Promise<void> {
  await changeEachSeat(services, userId, vacate);
  const erased = await eraseUser(services, userId);
  if (!erased) return deleteAccount(services, userId);
  services.bus.publish({ type: 'signedOut', userId });
  await removeAvatar(services.settings, erased.user.avatarUrl);
  await sendRevocations(services, erased.revocations);
}
