import { setTimeout as sleep } from 'node:timers/promises';

import { clearExpired } from './lib/accounts/clear-expired';
import { retryRevocations } from './lib/accounts/revocations';
import { collectRefunds } from './lib/billing/purchases';
import { sweepFilesJob } from './lib/documents/sweep-files';
import { postRepeatingExpenses } from './lib/schedules/post-due';
import type { Services } from './services';

/** Work that repeats. Every process runs every job, so each must be safe to run twice at once. */
export interface Job {
  name: string;
  everyMs: number;
  run(services: Services): Promise<unknown>;
}

const JOBS: Job[] = [
  postRepeatingExpenses,
  sweepFilesJob,
  clearExpired,
  retryRevocations,
  collectRefunds,
];

/** Runs each job now and then at its interval. Returns how to stop them, which waits for a run. */
export function startJobs(services: Services): () => Promise<void> {
  const stop = new AbortController();
  const loops = JOBS.map(async ({ name, everyMs, run }) => {
    while (!stop.signal.aborted) {
      await run(services).catch((error: unknown) =>
        services.logger.error({ error, job: name }, 'job failed'),
      );
      await sleep(everyMs, undefined, { signal: stop.signal }).catch(() => undefined);
    }
  });
  return async () => {
    stop.abort();
    await Promise.all(loops);
  };
}
