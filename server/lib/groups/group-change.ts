import { sql } from 'drizzle-orm';
import type { Pool, PoolClient } from 'pg';

import { type Database, drizzleOn } from '@/server/db/connection';
import { groupJson } from '@/server/db/group-sql';
import { groups } from '@/server/db/schema/groups';
import { statement } from '@/server/db/statement';
import type { Services } from '@/server/services';
import { Refusal } from '@/shared/errors';
import { type Change, eventName, type EventPayload } from '@/shared/events';
import type { Group, Topic } from '@/shared/groups';
import { isActive, type Member } from '@/shared/members';

import { rosterOf } from './roster';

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
  readonly followUps: ((services: Services) => Promise<void>)[] = [];

  constructor(
    readonly connection: PoolClient,
    readonly group: Group,
    readonly liveCounts: LiveCounts,
    /** Every seat in join order. */
    readonly members: Member[],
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

  /** For what cannot be rolled back, such as removing a file. A failure is logged, not answered. */
  afterCommit(task: (services: Services) => Promise<void>): void {
    this.followUps.push(task);
  }
}

async function onConnection<Result>(
  pool: Pool,
  transaction: (connection: PoolClient) => Promise<Result>,
): Promise<Result> {
  const connection = await pool.connect();
  try {
    return await transaction(connection);
  } catch (error) {
    // A connection too broken to roll back is dropped by the pool.
    await connection.query('rollback').catch(() => undefined);
    throw error;
  } finally {
    connection.release();
  }
}

/**
 * Runs `work` under the group's lock, commits, then publishes what changed. `readFirst` is a
 * statement that runs under the lock and shares its round trip.
 */
export async function changeGroup<Result, Read = undefined>(
  services: Services,
  groupId: string,
  work: (change: GroupChange, read: Read | undefined) => Promise<Result>,
  readFirst?: (connection: PoolClient) => Promise<Read>,
): Promise<Result> {
  const { pool, bus, logger, now } = services;
  const [committed, result] = await onConnection(pool, async (connection) => {
    const opened = Promise.all([connection.query('begin'), lockGroup(connection, { groupId })]);
    const read = readFirst?.(connection);
    read?.catch(() => undefined);
    const [, [locked]] = await opened;
    if (!locked) throw new Refusal('not_found');

    const { group, liveCounts } = locked;
    const members = await rosterOf(connection, group);
    const change = new GroupChange(connection, group, liveCounts, members, now().toISOString());
    const outcome = await work(change, await read);
    if (change.events.size > 0)
      change.withCommit(storeRevision(connection, { ...group, liveCounts }));
    await Promise.all([...change.unanswered, connection.query('commit')]);
    return [change, outcome] as const;
  });

  const userIds = [...committed.audience];
  for (const event of committed.events.values()) bus.publish({ type: 'event', userIds, ...event });
  for (const followUp of committed.followUps) {
    await followUp(services).catch((error: unknown) => logger.error({ error }, 'follow-up failed'));
  }
  return result;
}
