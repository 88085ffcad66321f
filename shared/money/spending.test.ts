import { expect, test } from 'vitest';

import { expenseBy, sharedBy } from '@/test/support/ledger-records';

import { spendingOf } from './spending';

const EXPENSES = [
  expenseBy('Ana', 10_000, { date: '2026-12-31' }),
  expenseBy('Ben', 3050, { date: '2027-01-01' }),
  expenseBy('Ana', 4000, { date: '2027-01-31', category: 'dining', shares: sharedBy('Ben') }),
  expenseBy('Ben', 900, { date: '2027-02-01', category: 'utilities', kind: 'refund' }),
];

function totals(filter?) {
  const { totalMinor, ...groupings } = spendingOf(EXPENSES, filter);
  return [totalMinor, ...Object.values(groupings).map((map) => Object.fromEntries(map))];
}

test('the group’s spending takes refunds off', () => {
  expect(totals()).toEqual([
    16_150,
    { '2026-12': 10_000, '2027-01': 7050, '2027-02': -900 },
    { groceries: 13_050, dining: 4000, utilities: -900 },
    { Ana: 4051, Ben: 8050, Chloé: 4049 },
  ]);
});

test('a member’s spending is their share, and not what they paid', () => {
  expect(totals({ memberId: 'Ana' }).slice(0, 3)).toEqual([
    4051,
    { '2026-12': 3334, '2027-01': 1017, '2027-02': -300 },
    { groceries: 4351, utilities: -300 },
  ]);
});

test('one category in one month can still be compared with its other months', () => {
  expect(totals({ category: 'groceries', month: '2027-01' })).toEqual([
    3050,
    { '2026-12': 10_000, '2027-01': 3050 },
    { groceries: 3050 },
    { Ana: 1017, Ben: 1017, Chloé: 1016 },
  ]);
});
