import { eq } from 'drizzle-orm';

import { memberships } from '@/server/db/schema/groups';
import type { Services } from '@/server/services';
import { isRefusal } from '@/shared/errors';
import type { Member } from '@/shared/members';

import { changeGroup, type GroupChange } from '../groups/group-change';

/** Runs `work` on each of a user's seats, removed ones too, under one group's lock at a time. */
export async function changeEachSeat(
  services: Services,
  userId: string,
  work: (change: GroupChange, seat: Member) => unknown,
): Promise<void> {
  const seats = await services.db.select().from(memberships).where(eq(memberships.userId, userId));
  for (const { groupId } of seats) {
    await changeGroup(services, groupId, async (change) => {
      const seat = change.members.find((member) => member.userId === userId);
      if (seat) await work(change, seat);
    }).catch((error: unknown) => {
      // The group may have been deleted meanwhile.
      if (!isRefusal(error, 'not_found')) throw error;
    });
  }
}
