import { randomInt } from 'node:crypto';

import { and, eq, gt } from 'drizzle-orm';

import { invites } from '@/server/db/schema/groups';
import { type Invite, INVITE_ALPHABET, INVITE_LENGTH, INVITE_LIFE_DAYS } from '@/shared/invites';
import type { Member } from '@/shared/members';

import { DAY_MS, instantAfter } from '../time';
import type { GroupChange } from './group-change';

const inviteColumns = { code: invites.code, expiresAt: invites.expiresAt };

function randomCode(): string {
  return Array.from(
    { length: INVITE_LENGTH },
    () => INVITE_ALPHABET[randomInt(INVITE_ALPHABET.length)],
  ).join('');
}

export async function endInvite({ db, group }: GroupChange): Promise<void> {
  await db.delete(invites).where(eq(invites.groupId, group.id));
}

export async function replaceInvite(change: GroupChange, actor: Member): Promise<Invite> {
  const { db, group, now } = change;
  await endInvite(change);
  const expiresAt = instantAfter(new Date(now), INVITE_LIFE_DAYS * DAY_MS);
  // Draws again if another group holds the code.
  for (;;) {
    const [invite] = await db
      .insert(invites)
      .values({ groupId: group.id, code: randomCode(), expiresAt, createdBy: actor.id })
      .onConflictDoNothing()
      .returning(inviteColumns);
    if (invite) return invite;
  }
}

export async function liveInvite(change: GroupChange, actor: Member): Promise<Invite> {
  const [live] = await change.db
    .select(inviteColumns)
    .from(invites)
    .where(and(eq(invites.groupId, change.group.id), gt(invites.expiresAt, change.now)));
  return live ?? replaceInvite(change, actor);
}
