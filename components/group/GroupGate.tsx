import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/EmptyState';
import { LoadState } from '@/components/ui/LoadState';
import { Page, Screen } from '@/components/ui/Screen';
import { GroupContext } from '@/context/GroupContext';
import { useGroups, useOpenGroup } from '@/hooks/useGroups';
import type { MyGroup } from '@/shared/groups';

function MembersGate({ group, children }: { group: MyGroup; children: ReactNode }): ReactNode {
  const { open, load } = useOpenGroup(group);
  if (open) return <GroupContext value={open}>{children}</GroupContext>;
  return (
    <Screen title={group.name} back="/">
      <LoadState load={load} />
    </Screen>
  );
}

/** Provides the group to its screens. They mount afresh for each group, so nothing carries over. */
export function GroupGate({
  groupId,
  children,
}: {
  groupId: string;
  children: ReactNode;
}): ReactNode {
  const { t } = useTranslation();
  const { groups, load } = useGroups();
  const group = groups.find(({ id }) => id === groupId);
  if (group)
    return (
      <MembersGate key={group.id} group={group}>
        {children}
      </MembersGate>
    );
  return (
    <Page>
      {load.status === 'ready' ? (
        <EmptyState
          icon="people-outline"
          title={t('group.goneTitle')}
          hint={t('group.goneHint')}
          action={{ label: t('group.all'), onPress: () => router.dismissTo('/') }}
        />
      ) : (
        <LoadState load={load} />
      )}
    </Page>
  );
}
