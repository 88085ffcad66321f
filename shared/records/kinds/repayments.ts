import { z } from 'zod';

import { day, id } from '../../fields';
import { effectOn } from '../../money/balances';
import { amountMinor, currencyCode } from '../../money/fields';
import type { KindRules, Stored } from '../rules';
import { checkCurrency } from './expenses';

export const repaymentSchema = z
  .object({ fromId: id, toId: id, amountMinor, currency: currencyCode, date: day })
  .refine(({ fromId, toId }) => fromId !== toId, { path: ['toId'], message: 'samePerson' });

export type Repayment = Stored<typeof repaymentSchema>;

export const repayments: KindRules<typeof repaymentSchema> = {
  event: 'repayment',
  schema: repaymentSchema,
  memberIds: ({ fromId, toId }) => [fromId, toId],
  check: checkCurrency,
  // Someone who has left can still be settled with: toward zero, and not past it.
  admitsRemoved: (repayment, { id: memberId, balanceMinor }) =>
    effectOn(memberId, repayment) * balanceMinor < 0 &&
    repayment.amountMinor <= Math.abs(balanceMinor),
};
