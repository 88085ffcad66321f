import { z } from 'zod';

import { requiredText } from './fields';

/** The one product, a non-consumable, under the same id in both stores. */
export const PREMIUM_PRODUCT_ID = 'premium';

export const receiptSchema = z.object({
  /** `app-store` or `play`. */
  store: requiredText(40),
  /** The App Store's signed transaction, or Play's purchase token. */
  proof: requiredText(20_000),
});

export type Receipt = z.output<typeof receiptSchema>;

export interface Allotment {
  used: number;
  freeLimit: number;
}

/** What someone uses of the two things that the free tier limits. */
export interface Usage {
  groups: Allotment;
  storageBytes: Allotment;
}
