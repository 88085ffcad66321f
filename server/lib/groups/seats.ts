import { randomUUID } from 'node:crypto';

import { and, eq } from 'drizzle-orm';

import { listMembers } from '@/server/db/group-sql';
import { memberships } from '@/server/db/schema/groups';
import { Refusal } from '@/shared/errors';
import type { Change } from '@/shared/events';
import { LIMITS } from '@/shared/limits';
import { isActive, type Member } from '@/shared/members';

import type { GroupChange } from './group-change';

type SeatFields = Partial<typeof memberships.$inferInsert>;

export function findSeat(change: GroupChange, memberId: unknown): Member {
  const seat = change.members.find(({ id }) => id === memberId);
  if (!seat) throw new Refusal('not_found');
  return seat;
}

export function requireFreeSeat(change: GroupChange): void {
  if (change.members.filter(isActive).length >= LIMITS.peoplePerGroup) {
    throw new Refusal('group_full', { limit: LIMITS.peoplePerGroup });
  }
}

export async function announceSeat(
  change: GroupChange,
  kind: Change,
  memberId: string,
): Promise<Member> {
  change.members.splice(0, Infinity, ...(await listMembers(change.connection, change.group.id)));
  change.advance('members', kind, memberId);
  const seat = findSeat(change, memberId);
  if (seat.userId && isActive(seat)) change.audience.add(seat.userId);
  return seat;
}

export async function addSeat(
  change: GroupChange,
  holder: { userId: string } | { guestName: string },
  id: string = randomUUID(),
): Promise<Member> {
  requireFreeSeat(change);
  await change.db.insert(memberships).values({
    ...holder,
    id,
    groupId: change.group.id,
    joinOrder: change.members.length,
    joinedAt: change.now,
  });
  return announceSeat(change, 'created', id);
}

export async function updateSeat(
  change: GroupChange,
  memberId: string,
  fields: SeatFields,
): Promise<Member> {
  await change.db
    .update(memberships)
    .set(fields)
    .where(and(eq(memberships.groupId, change.group.id), eq(memberships.id, memberId)));
  return announceSeat(change, 'updated', memberId);
}

/** Keeps the seat and its records. */
export async function removeSeat(change: GroupChange, seat: Member): Promise<void> {
  if (!isActive(seat)) return;
  await updateSeat(change, seat.id, { status: 'removed', removedAt: change.now });
}
