import { expect, test } from 'vitest';

import { knownTitles, lastRates, matchTitles } from './earlier-expenses';

const inOrder = (expenses) =>
  expenses.map((fields, revision) => ({
    date: '2027-01-07',
    currency: 'EUR',
    revision,
    ...fields,
  }));

test('titles are suggested by use, with their latest spelling and category', () => {
  const known = knownTitles(
    inOrder([
      { title: 'cafe', category: 'other' },
      { title: 'Café', category: 'dining' },
      { title: 'Rental car', category: 'travel' },
      { title: 'Avocados', category: 'groceries' },
    ]),
  );
  expect(matchTitles(known, 'CA').suggestions).toMatchObject([
    { title: 'Café', category: 'dining' },
    { title: 'Rental car', category: 'travel' },
  ]);
  expect(matchTitles(known, 'cafe ')).toMatchObject({
    same: { category: 'dining' },
    suggestions: [],
  });
  expect(matchTitles(known, ' ')).toEqual({ suggestions: [] });
});

test('the last rate goes by date, and a card’s charge gives the rate that it works out to', () => {
  const rates = lastRates(
    inOrder([
      { foreign: { currency: 'JPY', rate: '0.00620' } },
      { foreign: { currency: 'JPY', rate: '0.007' }, date: '2026-01-01' },
      { foreign: { currency: 'KRW', amountMinor: 45_000, rate: null }, amountMinor: 3107 },
      { foreign: { currency: 'JOD', amountMinor: 1000, rate: null }, amountMinor: 1000 },
      { foreign: null },
    ]),
  );
  expect([...rates]).toEqual([
    ['JOD', '10'],
    ['KRW', '0.000690444'],
    ['JPY', '0.00620'],
  ]);
});
