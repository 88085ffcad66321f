import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { formatMoney } from '@/lib/format/money';

export function balanceTone(balanceMinor: number): 'owed' | 'owing' | 'muted' {
  if (balanceMinor === 0) return 'muted';
  return balanceMinor > 0 ? 'owed' : 'owing';
}

interface Props {
  balanceMinor: number;
  currency: string;
  whose: 'mine' | 'theirs';
}

/** A balance at the end of a row: its words, then its amount with no sign. */
export function BalanceWords({ balanceMinor, currency, whose }: Props): ReactNode {
  const { t } = useTranslation();
  const tone = balanceTone(balanceMinor);
  if (tone === 'muted')
    return (
      <Text variant="meta" color={tone}>
        {t('balance.settled')}
      </Text>
    );
  return (
    <View style={styles.words}>
      <Text variant="caption" color={tone}>
        {t(`balance.${whose}.${tone}`)}
      </Text>
      <Text variant="strong" color={tone} figures>
        {formatMoney(Math.abs(balanceMinor), currency)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  words: { alignItems: 'flex-end' },
});
