import type { GoogleOffer } from '@/shared/sign-in';

import { type IdentityProviders, tokenVerifier } from './identity-provider';

export function googleSignIn(keysUrl: string, offer: GoogleOffer): IdentityProviders['google'] {
  return {
    offer,
    verify: tokenVerifier(keysUrl, {
      issuer: ['https://accounts.google.com', 'accounts.google.com'],
      audience: Object.values(offer.clientIds).flatMap((clientId) => clientId ?? []),
    }),
    // Any other address was checked once, and may have changed hands since.
    vouchesFor: ({ email = '', hd }) => email.endsWith('@gmail.com') || Boolean(hd),
  };
}
