import type { Pool } from 'pg';
import type { Logger } from 'pino';

import type { Database } from './db/connection';
import type { Mailer } from './lib/accounts/mailer';
import type { Bus } from './lib/realtime/bus';
import type { Settings } from './settings';

/** What an entry point hands to the server. */
export interface Providers {
  settings: Settings;
  logger: Logger;
  mailer: Mailer;
  now: () => Date;
}

/** What routes and rules work with. */
export interface Services extends Providers {
  pool: Pool;
  db: Database;
  bus: Bus;
}
