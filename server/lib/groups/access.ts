import { sql } from 'drizzle-orm';

import { myGroupJson } from '@/server/db/group-sql';
import { sessions } from '@/server/db/schema/accounts';
import { groups, memberships } from '@/server/db/schema/groups';
import { statement } from '@/server/db/statement';
import type { Services } from '@/server/services';
import { Refusal } from '@/shared/errors';
import type { MyGroup } from '@/shared/groups';
import { isActive, type Member } from '@/shared/members';

import {
  type Caller,
  callerColumns,
  isLiveSession,
  type SessionLookup,
  sessionLookup,
} from '../accounts/sessions';
import { changeGroup, type GroupChange } from './group-change';

/** A signed-in caller, and a group in which they have an active seat. */
export interface Access extends Caller {
  group: MyGroup;
}

const activeSeats = sql`from ${memberships} join ${groups} on ${groups.id} = ${memberships.groupId}
  where ${memberships.status} = 'active'`;

const selectAccess = statement<
  SessionLookup & { groupId: string | null },
  Caller & { group: MyGroup | null }
>(
  'groups.access',
  sql`select ${callerColumns},
      (select ${myGroupJson} ${activeSeats} and ${memberships.userId} = ${sessions.userId}
        and ${memberships.groupId} = ${sql.placeholder('groupId')}) as "group"
    from ${sessions} where ${isLiveSession}`,
);

const selectMyGroups = statement<{ userId: string }, { group: MyGroup }>(
  'groups.mine',
  sql`select ${myGroupJson} as "group" ${activeSeats}
    and ${memberships.userId} = ${sql.placeholder('userId')} order by ${memberships.joinedAt}, ${groups.id}`,
);

/** Checks the token and the seat in one statement. Another's group looks like no group at all. */
export async function grantAccess(
  services: Services,
  token: string,
  groupId: string | null,
): Promise<Access> {
  const [row] = await selectAccess(services.pool, { ...sessionLookup(services, token), groupId });
  if (!row) throw new Refusal('signed_out');
  if (!row.group) throw new Refusal('not_found');
  return { ...row, group: row.group };
}

export async function listMyGroups({ pool }: Services, userId: string): Promise<MyGroup[]> {
  return (await selectMyGroups(pool, { userId })).map(({ group }) => group);
}

export async function getMyGroup(
  services: Services,
  userId: string,
  groupId: string,
): Promise<MyGroup> {
  const group = (await listMyGroups(services, userId)).find(({ id }) => id === groupId);
  if (!group) throw new Refusal('not_found');
  return group;
}

/** The caller's seat, checked again under the lock, since they may have just lost it. */
export function seatOf(change: GroupChange, userId: string): Member {
  const seat = change.members.find((member) => member.userId === userId && isActive(member));
  if (!seat) throw new Refusal('not_found');
  return seat;
}

export function requireOwner(actor: Member): void {
  if (actor.role !== 'owner') throw new Refusal('owner_only');
}

type Work<Result> = (change: GroupChange, actor: Member) => Promise<Result>;

export function changeAsMember<Result>(
  services: Services,
  access: Access,
  work: Work<Result>,
): Promise<Result> {
  return changeGroup(services, access.group.id, (change) =>
    work(change, seatOf(change, access.userId)),
  );
}

export function changeAsOwner<Result>(
  services: Services,
  access: Access,
  work: Work<Result>,
): Promise<Result> {
  return changeAsMember(services, access, (change, actor) => {
    requireOwner(actor);
    return work(change, actor);
  });
}
