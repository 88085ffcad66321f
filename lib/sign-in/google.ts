import { AuthRequest, exchangeCodeAsync, Prompt, ResponseType } from 'expo-auth-session';
import Constants from 'expo-constants';
import { Platform } from 'react-native';

import type { GoogleOffer, IdentityProof } from '@/shared/sign-in';

const inBrowser = Platform.OS === 'web';

function returnAddress(): string {
  const { ios, android } = Constants.expoConfig ?? {};
  const appId = Platform.select({ ios: ios?.bundleIdentifier, android: android?.package });
  return `${inBrowser ? window.location.origin : `${appId}:`}/oauth-return`;
}

/**
 * Resolves with null if the user backs out. Google gives a web page the identity token itself,
 * and an installed app a code to swap for it.
 */
export async function askGoogle(
  endpoints: Omit<GoogleOffer, 'clientIds'>,
  clientId: string,
  nonce: string,
): Promise<IdentityProof | null> {
  const client = { clientId, redirectUri: returnAddress() };
  const request = new AuthRequest({
    ...client,
    scopes: ['openid', 'email', 'profile'],
    prompt: Prompt.SelectAccount,
    responseType: inBrowser ? ResponseType.IdToken : ResponseType.Code,
    usePKCE: !inBrowser,
    extraParams: { nonce },
  });
  const result = await request.promptAsync(endpoints);
  if (result.type === 'error' && result.params.error !== 'access_denied') throw result.error;
  if (result.type !== 'success') return null;

  const { code, id_token: given } = result.params;
  const extraParams = { code_verifier: request.codeVerifier ?? '' };
  const identityToken = code
    ? (await exchangeCodeAsync({ ...client, code, extraParams }, endpoints)).idToken
    : given;
  if (!identityToken) throw new Error('Google gave no identity token');
  return { identityToken };
}
