import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ButtonAction } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { type OpenGroup, useGroup } from '@/context/GroupContext';
import { useRecords } from '@/hooks/useRecords';
import { formatDay } from '@/lib/format/dates';
import { formatMoney } from '@/lib/format/money';
import { shorten } from '@/lib/format/text';
import { defaultSplitDrift } from '@/shared/money/default-split';
import { ascending } from '@/shared/order';
import { pauseOf } from '@/shared/records/kinds/schedules';

export function DefaultSplitNotice({ action }: { action?: ButtonAction }): ReactNode {
  const { t } = useTranslation('expenseEditor');
  const { group, members } = useGroup();
  const drift = defaultSplitDrift(group.defaultSplit, members);
  return (
    drift && (
      <Notice icon="pie-chart-outline" message={t(`defaultSplit.${drift}`)} action={action} />
    )
  );
}

/** One opens in its editor, and several in their list. */
function openRepeating(firstId: string, count: number, href: OpenGroup['href']): void {
  router.navigate(
    count > 1 ? href('expenses/repeating') : href('expenses/edit-repeating', { id: firstId }),
  );
}

function PausedNotice(): ReactNode {
  const { t } = useTranslation('expenseEditor');
  const { group, members, href, nameOf } = useGroup();
  const paused = useRecords('schedules').records.flatMap((schedule) => {
    const pause = pauseOf(schedule, group.currency, members);
    return pause ? [{ ...pause, schedule }] : [];
  });
  const [first] = paused;
  if (!first) return null;

  const { id, title } = first.schedule;
  const why = t(`pause.${first.reason}.why`, { name: nameOf(first.memberId) });
  return (
    <Notice
      icon="pause-circle-outline"
      message={t('pause.notice', { count: paused.length, title: shorten(title), why })}
      action={{ label: t('pause.action'), onPress: () => openRepeating(id, paused.length, href) }}
    />
  );
}

/** A repeating expense has no row in the ledger until its first day, and must not seem lost. */
function NotStartedNotice(): ReactNode {
  const { t } = useTranslation('expenseEditor');
  const { group, members, href } = useGroup();
  const waiting = useRecords('schedules')
    .records.filter(
      (schedule) => !schedule.postedThrough && !pauseOf(schedule, group.currency, members),
    )
    .sort((a, b) => ascending(a.startDate, b.startDate));
  const [first] = waiting;
  if (!first) return null;

  const count = waiting.length;
  const amount = formatMoney(first.amountMinor, first.currency);
  return (
    <Notice
      tone="secondary"
      icon="repeat"
      message={t('notStarted.notice', {
        count,
        title: shorten(first.title),
        amount,
        day: formatDay(first.startDate),
      })}
      action={{
        label: t('notStarted.action'),
        onPress: () => openRepeating(first.id, count, href),
      }}
    />
  );
}

/** What the ledger's rows do not show: expenses still to come, and what stands in their way. */
export function ExpenseNotices(): ReactNode {
  const { t } = useTranslation('expenseEditor');
  const { href } = useGroup();
  const checkSplit = (): void => router.navigate(href('expenses/edit-default-split'));
  return (
    <>
      <DefaultSplitNotice action={{ label: t('defaultSplit.action'), onPress: checkSplit }} />
      <PausedNotice />
      <NotStartedNotice />
    </>
  );
}
