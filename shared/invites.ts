import { z } from 'zod';

import { id, optional, text } from './fields';
import type { Group } from './groups';
import { isActive, isGuest, type Member } from './members';

/** Letters and digits with no look-alikes. */
export const INVITE_ALPHABET = 'ABCDEFGHJKMNPQRSTUVWXYZ23456789';
export const INVITE_LENGTH = 6;
export const INVITE_LIFE_DAYS = 7;

export interface Invite {
  code: string;
  expiresAt: string;
}

const CODE_IN_LINK = /\/join\/(\w+)/i;
const LONGEST_INVITE_MESSAGE = 500;

export function inviteLink(linkUrl: string, code: string): string {
  return `${linkUrl}/join/${code}`;
}

export function codeInLink(pasted: string): string | undefined {
  return CODE_IN_LINK.exec(pasted)?.[1];
}

/** Reads a code in any letter case and with stray spaces, or out of a pasted link or message. */
export function readInviteCode(typed: string): string {
  return (codeInLink(typed) ?? typed).replace(/[\s-]/g, '').toUpperCase();
}

export const joinSchema = z.object({
  code: text(LONGEST_INVITE_MESSAGE).transform(readInviteCode),
  /** The guest whose seat the caller takes over. */
  guestId: optional(id),
});
export type JoinRequest = z.output<typeof joinSchema>;

/** What the holder of a code sees before joining. It has no money and no records. */
export interface InvitePreview extends Pick<Group, 'name' | 'type'> {
  ownerName: string;
  peopleCount: number;
  alreadyMember: boolean;
  /** Empty for someone who has had a seat, since they get their own back. */
  guests: Pick<Member, 'id' | 'displayName' | 'joinOrder'>[];
}

export function previewFor(
  userId: string,
  { name, type }: Group,
  members: readonly Member[],
): InvitePreview {
  const people = members.filter(isActive);
  const ownSeat = members.find((member) => member.userId === userId);
  const guests = ownSeat ? [] : people.filter(isGuest);
  return {
    name,
    type,
    ownerName: people.find(({ role }) => role === 'owner')?.displayName ?? '',
    peopleCount: people.length,
    alreadyMember: ownSeat !== undefined && isActive(ownSeat),
    guests: guests.map(({ id, displayName, joinOrder }) => ({ id, displayName, joinOrder })),
  };
}
