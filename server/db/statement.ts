import { fillPlaceholders, type SQL } from 'drizzle-orm';
import { PgDialect } from 'drizzle-orm/pg-core';
import type { QueryResultRow } from 'pg';

import { CASING, type Connection } from './connection';

const dialect = new PgDialect({ casing: CASING });

export type Statement<Values, Row = never> = (
  connection: Connection,
  values: Values,
) => Promise<Row[]>;

/**
 * A hot query, rendered once and prepared once per connection. Drizzle's own prepared queries
 * are tied to one connection, so they cannot join a transaction taken from the pool.
 */
export function statement<
  Values extends Record<string, unknown>,
  Row extends QueryResultRow = never,
>(name: string, query: SQL): Statement<Values, Row> {
  const { sql: text, params } = dialect.sqlToQuery(query);
  return async (connection, values) =>
    (await connection.query<Row>({ name, text, values: fillPlaceholders(params, values) })).rows;
}
