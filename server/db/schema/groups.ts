import {
  bigint,
  boolean,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';

import { type DefaultSplit, type Group, GROUP_TYPES, type Tool } from '@/shared/groups';
import { MEMBER_STATUSES } from '@/shared/members';
import type { Kind } from '@/shared/records/kinds';

import { users } from './accounts';
import { instant } from './columns';

export const groups = pgTable('groups', {
  id: uuid().primaryKey(),
  name: text().notNull(),
  type: text({ enum: GROUP_TYPES }).notNull(),
  currency: text().notNull(),
  tools: jsonb().$type<Tool[]>().notNull(),
  ownerId: uuid()
    .notNull()
    .references(() => users.id),
  createdAt: instant().notNull(),
  defaultSplit: jsonb().$type<DefaultSplit>(),
  revision: integer().notNull().default(0),
  heads: jsonb().$type<Group['heads']>().notNull().default({}),
  liveCounts: jsonb().$type<Partial<Record<Kind, number>>>().notNull().default({}),
  epoch: uuid().notNull().defaultRandom(),
});

export const memberships = pgTable(
  'memberships',
  {
    groupId: uuid()
      .notNull()
      .references(() => groups.id, { onDelete: 'cascade' }),
    id: uuid().notNull().defaultRandom(),
    userId: uuid().references(() => users.id),
    guestName: text(),
    status: text({ enum: MEMBER_STATUSES }).notNull().default('active'),
    joinOrder: integer().notNull(),
    joinedAt: instant().notNull(),
    removedAt: instant(),
    excludeFromRequests: boolean().notNull().default(false),
    balanceMinor: bigint({ mode: 'number' }).notNull().default(0),
  },
  (table) => [
    primaryKey({ columns: [table.groupId, table.id] }),
    unique('memberships_one_seat_each').on(table.userId, table.groupId),
  ],
);

export const invites = pgTable('invites', {
  groupId: uuid()
    .primaryKey()
    .references(() => groups.id, { onDelete: 'cascade' }),
  code: text().notNull().unique(),
  expiresAt: instant().notNull(),
  createdBy: uuid().notNull(),
});

export const appliedWrites = pgTable(
  'applied_writes',
  {
    groupId: uuid()
      .notNull()
      .references(() => groups.id, { onDelete: 'cascade' }),
    writeId: uuid().notNull(),
    recordId: uuid().notNull(),
  },
  (table) => [primaryKey({ columns: [table.groupId, table.writeId] })],
);
