import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconDisc } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Item } from '@/components/ui/Item';
import { Text } from '@/components/ui/Text';
import { useServices } from '@/context/ServicesContext';

import { useNotificationPermission } from './useNotifications';

/** Says whether this device shows notifications. It goes inside a card. */
export function NotificationsRow(): ReactNode {
  const { t } = useTranslation('notifications');
  const { notifier } = useServices();
  const { data: isAllowed, isPending, isError, refetch } = useNotificationPermission();

  function currentState(): 'unavailable' | 'asking' | 'on' | 'off' {
    if (!notifier || isError) return 'unavailable';
    if (isPending) return 'asking';
    return isAllowed ? 'on' : 'off';
  }

  const state = currentState();
  return (
    <Item
      title={t('row.title')}
      leading={
        state === 'on' ? (
          <IconDisc name="notifications-outline" />
        ) : (
          <IconDisc name="notifications-off-outline" tone="muted" />
        )
      }
      trailing={
        state === 'off' && (
          <IconButton icon="refresh" label={t('row.check')} onPress={() => void refetch()} />
        )
      }
    >
      <Text variant="meta" color="muted">
        {t(`row.${state}`)}
      </Text>
    </Item>
  );
}
