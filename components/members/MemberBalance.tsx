import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { balanceTone } from '@/components/money/BalanceWords';
import { Text } from '@/components/ui/Text';
import { useGroup } from '@/context/GroupContext';
import { formatMoney } from '@/lib/format/money';
import type { Balance } from '@/shared/money/balances';

/** A balance as a line under a name, where a long name and a large amount both fit. */
export function MemberBalance({ memberId, balanceMinor }: Balance): ReactNode {
  const { t } = useTranslation(['members', 'common']);
  const { group, myId } = useGroup();
  const tone = balanceTone(balanceMinor);
  return (
    <Text variant="label" color={tone} figures style={styles.line}>
      {tone === 'muted'
        ? t('common:balance.settled')
        : t('balance', {
            words: t(`common:balance.${memberId === myId ? 'mine' : 'theirs'}.${tone}`),
            amount: formatMoney(Math.abs(balanceMinor), group.currency),
          })}
    </Text>
  );
}

const styles = StyleSheet.create({
  line: { flexShrink: 1 },
});
