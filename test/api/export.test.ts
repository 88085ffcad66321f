import fc from 'fast-check';
import { expect, test } from 'vitest';

import type { Seat } from '@/dev/person';
import { sum } from '@/shared/money/split';
import { KINDS } from '@/shared/records/kinds';
import { CATEGORIES } from '@/shared/records/kinds/expenses';

import { formGroup } from '../support/groups';
import { serverForFile } from '../support/server-for-file';
import { importFile } from '../support/transfer';

const server = serverForFile();

async function download(seat: Seat, format: string) {
  const response = await fetch(`${server.url}/api${seat.path}/export.${format}`, {
    headers: { Authorization: `Bearer ${seat.person.token}` },
  });
  return { headers: response.headers, text: Buffer.from(await response.arrayBuffer()).toString() };
}

test('the CSV has a column per person, the app’s totals, and no formulas', async () => {
  const [sam, otherSam, eve] = await formGroup(server.url, ['Sam', 'Sam', '@eve'], {
    name: 'Flat "4"/b',
  });
  const neverInvolved = await sam.addGuest('Kit');
  await sam.pay(10_000, [sam, otherSam, eve], { title: '=1+1', date: '2026-12-02' });
  await eve.pay(900, [sam], { kind: 'refund', title: 'Deposit;=2+2', date: '2026-12-01' });
  await eve.repay(sam, 1000, '2026-12-03');
  await sam.delete('expenses', (await sam.pay(700, [eve])).id);
  await sam.removeMember(eve);
  await sam.removeMember(neverInvolved);

  const { headers, text } = await download(otherSam, 'csv');
  const [, day] = /filename="Flat _4_b (.+)\.csv"/.exec(headers.get('content-disposition'));
  expect(text.split('\r\n')).toEqual([
    "\ufeffDate,Description,Category,Cost,Currency,Sam,Sam (2),'@eve",
    '2026-12-01,"Deposit;=2+2",Groceries,-9.00,EUR,9.00,0.00,-9.00',
    "2026-12-02,'=1+1,Groceries,100.00,EUR,66.66,-33.33,-33.33",
    "2026-12-03,'@eve paid Sam,Payment,10.00,EUR,-10.00,0.00,10.00",
    '',
    `${day},Total balance,,,EUR,65.66,-33.33,-32.33`,
    '',
  ]);
  expect((await sam.balances()).slice(0, 3)).toEqual([6566, -3333, -3233]);
});

test('the JSON holds every tool’s live records, of this group only and with no e-mail address', async () => {
  const [ana, ben] = await formGroup(server.url, ['Ana', 'Ben'], { tools: ['expenses'] });
  const expense = await ana.pay(1000, [ana, ben]);
  const note = await ana.put('notes', { title: 'Wi-Fi' });
  await ana.delete('tasks', (await ana.put('tasks', { title: 'Bins' })).id);
  await (await ben.person.createGroup()).put('notes', { title: 'Elsewhere' });

  const { text } = await download(ben, 'json');
  const archive = JSON.parse(text);
  expect(Object.keys(archive.records)).toEqual(KINDS);
  expect(archive).toMatchObject({
    group: { name: 'Flat', currency: 'EUR' },
    members: [{ displayName: 'Ana' }, { displayName: 'Ben' }],
    balances: (await ana.standing()).balances,
    records: { expenses: [expense], notes: [note], tasks: [] },
  });
  expect(text).not.toContain(ana.person.user.email);
});

const NAMES = ['Sam', 'Sam', '=Kit, "K"', 'Zoë; 2'];
const TITLES = [
  '=1+1',
  "'=1+1",
  '-5',
  '+49 30',
  '@home',
  "'tis",
  'a, "b"; c',
  'Payment',
  'Total balance',
  '寿司 🍣',
];

const somePeople = (minLength: number, maxLength: number) =>
  fc.shuffledSubarray([...NAMES.keys()], { minLength, maxLength });
const fourOf = (max: number) =>
  fc.array(fc.integer({ min: 1, max }), { minLength: 4, maxLength: 4 });

const ledgers = fc.record({
  expenses: fc.array(
    fc.record({
      kind: fc.constantFrom('expense', 'refund'),
      title: fc.constantFrom(...TITLES),
      category: fc.constantFrom(...CATEGORIES),
      splitMode: fc.constantFrom('equal', 'shares'),
      // More people share than pay, so that each expense moves a balance.
      payers: somePeople(1, 2),
      sharers: somePeople(3, 4),
      paid: fc.oneof(fourOf(2000), fourOf(49_000_000)),
      weights: fourOf(5),
    }),
    { minLength: 1, maxLength: 8 },
  ),
  repayments: fc.array(fc.tuple(somePeople(2, 2), fc.integer({ min: 1, max: 99_999_999 })), {
    maxLength: 3,
  }),
});

test.each(['JPY', 'EUR', 'KWD'])(
  'a %s ledger comes back the same from its own CSV',
  async (currency) => {
    const outline = async (seat: Seat) => ({
      balances: await seat.balances(),
      expenses: (await seat.list('expenses')).map(
        ({ kind, title, category, amountMinor, date }) => [
          kind,
          title,
          category,
          amountMinor,
          date,
        ],
      ),
      repayments: (await seat.list('repayments')).map(({ amountMinor }) => amountMinor),
    });

    await fc.assert(
      fc.asyncProperty(ledgers, async ({ expenses, repayments }) => {
        const seats = await formGroup(server.url, NAMES, { currency });
        const [owner, , leaver] = seats;
        await leaver.pay(1250, seats);
        for (const { payers: paying, sharers, paid, weights, ...fields } of expenses) {
          const payers = paying.map((at) => ({ memberId: seats[at].id, paidMinor: 20 + paid[at] }));
          const shares = sharers.map((at) => ({ memberId: seats[at].id, value: weights[at] }));
          await owner.pay(sum(payers.map(({ paidMinor }) => paidMinor)), [], {
            ...fields,
            payers,
            shares,
          });
        }
        for (const [[from, to], amountMinor] of repayments)
          await seats[from].repay(seats[to], amountMinor);
        await owner.removeMember(leaver);

        const [newcomer] = await formGroup(server.url, ['Sam'], { currency });
        await importFile(newcomer, (await download(owner, 'csv')).text, { people: [newcomer.id] });
        expect(await outline(newcomer)).toEqual(await outline(owner));
      }),
      { seed: currency.charCodeAt(0), numRuns: 10 },
    );
  },
);

test('a full group comes back from its CSV with those who have left', async () => {
  const [ana] = await formGroup(server.url, ['Ana']);
  const addGuests = (names: string[]) => Promise.all(names.map((name) => ana.addGuest(name)));
  const leavers = await addGuests(['Kit', '=Lee']);
  await ana.pay(1000, [ana, ...leavers]);
  for (const leaver of leavers) await ana.removeMember(leaver);
  await ana.pay(99_999, await addGuests(Array.from({ length: 49 }, (_, n) => `Guest ${n}`)));

  const [newcomer] = await formGroup(server.url, ['Ana']);
  await importFile(newcomer, (await download(ana, 'csv')).text, { people: [newcomer.id] });
  const roster = async (seat: Seat) =>
    (await seat.api.get(`${seat.path}/members`)).items.map(({ displayName, status }) => [
      displayName,
      status,
    ]);
  expect(await roster(newcomer)).toEqual(await roster(ana));
  expect(await newcomer.balances()).toEqual(await ana.balances());
});
