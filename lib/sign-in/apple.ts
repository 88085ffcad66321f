import { AppleAuthenticationScope, formatFullName, signInAsync } from 'expo-apple-authentication';

import type { IdentityProof } from '@/shared/sign-in';

/** Resolves with null if the user backs out. */
export async function askApple(nonce: string): Promise<IdentityProof | null> {
  try {
    const { identityToken, authorizationCode, fullName } = await signInAsync({
      nonce,
      requestedScopes: [AppleAuthenticationScope.FULL_NAME, AppleAuthenticationScope.EMAIL],
    });
    if (!identityToken) throw new Error('Apple gave no identity token');
    return {
      identityToken,
      authorizationCode,
      displayName: fullName ? formatFullName(fullName) : undefined,
    };
  } catch (error) {
    if ((error as { code?: string }).code === 'ERR_REQUEST_CANCELED') return null;
    throw error;
  }
}
