import { z } from 'zod';

import { allDistinct, id } from '../fields';
import { addIssue } from '../issues';
import { LIMITS } from '../limits';
import { isCurrency } from './currencies';
import { type Share, type SplitMode, sumOfValues, WHOLE_IN_BASIS_POINTS } from './split';

export const currencyCode = z.string().trim().toUpperCase().refine(isCurrency, 'unknownCurrency');

export const amountMinor = z.int().min(1).max(LIMITS.amountMinor);

function perPerson<Entry extends z.ZodType<{ memberId: string }>>(entry: Entry): z.ZodArray<Entry> {
  return z
    .array(entry)
    .min(1)
    .max(LIMITS.peoplePerGroup)
    .refine((entries) => allDistinct(entries.map(({ memberId }) => memberId)), 'namedTwice');
}

export const payerList = perPerson(z.object({ memberId: id, paidMinor: amountMinor }));

export const shareList = perPerson(
  z.object({ memberId: id, value: z.int().min(0).max(LIMITS.amountMinor).default(1) }),
);

/** Sum issues carry `difference`: what is left to assign, or below zero, what is over. */
export function expectNoDifference(
  context: z.RefinementCtx,
  path: string,
  code: string,
  difference: number,
): void {
  if (difference !== 0) addIssue(context, path, code, { difference });
}

/** The rules of a split that hold whatever the amount. */
export function checkWeights(
  { splitMode, shares }: { splitMode: SplitMode; shares: Share[] },
  context: z.RefinementCtx,
): void {
  const assigned = sumOfValues(shares);
  if (splitMode === 'percent')
    expectNoDifference(context, 'shares', 'percentSum', WHOLE_IN_BASIS_POINTS - assigned);
  if (splitMode === 'shares' && assigned === 0) addIssue(context, 'shares', 'noShares');
}
