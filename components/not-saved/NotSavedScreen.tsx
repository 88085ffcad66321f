import { type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { List } from '@/components/ui/List';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useGroups } from '@/hooks/useGroups';
import { useNotSaved } from '@/hooks/useNotSaved';
import { goBack } from '@/lib/navigation';

import { NotSavedCard } from './NotSavedCard';

export function NotSavedScreen(): ReactNode {
  const { t } = useTranslation(['sync', 'common']);
  const { groups, load } = useGroups();
  const entries = useNotSaved();
  const latestFirst = useMemo(() => [...entries].reverse(), [entries]);
  return (
    <Screen title={t('title')} back="/">
      <List
        load={load}
        items={latestFirst}
        header={entries.length > 0 ? <Text color="muted">{t('intro')}</Text> : null}
        renderItem={(entry) => (
          <NotSavedCard
            key={entry.id}
            entry={entry}
            group={groups.find(({ id }) => id === entry.groupId)}
          />
        )}
        empty={{
          icon: 'cloud-done-outline',
          title: t('emptyTitle'),
          hint: t('emptyHint'),
          action: { label: t('common:actions.done'), onPress: () => goBack('/') },
        }}
      />
    </Screen>
  );
}
