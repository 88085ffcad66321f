import { z } from 'zod';

import { id, personName } from './fields';

export const MEMBER_ROLES = ['owner', 'member'] as const;
export const MEMBER_STATUSES = ['active', 'removed'] as const;

/** A seat in a group. Records point at seats, so a ledger outlives the accounts behind it. */
export interface Member {
  id: string;
  userId: string | null;
  displayName: string;
  avatarUrl: string | null;
  role: (typeof MEMBER_ROLES)[number];
  status: (typeof MEMBER_STATUSES)[number];
  joinOrder: number;
  joinedAt: string;
  removedAt: string | null;
  excludeFromRequests: boolean;
  /** The name the seat was added under. It stays when an account takes the seat over. */
  guestName: string | null;
}

export function isActive(member: Member): boolean {
  return member.status === 'active';
}

export function isGuest(member: Member): boolean {
  return member.userId === null && member.guestName !== null;
}

/** The seat of a deleted account. */
export function isFormer(member: Member): boolean {
  return member.userId === null && member.guestName === null;
}

/** A guest's seat that an account has taken over. */
export function isClaimed(member: Member): boolean {
  return member.userId !== null && member.guestName !== null;
}

export function canOwn(member: Member): member is Member & { userId: string } {
  return isActive(member) && member.userId !== null;
}

/** Who the group could pass to, in join order. While there is anyone, the owner cannot leave. */
export function possibleOwners<Seat extends Member>(members: readonly Seat[]): Seat[] {
  return members.filter((member) => canOwn(member) && member.role !== 'owner');
}

export const guestSchema = z.object({ displayName: personName });

/** A client that gives the `id` can send the request again without adding a second guest. */
export const newGuestSchema = guestSchema.extend({ id: id.optional() });
export type NewGuest = z.output<typeof newGuestSchema>;

export const memberEditSchema = guestSchema.extend({ excludeFromRequests: z.boolean() }).partial();
export type MemberEdit = z.output<typeof memberEditSchema>;

export const handOverSchema = z.object({ memberId: id });
