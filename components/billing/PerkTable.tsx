import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { SPACE } from '@/constants/layout';
import { useTheme } from '@/hooks/useTheme';
import type { Usage } from '@/shared/billing';
import { megabytes } from '@/shared/limits';

interface RowProps {
  name: string;
  free: string;
  premium: string;
  isHeader?: boolean;
}

function PerkRow({ name, free, premium, isHeader }: RowProps): ReactNode {
  const { colors } = useTheme();
  const role = isHeader ? 'columnheader' : 'cell';
  const variant = isHeader ? 'label' : 'meta';
  return (
    <View
      role="row"
      style={[styles.row, !isHeader && styles.ruled, { borderColor: colors.hairline }]}
    >
      <View role={role} style={[styles.cell, styles.name]}>
        <Text variant={variant} color={isHeader ? 'muted' : 'text'}>
          {name}
        </Text>
      </View>
      <View role={role} style={styles.cell}>
        <Text variant={variant} color="muted" centered>
          {free}
        </Text>
      </View>
      <View role={role} style={[styles.cell, { backgroundColor: colors.primaryTint }]}>
        <Text variant="label" color="primary" centered>
          {premium}
        </Text>
      </View>
    </View>
  );
}

export function PerkTable({ usage: { groups, storageBytes } }: { usage: Usage }): ReactNode {
  const { t } = useTranslation('billing');
  const unlimited = t('perks.unlimited');
  const included = t('perks.included');
  return (
    <Card style={styles.card}>
      <View role="table">
        <PerkRow isHeader name={t('perks.plan')} free={t('free')} premium={t('premium')} />
        <PerkRow name={t('groups')} free={String(groups.freeLimit)} premium={unlimited} />
        <PerkRow
          name={t('storage')}
          free={t('megabytes', { size: megabytes(storageBytes.freeLimit) })}
          premium={unlimited}
        />
        <PerkRow name={t('perks.expenses')} free={included} premium={included} />
        <PerkRow name={t('perks.tools')} free={included} premium={included} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, overflow: 'hidden' },
  row: { flexDirection: 'row' },
  ruled: { borderTopWidth: 1 },
  cell: { flex: 1, justifyContent: 'center', paddingVertical: SPACE.between },
  name: { flex: 1.2, paddingStart: SPACE.inside },
});
