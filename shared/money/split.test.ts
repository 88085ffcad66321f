import fc from 'fast-check';
import { expect, test } from 'vitest';

import { anyExpense, SEED } from '@/test/support/money-arbitraries';

import { countBalances } from './balances';
import { splitAmount, sum } from './split';

const members = [...'ABCDEFGH'].map((id) => ({ id }));
const ids = members.map(({ id }) => id);
const sharesOf = (values) => values.map((value, index) => ({ memberId: ids[index], value }));

test.each([
  [3050, 'equal', [1, 1, 1], [1017, 1017, 1016]],
  [2, 'equal', [1, 1, 1, 1], [1, 1, 0, 0]],
  [1000, 'equal', [1, 1, 1], [334, 333, 333]],
  [1001, 'percent', [0, 5000, 5000], [0, 501, 500]],
  [325_000, 'shares', [950, 800, 750, 600], [99_597, 83_871, 78_629, 62_903]],
  [101, 'shares', [0, 1, 1], [0, 51, 50]],
  [8000, 'exact', [7999, 1], [7999, 1]],
  [99_999_999, 'exact', [99_999_998, 1], [99_999_998, 1]],
])(
  '%i split as %s %j is %j, in whatever order people were picked',
  (amountMinor, splitMode, values, owed) => {
    const shares = sharesOf(values).reverse();
    const split = splitAmount({ amountMinor, splitMode, shares }, members);
    expect(split.map(({ owedMinor }) => owedMinor)).toEqual(owed);
  },
);

test.each([
  ['a payer who takes no share is owed it all', 'expense', [0, 1, 1], [9000, -4500, -4500]],
  [
    'whoever receives a refund owes the others their part',
    'refund',
    [1, 1, 1],
    [-6000, 3000, 3000],
  ],
])('%s', (_name, kind, values, expected) => {
  const shares = splitAmount(
    { amountMinor: 9000, splitMode: 'shares', shares: sharesOf(values) },
    members,
  );
  const entry = { kind, shares, payers: [{ memberId: 'A', paidMinor: 9000 }] };
  const balances = countBalances(members.slice(0, 3), [entry]);
  expect(balances.map(({ balanceMinor }) => balanceMinor)).toEqual(expected);
});

test('shares sum to the amount, and the leftover goes one each to the earliest joined', () => {
  const property = fc.property(anyExpense(ids), (expense) => {
    const split = splitAmount(expense, members);
    expect(sum(split.map(({ owedMinor }) => owedMinor))).toBe(expense.amountMinor);
    expect(split.filter(({ value, owedMinor }) => value === 0 && owedMinor !== 0)).toEqual([]);

    const whole = BigInt(sum(split.map(({ value }) => value)));
    const extras = ids
      .flatMap((id) => split.filter(({ memberId, value }) => memberId === id && value > 0))
      .map(
        ({ value, owedMinor }) =>
          BigInt(owedMinor) - (BigInt(expense.amountMinor) * BigInt(value)) / whole,
      );
    expect(extras.join(',')).toMatch(/^(1,)*0(,0)*$/);
  });
  fc.assert(property, { seed: SEED, numRuns: 2000 });
});
