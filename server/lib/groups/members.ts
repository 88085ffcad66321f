import { Refusal } from '@/shared/errors';
import {
  canOwn,
  isActive,
  isGuest,
  type Member,
  type MemberEdit,
  possibleOwners,
} from '@/shared/members';

import type { GroupChange } from './group-change';
import { endInvite } from './invites';
import { deleteGroup, updateGroup } from './lifecycle';
import { announceSeat, removeSeat, updateSeat } from './seats';

export function editMember(change: GroupChange, seat: Member, edit: MemberEdit): Promise<Member> {
  // An account's name is its holder's to change.
  if (edit.displayName && !isGuest(seat)) throw new Refusal('not_a_guest');
  return updateSeat(change, seat.id, {
    guestName: edit.displayName ?? seat.guestName,
    excludeFromRequests: edit.excludeFromRequests ?? seat.excludeFromRequests,
  });
}

/** The invite ends too, or they could walk straight back in. */
export async function removeMember(change: GroupChange, seat: Member): Promise<void> {
  if (!isActive(seat)) return;
  await endInvite(change);
  await removeSeat(change, seat);
}

/** When the last account leaves, nobody could open the group again, so it is deleted. */
export function leaveGroup(change: GroupChange, seat: Member): Promise<void> {
  if (seat.role !== 'owner') return removeSeat(change, seat);
  if (possibleOwners(change.members).length > 0) throw new Refusal('hand_over_first');
  return deleteGroup(change);
}

export async function handOver(change: GroupChange, memberId: string): Promise<void> {
  const seat = change.members.find(({ id }) => id === memberId);
  if (!seat) throw new Refusal('unknown_member');
  if (!canOwn(seat)) throw new Refusal('owner_needs_account');
  await updateGroup(change, { ownerId: seat.userId });
  await announceSeat(change, 'updated', seat.id);
}
