import { expect, test } from 'vitest';

import { fieldIssues } from '../../issues';
import { expenseSchema } from './expenses';

const [a, b] = [crypto.randomUUID(), crypto.randomUUID()];
const split = (splitMode, first, second) => ({
  splitMode,
  shares: [
    { memberId: a, value: first },
    { memberId: b, value: second },
  ],
});
const abroad = (fields) => ({
  foreign: { currency: 'USD', amountMinor: 8000, rate: '1', ...fields },
});
const valid = {
  title: 'Dinner',
  amountMinor: 8000,
  currency: 'EUR',
  date: '2027-01-07',
  payers: [{ memberId: a, paidMinor: 8000 }],
  ...split('equal', 1, 1),
};

test.each([
  ['exactSum', split('exact', 4000, 4001), { difference: -1 }],
  ['exactSum', split('exact', 4000, 3000), { difference: 1000 }],
  ['percentSum', split('percent', 5000, 4999), { difference: 1 }],
  ['noShares', split('shares', 0, 0), {}],
  ['tooSmall', split('shares', -1, 2), { min: 0 }],
  ['payersSum', { amountMinor: 8001 }, { difference: 1 }],
  ['namedTwice', { shares: [{ memberId: a }, { memberId: a.toUpperCase() }] }, {}],
  ['sameCurrency', abroad({ currency: 'eur' }), {}],
  ['rateMismatch', abroad({ rate: '1.1' }), { difference: 800 }],
  ['invalid', abroad({ rate: '1e3' }), {}],
  ['invalid', abroad({ rate: '0.00' }), {}],
  ['invalid', abroad({ amountMinor: 0.5 }), {}],
])('case %# is refused as %s', (code, fields, params) => {
  const { error } = expenseSchema.safeParse({ ...valid, ...fields });
  expect(fieldIssues(error)).toMatchObject([{ code, params }]);
});
