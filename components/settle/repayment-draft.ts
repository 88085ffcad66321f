import { z } from 'zod';

import { formatMoney } from '@/lib/format/money';
import { amountIssueParams } from '@/lib/format/problems';
import { addIssue } from '@/shared/issues';
import { readAmount } from '@/shared/money/amount-text';
import { type Balance, effectOn } from '@/shared/money/balances';
import type { FieldsOf } from '@/shared/records/kinds';
import { movesTowardZero, repaymentSchema } from '@/shared/records/kinds/repayments';

const person = z.string().refine(Boolean, 'choosePerson');

export interface RepaymentDraft {
  fromId: string;
  toId: string;
  /** As typed. */
  amount: string;
  date: string;
}

/** Someone who has left the group, and whom the repayment did not name before. */
export interface Leaver extends Balance {
  name: string;
}

/** Turns the form into a repayment, and says beside the field what the server would refuse. */
export function repaymentDraftSchema(
  currency: string,
  leavers: readonly Leaver[],
): z.ZodType<FieldsOf<'repayments'>, RepaymentDraft> {
  const amount = z.string().transform((typed, context) => {
    const { value, problem } = readAmount(typed, currency);
    if (problem) addIssue(context, '', problem, amountIssueParams(currency));
    return value ?? z.NEVER;
  });
  return z
    .object({ fromId: person, toId: person, amount, date: z.string() })
    .transform(({ amount: amountMinor, ...rest }) => ({ ...rest, amountMinor, currency }))
    .pipe(
      repaymentSchema.superRefine((repayment, context) => {
        for (const { name, ...balance } of leavers) {
          const effect = effectOn(balance.memberId, repayment);
          if (effect === 0 || movesTowardZero(repayment, balance)) continue;
          const max = formatMoney(Math.abs(balance.balanceMinor), currency);
          if (effect * balance.balanceMinor < 0)
            addIssue(context, 'amount', 'pastLeaverBalance', { name, max });
          else addIssue(context, effect > 0 ? 'fromId' : 'toId', 'leaverNotSettling', { name });
        }
      }),
    );
}
