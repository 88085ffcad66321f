import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { RADIUS } from '@/constants/layout';
import { useTheme } from '@/hooks/useTheme';
import type { Allotment, Usage } from '@/shared/billing';
import { megabytes } from '@/shared/limits';

interface MeterProps extends Allotment {
  label: string;
  isLimited: boolean;
  format(amount: number): string;
}

function Meter({ label, used, freeLimit, isLimited, format }: MeterProps): ReactNode {
  const { t } = useTranslation('billing');
  const { colors } = useTheme();
  const isFull = used >= freeLimit;
  const percent = isFull ? 100 : (100 * used) / freeLimit;
  const backgroundColor = isFull ? colors.owing : colors.secondary;
  return (
    <Column gap="small">
      <Row spread wrap gap="tight">
        <Text variant="strong">{label}</Text>
        <Text variant="meta" color="muted" figures>
          {isLimited
            ? t('usage.ofLimit', { used: format(used), limit: format(freeLimit) })
            : format(used)}
        </Text>
      </Row>
      {isLimited && (
        <View style={[styles.bar, { backgroundColor: colors.inset }]}>
          <View style={[styles.bar, { width: `${percent}%`, backgroundColor }]} />
        </View>
      )}
    </Column>
  );
}

export function UsageMeters({ usage, isLimited }: { usage: Usage; isLimited: boolean }): ReactNode {
  const { t } = useTranslation('billing');
  return (
    <Column gap="inside">
      <Meter {...usage.groups} label={t('groups')} isLimited={isLimited} format={String} />
      <Meter
        {...usage.storageBytes}
        label={t('storage')}
        isLimited={isLimited}
        format={(bytes) => t('megabytes', { size: megabytes(bytes) })}
      />
    </Column>
  );
}

const styles = StyleSheet.create({
  bar: { height: 8, borderRadius: RADIUS.round },
});
