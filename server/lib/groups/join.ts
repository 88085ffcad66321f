import { eq } from 'drizzle-orm';

import type { Database } from '@/server/db/connection';
import { invites } from '@/server/db/schema/groups';
import type { Services } from '@/server/services';
import { isRefusal, Refusal } from '@/shared/errors';
import type { MyGroup } from '@/shared/groups';
import { type InvitePreview, type JoinRequest, previewFor } from '@/shared/invites';
import { isActive } from '@/shared/members';

import { type Allowance, refundAttempt, spendAttempt } from '../attempts';
import { MINUTE_MS } from '../time';
import { getMyGroup } from './access';
import { changeGroup, type GroupChange } from './group-change';
import { requireRoomForGroup } from './group-limit';
import { claimGuest } from './guests';
import { addSeat, requireFreeSeat, updateSeat } from './seats';

/** Someone trying a code, and the network address that they try it from. */
export interface Invitee {
  userId: string;
  address: string;
}

export const WRONG_GUESSES = { perUser: 10, perAddress: 100, windowMs: 15 * MINUTE_MS };

async function groupIdOfCode(db: Database, code: string, now: string): Promise<string> {
  const [invite] = await db.select().from(invites).where(eq(invites.code, code));
  if (!invite) throw new Refusal('invite_unknown');
  if (invite.expiresAt <= now) throw new Refusal('invite_expired');
  return invite.groupId;
}

/** Only a code that no group has stays counted, since a whole trip may join from one Wi-Fi. */
async function countIfWrong(
  services: Services,
  allowance: Allowance,
  guess: () => Promise<string>,
): Promise<string> {
  let wrong = false;
  try {
    await spendAttempt(services, allowance);
    return await guess();
  } catch (error) {
    wrong = isRefusal(error, 'invite_unknown');
    throw error;
  } finally {
    if (!wrong) await refundAttempt(services, allowance);
  }
}

async function withInvitedGroup<Result>(
  services: Services,
  { userId, address }: Invitee,
  code: string,
  work: (change: GroupChange) => Promise<Result>,
): Promise<Result> {
  const { perUser, perAddress, windowMs } = WRONG_GUESSES;
  const byUser = { key: `join-user:${userId}`, limit: perUser, windowMs };
  const byAddress = { key: `join-address:${address}`, limit: perAddress, windowMs };
  const groupId = await countIfWrong(services, byUser, () =>
    countIfWrong(services, byAddress, () =>
      groupIdOfCode(services.db, code, services.now().toISOString()),
    ),
  );
  return changeGroup(services, groupId, async (change) => {
    // The code may have ended while this request waited for the lock.
    await groupIdOfCode(change.db, code, change.now);
    return work(change);
  });
}

export function previewInvite(
  services: Services,
  invitee: Invitee,
  code: string,
): Promise<InvitePreview> {
  return withInvitedGroup(services, invitee, code, async ({ group, members }) =>
    previewFor(invitee.userId, group, members),
  );
}

async function takeSeat(
  { settings }: Services,
  change: GroupChange,
  userId: string,
  guestId: string | null,
): Promise<void> {
  const seat = change.members.find((member) => member.userId === userId);
  if (seat && guestId && guestId !== seat.id) throw new Refusal('already_seated');
  if (seat && isActive(seat)) return;
  // A full group is named first, so that nobody buys premium for a group that has no room.
  if (!guestId || seat) requireFreeSeat(change);
  await requireRoomForGroup(change.db, settings, userId);
  if (seat) await updateSeat(change, seat.id, { status: 'active', removedAt: null });
  else if (guestId) await claimGuest(change, guestId, userId);
  else await addSeat(change, { userId });
}

export async function joinGroup(
  services: Services,
  invitee: Invitee,
  { code, guestId }: JoinRequest,
): Promise<MyGroup> {
  const groupId = await withInvitedGroup(services, invitee, code, async (change) => {
    await takeSeat(services, change, invitee.userId, guestId);
    return change.group.id;
  });
  return getMyGroup(services, invitee.userId, groupId);
}
