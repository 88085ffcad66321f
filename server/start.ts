import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';

import { type AppOptions, createApp } from './app';
import { applyMigrations, drizzleOn, openPool } from './db/connection';
import { startJobs } from './jobs';
import { openBus } from './lib/realtime/bus';
import { attachHub } from './lib/realtime/hub';
import { MINUTE_MS } from './lib/time';
import type { Providers, Services } from './services';

export interface RunningServer {
  services: Services;
  port: number;
  /** Finishes the requests under way, then lets go of everything. */
  stop(): Promise<void>;
}

const TIMEOUTS = {
  // Long enough for the largest upload over a weak signal.
  requestTimeout: 15 * MINUTE_MS,
  // Longer than a proxy's usual minute, so it never reuses a connection just as it closes here.
  keepAliveTimeout: 65_000,
};
const GRACE_MS = 10_000;
const IDLE_SWEEP_MS = 100;

export async function startServer(
  providers: Providers,
  options: AppOptions = {},
): Promise<RunningServer> {
  const { settings, logger } = providers;
  const pool = openPool(settings.DATABASE_URL, (error) =>
    logger.warn({ error }, 'database connection lost'),
  );
  await applyMigrations(pool);
  const bus = await openBus(settings.DATABASE_URL, logger);
  const services: Services = { ...providers, pool, bus, db: drizzleOn(pool) };

  const server = createServer(TIMEOUTS, createApp(services, options));
  const stopHub = attachHub(server, services);
  await once(server.listen(settings.PORT, settings.HOST), 'listening');
  const stopJobs = startJobs(services);

  return {
    services,
    port: (server.address() as AddressInfo).port,
    async stop() {
      stopHub();
      const sweep = setInterval(() => server.closeIdleConnections(), IDLE_SWEEP_MS);
      const deadline = setTimeout(() => server.closeAllConnections(), GRACE_MS);
      await Promise.all([once(server.close(), 'close'), stopJobs()]);
      clearInterval(sweep);
      clearTimeout(deadline);
      await Promise.all([bus.close(), pool.end()]);
    },
  };
}
