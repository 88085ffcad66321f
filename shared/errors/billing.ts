import type { ErrorTable } from './table';

export const BILLING_ERRORS = {
  store_not_set_up: [400, 'This server is not set up for that store.'],
  receipt_refused: [400, 'The store does not confirm this as a purchase of premium in this app.'],
  receipt_refunded: [400, 'This purchase was refunded.'],
  receipt_pending: [400, 'The payment has not gone through yet.'],
  receipt_taken: [400, 'This purchase belongs to another account.'],
} as const satisfies ErrorTable;
