import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { balanceTone } from '@/components/money/BalanceWords';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useGroup } from '@/context/GroupContext';
import { useLedger } from '@/hooks/useLedger';

import { standingOf, useLedgerWords } from './useLedgerWords';

/** My own balance, which leads to my statement, beside the way to settle it. */
export function BalanceHeadline(): ReactNode {
  const { t } = useTranslation('ledger');
  const { myId, href } = useGroup();
  const { balanceOf } = useLedger();
  const words = useLedgerWords();
  const balanceMinor = balanceOf(myId);
  return (
    <Row spread wrap gap="small">
      <Touchable
        label={words.balance(myId, balanceMinor)}
        accessibilityHint={t('balances.opensStatement')}
        onPress={() => router.navigate(href('expenses/statement', { memberId: myId }))}
        style={styles.mine}
      >
        <Row gap="hair">
          <Text variant="meta" color="muted">
            {t(`headline.${standingOf(balanceMinor)}`)}
          </Text>
          <Icon name="chevron-forward" size={14} color="muted" />
        </Row>
        <Text
          variant="heading"
          color={balanceMinor === 0 ? 'secondary' : balanceTone(balanceMinor)}
          figures
        >
          {balanceMinor === 0 ? t('headline.nothingOpen') : words.money(Math.abs(balanceMinor))}
        </Text>
      </Touchable>
      <Button
        label={t('settle.title')}
        look="tinted"
        tone="secondary"
        icon="swap-horizontal"
        compact
        onPress={() => router.navigate(href('expenses/settle'))}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  mine: { maxWidth: '100%' },
});
