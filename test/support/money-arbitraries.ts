import fc from 'fast-check';

import { LIMITS } from '@/shared/limits';
import { convertMinor } from '@/shared/money/convert';
import { SPLIT_MODES } from '@/shared/money/split';
import { CATEGORIES, EXPENSE_KINDS } from '@/shared/records/kinds/expenses';

export const SEED = 20_270_107;

export const anyAmount = fc.oneof(
  fc.integer({ min: 1, max: 20 }),
  fc.integer({ min: 1, max: 50_000 }),
  fc.integer({ min: 1, max: LIMITS.amountMinor }),
);

/** `count` whole numbers, zeros among them, that sum to `total`. */
function partsOf(total: number, count: number) {
  return fc.array(fc.nat(total), { minLength: count - 1, maxLength: count - 1 }).map((cuts) => {
    const edges = [0, ...[...cuts].sort((a, b) => a - b), total];
    return edges.slice(1).map((edge, index) => edge - edges[index]);
  });
}

function anyValues(splitMode: string, total: number, count: number) {
  if (splitMode === 'equal') return fc.constant(Array(count).fill(1));
  if (splitMode === 'shares') return anyAmount.chain((shares) => partsOf(shares, count));
  return partsOf(splitMode === 'percent' ? 10_000 : total, count);
}

function anyPrice(currency: string) {
  const foreign = fc.record({
    currency: fc.constantFrom(...['JPY', 'USD', 'JOD'].filter((code) => code !== currency)),
    amountMinor: anyAmount,
    rate: fc.constantFrom(null, '0.000056', '0.0062', '0.92', '1.300', '1450'),
    exactShares: fc.boolean(),
  });
  return fc
    .record({ amountMinor: anyAmount, foreign: fc.option(foreign, { freq: 2 }) })
    .map((price) => {
      const { amountMinor, currency: from, rate } = price.foreign ?? {};
      return rate
        ? { ...price, amountMinor: convertMinor(amountMinor, from, rate, currency) }
        : price;
    })
    .filter(({ amountMinor }) => amountMinor >= 1 && amountMinor <= LIMITS.amountMinor);
}

/** The fields of any valid expense or refund: every mode, several payers, foreign amounts. */
export function anyExpense<Id>(memberIds: Id[], currency = 'EUR') {
  const people = fc.shuffledSubarray(memberIds, { minLength: 1 });
  return fc
    .tuple(anyPrice(currency), fc.constantFrom(...SPLIT_MODES), people, people)
    .chain(([{ amountMinor, foreign }, splitMode, payerIds, sharerIds]) => {
      const exactShares = splitMode === 'exact' && Boolean(foreign?.exactShares);
      const total = exactShares ? foreign.amountMinor : amountMinor;
      return fc
        .record({
          kind: fc.constantFrom(...EXPENSE_KINDS),
          category: fc.constantFrom(...CATEGORIES),
          note: fc.constantFrom(null, ' Two\nlines '),
          payers: partsOf(amountMinor, payerIds.length).map((paid) =>
            payerIds
              .map((memberId, index) => ({ memberId, paidMinor: paid[index] }))
              .filter(({ paidMinor }) => paidMinor > 0),
          ),
          shares: anyValues(splitMode, total, sharerIds.length).map((values) =>
            sharerIds.map((memberId, index) => ({ memberId, value: values[index] })),
          ),
        })
        .map((varied) => ({
          ...varied,
          title: 'Dinner',
          date: '2027-01-07',
          amountMinor,
          currency,
          splitMode,
          foreign: foreign && { ...foreign, exactShares },
        }));
    });
}
