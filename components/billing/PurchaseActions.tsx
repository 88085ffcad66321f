import { useQuery } from '@tanstack/react-query';
import { useNavigation } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Column } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useAccount, useSession } from '@/context/SessionContext';
import { useAction } from '@/hooks/useAction';
import { isFinal } from '@/lib/api/api';
import type { Billing } from '@/lib/billing';
import { successFeedback } from '@/lib/device/haptics';
import { goBack } from '@/lib/navigation';
import { showToast } from '@/lib/toast';
import { PREMIUM_PRODUCT_ID, type Receipt } from '@/shared/billing';
import type { User } from '@/shared/users';

export function PurchaseActions({ billing }: { billing: Billing }): ReactNode {
  const { t } = useTranslation(['billing', 'common']);
  const navigation = useNavigation();
  const session = useSession();
  const { user, replica } = useAccount();
  const [isUnconfirmed, setUnconfirmed] = useState(false);
  const offerings = useQuery({ queryKey: ['offerings'], queryFn: () => billing.offerings() });
  const price = offerings.data?.find(({ productId }) => productId === PREMIUM_PRODUCT_ID)?.price;

  /** One good receipt is enough. */
  async function redeem(receipt: Receipt, others: Receipt[] = []): Promise<void> {
    try {
      await session.updateUser(await replica.api.post<User>('/purchases', receipt));
    } catch (error) {
      const [next, ...rest] = others;
      if (next && isFinal(error)) return redeem(next, rest);
      setUnconfirmed(!isFinal(error));
      throw error;
    }
    successFeedback();
    showToast(t('thanks'));
    if (navigation.isFocused()) goBack('/profile');
  }

  const purchase = useAction(async () => {
    const receipt = await billing.purchase(PREMIUM_PRODUCT_ID, user.id);
    if (receipt) await redeem(receipt);
  });
  const restore = useAction(async () => {
    const [receipt, ...others] = await billing.restore();
    if (receipt) await redeem(receipt, others);
    else showToast(t('nothingToRestore'));
  });

  return (
    <Column gap="small">
      {isUnconfirmed && <Notice message={t('unconfirmed')} />}
      {price || offerings.isFetching ? (
        <Button
          label={price ? t('buy', { price }) : t('common:load.loading')}
          icon="sparkles"
          busy={!price || purchase.isRunning}
          disabled={restore.isRunning || isUnconfirmed}
          onPress={purchase.run}
        />
      ) : (
        <Notice
          message={t('noPrice')}
          action={{ label: t('common:actions.retry'), onPress: () => void offerings.refetch() }}
        />
      )}
      <Text variant="meta" color="muted" centered>
        {t('terms')}
      </Text>
      <Button
        label={t('restore')}
        look="plain"
        compact
        busy={restore.isRunning}
        disabled={purchase.isRunning}
        onPress={restore.run}
      />
    </Column>
  );
}
