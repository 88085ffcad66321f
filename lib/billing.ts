import type { Receipt } from '@/shared/billing';

export interface Offering {
  productId: string;
  /** As the store words it, in the buyer's currency. */
  price: string;
}

/** The device's app store. It grants nothing: the server judges each receipt. */
export interface Billing {
  offerings(): Promise<Offering[]>;
  /**
   * Resolves with null if the buyer backs out. Pass `userId` to the store, as StoreKit's
   * `appAccountToken` or Play's `obfuscatedAccountId`, so that the receipt names its account.
   */
  purchase(productId: string, userId: string): Promise<Receipt | null>;
  /** The receipts for what the device's store account owns now. */
  restore(): Promise<Receipt[]>;
}
