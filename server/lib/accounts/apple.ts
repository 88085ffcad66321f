import type { KeyObject } from 'node:crypto';

import { z } from 'zod';

import { postForm } from '../vendor-call';
import { type IdentityProvider, tokenVerifier } from './identity-provider';

const ISSUER = 'https://appleid.apple.com';

const grantSchema = z.object({ refresh_token: z.string() });

interface AppleSettings {
  url: string;
  appId: string;
  teamId: string;
  keyId: string;
  key: KeyObject;
}

export function appleSignIn({ url, appId, teamId, keyId, key }: AppleSettings): IdentityProvider {
  async function postAsApp(path: string, fields: Record<string, string>): Promise<Response> {
    const { SignJWT } = await import('jose');
    const secret = await new SignJWT({ iss: teamId, sub: appId, aud: ISSUER })
      .setProtectedHeader({ alg: 'ES256', kid: keyId })
      .setIssuedAt()
      .setExpirationTime('5 minutes')
      .sign(key);
    return postForm(url + path, { ...fields, client_id: appId, client_secret: secret });
  }

  return {
    verify: tokenVerifier(`${url}/keys`, { issuer: [ISSUER], audience: [appId] }),
    vouchesFor: () => true,
    refreshTokens: {
      async obtain(code) {
        const response = await postAsApp('/token', { code, grant_type: 'authorization_code' });
        return grantSchema.parse(await response.json()).refresh_token;
      },
      async revoke(token) {
        await postAsApp('/revoke', { token, token_type_hint: 'refresh_token' });
      },
    },
  };
}
