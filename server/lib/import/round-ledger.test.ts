import fc from 'fast-check';
import { expect, test } from 'vitest';

import { total } from './figures';
import { roundLedger } from './round-ledger';

const UNIT = 100n;
const column = (rows, person) => total(rows.map((row) => row[person]));
const isWithinOneUnit = (rounded, exact) => (rounded * UNIT - exact) ** 2n < UNIT ** 2n;

const cell = fc.oneof(fc.constant(0n), fc.bigInt(-5000n, 5000n));
const ledgers = fc.integer({ min: 2, max: 8 }).chain((people) =>
  fc.array(
    fc
      .tuple(fc.array(cell, { minLength: people, maxLength: people }), fc.nat(people - 1))
      .map(([row, payer]) => row.with(payer, row[payer] - total(row))),
    { minLength: 1, maxLength: 60, size: 'max' },
  ),
);

test('rows still sum to zero, and no cell or total moves by a whole unit', () => {
  fc.assert(
    fc.property(ledgers, (exact) => {
      const rounded = roundLedger(exact, UNIT);
      rounded.forEach((row, place) => {
        expect(total(row)).toBe(0n);
        expect(row.every((value, person) => isWithinOneUnit(value, exact[place][person]))).toBe(
          true,
        );
      });
      for (const person of exact[0].keys())
        expect(isWithinOneUnit(column(rounded, person), column(exact, person))).toBe(true);
    }),
    { seed: 7, numRuns: 300 },
  );
});

test('halves do not pile up on one side', () => {
  const rounded = roundLedger(Array(1000).fill([150n, -150n]), UNIT);
  expect(column(rounded, 0)).toBe(1500n);
});

test('two people end on the nearest unit', () => {
  expect(roundLedger([[120n, -120n]], UNIT)).toEqual([[1n, -1n]]);
  expect(roundLedger([[180n, -180n]], UNIT)).toEqual([[2n, -2n]]);
});
