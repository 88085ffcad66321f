import fc from 'fast-check';
import { expect, test } from 'vitest';

import { anyAmount, anyExpense, SEED } from '@/test/support/money-arbitraries';

import { countBalances } from './balances';
import { latestRunOf, suggestTransfers } from './settle';
import { splitAmount, sum } from './split';

const members = [...'ABCDEFGH'].map((id) => ({ id }));
const ids = members.map(({ id }) => id);
const transfer = (fromId, toId, amountMinor) => ({ fromId, toId, amountMinor });
const amounts = (...ledgers) =>
  countBalances(members, ...ledgers).map(({ balanceMinor }) => balanceMinor);
const planFor = (ledger, run = []) => suggestTransfers(countBalances(members, ledger, run), run);
const withShares = (expense) => ({ ...expense, shares: splitAmount(expense, members) });
const SETTLED = ids.map(() => 0);

const anyLedger = fc.array(anyExpense(ids).map(withShares), { minLength: 1, maxLength: 8 });
const anyRepayments = fc.array(
  fc
    .tuple(fc.shuffledSubarray(ids, { minLength: 2, maxLength: 2 }), anyAmount)
    .map(([[fromId, toId], amountMinor]) => transfer(fromId, toId, amountMinor)),
  { maxLength: 4 },
);

// Balances of +7, +8, -4, -5 and -6.
const fiveWays = [
  transfer('A', 'C', 4),
  transfer('A', 'D', 3),
  transfer('B', 'D', 2),
  transfer('B', 'E', 6),
];

test('30.50 among three settles to exactly zero', () => {
  const dinner = withShares({
    kind: 'expense',
    amountMinor: 3050,
    splitMode: 'equal',
    payers: [{ memberId: 'A', paidMinor: 3050 }],
    shares: [...'ABC'].map((memberId) => ({ memberId, value: 1 })),
  });
  const plan = planFor([dinner]);
  expect(plan).toEqual([transfer('B', 'A', 1017), transfer('C', 'A', 1016)]);
  expect(amounts([dinner], plan)).toEqual(SETTLED);
  expect(planFor([dinner], plan)).toEqual([]);
});

test('the largest debtor and creditor are picked again after every transfer', () => {
  expect(planFor(fiveWays)).toEqual([
    transfer('E', 'B', 6),
    transfer('D', 'A', 5),
    transfer('C', 'A', 2),
    transfer('C', 'B', 2),
  ]);
});

test('paying one suggestion leaves the other three as they were', () => {
  expect(planFor(fiveWays, [transfer('C', 'B', 2)])).toEqual(planFor(fiveWays).slice(0, 3));
});

test.each([
  ['to someone else', transfer('E', 'A', 6)],
  ['of more than was suggested', transfer('C', 'B', 3)],
])('a repayment %s makes a fresh plan', (_name, repayment) => {
  expect(planFor(fiveWays, [repayment])).toEqual(planFor([...fiveWays, repayment]));
});

test('the latest run is what was repaid since an expense last changed, by revision', () => {
  const repayments = [9, 3, 7].map((revision) => ({ revision }));
  expect(latestRunOf(repayments, 5)).toEqual([{ revision: 7 }, { revision: 9 }]);
});

test('balances sum to zero, and paying the suggestions settles everyone', () => {
  const property = fc.property(anyLedger, anyRepayments, (ledger, run) => {
    const plan = planFor(ledger, run);
    expect(sum(amounts(ledger, run))).toBe(0);
    expect(plan.length).toBeLessThan(members.length);
    expect(plan.filter(({ amountMinor }) => amountMinor <= 0)).toEqual([]);
    expect(amounts(ledger, run, plan)).toEqual(SETTLED);
  });
  fc.assert(property, { seed: SEED, numRuns: 500 });
});

test('the plan holds still while it is paid, in any order and in parts', () => {
  const payments = fc.array(fc.record({ pick: fc.nat(), most: anyAmount }), { maxLength: 12 });
  const property = fc.property(anyLedger, anyRepayments, payments, (ledger, earlier, steps) => {
    const run = [...earlier];
    for (const { pick, most } of steps) {
      const plan = planFor(ledger, run);
      const step = plan[pick % plan.length];
      if (!step) break;
      const paid = Math.min(most, step.amountMinor);
      run.push({ ...step, amountMinor: paid });
      step.amountMinor -= paid;
      expect(planFor(ledger, run)).toEqual(plan.filter(({ amountMinor }) => amountMinor > 0));
    }
  });
  fc.assert(property, { seed: SEED, numRuns: 500 });
});
