import { sql } from 'drizzle-orm';
import {
  boolean,
  date,
  integer,
  json,
  jsonb,
  pgTable,
  primaryKey,
  index,
  text,
  uuid,
} from 'drizzle-orm/pg-core';

import type { ActivityEntry } from '@/shared/activity';

import { instant } from './columns';
import { memberships } from './groups';
import { envelope, listItem, memberListKeys, recordKeys, sameGroup } from './record-columns';

const cost = {
  kind: text().notNull(),
  title: text().notNull(),
  amountMinor: integer().notNull(),
  currency: text().notNull(),
  category: text().notNull(),
  splitMode: text().notNull(),
  foreign: jsonb(),
  note: text(),
};
const payer = { ...listItem, memberId: uuid().notNull(), paidMinor: integer().notNull() };
const share = { ...listItem, memberId: uuid().notNull(), value: integer().notNull() };

export const schedules = pgTable(
  'schedules',
  {
    ...envelope,
    ...cost,
    frequency: text().notNull(),
    startDate: date().notNull(),
    endDate: date(),
    timeZone: text().notNull(),
    postedThrough: date(),
    nextDate: date(),
    paused: boolean().notNull(),
  },
  (table) => [
    ...recordKeys(table),
    index()
      .on(table.nextDate)
      .where(sql`not deleted and not paused`),
  ],
);

export const schedulePayers = pgTable('schedule_payers', payer, (table) =>
  memberListKeys(table, schedules),
);

export const scheduleShares = pgTable('schedule_shares', share, (table) =>
  memberListKeys(table, schedules),
);

export const expenses = pgTable(
  'expenses',
  { ...envelope, ...cost, date: date().notNull(), scheduleId: uuid() },
  (table) => [...recordKeys(table), sameGroup(table, table.scheduleId, schedules)],
);

export const expensePayers = pgTable('expense_payers', payer, (table) =>
  memberListKeys(table, expenses),
);

export const expenseShares = pgTable(
  'expense_shares',
  { ...share, owedMinor: integer().notNull() },
  (table) => memberListKeys(table, expenses),
);

export const repayments = pgTable(
  'repayments',
  {
    ...envelope,
    fromId: uuid().notNull(),
    toId: uuid().notNull(),
    amountMinor: integer().notNull(),
    currency: text().notNull(),
    date: date().notNull(),
  },
  (table) => [
    ...recordKeys(table),
    sameGroup(table, table.fromId, memberships),
    sameGroup(table, table.toId, memberships),
  ],
);

export const activity = pgTable(
  'activity',
  {
    groupId: uuid().notNull(),
    revision: integer().notNull(),
    topic: text().$type<ActivityEntry['topic']>().notNull(),
    action: text().$type<ActivityEntry['action']>().notNull(),
    subjectId: uuid().notNull(),
    actorId: uuid().notNull(),
    at: instant().notNull(),
    before: json(),
    after: json(),
  },
  (table) => [
    primaryKey({ columns: [table.groupId, table.revision] }),
    index().on(table.subjectId),
    sameGroup(table, table.actorId, memberships),
  ],
);
