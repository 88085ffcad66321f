import fc from 'fast-check';
import { expect, test } from 'vitest';

import { expenseBy, PEOPLE, repaymentBy, sharedBy } from '@/test/support/ledger-records';

import { countBalances } from './balances';
import { sum } from './split';
import { statementOf } from './statement';
import { newestFirst } from './timeline';

test('a statement lists what names the member, with a running total that ends at their balance', () => {
  const timeline = newestFirst(
    [
      expenseBy('Ana', 3050, { date: '2027-01-01' }),
      expenseBy('Ben', 800, { date: '2027-01-02', shares: sharedBy('Chloé') }),
      expenseBy('Ana', 9000, { date: '2027-01-03', kind: 'refund' }),
      expenseBy('Ana', 500, { date: '2027-01-05', shares: sharedBy('Ana') }),
    ],
    [repaymentBy('Ana', 'Ben', 1000, { date: '2027-01-04' })],
  );
  const { lines, totals, balanceMinor } = statementOf('Ana', timeline);

  expect(lines.map((line) => [line.date, line.changeMinor, line.runningMinor])).toEqual([
    ['2027-01-05', 0, -2967],
    ['2027-01-04', 1000, -2967],
    ['2027-01-03', -6000, -3967],
    ['2027-01-01', 2033, 2033],
  ]);
  expect(totals).toEqual({
    paid: 3550,
    share: -1517,
    refunded: -9000,
    refundShare: 3000,
    sent: 1000,
  });
  expect(balanceMinor).toBe(-2967);
});

test('every statement, and its totals, agree with the counted balance', () => {
  const ids = PEOPLE.map(({ id }) => id);
  const amount = fc.integer({ min: 1, max: 30_000_000 });
  const some = fc.subarray(ids, { minLength: 1 });
  const expense = fc
    .tuple(fc.constantFrom('expense', 'refund'), some, amount, some)
    .map(([kind, payerIds, paidMinor, sharerIds]) =>
      expenseBy(payerIds[0], paidMinor * payerIds.length, {
        kind,
        payers: payerIds.map((memberId) => ({ memberId, paidMinor })),
        shares: sharedBy(...sharerIds),
      }),
    );
  const repayment = fc
    .tuple(fc.shuffledSubarray(ids, { minLength: 2 }), amount)
    .map(([[fromId, toId], amountMinor]) => repaymentBy(fromId, toId, amountMinor));

  fc.assert(
    fc.property(fc.array(expense), fc.array(repayment), (expenses, repayments) => {
      for (const { memberId, balanceMinor } of countBalances(PEOPLE, expenses, repayments)) {
        const { lines, totals } = statementOf(memberId, newestFirst(expenses, repayments));
        expect(lines[0]?.runningMinor ?? 0).toBe(balanceMinor);
        expect(sum(Object.values(totals))).toBe(balanceMinor);
      }
    }),
    { seed: 7 },
  );
});
