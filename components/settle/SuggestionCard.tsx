import { router } from 'expo-router';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { MemberAvatar } from '@/components/group/MemberAvatar';
import { useLedgerWords } from '@/components/ledger/useLedgerWords';
import { balanceTone } from '@/components/money/BalanceWords';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { SPACE } from '@/constants/layout';
import { useGroup } from '@/context/GroupContext';
import { LIMITS } from '@/shared/limits';
import { writeAmount } from '@/shared/money/amount-text';
import { effectOn, type Transfer } from '@/shared/money/balances';

export const SuggestionCard = memo(function SuggestionCard(transfer: Transfer): ReactNode {
  const { t } = useTranslation('ledger');
  const { group, myId, href } = useGroup();
  const words = useLedgerWords();
  const { fromId, toId, amountMinor } = transfer;
  const tone = balanceTone(-effectOn(myId, transfer));
  const payment = words.transfer(transfer, 'due');

  const record = (): void =>
    router.navigate(
      href('expenses/edit-repayment', {
        fromId,
        toId,
        // A debt above the largest amount is paid in parts.
        amount: writeAmount(Math.min(amountMinor, LIMITS.amountMinor), group.currency),
      }),
    );

  return (
    <Card style={styles.card}>
      <Row gap="tight">
        <MemberAvatar memberId={fromId} size={28} />
        <Icon name="arrow-forward" size={14} color="muted" />
        <MemberAvatar memberId={toId} size={28} />
        <Text variant="strong" style={styles.payment}>
          {payment}
        </Text>
      </Row>
      <Row spread wrap gap="small">
        <Text variant="heading" color={tone === 'muted' ? 'text' : tone} figures>
          {words.money(amountMinor)}
        </Text>
        <Button
          label={t('settle.record')}
          spokenLabel={t('settle.recordThis', { payment, amount: words.money(amountMinor) })}
          look="tinted"
          tone="secondary"
          icon="checkmark"
          compact
          onPress={record}
        />
      </Row>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { gap: SPACE.tight, paddingBottom: SPACE.between },
  payment: { flex: 1, marginStart: SPACE.tight },
});
