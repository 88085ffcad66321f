import type { OpenGroup } from '@/context/GroupContext';
import { formatDate } from '@/lib/format/dates';
import { formatMoney } from '@/lib/format/money';
import { i18n } from '@/lib/i18n';
import type { Transfer } from '@/shared/money/balances';

/** The plan as a message. Others will read it, so it names everyone and never says "you". */
export function settleSummary(plan: readonly Transfer[], { group, nameOf }: OpenGroup): string {
  const date = formatDate(new Date(), 'dayWithYear');
  const lines = plan.map(({ fromId, toId, amountMinor }) =>
    i18n.t('ledger:settle.summaryLine', {
      from: nameOf(fromId),
      to: nameOf(toId),
      amount: formatMoney(amountMinor, group.currency),
    }),
  );
  return [i18n.t('ledger:settle.summaryTitle', { group: group.name, date }), ...lines].join('\n');
}
