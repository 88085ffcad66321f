import type { X509Certificate } from 'node:crypto';

import type { SignedDataVerifier } from '@apple/app-store-server-library';
import { z } from 'zod';

import { PREMIUM_PRODUCT_ID } from '@/shared/billing';
import { Refusal } from '@/shared/errors';
import { parseOrRefuse } from '@/shared/issues';

import type { Purchase, Store } from './store';

const premiumSchema = z.object({
  productId: z.literal(PREMIUM_PRODUCT_ID),
  originalTransactionId: z.string(),
  environment: z.string(),
  signedDate: z.coerce.date(),
  revocationDate: z.number().optional(),
  appAccountToken: z.string().optional(),
});

const notificationSchema = z.object({ signedPayload: z.string() });

/** The notifications that matter, and whether each leaves the purchase refunded. */
const REFUNDED_AFTER: Record<string, boolean> = {
  REFUND: true,
  REVOKE: true,
  REFUND_REVERSED: false,
};

interface AppStoreSettings {
  root: X509Certificate;
  appId: string;
  appAppleId: number;
}

export function appStore({ root, appId, appAppleId }: AppStoreSettings): Store {
  /** App Review buys in the sandbox against the production server, so both environments count. */
  async function verified<Payload>(
    read: (verifier: SignedDataVerifier) => Promise<Payload>,
  ): Promise<Payload> {
    const { Environment, SignedDataVerifier } = await import('@apple/app-store-server-library');
    const onlineChecks = false;
    return Promise.any(
      [Environment.PRODUCTION, Environment.SANDBOX].map((environment) =>
        read(new SignedDataVerifier([root.raw], onlineChecks, environment, appId, appAppleId)),
      ),
    ).catch(() => {
      throw new Refusal('receipt_refused');
    });
  }

  async function readTransaction(signed: string): Promise<Purchase | null> {
    const transaction = await verified((verifier) => verifier.verifyAndDecodeTransaction(signed));
    const { data: premium } = premiumSchema.safeParse(transaction);
    if (!premium) return null;
    return {
      id: premium.originalTransactionId,
      refunded: premium.revocationDate !== undefined,
      statedAt: premium.signedDate.toISOString(),
      isTest: premium.environment !== 'Production',
      buyerId: premium.appAccountToken,
    };
  }

  return {
    name: 'app-store',

    async verify(proof) {
      const purchase = await readTransaction(proof);
      if (!purchase) throw new Refusal('receipt_refused');
      return purchase;
    },

    async readNotification(body) {
      const { signedPayload } = parseOrRefuse(notificationSchema, body);
      const { notificationType = '', data } = await verified((verifier) =>
        verifier.verifyAndDecodeNotification(signedPayload),
      );
      const refunded = REFUNDED_AFTER[notificationType];
      if (refunded === undefined || !data?.signedTransactionInfo) return null;
      const purchase = await readTransaction(data.signedTransactionInfo);
      return purchase && { ...purchase, refunded };
    },
  };
}
