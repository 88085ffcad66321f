import type { Pool } from 'pg';
import type { Logger } from 'pino';

import type { Database } from './db/connection';
import type { IdentityProviders } from './lib/accounts/identity-provider';
import type { Mailer } from './lib/accounts/mailer';
import type { Store } from './lib/billing/store';
import type { Bus } from './lib/realtime/bus';
import type { Settings } from './settings';

/** What an entry point hands to the server. */
export interface Providers {
  settings: Settings;
  logger: Logger;
  mailer: Mailer;
  identityProviders: IdentityProviders;
  stores: Store[];
  now: () => Date;
}

/** What routes and rules work with. */
export interface Services extends Providers {
  pool: Pool;
  db: Database;
  bus: Bus;
}
