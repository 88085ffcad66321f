import { z } from 'zod';

import { day, id } from '../../fields';
import { type Balance, effectOn, type Transfer } from '../../money/balances';
import { amountMinor, currencyCode } from '../../money/fields';
import type { KindRules, Stored } from '../rules';
import { checkCurrency } from './expenses';

export const repaymentSchema = z
  .object({ fromId: id, toId: id, amountMinor, currency: currencyCode, date: day })
  .refine(({ fromId, toId }) => fromId !== toId, { path: ['toId'], message: 'samePerson' });

export type Repayment = Stored<typeof repaymentSchema>;

/** Someone who has left can still be settled with: toward zero, and not past it. */
export function movesTowardZero(transfer: Transfer, { memberId, balanceMinor }: Balance): boolean {
  return (
    effectOn(memberId, transfer) * balanceMinor < 0 &&
    transfer.amountMinor <= Math.abs(balanceMinor)
  );
}

export const repayments: KindRules<typeof repaymentSchema> = {
  event: 'repayment',
  schema: repaymentSchema,
  memberIds: ({ fromId, toId }) => [fromId, toId],
  check: checkCurrency,
  admitsRemoved: movesTowardZero,
};
