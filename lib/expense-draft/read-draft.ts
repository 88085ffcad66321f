import type { Reading } from '@/shared/decimal';
import { LIMITS } from '@/shared/limits';
import { convertMinor, RATE_DECIMALS } from '@/shared/money/convert';
import { readRate } from '@/shared/money/rate-text';

import type { DraftChoices } from './draft';
import { type Portions, type Problem, readMoney, readPortions } from './portions';
import { previewOwed, readSplit, type Total } from './split-draft';

/** A draft's numbers, as far as they can be read. The preview and the save both come from this. */
export interface DraftReading {
  /** In the currency that it was paid in. */
  amount: Reading<number, Problem>;
  /** Set for a foreign amount. */
  conversion?: Conversion;
  /** In the group's currency. */
  amountMinor?: number;
  payers: Portions;
  shares: Portions;
  owed: ReadonlyMap<string, number>;
}

interface Conversion {
  amountMinor?: number;
  rate?: string;
  problem?: Problem;
}

function convertAtRate(draft: DraftChoices, paidMinor: number | undefined, to: string): Conversion {
  const { value: rate, problem } = readRate(draft.rate);
  if (problem) return { problem: { code: problem, params: { decimals: RATE_DECIMALS } } };
  if (paidMinor === undefined) return { rate };

  const amountMinor = convertMinor(paidMinor, draft.currency, rate, to);
  if (amountMinor > 0 && amountMinor <= LIMITS.amountMinor) return { amountMinor, rate };
  const code = amountMinor === 0 ? 'convertsToNothing' : 'convertsToTooMuch';
  return { problem: { code, params: { currency: to } } };
}

function convert(draft: DraftChoices, paidMinor: number | undefined, to: string): Conversion {
  if (draft.convertBy === 'rate') return convertAtRate(draft, paidMinor, to);
  const { value: amountMinor, problem } = readMoney(draft.charged, to);
  return { amountMinor, problem };
}

function readPayers({ payers }: DraftChoices, { currency, amountMinor }: Total): Portions {
  const unit = { currency };
  if (!payers.several) {
    const entries = payers.memberIds.map((memberId) => ({ memberId, value: amountMinor ?? 0 }));
    return { unit, entries, blankIds: [] };
  }
  return readPortions(payers.memberIds, payers.typed, unit, amountMinor);
}

export function readDraft(
  draft: DraftChoices & { amount: string },
  groupCurrency: string,
  members: readonly { id: string }[],
): DraftReading {
  const amount = readMoney(draft.amount, draft.currency);
  const conversion =
    draft.currency === groupCurrency ? undefined : convert(draft, amount.value, groupCurrency);
  const amountMinor = conversion ? conversion.amountMinor : amount.value;
  const totalFor = (list: 'payers' | 'shares'): Total =>
    draft.inGroupCurrency[list]
      ? { currency: groupCurrency, amountMinor }
      : { currency: draft.currency, amountMinor: amount.value };

  const shares = readSplit(draft.shares, totalFor('shares'));
  return {
    amount,
    conversion,
    amountMinor,
    payers: readPayers(draft, totalFor('payers')),
    shares,
    owed: previewOwed(amountMinor, draft.shares.mode, shares, members),
  };
}
