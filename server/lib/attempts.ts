import { eq, sql } from 'drizzle-orm';

import { attempts } from '@/server/db/schema/accounts';
import type { Services } from '@/server/services';
import { Refusal } from '@/shared/errors';

import { hashSecret } from './accounts/sessions';
import { instantAfter } from './time';

export interface Allowance {
  /** Stored hashed, since it may hold an address. */
  key: string;
  limit: number;
  windowMs: number;
}

/** Counts one attempt before it is made, so that simultaneous ones cannot pass the limit. */
export async function spendAttempt(
  { db, now }: Services,
  { key, limit, windowMs }: Allowance,
): Promise<void> {
  const lapsed = sql`${attempts.expiresAt} <= ${now().toISOString()}`;
  const [row] = await db
    .insert(attempts)
    .values({ key: hashSecret(key), count: 1, expiresAt: instantAfter(now(), windowMs) })
    .onConflictDoUpdate({
      target: attempts.key,
      set: {
        count: sql`case when ${lapsed} then 1 else ${attempts.count} + 1 end`,
        expiresAt: sql`case when ${lapsed} then excluded.expires_at else ${attempts.expiresAt} end`,
      },
    })
    .returning();
  if (!row || row.count > limit) throw new Refusal('too_fast');
}

export async function refundAttempt({ db }: Services, { key }: Allowance): Promise<void> {
  await db
    .update(attempts)
    .set({ count: sql`${attempts.count} - 1` })
    .where(eq(attempts.key, hashSecret(key)));
}
