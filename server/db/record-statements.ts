import { getTableColumns, type SQL, sql } from 'drizzle-orm';
import type { AnyPgColumn } from 'drizzle-orm/pg-core';

import { type Kind, KINDS } from '@/shared/records/kinds';
import type { AnyRecord } from '@/shared/records/next-version';

import {
  bareName,
  columnsFrom,
  type ColumnValue,
  commaList,
  fromJson,
  insertFrom,
  jsonObject,
  key,
} from './json-sql';
import { type ListTable, RECORD_TABLES } from './record-tables';
import { appliedWrites } from './schema/groups';
import { type Statement, statement } from './statement';

const groupId = sql.placeholder('groupId');
const id = sql.placeholder('id');

function itemColumns({ table }: ListTable): Record<string, AnyPgColumn> {
  const {
    groupId: _group,
    parentId: _parent,
    position: _position,
    ...columns
  } = getTableColumns(table);
  return columns;
}

/** One row of a kind's table, with its lists, as the API shows it. */
export function recordJson(kind: Kind): SQL {
  const { table, lists = {} } = RECORD_TABLES[kind];
  const listFields = Object.entries(lists).map(([name, list]): [string, SQL] => [
    name,
    sql`(select json_agg(${list.valuesOf ?? jsonObject(itemColumns(list))} order by ${list.table.position})
      from ${list.table}
      where ${list.table.groupId} = ${table.groupId} and ${list.table.parentId} = ${table.id})`,
  ]);
  return jsonObject({ ...getTableColumns(table), ...Object.fromEntries(listFields) });
}

function insertList(name: string, list: ListTable): SQL {
  const { table, valuesOf } = list;
  const item: ColumnValue[] = valuesOf
    ? [[valuesOf, fromJson(sql`item`, valuesOf)]]
    : columnsFrom(sql`item`, itemColumns(list));
  return insertFrom(
    table,
    [
      ...columnsFrom(sql`record`, { groupId: table.groupId, id: table.parentId }),
      [table.position, sql`place`],
      ...item,
    ],
    sql`input, jsonb_array_elements(record -> ${key(name)}) with ordinality as list(item, place)`,
  );
}

function upsertRecords(kind: Kind): SQL {
  const { table, lists = {} } = RECORD_TABLES[kind];
  const columns = getTableColumns(table);
  const steps = [
    sql`input as (select jsonb_array_elements(${sql.placeholder('json')}::jsonb) as record)`,
    ...Object.entries(lists).map(
      ([name, list]) => sql`${sql.identifier(name)} as (${insertList(name, list)})`,
    ),
  ];
  const updates = Object.values(columns).map(
    (column) => sql`${bareName(column)} = excluded.${bareName(column)}`,
  );
  return sql`with ${commaList(steps)} ${insertFrom(table, columnsFrom(sql`record`, columns), sql`input`)}
    on conflict (id, group_id) do update set ${commaList(updates)}`;
}

type RecordKey = { groupId: string; id: string };

interface RecordStatements {
  find: Statement<RecordKey, { record: AnyRecord }>;
  /** Claims a `writeId` and reads the record. `appliedTo` is set if the id was claimed before. */
  claimWrite: Statement<
    RecordKey & { writeId: string },
    { record: AnyRecord | null; appliedTo: string | null }
  >;
  /** Rows come as JSON text, to be passed on without parsing. */
  changedSince: Statement<
    { groupId: string; since: number; limit: number },
    { json: string; revision: number }
  >;
  clearLists: Statement<{ groupId: string; ids: string[] }>[];
  upsert: Statement<{ json: string }>;
}

function statementsFor(kind: Kind): RecordStatements {
  const { table, lists = {} } = RECORD_TABLES[kind];
  const writeId = sql.placeholder('writeId');
  const findOne = sql`select ${recordJson(kind)} as record from ${table}
    where ${table.groupId} = ${groupId} and ${table.id} = ${id}`;
  return {
    find: statement(`${kind}.find`, findOne),
    claimWrite: statement(
      `${kind}.claimWrite`,
      sql`with claim as (
          insert into ${appliedWrites} (group_id, write_id, record_id)
          values (${groupId}, ${writeId}, ${id}) on conflict do nothing returning 1)
        select (${findOne}) as record,
          (select ${appliedWrites.recordId} from ${appliedWrites}
            where not exists (select from claim)
            and ${appliedWrites.groupId} = ${groupId} and ${appliedWrites.writeId} = ${writeId}) as "appliedTo"`,
    ),
    changedSince: statement(
      `${kind}.changedSince`,
      sql`select ${recordJson(kind)}::text as json, ${table.revision} from ${table}
        where ${table.groupId} = ${groupId} and ${table.revision} > ${sql.placeholder('since')}
        order by ${table.revision} limit ${sql.placeholder('limit')}`,
    ),
    clearLists: Object.entries(lists).map(([name, { table: list }]) =>
      statement(
        `${kind}.clear.${name}`,
        sql`delete from ${list} where ${list.groupId} = ${groupId} and ${list.parentId} = any(${sql.placeholder('ids')})`,
      ),
    ),
    upsert: statement(`${kind}.upsert`, upsertRecords(kind)),
  };
}

export const RECORD_STATEMENTS = Object.fromEntries(
  KINDS.map((kind) => [kind, statementsFor(kind)]),
) as Record<Kind, RecordStatements>;
