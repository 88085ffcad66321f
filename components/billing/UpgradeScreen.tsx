import { useQuery } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { LoadState } from '@/components/ui/LoadState';
import { Notice } from '@/components/ui/Notice';
import { Screen, ScreenBody } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { Column } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useServices } from '@/context/ServicesContext';
import { useAccount, useSession } from '@/context/SessionContext';
import { describeError } from '@/lib/format/problems';
import type { Usage } from '@/shared/billing';

import { PerkTable } from './PerkTable';
import { PurchaseActions } from './PurchaseActions';
import { UsageMeters } from './UsageMeters';

function Plans({ usage }: { usage: Usage }): ReactNode {
  const { t } = useTranslation('billing');
  const { reason } = useLocalSearchParams<{ reason?: string }>();
  const { billing } = useServices();
  const { premium } = useAccount().user;
  return (
    <>
      <Column>
        {premium ? (
          <Notice tone="owed" icon="checkmark-circle" message={t('owned')} />
        ) : (
          <Text color="muted">
            {t(reason === 'groups' || reason === 'storage' ? `reason.${reason}` : 'pitch')}
          </Text>
        )}
        <PerkTable usage={usage} />
      </Column>
      {!premium &&
        (billing ? <PurchaseActions billing={billing} /> : <Notice message={t('noStore')} />)}
      <Section title={t('usage.title')}>
        <Card>
          <UsageMeters usage={usage} isLimited={!premium} />
        </Card>
      </Section>
    </>
  );
}

export function UpgradeScreen(): ReactNode {
  const { t } = useTranslation(['billing', 'common']);
  const session = useSession();
  const { user, replica } = useAccount();
  const {
    data: usage,
    error,
    refetch,
  } = useQuery({
    queryKey: ['usage'],
    queryFn: () => replica.api.get<Usage>('/me/usage'),
    refetchOnMount: 'always',
  });
  // Premium may have been bought on another device.
  useEffect(() => void session.refresh(), [session]);

  function content(): ReactNode {
    if (usage) return <Plans usage={usage} />;
    if (!error) return <LoadState load={{ status: 'loading' }} />;
    return (
      <EmptyState
        icon="cloud-offline-outline"
        title={t('common:load.errorTitle')}
        hint={describeError(error)}
        action={{ label: t('common:actions.retry'), onPress: () => void refetch() }}
      />
    );
  }

  return (
    <Screen title={t(user.premium ? 'premium' : 'title')} back="/profile">
      <ScreenBody>{content()}</ScreenBody>
    </Screen>
  );
}
