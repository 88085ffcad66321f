import { pino } from 'pino';

import { startDevServer } from '@/dev/server/start-dev-server';

// A server in a process of its own, for a test to kill.
void startDevServer({ environment: process.env, logger: pino({ level: 'silent' }) }).then(
  ({ port }) => process.send(port),
);
process.once('disconnect', () => process.exit());
