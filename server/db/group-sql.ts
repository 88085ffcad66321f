import { getTableColumns, sql } from 'drizzle-orm';

import type { Member } from '@/shared/members';

import { jsonObject } from './json-sql';
import { users } from './schema/accounts';
import { groups, memberships } from './schema/groups';
import type { Connection } from './connection';
import { statement } from './statement';

const { liveCounts: _liveCounts, ...groupColumns } = getTableColumns(groups);
const { groupId: _groupId, balanceMinor: _balance, ...seatColumns } = getTableColumns(memberships);

export const groupJson = jsonObject(groupColumns);

/** A `MyGroup`, from a join of the group with the caller's seat. */
export const myGroupJson = jsonObject({
  ...groupColumns,
  memberId: memberships.id,
  balanceMinor: memberships.balanceMinor,
});

const memberJson = jsonObject({
  ...seatColumns,
  displayName: sql`coalesce(${users.displayName}, ${memberships.guestName}, 'Former member')`,
  avatarUrl: users.avatarUrl,
  role: sql`case when ${memberships.userId} = ${groups.ownerId} then 'owner' else 'member' end`,
});

const selectMembers = statement<{ groupId: string }, { member: Member }>(
  'members.list',
  sql`select ${memberJson} as member from ${memberships}
    join ${groups} on ${groups.id} = ${memberships.groupId}
    left join ${users} on ${users.id} = ${memberships.userId}
    where ${memberships.groupId} = ${sql.placeholder('groupId')}
    order by ${memberships.joinOrder}`,
);

/** Every seat in join order, removed ones too. */
export async function listMembers(connection: Connection, groupId: string): Promise<Member[]> {
  return (await selectMembers(connection, { groupId })).map(({ member }) => member);
}
