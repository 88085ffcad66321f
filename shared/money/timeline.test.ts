import { expect, test } from 'vitest';

import { expenseBy, repaymentBy } from '@/test/support/ledger-records';

import { newestFirst } from './timeline';

test('the ledger runs by date, then by when a record was added, so an edit moves nothing', () => {
  const edited = expenseBy('Ana', 100, { revision: 999 });
  const repaid = repaymentBy('Ben', 'Ana', 100);
  const latest = expenseBy('Ana', 100);
  const backdated = expenseBy('Ana', 100, { date: '2026-12-31' });

  expect(newestFirst([backdated, edited, latest], [repaid])).toEqual([
    latest,
    repaid,
    edited,
    backdated,
  ]);
});
