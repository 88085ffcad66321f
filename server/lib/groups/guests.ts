import { activity } from '@/server/db/schema/money';
import { Refusal } from '@/shared/errors';
import { isActive, isClaimed, isGuest, type Member, type NewGuest } from '@/shared/members';

import type { GroupChange } from './group-change';
import { endInvite } from './invites';
import { addSeat, requireFreeSeat, updateSeat } from './seats';

/** Sending the same id again returns the seat that it made. */
export async function addGuest(change: GroupChange, guest: NewGuest): Promise<Member> {
  const made = change.members.find(({ id }) => id === guest.id);
  if (made?.guestName === null) throw new Refusal('not_a_guest');
  return made ?? addSeat(change, { guestName: guest.displayName }, guest.id);
}

/** Call straight after the seat has changed, since the entry shares that revision. */
async function recordActivity(
  { db, group, now }: GroupChange,
  entry: { action: 'claimed' | 'released'; subjectId: string; actorId: string },
): Promise<void> {
  await db
    .insert(activity)
    .values({ ...entry, groupId: group.id, revision: group.revision, topic: 'members', at: now });
}

/** Gives an account a guest's seat, with its history, its balance and its place in join order. */
export async function claimGuest(
  change: GroupChange,
  guestId: string,
  userId: string,
): Promise<void> {
  const guest = change.members.find(({ id }) => id === guestId);
  if (!guest || !isGuest(guest) || !isActive(guest)) throw new Refusal('guest_taken');
  await updateSeat(change, guestId, { userId });
  await recordActivity(change, { action: 'claimed', subjectId: guestId, actorId: guestId });
}

/** Puts the guest back, even if whoever took the seat has left since, and shuts that account out. */
export async function undoClaim(change: GroupChange, seat: Member, actor: Member): Promise<Member> {
  if (isGuest(seat)) return seat;
  if (!isClaimed(seat)) throw new Refusal('not_a_guest');
  if (seat.role === 'owner') throw new Refusal('hand_over_first');
  if (!isActive(seat)) requireFreeSeat(change);
  await endInvite(change);
  const guest = await updateSeat(change, seat.id, {
    userId: null,
    status: 'active',
    removedAt: null,
    excludeFromRequests: false,
  });
  await recordActivity(change, { action: 'released', subjectId: seat.id, actorId: actor.id });
  return guest;
}
