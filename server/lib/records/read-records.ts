import { and, eq, type SQL, sql } from 'drizzle-orm';

import type { Connection, Database } from '@/server/db/connection';
import { RECORD_STATEMENTS, recordJson } from '@/server/db/record-statements';
import { RECORD_TABLES } from '@/server/db/record-tables';
import type { Group } from '@/shared/groups';
import { LIMITS } from '@/shared/limits';
import type { Kind, RecordOf } from '@/shared/records/kinds';
import type { AnyRecord } from '@/shared/records/next-version';

/** A record of this group, or its tombstone. */
export async function findRecord<K extends Kind>(
  connection: Connection,
  groupId: string,
  kind: K,
  id: string,
): Promise<(RecordOf<K> & AnyRecord) | undefined> {
  const [row] = await RECORD_STATEMENTS[kind].find(connection, { groupId, id });
  return row?.record as (RecordOf<K> & AnyRecord) | undefined;
}

/** This group's live records that meet a condition, in revision order. */
export async function selectRecords<K extends Kind>(
  db: Database,
  groupId: string,
  kind: K,
  condition?: SQL,
): Promise<RecordOf<K>[]> {
  const { table } = RECORD_TABLES[kind];
  const { rows } = await db.execute<{ record: RecordOf<K> }>(
    sql`select ${recordJson(kind)} as record from ${table}
      where ${and(eq(table.groupId, groupId), eq(table.deleted, false), condition)} order by ${table.revision}`,
  );
  return rows.map(({ record }) => record);
}

/** A `RecordPage` as JSON text. The rows pass through unparsed, which keeps a first download cheap. */
export async function readPage(
  connection: Connection,
  group: Group,
  kind: Kind,
  since: number,
): Promise<string> {
  const limit = LIMITS.recordsPerPage;
  const isCurrent = since >= (group.heads[kind] ?? 0);
  const rows = isCurrent
    ? []
    : await RECORD_STATEMENTS[kind].changedSince(connection, { groupId: group.id, since, limit });
  const items = rows.map(({ json }) => json).join(',');
  const revision = rows.at(-1)?.revision ?? since;
  return `{"items":[${items}],"revision":${revision},"more":${rows.length === limit},"epoch":"${group.epoch}"}`;
}
