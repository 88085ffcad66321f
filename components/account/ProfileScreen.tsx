import { router } from 'expo-router';
import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { NotificationsRow } from '@/components/notifications/NotificationsRow';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Icon, IconDisc } from '@/components/ui/Icon';
import { Item } from '@/components/ui/Item';
import { Screen, ScreenBody } from '@/components/ui/Screen';
import { Sheet } from '@/components/ui/Sheet';
import { Column } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useAccount, useSession } from '@/context/SessionContext';
import { useAction } from '@/hooks/useAction';

import { AvatarEditor } from './AvatarEditor';
import { confirmSignOut } from './confirm-sign-out';
import { NameForm } from './NameForm';

export function ProfileScreen(): ReactNode {
  const { t } = useTranslation(['account', 'common']);
  const session = useSession();
  const account = useAccount();
  const { displayName, email, premium } = account.user;
  const [isRenaming, setRenaming] = useState(false);
  const signOut = useAction(async () => {
    if (await confirmSignOut(account)) await session.signOut();
  });
  useEffect(() => void session.refresh(), [session]);

  const chevron = <Icon name="chevron-forward" size={18} color="muted" />;
  const plan = premium ? 'premium' : 'free';
  return (
    <Screen title={t('profile.title')} back="/">
      <ScreenBody>
        <AvatarEditor />
        <Card>
          <Item
            leading={<IconDisc name="person-outline" />}
            title={displayName}
            subtitle={t('profile.rename')}
            trailing={chevron}
            onPress={() => setRenaming(true)}
          />
          {email !== null && (
            <Item leading={<IconDisc name="mail-outline" />} title={t('profile.email')}>
              <Text variant="meta" color="muted">
                {email}
              </Text>
            </Item>
          )}
          <Item
            leading={<IconDisc name="sparkles-outline" tone="pending" />}
            title={t(`profile.${plan}`)}
            subtitle={t(`profile.${plan}Hint`)}
            trailing={chevron}
            onPress={() => router.navigate('/upgrade')}
          />
          <NotificationsRow />
        </Card>
        <Column gap="small">
          <Button
            label={t('signOut.action')}
            icon="log-out-outline"
            look="tinted"
            tone="muted"
            busy={signOut.isRunning}
            onPress={signOut.run}
          />
          <Button
            label={t('deletion.title')}
            look="plain"
            tone="error"
            onPress={() => router.navigate('/delete-account')}
          />
        </Column>
      </ScreenBody>
      <Sheet visible={isRenaming} title={t('profile.rename')} onClose={() => setRenaming(false)}>
        <NameForm
          account={account}
          saveLabel={t('common:actions.save')}
          onSaved={() => setRenaming(false)}
        />
      </Sheet>
    </Screen>
  );
}
