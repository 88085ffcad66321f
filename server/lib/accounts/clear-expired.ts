import { lte } from 'drizzle-orm';

import { attempts, mailedCodes, nonces, revocations, sessions } from '@/server/db/schema/accounts';
import { invites } from '@/server/db/schema/groups';
import type { Job } from '@/server/jobs';

import { DAY_MS, HOUR_MS, instantAfter } from '../time';

/** For this long, a late invitee is told that the code has expired, and not that it is wrong. */
const INVITE_MEMORY_MS = 30 * DAY_MS;

export const clearExpired: Job = {
  name: 'clear expired',
  everyMs: HOUR_MS,
  async run({ db, now }) {
    for (const table of [sessions, mailedCodes, nonces, attempts, revocations])
      await db.delete(table).where(lte(table.expiresAt, now().toISOString()));
    await db.delete(invites).where(lte(invites.expiresAt, instantAfter(now(), -INVITE_MEMORY_MS)));
  },
};
