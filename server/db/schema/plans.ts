import { bigint, boolean, date, jsonb, numeric, pgTable, text, uuid } from 'drizzle-orm/pg-core';

import { instant } from './columns';
import { memberships } from './groups';
import { places } from './places';
import { envelope, envelopeWithFieldStamps, recordKeys, sameGroup } from './record-columns';

export const shoppingItems = pgTable(
  'shopping_items',
  {
    ...envelopeWithFieldStamps,
    name: text().notNull(),
    quantity: numeric({ mode: 'number' }).notNull(),
    unit: text(),
    position: bigint({ mode: 'number' }).notNull(),
    checked: boolean().notNull(),
    checkedBy: uuid(),
    checkedAt: instant(),
  },
  (table) => [...recordKeys(table), sameGroup(table, table.checkedBy, memberships)],
);

export const events = pgTable(
  'events',
  {
    ...envelope,
    title: text().notNull(),
    start: instant().notNull(),
    end: instant().notNull(),
    allDay: boolean().notNull(),
    placeId: uuid(),
    notes: text(),
  },
  (table) => [...recordKeys(table), sameGroup(table, table.placeId, places)],
);

export const stops = pgTable(
  'stops',
  {
    ...envelope,
    eventId: uuid(),
    placeId: uuid().notNull(),
    order: bigint({ mode: 'number' }).notNull(),
  },
  (table) => [
    ...recordKeys(table),
    sameGroup(table, table.eventId, events),
    sameGroup(table, table.placeId, places),
  ],
);

export const tasks = pgTable(
  'tasks',
  {
    ...envelopeWithFieldStamps,
    title: text().notNull(),
    assigneeId: uuid(),
    due: date(),
    done: boolean().notNull(),
    doneAt: instant(),
  },
  (table) => [...recordKeys(table), sameGroup(table, table.assigneeId, memberships)],
);

export const notes = pgTable(
  'notes',
  { ...envelope, title: text().notNull(), body: text().notNull() },
  (table) => recordKeys(table),
);

export const polls = pgTable(
  'polls',
  {
    ...envelope,
    question: text().notNull(),
    options: jsonb().notNull(),
    multi: boolean().notNull(),
    closesAt: instant(),
    status: text().notNull(),
  },
  (table) => recordKeys(table),
);

export const votes = pgTable(
  'votes',
  { ...envelope, pollId: uuid().notNull(), optionIds: jsonb().notNull() },
  (table) => [...recordKeys(table), sameGroup(table, table.pollId, polls)],
);
