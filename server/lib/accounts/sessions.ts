import { hash, randomBytes } from 'node:crypto';

import { eq, sql } from 'drizzle-orm';

import { sessions } from '@/server/db/schema/accounts';
import { statement } from '@/server/db/statement';
import type { Services } from '@/server/services';

import { DAY_MS, instantAfter } from '../time';

const SESSION_LIFE_MS = 180 * DAY_MS;

export interface Caller {
  userId: string;
  sessionId: string;
}

export function hashSecret(secret: string): string {
  return hash('sha256', secret, 'base64url');
}

export function newSecret(): string {
  return randomBytes(32).toString('base64url');
}

export function bearerToken(authorization: string | undefined): string {
  return /^Bearer +(\S+)$/i.exec(authorization ?? '')?.[1] ?? '';
}

export async function openSession({ db, now }: Services, userId: string): Promise<string> {
  const token = newSecret();
  await db.insert(sessions).values({
    userId,
    tokenHash: hashSecret(token),
    expiresAt: instantAfter(now(), SESSION_LIFE_MS),
  });
  return token;
}

/** The token stays the same: if it changed, a lost reply would sign the phone out. */
export async function extendSession({ db, now }: Services, { sessionId }: Caller): Promise<void> {
  await db
    .update(sessions)
    .set({ expiresAt: instantAfter(now(), SESSION_LIFE_MS) })
    .where(eq(sessions.id, sessionId));
}

export async function endSession(
  { db, bus }: Services,
  { userId, sessionId }: Caller,
): Promise<void> {
  await db.delete(sessions).where(eq(sessions.id, sessionId));
  bus.publish({ type: 'signedOut', userId, sessionId });
}

export const callerColumns = sql`${sessions.userId} as "userId", ${sessions.id} as "sessionId"`;

export const isLiveSession = sql`${sessions.tokenHash} = ${sql.placeholder('tokenHash')}
  and ${sessions.expiresAt} > ${sql.placeholder('now')}`;

export type SessionLookup = { tokenHash: string; now: string };

/** The values that `isLiveSession` needs. */
export function sessionLookup({ now }: Services, token: string): SessionLookup {
  return { tokenHash: hashSecret(token), now: now().toISOString() };
}

const selectCaller = statement<SessionLookup, Caller>(
  'sessions.find',
  sql`select ${callerColumns} from ${sessions} where ${isLiveSession}`,
);

export async function findCaller(services: Services, token: string): Promise<Caller | undefined> {
  const [caller] = await selectCaller(services.pool, sessionLookup(services, token));
  return caller;
}
