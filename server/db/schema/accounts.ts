import { boolean, index, integer, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';

import { PROVIDER_NAMES } from '@/shared/sign-in';

import { instant } from './columns';

export const users = pgTable('users', {
  id: uuid().primaryKey().defaultRandom(),
  email: text().unique(),
  displayName: text().notNull().default(''),
  avatarUrl: text(),
  premium: boolean().notNull().default(false),
  createdAt: instant().notNull(),
});

export const sessions = pgTable(
  'sessions',
  {
    id: uuid().primaryKey().defaultRandom(),
    tokenHash: text().notNull().unique('sessions_token_hash_unique'),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    expiresAt: instant().notNull(),
  },
  (table) => [index().on(table.userId)],
);

/** Counts of guesses and requests, kept here so that every server process sees the same count. */
export const attempts = pgTable('attempts', {
  key: text().primaryKey(),
  count: integer().notNull(),
  expiresAt: instant().notNull(),
});

/** The latest code and link mailed to an address. Using either spends both. */
export const mailedCodes = pgTable('mailed_codes', {
  email: text().primaryKey(),
  codeHash: text().notNull(),
  tokenHash: text().notNull().unique('mailed_codes_token_hash_unique'),
  expiresAt: instant().notNull(),
});

export const nonces = pgTable('nonces', {
  hash: text().primaryKey(),
  expiresAt: instant().notNull(),
});

/** An Apple or Google account that opens one of ours. */
export const identities = pgTable(
  'identities',
  {
    provider: text({ enum: PROVIDER_NAMES }).notNull(),
    subject: text().notNull(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    /** Kept only to be revoked when the account is deleted. */
    refreshToken: text(),
  },
  (table) => [primaryKey({ columns: [table.provider, table.subject] }), index().on(table.userId)],
);

/** Deleted accounts' refresh tokens that their provider has yet to revoke. */
export const revocations = pgTable('revocations', {
  refreshToken: text().primaryKey(),
  provider: text({ enum: PROVIDER_NAMES }).notNull(),
  expiresAt: instant().notNull(),
});

/** A row outlives its refund and its account, so that an old receipt cannot be used again. */
export const purchases = pgTable(
  'purchases',
  {
    store: text().notNull(),
    id: text().notNull(),
    userId: uuid().references(() => users.id, { onDelete: 'set null' }),
    isTest: boolean().notNull().default(false),
    refunded: boolean().notNull(),
    statedAt: instant().notNull(),
  },
  (table) => [primaryKey({ columns: [table.store, table.id] }), index().on(table.userId)],
);
