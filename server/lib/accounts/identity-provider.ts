import type { JWTVerifyGetKey } from 'jose';
import { z } from 'zod';

import { Refusal } from '@/shared/errors';
import { personName, requiredText } from '@/shared/fields';
import { emailAddress, type GoogleOffer } from '@/shared/sign-in';

import { vendorFailure } from '../vendor-call';

const claimsSchema = z.object({
  sub: requiredText(255),
  nonce: z.string(),
  email: emailAddress.optional().catch(undefined),
  // Apple sends a boolean or its spelling.
  email_verified: z.union([z.boolean(), z.stringbool()]).catch(false),
  name: personName.optional().catch(undefined),
  /** The domain of a Google Workspace account. */
  hd: z.string().optional(),
});

export type Claims = z.output<typeof claimsSchema>;

export interface IdentityProvider {
  /** Checks a token's signature, issuer, audience and expiry. Its nonce is left to the caller. */
  verify(identityToken: string, now: Date): Promise<Claims>;
  /** Whether a verified address is known to be the holder's still. */
  vouchesFor(claims: Claims): boolean;
  /** For a provider that must be told when an account is deleted. */
  refreshTokens?: {
    obtain(authorizationCode: string): Promise<string>;
    revoke(refreshToken: string): Promise<void>;
  };
}

export interface IdentityProviders {
  apple?: IdentityProvider;
  google?: IdentityProvider & { offer: GoogleOffer };
}

const TOKEN_FAULT = /^ERR_(JWT_|JWS_|JOSE_(ALG_)?NOT_|JWKS_(NO|MULTIPLE)_MATCHING)/;

export function tokenVerifier(
  keysUrl: string,
  expected: { issuer: string[]; audience: string[] },
): IdentityProvider['verify'] {
  let keys: JWTVerifyGetKey | undefined;
  return async (identityToken, now) => {
    const { createRemoteJWKSet, errors, jwtVerify } = await import('jose');
    keys ??= createRemoteJWKSet(new URL(keysUrl));
    const { payload } = await jwtVerify(identityToken, keys, {
      ...expected,
      algorithms: ['RS256', 'ES256'],
      requiredClaims: ['exp'],
      currentDate: now,
      clockTolerance: '30 seconds',
    }).catch((error: unknown) => {
      const isTokenAtFault = error instanceof errors.JOSEError && TOKEN_FAULT.test(error.code);
      throw isTokenAtFault ? new Refusal('identity_refused') : vendorFailure(error);
    });
    const { data: claims } = claimsSchema.safeParse(payload);
    if (!claims) throw new Refusal('identity_refused');
    return claims;
  };
}
