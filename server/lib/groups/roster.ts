import { LRUCache } from 'lru-cache';
import type { PoolClient } from 'pg';

import { listMembers } from '@/server/db/group-sql';
import type { Group } from '@/shared/groups';
import type { Member } from '@/shared/members';

const MOST_SEATS_KEPT = 20_000;

const rosters = new LRUCache<string, { version: string; members: Member[] }>({
  maxSize: MOST_SEATS_KEPT,
  sizeCalculation: ({ members }) => members.length,
});

/**
 * A locked group's seats, read again only when they have changed. Every change to a seat raises
 * the group's `members` head, so a copy that another process has outdated is never used.
 */
export async function rosterOf(connection: PoolClient, group: Group): Promise<Member[]> {
  const version = `${group.epoch}/${group.heads.members}`;
  let roster = rosters.get(group.id);
  if (roster?.version !== version) {
    roster = { version, members: await listMembers(connection, group.id) };
    rosters.set(group.id, roster);
  }
  return [...roster.members];
}
