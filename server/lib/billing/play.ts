import { createPrivateKey } from 'node:crypto';

import { z } from 'zod';

import { PREMIUM_PRODUCT_ID } from '@/shared/billing';
import { Refusal } from '@/shared/errors';

import { callVendor, postForm } from '../vendor-call';
import type { Store } from './store';

const serviceAccountSchema = z.object({
  client_email: z.string(),
  private_key: z.string().transform((pem) => createPrivateKey(pem)),
});

type ServiceAccount = z.output<typeof serviceAccountSchema>;

export function readServiceAccount(json: Buffer): ServiceAccount {
  return serviceAccountSchema.parse(JSON.parse(json.toString()));
}

const millis = z.coerce.number().transform((time) => new Date(time).toISOString());

const grantSchema = z.object({ access_token: z.string() });

const purchaseSchema = z.object({
  productId: z.string().default(PREMIUM_PRODUCT_ID),
  purchaseState: z.number(),
  purchaseTimeMillis: millis.prefault(0),
  purchaseType: z.number().optional(),
  acknowledgementState: z.number().default(0),
  obfuscatedExternalAccountId: z.string().optional(),
});

const voidedPageSchema = z.object({
  voidedPurchases: z
    .array(z.object({ purchaseToken: z.string(), voidedTimeMillis: millis }))
    .default([]),
  tokenPagination: z.object({ nextPageToken: z.string().optional() }).optional(),
});

const SCOPE = 'https://www.googleapis.com/auth/androidpublisher';
const STATE = { bought: 0, pending: 2 };
const TEST_PURCHASE = 0;
const UNKNOWN_TOKEN_STATUSES = [400, 404, 410];
// A token goes into a URL's path, where it must stay one segment.
const TOKEN_SHAPE = /^[\w-][\w.-]{0,999}$/;

interface PlaySettings {
  account: ServiceAccount;
  tokenUrl: string;
  appUrl: string;
}

export function playStore({ account, tokenUrl, appUrl }: PlaySettings): Store {
  async function authorize(): Promise<Record<string, string>> {
    const { SignJWT } = await import('jose');
    const assertion = await new SignJWT({ iss: account.client_email, aud: tokenUrl, scope: SCOPE })
      .setProtectedHeader({ alg: 'RS256', typ: 'JWT' })
      .setIssuedAt()
      .setExpirationTime('10 minutes')
      .sign(account.private_key);
    const response = await postForm(tokenUrl, {
      grant_type: 'urn:ietf:params:oauth:grant-type:jwt-bearer',
      assertion,
    });
    return { Authorization: `Bearer ${grantSchema.parse(await response.json()).access_token}` };
  }

  return {
    name: 'play',

    async verify(token) {
      if (!TOKEN_SHAPE.test(token)) throw new Refusal('receipt_refused');
      const url = `${appUrl}/purchases/products/${PREMIUM_PRODUCT_ID}/tokens/${token}`;
      const headers = await authorize();
      const response = await callVendor(url, { headers }, UNKNOWN_TOKEN_STATUSES);
      const purchase = response.ok ? purchaseSchema.parse(await response.json()) : null;
      if (purchase?.productId !== PREMIUM_PRODUCT_ID) throw new Refusal('receipt_refused');
      if (purchase.purchaseState === STATE.pending) throw new Refusal('receipt_pending');

      const refunded = purchase.purchaseState !== STATE.bought;
      // Play refunds what is not acknowledged, so nothing is granted until this succeeds.
      if (!refunded && !purchase.acknowledgementState)
        await callVendor(`${url}:acknowledge`, { method: 'POST', headers });
      return {
        id: token,
        refunded,
        statedAt: purchase.purchaseTimeMillis,
        isTest: purchase.purchaseType === TEST_PURCHASE,
        buyerId: purchase.obfuscatedExternalAccountId,
      };
    },

    async *recentRefunds() {
      const headers = await authorize();
      let token: string | undefined;
      do {
        const query = new URLSearchParams(token ? { token } : {});
        const response = await callVendor(`${appUrl}/purchases/voidedpurchases?${query}`, {
          headers,
        });
        const page = voidedPageSchema.parse(await response.json());
        for (const { purchaseToken, voidedTimeMillis } of page.voidedPurchases)
          yield { id: purchaseToken, refunded: true, statedAt: voidedTimeMillis };
        token = page.tokenPagination?.nextPageToken;
      } while (token);
    },
  };
}
