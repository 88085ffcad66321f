import { doublePrecision, pgTable, text } from 'drizzle-orm/pg-core';

import { envelope, recordKeys } from './record-columns';

export const places = pgTable(
  'places',
  {
    ...envelope,
    name: text().notNull(),
    lat: doublePrecision().notNull(),
    lng: doublePrecision().notNull(),
    address: text(),
    category: text().notNull(),
    note: text(),
  },
  (table) => recordKeys(table),
);
