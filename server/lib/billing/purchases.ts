import { and, eq } from 'drizzle-orm';

import type { Database } from '@/server/db/connection';
import { purchases, users } from '@/server/db/schema/accounts';
import type { Job } from '@/server/jobs';
import type { Services } from '@/server/services';
import type { Receipt } from '@/shared/billing';
import { Refusal } from '@/shared/errors';
import { id as idSchema } from '@/shared/fields';

import { lockUser } from '../accounts/users';
import { spendAttempt } from '../attempts';
import { HOUR_MS, MINUTE_MS } from '../time';
import type { Purchase, Store } from './store';

type Standing = Pick<typeof purchases.$inferSelect, 'userId' | 'refunded' | 'statedAt'>;

function storeNamed({ stores }: Services, name: unknown): Store {
  const store = stores.find((candidate) => candidate.name === name);
  if (!store) throw new Refusal('store_not_set_up');
  return store;
}

/** The only place that sets `premium`. */
async function recountPremium(transaction: Database, userId: string): Promise<void> {
  await lockUser(transaction, userId);
  const standing = await transaction.$count(
    purchases,
    and(eq(purchases.userId, userId), eq(purchases.refunded, false)),
  );
  await transaction
    .update(users)
    .set({ premium: standing > 0 })
    .where(eq(users.id, userId));
}

/** Keeps the store's latest word on a purchase. One that has no account yet goes to `claimantId`. */
function recordPurchase(
  { db }: Services,
  store: Store,
  { id, isTest, refunded, statedAt }: Purchase,
  claimantId: string | null = null,
): Promise<Standing> {
  return db.transaction(async (transaction) => {
    const stated: Standing = { userId: null, refunded, statedAt };
    // On a conflict this changes nothing, but locks the row and returns it.
    const [held = stated] = await transaction
      .insert(purchases)
      .values({ ...stated, store: store.name, id, isTest })
      .onConflictDoUpdate({ target: [purchases.store, purchases.id], set: { id } })
      .returning();
    const isLatest = statedAt > held.statedAt || (statedAt === held.statedAt && refunded);
    const standing = { ...(isLatest ? stated : held), userId: held.userId ?? claimantId };
    await transaction
      .update(purchases)
      .set(standing)
      .where(and(eq(purchases.store, store.name), eq(purchases.id, id)));
    if (standing.userId) await recountPremium(transaction, standing.userId);
    return standing;
  });
}

/** The account that a purchase was made for, unless that has been deleted since. */
async function livingBuyer(db: Database, { buyerId }: Purchase): Promise<string | undefined> {
  const { data: userId } = idSchema.safeParse(buyerId);
  return userId && (await db.$count(users, eq(users.id, userId))) ? userId : undefined;
}

/** Safe to repeat, which is how a purchase is restored. */
export async function redeemReceipt(
  services: Services,
  userId: string,
  receipt: Receipt,
): Promise<void> {
  const store = storeNamed(services, receipt.store);
  // Each check may use up some of the store's quota.
  await spendAttempt(services, {
    key: `receipts of ${userId}`,
    limit: 30,
    windowMs: 15 * MINUTE_MS,
  });
  const purchase = await store.verify(receipt.proof);
  const claimantId = (await livingBuyer(services.db, purchase)) ?? userId;
  const standing = await recordPurchase(services, store, purchase, claimantId);
  if (standing.refunded) throw new Refusal('receipt_refunded');
  if (standing.userId !== userId) throw new Refusal('receipt_taken');
}

export async function takeNotification(
  services: Services,
  storeName: unknown,
  body: unknown,
): Promise<void> {
  const store = storeNamed(services, storeName);
  if (!store.readNotification) throw new Refusal('not_found');
  const purchase = await store.readNotification(body);
  if (purchase) await recordPurchase(services, store, purchase);
}

export const collectRefunds: Job = {
  name: 'collect refunds',
  everyMs: 6 * HOUR_MS,
  async run(services) {
    for (const store of services.stores) {
      for await (const refund of store.recentRefunds?.() ?? [])
        await recordPurchase(services, store, refund);
    }
  },
};
