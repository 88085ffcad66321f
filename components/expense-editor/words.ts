import { amountIssueParams, describeIssue } from '@/lib/format/problems';
import { type Problem, type Unit, writePortion } from '@/lib/expense-draft/portions';
import { formatDay } from '@/lib/format/dates';
import { formatMoney } from '@/lib/format/money';
import { i18n } from '@/lib/i18n';

const t = i18n.getFixedT(null, 'expenseEditor');

/** A problem with one person's entry begins with their name. */
export function describeProblem(
  { code, params }: Problem,
  nameOf: (memberId: string) => string,
): string {
  const { currency, day, memberId } = params;
  const problem = describeIssue({
    code,
    params: {
      ...params,
      ...(typeof currency === 'string' && amountIssueParams(currency)),
      ...(typeof day === 'string' && { day: formatDay(day) }),
    },
  });
  return typeof memberId === 'string'
    ? t('portions.problemOf', { name: nameOf(memberId), problem })
    : problem;
}

/** Such as "€10.00 left" or "5% too much". */
export function describeLeft(left: number, unit: Unit): string {
  if (left === 0) return t('portions.addsUp');
  const size = Math.abs(left);
  const amount =
    typeof unit === 'string'
      ? t('portions.percentage', { value: writePortion(size, unit) })
      : formatMoney(size, unit.currency);
  return t(left > 0 ? 'portions.left' : 'portions.over', { amount });
}
