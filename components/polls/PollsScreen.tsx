import { router } from 'expo-router';
import { type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { ToolScreen } from '@/components/group/GroupScreen';
import { List } from '@/components/ui/List';
import { useGroup } from '@/context/GroupContext';
import { allLoaded } from '@/hooks/useLoad';
import { useRecords } from '@/hooks/useRecords';
import { descending } from '@/shared/order';

import { PollCard } from './PollCard';

export function PollsScreen(): ReactNode {
  const { t } = useTranslation('polls');
  const { href } = useGroup();
  const { records, load } = useRecords('polls');
  const votesLoad = useRecords('votes').load;
  // Closing a poll leaves it where it is, so its result stays in view.
  const polls = useMemo(
    () => [...records].sort((a, b) => descending(a.createdRevision, b.createdRevision)),
    [records],
  );
  const add = (): void => router.navigate(href('polls/edit'));
  return (
    <ToolScreen tool="polls" add={{ label: t('add'), onPress: add }}>
      <List
        load={allLoaded(load, votesLoad)}
        items={polls}
        renderItem={(poll) => <PollCard poll={poll} />}
        empty={{
          icon: 'stats-chart-outline',
          title: t('emptyTitle'),
          hint: t('emptyHint'),
          action: { label: t('emptyAction'), onPress: add },
        }}
      />
    </ToolScreen>
  );
}
