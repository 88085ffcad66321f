import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { SPACE } from '@/constants/layout';

const WIDTHS = { money: 116, percent: 100, shares: 100 };
const WIDEST_FONT_SCALE = 1.4;

interface Props {
  memberId: string;
  label: string;
  counts: keyof typeof WIDTHS;
  placeholder: string;
  value: string;
  onType(memberId: string, text: string): void;
}

/** The number typed beside a person. */
export const PortionEntry = memo(function PortionEntry({
  memberId,
  counts,
  onType,
  ...input
}: Props): ReactNode {
  const { t } = useTranslation('expenseEditor');
  const scale = Math.min(useWindowDimensions().fontScale, WIDEST_FONT_SCALE);
  return (
    <View style={[styles.entry, { width: WIDTHS[counts] * scale }]}>
      <TextField
        {...input}
        hideLabel
        selectTextOnFocus
        autoComplete="off"
        inputMode={counts === 'shares' ? 'numeric' : 'decimal'}
        trailing={counts !== 'money' && <Text color="muted">{t(`portions.signs.${counts}`)}</Text>}
        onChangeText={(text) => onType(memberId, text)}
        style={styles.input}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  entry: { paddingVertical: SPACE.tight },
  input: { textAlign: 'right', fontVariant: ['tabular-nums'] },
});
