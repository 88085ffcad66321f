import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { balanceTone, type BalanceWords } from '@/components/money/BalanceWords';
import { Text } from '@/components/ui/Text';
import { useGroup } from '@/context/GroupContext';
import { formatMoney } from '@/lib/format/money';
import type { Balance } from '@/shared/money/balances';

/** A balance as a line under a name, where a long name and a large amount both fit. */
export function BalanceLine({
  balanceMinor,
  currency,
  whose,
}: ComponentProps<typeof BalanceWords>): ReactNode {
  const { t } = useTranslation(['members', 'common']);
  const tone = balanceTone(balanceMinor);
  return (
    <Text variant="label" color={tone} figures style={styles.line}>
      {tone === 'muted'
        ? t('common:balance.settled')
        : t('balance', {
            words: t(`common:balance.${whose}.${tone}`),
            amount: formatMoney(Math.abs(balanceMinor), currency),
          })}
    </Text>
  );
}

export function MemberBalance({ memberId, balanceMinor }: Balance): ReactNode {
  const { group, myId } = useGroup();
  const whose = memberId === myId ? 'mine' : 'theirs';
  return <BalanceLine whose={whose} balanceMinor={balanceMinor} currency={group.currency} />;
}

const styles = StyleSheet.create({
  line: { flexShrink: 1 },
});
