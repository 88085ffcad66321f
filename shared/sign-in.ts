import { z } from 'zod';

import { personName, requiredText } from './fields';

export const SIGN_IN_CODE_LENGTH = 6;
export const SIGN_IN_CODE_MINUTES = 15;

export const emailAddress = requiredText(254)
  .toLowerCase()
  .refine((address) => z.regexes.html5Email.test(address) && /@.+\./.test(address), 'notAnEmail');

/** Pasted from a mail, a code may come with spaces or a dash. */
const signInCode = z
  .string()
  .overwrite((code) => code.normalize('NFKC').replace(/[\s-]/g, ''))
  .refine((code) => code.length === SIGN_IN_CODE_LENGTH && /^\d+$/.test(code), 'notASignInCode');

export const linkRequestSchema = z.object({ email: emailAddress });
export const codeProofSchema = z.object({ email: emailAddress, code: signInCode });
export const linkProofSchema = z.object({ token: requiredText(200) });

export type CodeProof = z.output<typeof codeProofSchema>;

export const PROVIDER_NAMES = ['apple', 'google'] as const;
export type ProviderName = (typeof PROVIDER_NAMES)[number];

export const identityProofSchema = z.object({
  identityToken: requiredText(8000),
  authorizationCode: requiredText(1000).nullish(),
  /** Apple gives the name beside the token, and only the first time. */
  displayName: personName.optional().catch(undefined),
});

export type IdentityProof = z.output<typeof identityProofSchema>;

export interface GoogleOffer {
  authorizationEndpoint: string;
  tokenEndpoint: string;
  /** By platform: `ios`, `android` or `web`. */
  clientIds: Record<string, string | undefined>;
}

/** The ways to sign in that a server is set up for, besides e-mail. */
export interface SignInOffers {
  apple: boolean;
  google: GoogleOffer | null;
}
