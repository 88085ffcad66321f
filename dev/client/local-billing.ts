import type { Billing } from '@/lib/billing';
import { readAllJson, type Storage } from '@/lib/device/storage';
import { PREMIUM_PRODUCT_ID, type Receipt } from '@/shared/billing';

const KEY = 'local-billing/receipt';

/** A store that charges nothing. Only the dev server accepts its receipts. */
export function localBilling(storage: Storage): Billing {
  return {
    offerings: async () => [{ productId: PREMIUM_PRODUCT_ID, price: '€9.99' }],
    async purchase(_productId, userId) {
      const receipt = { store: 'local', proof: userId };
      await storage.set(KEY, JSON.stringify(receipt));
      return receipt;
    },
    restore: () => readAllJson<Receipt>(storage, KEY),
  };
}
