import { formatMoney } from '@/lib/format/money';
import { i18n } from '@/lib/i18n';
import type { Share } from '@/shared/money/split';
import type { Expense } from '@/shared/records/kinds/expenses';

/** What was typed for a share, where that is not simply the amount owed. */
export function shareBasis({ splitMode, foreign }: Expense, { value }: Share): string | undefined {
  if (splitMode === 'percent') return i18n.t('ledger:percent', { value: value / 100 });
  if (splitMode === 'shares') return i18n.t('ledger:detail.shares', { count: value });
  if (splitMode === 'exact' && foreign?.exactShares) return formatMoney(value, foreign.currency);
  return undefined;
}
