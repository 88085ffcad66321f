import { index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';

import { memberships } from './groups';
import { expenses } from './money';
import { events } from './plans';
import { envelope, listItem, memberListKeys, recordKeys, sameGroup } from './record-columns';

export const documents = pgTable(
  'documents',
  {
    ...envelope,
    title: text().notNull(),
    kind: text().notNull(),
    eventId: uuid(),
    expenseId: uuid(),
    fileRef: text().notNull(),
    mime: text().notNull(),
    sizeBytes: integer().notNull(),
    uploadedBy: uuid().notNull(),
  },
  (table) => [
    ...recordKeys(table),
    index().on(table.expenseId),
    sameGroup(table, table.eventId, events),
    sameGroup(table, table.expenseId, expenses),
    sameGroup(table, table.uploadedBy, memberships),
  ],
);

export const documentRequests = pgTable(
  'document_requests',
  { ...envelope, title: text().notNull() },
  (table) => recordKeys(table),
);

export const askedMembers = pgTable(
  'asked_members',
  { ...listItem, memberId: uuid().notNull() },
  (table) => memberListKeys(table, documentRequests),
);

export const answers = pgTable(
  'answers',
  { ...envelope, requestId: uuid().notNull(), documentId: uuid() },
  (table) => [
    ...recordKeys(table),
    sameGroup(table, table.requestId, documentRequests),
    sameGroup(table, table.documentId, documents),
  ],
);
