import { eq } from 'drizzle-orm';

import type { Database } from '@/server/db/connection';
import { identities, revocations } from '@/server/db/schema/accounts';
import type { Job } from '@/server/jobs';
import type { Services } from '@/server/services';

import { DAY_MS, HOUR_MS, instantAfter } from '../time';

export type Revocation = typeof revocations.$inferSelect;

const KEEP_TRYING_MS = 30 * DAY_MS;

/** Call in the transaction that deletes the user, so that no outage can lose a token. */
export async function queueRevocations(
  transaction: Database,
  userId: string,
  now: Date,
): Promise<Revocation[]> {
  const expiresAt = instantAfter(now, KEEP_TRYING_MS);
  const held = await transaction.select().from(identities).where(eq(identities.userId, userId));
  const due = held.flatMap(({ provider, refreshToken }) =>
    refreshToken ? [{ provider, refreshToken, expiresAt }] : [],
  );
  if (due.length > 0) await transaction.insert(revocations).values(due).onConflictDoNothing();
  return due;
}

/** One that fails stays queued. */
export async function sendRevocations(
  { db, identityProviders, logger }: Services,
  due: Revocation[],
): Promise<void> {
  for (const { provider, refreshToken } of due) {
    await identityProviders[provider]?.refreshTokens
      ?.revoke(refreshToken)
      .then(() => db.delete(revocations).where(eq(revocations.refreshToken, refreshToken)))
      .catch((error: unknown) => logger.warn({ error, provider }, 'token not revoked'));
  }
}

export const retryRevocations: Job = {
  name: 'retry revocations',
  everyMs: HOUR_MS,
  run: async (services) => sendRevocations(services, await services.db.select().from(revocations)),
};
