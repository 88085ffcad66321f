import { and, eq, gt, sql } from 'drizzle-orm';

import type { Database } from '@/server/db/connection';
import { identities, nonces, users } from '@/server/db/schema/accounts';
import type { Services } from '@/server/services';
import { Refusal } from '@/shared/errors';
import type { IdentityProof, ProviderName } from '@/shared/sign-in';
import type { SignIn } from '@/shared/users';

import { spendAttempt } from '../attempts';
import { HOUR_MS, instantAfter } from '../time';
import type { Claims, IdentityProvider } from './identity-provider';
import { networkAllowance } from './mailed-codes';
import { hashSecret, newSecret } from './sessions';
import { signInAs } from './sign-in';
import { findOrCreateUser, getUser } from './users';

export async function issueNonce(services: Services, network: string): Promise<string> {
  await spendAttempt(services, networkAllowance('nonces', network));
  const nonce = newSecret();
  await services.db
    .insert(nonces)
    .values({ hash: hashSecret(nonce), expiresAt: instantAfter(services.now(), HOUR_MS) });
  return nonce;
}

async function spendNonce({ db, now }: Services, nonce: string): Promise<void> {
  const { rowCount } = await db
    .delete(nonces)
    .where(and(eq(nonces.hash, hashSecret(nonce)), gt(nonces.expiresAt, now().toISOString())));
  if (!rowCount) throw new Refusal('identity_refused');
}

/** The address that a new identity may claim. An unproven one is never stored. */
async function provenAddress(
  db: Database,
  provider: IdentityProvider,
  claims: Claims,
): Promise<string | null> {
  if (!claims.email || !claims.email_verified) return null;
  if (provider.vouchesFor(claims)) return claims.email;
  // A second, empty account would look to its owner like lost groups.
  if (await db.$count(users, eq(users.email, claims.email))) throw new Refusal('email_unproven');
  return null;
}

/** Signing in goes ahead without one. */
async function refreshTokenFor(
  { logger }: Services,
  provider: IdentityProvider,
  { authorizationCode }: IdentityProof,
): Promise<string | undefined> {
  if (!authorizationCode) return undefined;
  return provider.refreshTokens?.obtain(authorizationCode).catch((error: unknown) => {
    logger.warn({ error }, 'no refresh token obtained');
    return undefined;
  });
}

export async function signInWithIdentity(
  services: Services,
  name: ProviderName,
  proof: IdentityProof,
): Promise<SignIn> {
  const provider = services.identityProviders[name];
  if (!provider) throw new Refusal('provider_not_set_up');
  const claims = await provider.verify(proof.identityToken, services.now());
  await spendNonce(services, claims.nonce);
  const refreshToken = await refreshTokenFor(services, provider, proof);

  const isThisIdentity = and(eq(identities.provider, name), eq(identities.subject, claims.sub));
  const user = await services.db.transaction(async (db) => {
    // Two first sign-ins at once must make one account.
    await db.execute(sql`select pg_advisory_xact_lock(hashtext(${name}), hashtext(${claims.sub}))`);
    const [known] = await db.select().from(identities).where(isThisIdentity);
    if (known) {
      if (refreshToken) await db.update(identities).set({ refreshToken }).where(isThisIdentity);
      return getUser(db, known.userId);
    }
    const owner = await findOrCreateUser(
      { ...services, db },
      await provenAddress(db, provider, claims),
    );
    await db
      .insert(identities)
      .values({ provider: name, subject: claims.sub, userId: owner.id, refreshToken });
    return owner;
  });
  return signInAs(services, user, proof.displayName ?? claims.name);
}
