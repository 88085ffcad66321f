import { router } from 'expo-router';
import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Avatar } from '@/components/ui/Avatar';
import { List } from '@/components/ui/List';
import { Screen } from '@/components/ui/Screen';
import { Touchable } from '@/components/ui/Touchable';
import { SPACE, TOUCH_SIZE } from '@/constants/layout';
import { useServices } from '@/context/ServicesContext';
import { useAccount, useSession } from '@/context/SessionContext';
import { useGroups } from '@/hooks/useGroups';
import { pendingInvite } from '@/lib/groups/pending-invite';

import { FirstVisit } from './FirstVisit';
import { GroupCard } from './GroupCard';
import { joinHref, NEW_GROUP_HREF } from './hrefs';
import { JoinButton } from './JoinButton';

function ProfileButton(): ReactNode {
  const { t } = useTranslation('groups');
  const { displayName, avatarUrl } = useAccount().user;
  return (
    <Touchable
      label={t('list.profile')}
      onPress={() => router.navigate('/profile')}
      style={styles.profile}
    >
      <Avatar name={displayName} avatarUrl={avatarUrl} size={TOUCH_SIZE} />
    </Touchable>
  );
}

/** Signing in ends on this screen, so this is where a link opened before it carries on. */
function useResumedLink(): void {
  const { storage } = useServices();
  const session = useSession();
  useEffect(() => {
    void pendingInvite(storage).then((code) => {
      const kept = session.takeLink();
      const href = code ? joinHref(code) : kept;
      if (href) router.navigate(href);
    });
  }, [storage, session]);
}

export function GroupsScreen(): ReactNode {
  const { t } = useTranslation('groups');
  const { groups, load } = useGroups();
  useResumedLink();
  return (
    <Screen
      title={t('list.title')}
      actions={<ProfileButton />}
      add={{ label: t('form.newTitle'), onPress: () => router.navigate(NEW_GROUP_HREF) }}
    >
      {load.status === 'ready' && groups.length === 0 ? (
        <FirstVisit />
      ) : (
        <List
          load={load}
          items={groups}
          renderItem={(group) => <GroupCard group={group} />}
          footer={<JoinButton />}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  profile: { marginEnd: SPACE.small },
});
