import { randomUUID } from 'node:crypto';

import fc from 'fast-check';
import { expect, test } from 'vitest';

import { isRefusal } from '@/shared/errors';
import { personName } from '@/shared/fields';
import { countBalances } from '@/shared/money/balances';
import { splitAmount } from '@/shared/money/split';
import { expenseSchema } from '@/shared/records/kinds/expenses';
import { repaymentSchema } from '@/shared/records/kinds/repayments';
import {
  csv,
  HOUSE,
  HOUSE_ROWS,
  RESAVED_IN_SPANISH,
  TRIP,
  WITH_FORMER_MEMBER,
} from '@/test/fixtures/splitwise';

import { expenseFields, repaymentFields } from './entry-fields';
import { type ImportPlan, planImport } from './plan-import';

const FILES = [HOUSE, csv(HOUSE_ROWS.slice(0, -1)), RESAVED_IN_SPANISH, TRIP, WITH_FORMER_MEMBER];
const PIECES = [
  '',
  ...'",;\t\n\r\0-.09( \'=',
  '😀'.repeat(150),
  '9'.repeat(25),
  'Payment',
  'JPY',
  '__proto__',
];

const edit = fc.record({
  at: fc.noBias(fc.nat(10_000)),
  removed: fc.oneof(fc.nat(2), fc.nat(60)),
  inserted: fc.oneof(
    { weight: 9, arbitrary: fc.constantFrom(...PIECES) },
    { weight: 1, arbitrary: fc.uint8Array({ maxLength: 3 }) },
  ),
});

const mutatedFile = fc
  .tuple(fc.constantFrom(...FILES), fc.array(edit, { minLength: 1, maxLength: 3 }))
  .map(([file, edits]) =>
    edits.reduce((bytes, { at, removed, inserted }) => {
      const place = at % (bytes.length + 1);
      return Buffer.concat([
        bytes.subarray(0, place),
        Buffer.from(inserted),
        bytes.subarray(place + removed),
      ]);
    }, Buffer.from(file)),
  );

/** The balances after the plan's records have passed the same rules as any other. */
function storedBalances({ summary, entries, currency }: ImportPlan) {
  const members = summary.people.map(({ name }) => ({
    id: randomUUID(),
    name: personName.parse(name),
  }));
  const seating = { currency, members, seatIds: members.map(({ id }) => id) };
  const records = entries.map((entry) => {
    if (entry.isRepayment) return repaymentSchema.parse(repaymentFields(entry, seating));
    const expense = expenseSchema.parse(expenseFields(entry, seating));
    return { ...expense, shares: splitAmount(expense, members) };
  });
  return countBalances(members, records).map(({ balanceMinor }) => balanceMinor);
}

test('a damaged file gives sound records that match its preview, or a refusal', () => {
  const outcomes = new Set<string>();
  const rates = { EUR: '1.37', JPY: '0.0061' };
  fc.assert(
    fc.property(mutatedFile, fc.constantFrom('EUR', 'JPY', 'KWD'), (bytes, currency) => {
      let plan: ImportPlan;
      try {
        plan = planImport(bytes, currency, { people: [], rates, dateOrder: 'dayFirst' });
        if (plan.openQuestion) throw plan.openQuestion;
      } catch (error) {
        if (!isRefusal(error) || !error.code.startsWith('import_')) throw error;
        outcomes.add(error.code);
        return;
      }
      outcomes.add('accepted');
      expect(storedBalances(plan)).toEqual(
        plan.summary.people.map((person) => person.balanceMinor),
      );
    }),
    { seed: 2027, numRuns: 5000 },
  );
  expect(outcomes).toContain('accepted');
  expect(outcomes.size).toBeGreaterThan(10);
});
