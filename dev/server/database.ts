import { randomBytes } from 'node:crypto';
import { userInfo } from 'node:os';

import { Client, escapeIdentifier } from 'pg';

const localUser = encodeURIComponent(process.env.PGUSER ?? userInfo().username);

export const DEV_DATABASE_URL =
  process.env.DATABASE_URL || `postgres://${localUser}@127.0.0.1:5432/tallyfolk_dev`;

function withDatabase(url: string, name: string): string {
  return Object.assign(new URL(url), { pathname: `/${name}` }).href;
}

async function runOn(connectionString: string, statement: string): Promise<void> {
  const client = new Client({ connectionString, connectionTimeoutMillis: 10_000 });
  await client.connect();
  try {
    await client.query(statement);
  } finally {
    await client.end();
  }
}

export class NoDatabase extends Error {}

async function createDatabase(url: string): Promise<void> {
  const { host, pathname } = new URL(url);
  try {
    await runOn(
      withDatabase(url, 'postgres'),
      `create database ${escapeIdentifier(decodeURIComponent(pathname.slice(1)))} template template0 encoding 'UTF8'`,
    );
  } catch (error) {
    throw new NoDatabase(
      `Cannot use PostgreSQL at ${host} (${(error as Error).message}). Start it, or set DATABASE_URL to ` +
        'postgres://USER:PASSWORD@HOST:5432/tallyfolk_dev, with a user that may create databases.',
    );
  }
}

export async function ensureDatabase(url: string): Promise<void> {
  await runOn(url, 'select 1').catch(() => createDatabase(url));
}

export interface ScratchDatabase {
  url: string;
  drop(): Promise<void>;
}

/** An empty database beside the dev one, for a test or a benchmark. */
export async function scratchDatabase(): Promise<ScratchDatabase> {
  const name = `tallyfolk_scratch_${randomBytes(6).toString('hex')}`;
  const url = withDatabase(DEV_DATABASE_URL, name);
  await createDatabase(url);
  return {
    url,
    drop: () => runOn(withDatabase(url, 'postgres'), `drop database ${name} with (force)`),
  };
}
