import { expect, test } from 'vitest';

import { expenseBy, repaymentBy, sharedBy } from '@/test/support/ledger-records';

import { findRecords } from './find';

const LEDGER = [
  expenseBy('Ana', 1240, { id: 'café', title: 'Café Müller', category: 'dining' }),
  expenseBy('Ben', 125_000, {
    id: 'sofa',
    title: 'Sofa (50% off)',
    category: 'other',
    note: 'From Łódź',
    shares: sharedBy('Ana'),
  }),
  expenseBy('Chloé', 7440, {
    id: 'market',
    title: 'Market',
    date: '2026-12-31',
    foreign: { currency: 'JPY', amountMinor: 12_000, rate: '0.0062' },
  }),
  repaymentBy('Ben', 'Chloé', 2000, { id: 'repayment' }),
];

const find = (filter) => findRecords(LEDGER, filter, (memberId) => memberId).map(({ id }) => id);

test.each([
  ['  ', ['café', 'sofa', 'market', 'repayment']],
  ['MULLER cafe ', ['café']],
  ['cafe\u0301', ['café']],
  ['lodz', ['sofa']],
  ['(50%', ['sofa']],
  ['chloe', ['market', 'repayment']],
  ['12,40', ['café']],
  ['12,40 €', ['café']],
  ['€1,250.00', ['sofa']],
  ['¥12,000', ['market']],
  ['jpy', ['market']],
  ['cafe sofa', []],
  ['null', []],
])('searching for "%s" finds %j', (query, ids) => {
  expect(find({ query })).toEqual(ids);
});

test('filters narrow by person, category and month, alone and together', () => {
  expect(find({ memberId: 'Chloé' })).toEqual(['café', 'market', 'repayment']);
  expect(find({ memberId: 'Ben', query: 'sofa' })).toEqual(['sofa']);
  expect(find({ category: 'groceries' })).toEqual(['market']);
  expect(find({ month: '2027-01', memberId: 'Ana' })).toEqual(['café', 'sofa']);
  expect(find({ month: '2027-01', category: 'groceries' })).toEqual([]);
});
