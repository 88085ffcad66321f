import type { Store } from '@/server/lib/billing/store';

/** Takes any receipt at its word. */
export const localStore: Store = {
  name: 'local',
  verify: async (proof) => ({
    id: proof,
    refunded: false,
    statedAt: new Date().toISOString(),
    isTest: true,
  }),
};
