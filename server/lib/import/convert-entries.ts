import { LIMITS } from '@/shared/limits';
import { convertMinor, powerOfTen, RATE_DECIMALS, rateFraction } from '@/shared/money/convert';
import { digitsOf, isCurrency } from '@/shared/money/currencies';
import { sum } from '@/shared/money/split';
import type { ForeignAmount } from '@/shared/records/kinds/expenses';

import { FIGURE_DECIMALS } from './figures';
import type { Entry } from './read-ledger';
import { roundLedger } from './round-ledger';
import { RowRefusal } from './row-refusal';

/** An entry in minor units of the group's currency. */
export interface ConvertedEntry extends Omit<Entry, 'cost' | 'figures' | 'currency'> {
  isRefund: boolean;
  amountMinor: number;
  /** What it does to each person's balance. */
  effects: number[];
  isRounded: boolean;
  foreign: ForeignAmount | null;
}

const RATE_SCALE = powerOfTen(RATE_DECIMALS);
const FIGURE_SCALE = powerOfTen(FIGURE_DECIMALS);
/** One minor unit, on the scale at which a figure times any rate is exact. */
const MINOR_UNIT = RATE_SCALE * FIGURE_SCALE;

/** The cost as it was paid, where an expense can hold it. */
function foreignAmount(
  paid: { cost: bigint; currency: string; rate: string },
  converted: { amountMinor: number; currency: string },
): ForeignAmount | null {
  const { cost, currency, rate } = paid;
  if (currency === converted.currency || !isCurrency(currency)) return null;
  const scaled = cost * powerOfTen(digitsOf(currency));
  const amountMinor = Number(scaled / FIGURE_SCALE);
  if (scaled % FIGURE_SCALE !== 0n || amountMinor > LIMITS.amountMinor) return null;
  const fitsRate =
    convertMinor(amountMinor, currency, rate, converted.currency) === converted.amountMinor;
  return { currency, amountMinor, rate: fitsRate ? rate : null, exactShares: false };
}

/** How many people the longer of an expense's two lists, payers and shares, would hold. */
function longestList(effects: readonly number[], payersShareToo: boolean): number {
  const above = effects.filter((effect) => effect > 0).length;
  const below = effects.filter((effect) => effect < 0).length;
  return payersShareToo ? above + below : Math.max(above, below);
}

/** `rates` must hold every other currency in the entries. */
export function convertEntries(
  entries: readonly Entry[],
  groupCurrency: string,
  rates: Record<string, string>,
): ConvertedEntry[] {
  const rateOf = (currency: string): string =>
    (currency !== groupCurrency && rates[currency]) || '1';
  const factorOf = (currency: string): bigint => {
    const { numerator, denominator } = rateFraction(rateOf(currency));
    return (numerator * RATE_SCALE * powerOfTen(digitsOf(groupCurrency))) / denominator;
  };
  const exact = entries.map(({ currency, figures }) => {
    const factor = factorOf(currency);
    return figures.map((figure) => figure * factor);
  });
  const rounded = roundLedger(exact, MINOR_UNIT);

  return entries.map(({ cost: signedCost, figures: _figures, currency, ...entry }, index) => {
    const cost = signedCost < 0n ? -signedCost : signedCost;
    const effects = (rounded[index] ?? []).map(Number);
    const moved = sum(effects.filter((effect) => effect > 0));
    const nearest = Number((cost * factorOf(currency) + MINOR_UNIT / 2n) / MINOR_UNIT);
    // Rounding can leave people owing a unit more than the nearest cost.
    const amountMinor = entry.isRepayment ? moved : Math.max(nearest, moved);
    if (amountMinor > LIMITS.amountMinor) throw new RowRefusal('import_cost_too_large', entry.row);
    if (longestList(effects, amountMinor > moved) > LIMITS.peoplePerGroup)
      throw new RowRefusal('import_row_too_wide', entry.row, {
        limit: String(LIMITS.peoplePerGroup),
      });
    return {
      ...entry,
      isRefund: signedCost < 0n,
      amountMinor,
      effects,
      isRounded: (exact[index] ?? []).some((value) => value % MINOR_UNIT !== 0n),
      foreign: foreignAmount(
        { cost, currency, rate: rateOf(currency) },
        { amountMinor, currency: groupCurrency },
      ),
    };
  });
}
