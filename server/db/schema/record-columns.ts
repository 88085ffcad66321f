import { getTableName, isNotNull } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import {
  type AnyPgColumn,
  boolean,
  foreignKey,
  type ForeignKeyBuilder,
  integer,
  jsonb,
  type PgTableExtraConfigValue,
  primaryKey,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';

import { instant } from './columns';
import { memberships } from './groups';

type Columns<Name extends string> = Record<Name, AnyPgColumn>;

export const envelope = {
  groupId: uuid().notNull(),
  id: uuid().notNull(),
  revision: integer().notNull(),
  createdRevision: integer().notNull(),
  createdAt: instant().notNull(),
  createdBy: uuid().notNull(),
  updatedAt: instant().notNull(),
  updatedBy: uuid().notNull(),
  deleted: boolean().notNull(),
};

export const envelopeWithFieldStamps = { ...envelope, fieldStamps: jsonb().notNull() };

/** The columns of a table that holds one of a record's lists, such as an expense's shares. */
export const listItem = {
  groupId: uuid().notNull(),
  parentId: uuid().notNull(),
  position: integer().notNull(),
};

/**
 * A reference that includes the group, so no row can point into another group. It cascades
 * because rows only ever go when their whole group does.
 */
export function sameGroup(
  table: Columns<'groupId'>,
  column: AnyPgColumn,
  target: Columns<'groupId' | 'id'>,
): ForeignKeyBuilder {
  return foreignKey({
    name: `${getTableName(column.table)}_${toSnakeCase(column.name)}_fk`,
    columns: [table.groupId, column],
    foreignColumns: [target.groupId, target.id],
  }).onDelete('cascade');
}

export function recordKeys(
  table: Columns<'groupId' | 'id' | 'revision' | 'createdBy' | 'updatedBy'>,
): PgTableExtraConfigValue[] {
  return [
    primaryKey({ columns: [table.groupId, table.id] }),
    // The condition always holds. It keeps the planner from reading a whole group through this
    // index to find one id, which looks just as cheap while groups are small.
    uniqueIndex().on(table.groupId, table.revision).where(isNotNull(table.revision)),
    sameGroup(table, table.createdBy, memberships),
    sameGroup(table, table.updatedBy, memberships),
  ];
}

export function memberListKeys(
  table: Columns<'groupId' | 'parentId' | 'position' | 'memberId'>,
  parent: Columns<'groupId' | 'id'>,
): PgTableExtraConfigValue[] {
  return [
    primaryKey({ columns: [table.groupId, table.parentId, table.position] }),
    sameGroup(table, table.parentId, parent),
    sameGroup(table, table.memberId, memberships),
  ];
}
