import { sql } from 'drizzle-orm';
import type { PoolClient } from 'pg';

import { type Database, drizzleOn } from '@/server/db/connection';
import { groupJson, listMembers } from '@/server/db/group-sql';
import { groups } from '@/server/db/schema/groups';
import { statement } from '@/server/db/statement';
import type { Services } from '@/server/services';
import { Refusal } from '@/shared/errors';
import { type Change, eventName, type EventPayload } from '@/shared/events';
import type { Group, Topic } from '@/shared/groups';
import { isActive, type MemberWithBalance } from '@/shared/members';

type LiveCounts = typeof groups.$inferSelect.liveCounts;

const lockGroup = statement<{ groupId: string }, { group: Group; liveCounts: LiveCounts }>(
  'groups.lock',
  sql`select ${groupJson} as "group", ${groups.liveCounts} as "liveCounts" from ${groups}
    where ${groups.id} = ${sql.placeholder('groupId')} for no key update`,
);

const storeRevision = statement<
  Pick<Group, 'id' | 'revision' | 'heads'> & { liveCounts: LiveCounts }
>(
  'groups.storeRevision',
  sql`update ${groups} set revision = ${sql.placeholder('revision')},
    heads = ${sql.placeholder('heads')}, live_counts = ${sql.placeholder('liveCounts')}
    where ${groups.id} = ${sql.placeholder('id')}`,
);

/** One transaction that holds a group's lock. Everything that changes a group goes through it. */
export class GroupChange {
  /** Who hears of the change. It starts as the active members, so someone being removed does too. */
  readonly audience: Set<string>;
  /** The latest event of each topic, which is enough to make a phone fetch all of it. */
  readonly events = new Map<Topic, { name: string; payload: EventPayload }>();
  readonly unanswered: Promise<unknown>[] = [];

  constructor(
    readonly connection: PoolClient,
    readonly group: Group,
    readonly liveCounts: LiveCounts,
    /** Every seat in join order. */
    readonly members: MemberWithBalance[],
    readonly now: string,
  ) {
    this.audience = new Set(members.filter(isActive).flatMap(({ userId }) => userId ?? []));
  }

  get db(): Database {
    return drizzleOn(this.connection);
  }

  /** Takes the next revision for one changed row, and queues its event for after the commit. */
  advance(topic: Topic, change: Change, id: string): number {
    const revision = ++this.group.revision;
    this.group.heads[topic] = revision;
    this.events.set(topic, {
      name: eventName(topic, change),
      payload: { groupId: this.group.id, id, revision },
    });
    return revision;
  }

  /** Lets a statement that is already sent share the commit's round trip. If it fails, all is undone. */
  withCommit(sent: Promise<unknown>): void {
    sent.catch(() => undefined);
    this.unanswered.push(sent);
  }
}

/**
 * Runs `work` under the group's lock, commits, then publishes what changed. `readFirst` is a
 * statement that runs under the lock and shares its round trip.
 */
export async function changeGroup<Result, Read = undefined>(
  { pool, bus, now }: Services,
  groupId: string,
  work: (change: GroupChange, read: Read | undefined) => Promise<Result>,
  readFirst?: (connection: PoolClient) => Promise<Read>,
): Promise<Result> {
  const connection = await pool.connect();
  try {
    const opened = Promise.all([
      connection.query('begin'),
      lockGroup(connection, { groupId }),
      listMembers(connection, groupId),
    ]);
    const read = readFirst?.(connection);
    read?.catch(() => undefined);
    const [, [locked], members] = await opened;
    if (!locked) throw new Refusal('not_found');

    const { group, liveCounts } = locked;
    const change = new GroupChange(connection, group, liveCounts, members, now().toISOString());
    const result = await work(change, await read);
    if (change.events.size > 0)
      change.withCommit(storeRevision(connection, { ...group, liveCounts }));
    await Promise.all([...change.unanswered, connection.query('commit')]);

    for (const event of change.events.values())
      bus.publish({ type: 'event', userIds: [...change.audience], ...event });
    return result;
  } catch (error) {
    // A connection too broken to roll back is dropped by the pool.
    await connection.query('rollback').catch(() => undefined);
    throw error;
  } finally {
    connection.release();
  }
}
