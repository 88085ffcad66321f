import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { Pool, type PoolClient } from 'pg';

export type Connection = Pool | PoolClient;
export type Database = NodePgDatabase;

export const CASING = 'snake_case';

export function drizzleOn(connection: Connection): Database {
  return drizzle({ client: connection, casing: CASING });
}

export function openPool(connectionString: string, onLostConnection: (error: Error) => void): Pool {
  const pool = new Pool({
    connectionString,
    connectionTimeoutMillis: 10_000,
    // Statements that need no answer from each other share one round trip.
    pipeline: true,
  });
  // Without these listeners a cut connection, idle or in use, would end the process.
  pool.on('error', onLostConnection);
  pool.on('connect', (client) => client.on('error', () => undefined));
  return pool;
}

const MIGRATION_LOCK = 7_411_001;

/** Applies pending migrations. Processes that start together take turns. */
export async function applyMigrations(pool: Pool): Promise<void> {
  const client = await pool.connect();
  try {
    await client.query('select pg_advisory_lock($1)', [MIGRATION_LOCK]);
    await migrate(drizzleOn(client), { migrationsFolder: 'migrations' });
  } finally {
    // Closing the connection frees the lock.
    client.release(true);
  }
}
