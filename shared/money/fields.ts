import { z } from 'zod';

import { allDistinct, id } from '../fields';
import { LIMITS } from '../limits';
import { isCurrency } from './currencies';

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
