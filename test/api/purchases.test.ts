import { randomUUID } from 'node:crypto';

import { pino } from 'pino';
import { afterAll, beforeEach, describe, expect, test } from 'vitest';

import { Person } from '@/dev/person';
import { Api } from '@/lib/api/api';
import { axiosTransport } from '@/lib/api/transport';
import { collectRefunds, redeemReceipt } from '@/server/lib/billing/purchases';

import { startVendors } from '../stand-ins/vendors';
import { appStoreSigner, makeRoot } from '../stand-ins/vendors/app-store';
import { serverForFile } from '../support/server-for-file';

const vendors = await startVendors();
afterAll(vendors.stop);
const server = serverForFile({ ...vendors.serverOptions, logger: pino({ enabled: false }) });
const apple = await appStoreSigner(vendors.root);
const forger = await appStoreSigner(await makeRoot());

let ana, ben;
beforeEach(async () => {
  vendors.state.outage = null;
  [ana, ben] = await Promise.all(['Ana', 'Ben'].map((name) => Person.signIn(server.url, name)));
});

const redeem = (person, receipt) => person.api.post('/purchases', receipt);
const isPremium = async (person) => (await person.api.get('/me')).premium;
const minutesAgo = (minutes) => Date.now() - minutes * 60_000;

async function expectRefused(person, receipt, code) {
  await expect(redeem(person, receipt)).rejects.toMatchObject({ code });
  expect(await isPremium(person)).toBe(false);
}

function playReceipt(fields = {}) {
  const proof = `token.${randomUUID()}`;
  const bought = {
    purchaseState: 0,
    acknowledgementState: 0,
    purchaseTimeMillis: String(minutesAgo(60)),
  };
  vendors.state.playPurchases.set(proof, { ...bought, ...fields });
  return { store: 'play', proof };
}

describe.each([
  ['App Store', (buyerId?) => apple.receipt({ appAccountToken: buyerId })],
  ['Play', (buyerId?) => playReceipt({ obfuscatedExternalAccountId: buyerId })],
])('a receipt from %s', (_store, buy) => {
  test('grants premium, and can be restored', async () => {
    const receipt = await buy(ana.user.id);
    expect(await redeem(ana, receipt)).toMatchObject({ premium: true });
    expect(await redeem(ana, receipt)).toMatchObject({ premium: true });
  });

  test('serves one account, even when two send it at once', async () => {
    const receipt = await buy();
    const tries = await Promise.allSettled([redeem(ana, receipt), redeem(ben, receipt)]);
    expect(tries.flatMap(({ reason }) => reason?.code ?? [])).toEqual(['receipt_taken']);
    expect([await isPremium(ana), await isPremium(ben)].sort()).toEqual([false, true]);
  });

  test('serves the account it was bought for, until that is deleted', async () => {
    const receipt = await buy(ana.user.id);
    await expectRefused(ben, receipt, 'receipt_taken');
    await ana.api.delete('/me');
    expect(await redeem(ben, receipt)).toMatchObject({ premium: true });
  });
});

describe('App Store', () => {
  const notify = async (type, fields, signer = apple) =>
    new Api(axiosTransport(server.url)).post(
      '/stores/app-store/notifications',
      await signer.notification(type, fields),
    );

  test('a sandbox purchase counts', async () => {
    expect(await redeem(ana, await apple.receipt({ environment: 'Sandbox' }))).toMatchObject({
      premium: true,
    });
  });

  test.each([
    ['for another app', () => apple.receipt({ bundleId: 'other.app' })],
    ['for another product', () => apple.receipt({ productId: 'tip' })],
    ['under another root', () => forger.receipt()],
    ['that claims to need no signature', () => forger.receipt({ environment: 'LocalTesting' })],
    [
      'by an expired certificate',
      async () =>
        (await appStoreSigner(vendors.root, { leafExpires: new Date('2021-01-01') })).receipt(),
    ],
    [
      'by a certificate not meant for receipts',
      async () => (await appStoreSigner(vendors.root, { isMarked: false })).receipt(),
    ],
    ['that is garbled', () => ({ store: 'app-store', proof: 'a.b.c' })],
  ])('a receipt %s is refused', async (_fault, make) => {
    await expectRefused(ana, await make(), 'receipt_refused');
  });

  test('a receipt changed after signing is refused', async () => {
    const [tip, premium] = [await apple.receipt({ productId: 'tip' }), await apple.receipt()];
    const proof = tip.proof.split('.').with(1, premium.proof.split('.')[1]).join('.');
    await expectRefused(ana, { ...tip, proof }, 'receipt_refused');
  });

  test('a refunded receipt grants nothing', async () => {
    await expectRefused(
      ana,
      await apple.receipt({ revocationDate: minutesAgo(1) }),
      'receipt_refunded',
    );
  });

  test('a refund ends premium and hides nothing, and the old receipt cannot undo it', async () => {
    const originalTransactionId = randomUUID();
    const receipt = await apple.receipt({ originalTransactionId, signedDate: minutesAgo(9) });
    await redeem(ana, receipt);
    for (let group = 0; group < 4; group++) await ana.createGroup();

    await notify('REFUND', { originalTransactionId });
    await expectRefused(ana, receipt, 'receipt_refunded');
    expect((await ana.api.get('/groups')).items).toHaveLength(4);
    expect(await ana.api.get('/me/usage')).toEqual({
      groups: { used: 4, freeLimit: 3 },
      storageBytes: { used: 0, freeLimit: 100 * 1024 * 1024 },
    });
    await expect(ana.createGroup()).rejects.toMatchObject({ code: 'group_limit' });
  });

  test('notifications count in the order they were signed, and only real refunds count', async () => {
    const signed = (minutes) => ({
      originalTransactionId: ana.user.id,
      signedDate: minutesAgo(minutes),
    });
    await notify('REFUND', signed(6));
    await expectRefused(ana, await apple.receipt(signed(9)), 'receipt_refunded');

    await notify('REFUND_REVERSED', signed(3));
    await notify('REFUND', signed(6));
    await notify('REFUND_DECLINED', signed(1));
    await expect(notify('REFUND', signed(0), forger)).rejects.toMatchObject({ status: 400 });
    expect(await isPremium(ana)).toBe(true);
  });
});

describe('Play', () => {
  test('nothing is granted until the purchase is acknowledged', async () => {
    const receipt = playReceipt();
    vendors.state.outage = /acknowledge/;
    await expectRefused(ana, receipt, 'vendor_unreachable');

    vendors.state.outage = null;
    expect(await redeem(ana, receipt)).toMatchObject({ premium: true });
    expect(vendors.state.playPurchases.get(receipt.proof).acknowledgementState).toBe(1);
  });

  test.each([
    [{ purchaseState: 1 }, 'receipt_refunded'],
    [{ purchaseState: 2 }, 'receipt_pending'],
    [{ productId: 'tip' }, 'receipt_refused'],
  ])('a purchase with %o gets %s', async (fields, code) => {
    await expectRefused(ana, playReceipt(fields), code);
  });

  test('a token that Play does not know for this app, or a respelt one, is refused', async () => {
    const { proof } = playReceipt();
    for (const spelling of ['another-apps-token', `${proof}?again`, `x/../${proof}`, '..'])
      await expectRefused(ana, { store: 'play', proof: spelling }, 'receipt_refused');
  });

  test('voided purchases end premium, unless another purchase stands', async () => {
    const [bens, anas] = [playReceipt(), playReceipt()];
    await Promise.all([redeem(ana, anas), redeem(ben, bens), redeem(ben, await apple.receipt())]);
    for (const { proof } of [bens, anas])
      vendors.state.playVoided.push({ purchaseToken: proof, voidedTimeMillis: String(Date.now()) });

    await collectRefunds.run(server.services);
    expect([await isPremium(ana), await isPremium(ben)]).toEqual([false, true]);
    await expectRefused(ana, anas, 'receipt_refunded');
  });
});

test('with no store set up a good receipt is refused, and no one can set premium themselves', async () => {
  await expect(
    redeemReceipt({ ...server.services, stores: [] }, ana.user.id, await apple.receipt()),
  ).rejects.toMatchObject({
    code: 'store_not_set_up',
  });
  await ana.api.patch('/me', { displayName: 'Ana', premium: true });
  expect(await isPremium(ana)).toBe(false);
});
