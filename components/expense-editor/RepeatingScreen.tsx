import { router } from 'expo-router';
import { type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { GroupScreen } from '@/components/group/GroupScreen';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { IconDisc } from '@/components/ui/Icon';
import { Item } from '@/components/ui/Item';
import { List } from '@/components/ui/List';
import { Text } from '@/components/ui/Text';
import { CATEGORY_ICONS } from '@/constants/icons';
import { useGroup } from '@/context/GroupContext';
import { useRecords } from '@/hooks/useRecords';
import { formatDay } from '@/lib/format/dates';
import { formatMoney } from '@/lib/format/money';
import type { Shown } from '@/lib/sync/overlay';
import { ascending } from '@/shared/order';
import { pauseOf, type Schedule } from '@/shared/records/kinds/schedules';

function ScheduleCard({ schedule }: { schedule: Shown<'schedules'> }): ReactNode {
  const { t } = useTranslation('expenseEditor');
  const { group, members, href, nameOf } = useGroup();
  const { id, nextDate } = schedule;
  const pause = pauseOf(schedule, group.currency, members);
  const frequency = t(`repeat.frequencies.${schedule.frequency}`);
  const state = nextDate ? (pause ? 'paused' : 'running') : 'ended';
  return (
    <Card onPress={() => router.push(href('expenses/edit-repeating', { id }))}>
      <Item
        title={schedule.title}
        subtitle={t(`repeating.states.${state}`, {
          frequency,
          day: nextDate && formatDay(nextDate),
        })}
        muted={state === 'ended'}
        pending={schedule.pending}
        leading={
          <IconDisc
            name={CATEGORY_ICONS[schedule.category]}
            tone={state === 'running' ? 'secondary' : 'muted'}
          />
        }
        trailing={
          <Text variant="strong" figures>
            {formatMoney(schedule.amountMinor, schedule.currency)}
          </Text>
        }
      >
        {schedule.kind === 'refund' && <Badge label={t('refund')} tone="owed" />}
      </Item>
      {pause && (
        <Badge
          tone="pending"
          icon="pause"
          label={t(`pause.${pause.reason}.why`, { name: nameOf(pause.memberId) })}
        />
      )}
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
  const add = (): void => router.push(href('expenses/edit', { repeat: 'monthly' }));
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
