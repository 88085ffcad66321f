import { router, useFocusEffect } from 'expo-router';
import { type ReactNode, useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { BalanceLine } from '@/components/members/MemberBalance';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconDisc } from '@/components/ui/Icon';
import { Item } from '@/components/ui/Item';
import { Screen, ScreenBody } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { useAccount, useSession } from '@/context/SessionContext';
import { useAction } from '@/hooks/useAction';
import { useGroups } from '@/hooks/useGroups';
import { confirm } from '@/lib/confirm';
import { groupHref } from '@/lib/navigation';
import { showToast } from '@/lib/toast';

const EFFECTS = [
  ['profile', 'trash-outline'],
  ['records', 'receipt-outline'],
  ['groups', 'people-outline'],
] as const;

function OpenBalances(): ReactNode {
  const { t } = useTranslation('account');
  const { replica } = useAccount();
  const unsettled = useGroups().groups.filter(({ balanceMinor }) => balanceMinor !== 0);
  // The balances in the list of groups are as old as the last full sync.
  useFocusEffect(useCallback(() => void replica.sync(), [replica]));

  if (unsettled.length === 0) return null;
  return (
    <Section title={t('deletion.unsettled')}>
      {unsettled.map(({ id, name, balanceMinor, currency }) => (
        <Card key={id} onPress={() => router.navigate(groupHref(id))}>
          <Item title={name}>
            <BalanceLine whose="mine" balanceMinor={balanceMinor} currency={currency} />
          </Item>
        </Card>
      ))}
    </Section>
  );
}

export function DeleteAccountScreen(): ReactNode {
  const { t } = useTranslation('account', { keyPrefix: 'deletion' });
  const session = useSession();
  const deletion = useAction(async () => {
    const question = { title: t('sure'), message: t('final'), confirmLabel: t('confirm') };
    if (!(await confirm({ ...question, destructive: true }))) return;
    await session.deleteAccount();
    showToast(t('done'));
  });

  return (
    <Screen title={t('title')} back="/profile">
      <ScreenBody>
        <Card>
          {EFFECTS.map(([effect, icon]) => (
            <Item key={effect} leading={<IconDisc name={icon} tone="muted" />} title={t(effect)}>
              <Text variant="meta" color="muted">
                {t(`${effect}Hint`)}
              </Text>
            </Item>
          ))}
        </Card>
        <OpenBalances />
        <Button label={t('action')} tone="error" busy={deletion.isRunning} onPress={deletion.run} />
      </ScreenBody>
    </Screen>
  );
}
