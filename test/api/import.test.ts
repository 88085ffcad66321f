import { randomUUID } from 'node:crypto';

import { expect, test } from 'vitest';

import type { Seat } from '@/dev/person';
import { LIMITS } from '@/shared/limits';

import { HOUSE, HOUSE_BALANCES, longLedger, TRIP } from '../fixtures/splitwise';
import { formGroup } from '../support/groups';
import { serverForFile } from '../support/server-for-file';
import { importFile } from '../support/transfer';

const server = serverForFile();

const memberNames = async (seat: Seat) =>
  (await seat.api.get(`${seat.path}/members`)).items.map(({ displayName }) => displayName);

async function expectNothingStored(seat: Seat, names: string[]) {
  expect(await seat.list('expenses')).toEqual([]);
  expect(await memberNames(seat)).toEqual(names);
}

test('any member can import, matching some people and making guests of the rest', async () => {
  const [ben, ana] = await formGroup(server.url, ['Ben', 'Ana']);
  const options = { people: [ana.id, ben.id] };
  const preview = await importFile(ana, HOUSE, options, { dryRun: 1 });
  await expectNothingStored(ana, ['Ben', 'Ana']);

  expect(await importFile(ana, HOUSE, options)).toEqual(preview);
  expect(await memberNames(ana)).toEqual(['Ben', 'Ana', 'Zoë']);
  expect(await ben.balances()).toEqual([-11_433, 93_667, -82_234]);

  const expenses = await ben.list('expenses');
  const paid = (seat, paidMinor) => ({ memberId: seat.id, paidMinor });
  expect(expenses).toMatchObject([
    {
      date: '2026-03-01',
      title: 'Rent March',
      category: 'rent',
      splitMode: 'equal',
      payers: [paid(ana, 210_000)],
    },
    {
      title: 'Eggs, tea; "nice" jam',
      category: 'groceries',
      splitMode: 'exact',
      payers: [paid(ben, 1000)],
    },
    { title: 'Desk', category: 'other', payers: [paid(ana, 15_000), paid(ben, 9000)] },
    { title: 'Water credit', category: 'utilities', kind: 'refund', amountMinor: 4500 },
    { title: 'Ferry', category: 'travel' },
    { title: 'Ferry' },
    { title: 'Concert ticket', shares: [{ memberId: ben.id, owedMinor: 5500 }] },
  ]);
  expect(await ben.list('repayments')).toMatchObject([
    {
      fromId: ben.id,
      toId: ana.id,
      amountMinor: 60_000,
      date: '2026-03-31',
      revision: expenses.at(-1).revision + 1,
    },
  ]);
});

test('an import waits for its rates and its date order', async () => {
  const [ana] = await formGroup(server.url, ['Ana']);
  const rates = { JPY: '0.0061' };
  await expect(importFile(ana, TRIP)).rejects.toMatchObject({ code: 'import_rate_missing' });
  await expect(importFile(ana, TRIP, { rates })).rejects.toMatchObject({
    code: 'import_date_order',
  });
  await expectNothingStored(ana, ['Ana']);

  await importFile(ana, TRIP, { rates, dateOrder: 'dayFirst' });
  expect(await ana.balances()).toEqual([0, 14_123, -14_123]);
});

test('a retry succeeds and doubles nothing, and any other second import is refused', async () => {
  const [ana] = await formGroup(server.url, ['Ana']);
  const options = { people: [ana.id], writeId: randomUUID() };
  const [first, retry] = await Promise.all([1, 2].map(() => importFile(ana, HOUSE, options)));
  expect(retry).toEqual(first);

  for (const other of [
    undefined,
    { ...options, writeId: randomUUID() },
    { ...options, people: [] },
  ])
    await expect(importFile(ana, HOUSE, other)).rejects.toMatchObject({
      code: 'import_not_empty',
      status: 409,
    });
  expect(await ana.balances()).toEqual(HOUSE_BALANCES);
});

test('one repayment stands in the way of an import until it is deleted', async () => {
  const [ana, ben] = await formGroup(server.url, ['Ana', 'Ben']);
  const repayment = await ana.repay(ben, 500);
  await expect(importFile(ana, HOUSE)).rejects.toMatchObject({ code: 'import_not_empty' });
  await ana.delete('repayments', repayment.id);
  await importFile(ana, HOUSE);
  expect(await ana.balances()).toEqual([0, 0, ...HOUSE_BALANCES]);
});

test('a refused file or option stores nothing, not even the guests before it', async () => {
  const [ana, ben] = await formGroup(server.url, ['Ana', 'Ben']);
  const [stranger] = await formGroup(server.url, ['Stranger']);
  await ana.removeMember(ben);

  for (const [file, options, code] of [
    [HOUSE, { people: [null, null, stranger.id] }, 'unknown_member'],
    [HOUSE, { people: [null, ben.id] }, 'removed_member'],
    [HOUSE, { people: [ana.id, ana.id] }, 'invalid'],
    [HOUSE, { rates: { JPY: '0' } }, 'invalid'],
    [HOUSE, '{"people":', 'invalid'],
    [HOUSE, { currency: 'USD' }, 'currency_changed'],
    [HOUSE.slice(0, -20), {}, 'import_cut_short'],
    [HOUSE.replace('1400.00,-700.00', '1300.00,-600.00'), {}, 'import_totals_differ'],
    [Buffer.from(HOUSE, 'latin1'), {}, 'import_not_utf8'],
    ['', {}, 'file_empty'],
    [HOUSE.padEnd(LIMITS.importBytes + 1), {}, 'file_too_large'],
    [longLedger(25_000), {}, 'import_too_many_rows'],
  ])
    await expect(importFile(ana, file, options)).rejects.toMatchObject({ code });
  await expectNothingStored(ana, ['Ana', 'Ben']);
});

test('a long file is stored whole, with revisions in its order', async () => {
  const [ana] = await formGroup(server.url, ['Ana']);
  await importFile(ana, longLedger(2000), { people: [ana.id] });

  expect(await ana.balances()).toEqual([320_000, -140_000, -180_000]);
  const expenses = await ana.list('expenses');
  expect(expenses).toHaveLength(1800);
  expect(expenses.map(({ revision }) => `Shop ${revision - expenses[0].revision}`)).toEqual(
    expenses.map(({ title }) => title),
  );
});
