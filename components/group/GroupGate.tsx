import { useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ButtonAction } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { LoadState } from '@/components/ui/LoadState';
import { Page, Screen } from '@/components/ui/Screen';
import { GroupContext } from '@/context/GroupContext';
import { useAccount } from '@/context/SessionContext';
import { useGroups, useOpenGroup } from '@/hooks/useGroups';
import { useWatched } from '@/hooks/useWatched';
import type { MyGroup } from '@/shared/groups';

function useAllGroupsAction(): ButtonAction {
  return { label: useTranslation().t('group.all'), onPress: () => router.dismissTo('/') };
}

function MembersGate({ group, children }: { group: MyGroup; children: ReactNode }): ReactNode {
  const { open, load } = useOpenGroup(group);
  const allGroups = useAllGroupsAction();
  if (open) return <GroupContext value={open}>{children}</GroupContext>;
  return (
    <Screen title={group.name} back={allGroups}>
      <LoadState load={load} />
    </Screen>
  );
}

/** The stored list may be older than the link, so only the server can say that a group is gone. */
function UnlistedGroup({ groupId }: { groupId: string }): ReactNode {
  const { t } = useTranslation();
  const allGroups = useAllGroupsAction();
  const { replica } = useAccount();
  const online = useWatched(replica.online);
  const { isSuccess, isFetching, refetch } = useQuery({
    queryKey: ['unlisted-group', groupId],
    queryFn: () => replica.cache.pullGroups().then(() => null),
    enabled: online,
    gcTime: 0,
  });
  const status = online ? (isFetching ? 'loading' : 'error') : 'offline';
  return (
    <Screen title={t('appName')} back={{ ...allGroups, label: t('actions.back') }}>
      {isSuccess ? (
        <EmptyState
          icon="people-outline"
          title={t('group.goneTitle')}
          hint={t('group.goneHint')}
          action={allGroups}
        />
      ) : (
        <LoadState load={{ status }} onRetry={() => void refetch()} />
      )}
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
  const { groups, load } = useGroups();
  const group = groups.find(({ id }) => id === groupId);
  if (group)
    return (
      <MembersGate key={group.id} group={group}>
        {children}
      </MembersGate>
    );
  if (load.status !== 'loading') return <UnlistedGroup key={groupId} groupId={groupId} />;
  return (
    <Page>
      <LoadState load={load} />
    </Page>
  );
}
