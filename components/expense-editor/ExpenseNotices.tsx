import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ButtonAction } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { useGroup } from '@/context/GroupContext';
import { useRecords } from '@/hooks/useRecords';
import { defaultSplitDrift } from '@/shared/money/default-split';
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
  const target =
    paused.length > 1 ? href('expenses/repeating') : href('expenses/edit-repeating', { id });
  return (
    <Notice
      icon="pause-circle-outline"
      message={t('pause.notice', { count: paused.length, title, why })}
      action={{ label: t('pause.action'), onPress: () => router.push(target) }}
    />
  );
}

/** What needs someone's attention before further expenses come out right. */
export function ExpenseNotices(): ReactNode {
  const { t } = useTranslation('expenseEditor');
  const { href } = useGroup();
  const checkSplit = (): void => router.push(href('expenses/edit-default-split'));
  return (
    <>
      <DefaultSplitNotice action={{ label: t('defaultSplit.action'), onPress: checkSplit }} />
      <PausedNotice />
    </>
  );
}
