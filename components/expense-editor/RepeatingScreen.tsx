import { router } from 'expo-router';
import { type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { GroupScreen } from '@/components/group/GroupScreen';
import { CategoryDisc } from '@/components/ledger/CategoryDisc';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Item } from '@/components/ui/Item';
import { List } from '@/components/ui/List';
import { Text } from '@/components/ui/Text';
import { TOUCH_SIZE } from '@/constants/layout';
import { useGroup } from '@/context/GroupContext';
import { useRecords } from '@/hooks/useRecords';
import { formatDay } from '@/lib/format/dates';
import { formatMoney } from '@/lib/format/money';
import type { Shown } from '@/lib/sync/overlay';
import { ascending } from '@/shared/order';
import { pauseOf, type Schedule } from '@/shared/records/kinds/schedules';

function ScheduleState({ schedule }: { schedule: Schedule }): ReactNode {
  const { t } = useTranslation('expenseEditor');
  const { group, members, nameOf } = useGroup();
  const pause = pauseOf(schedule, group.currency, members);
  if (!schedule.nextDate) return <Badge label={t('repeating.ended')} />;
  if (pause) {
    const why = t(`pause.${pause.reason}.why`, { name: nameOf(pause.memberId) });
    return <Badge tone="pending" icon="pause" label={t('repeating.paused', { why })} />;
  }
  const day = formatDay(schedule.nextDate);
  return <Badge tone="secondary" icon="repeat" label={t('repeating.next', { day })} />;
}

function ScheduleCard({ schedule }: { schedule: Shown<'schedules'> }): ReactNode {
  const { t } = useTranslation('expenseEditor');
  const { href } = useGroup();
  const frequency = t(`repeat.frequencies.${schedule.frequency}`);
  return (
    <Card onPress={() => router.navigate(href('expenses/edit-repeating', { id: schedule.id }))}>
      <Item
        title={schedule.title}
        subtitle={schedule.kind === 'refund' ? t('repeating.refund', { frequency }) : frequency}
        muted={!schedule.nextDate}
        pending={schedule.pending}
        leading={<CategoryDisc category={schedule.category} size={TOUCH_SIZE} />}
        figures={
          <Text variant="strong" figures>
            {formatMoney(schedule.amountMinor, schedule.currency)}
          </Text>
        }
      />
      <ScheduleState schedule={schedule} />
    </Card>
  );
}

function soonestFirst(a: Schedule, b: Schedule): number {
  return (
    Number(!a.nextDate) - Number(!b.nextDate) ||
    ascending(a.nextDate ?? '', b.nextDate ?? '') ||
    ascending(a.createdRevision, b.createdRevision)
  );
}

export function RepeatingScreen(): ReactNode {
  const { t } = useTranslation('expenseEditor');
  const { href } = useGroup();
  const { records, load } = useRecords('schedules');
  const schedules = useMemo(() => [...records].sort(soonestFirst), [records]);
  const add = (): void => router.navigate(href('expenses/edit', { repeat: 'monthly' }));
  return (
    <GroupScreen
      title={t('repeating.title')}
      parent="expenses"
      add={{ label: t('repeating.add'), onPress: add }}
    >
      <List
        load={load}
        items={schedules}
        renderItem={(schedule) => <ScheduleCard schedule={schedule} />}
        empty={{
          icon: 'repeat',
          title: t('repeating.emptyTitle'),
          hint: t('repeating.emptyHint'),
          action: { label: t('repeating.emptyAction'), onPress: add },
        }}
      />
    </GroupScreen>
  );
}
