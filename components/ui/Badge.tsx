import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Tone } from '@/constants/colors';
import type { IconName } from '@/constants/icons';
import { RADIUS, SPACE } from '@/constants/layout';
import { useTheme } from '@/hooks/useTheme';

import { Icon } from './Icon';
import { Row } from './Stack';
import { Text } from './Text';

export function Badge({
  label,
  tone = 'muted',
  icon,
}: {
  label: string;
  tone?: Tone;
  icon?: IconName;
}): ReactNode {
  return (
    <Row gap="tight" style={[styles.badge, { backgroundColor: useTheme().colors[`${tone}Tint`] }]}>
      {icon && <Icon name={icon} size={12} color={tone} />}
      <Text variant="badge" color={tone} style={styles.label}>
        {label}
      </Text>
    </Row>
  );
}

export function PendingBadge(): ReactNode {
  return <Badge label={useTranslation().t('pending')} tone="pending" icon="time-outline" />;
}

const styles = StyleSheet.create({
  badge: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    paddingHorizontal: SPACE.small,
    paddingVertical: SPACE.hair,
    borderRadius: RADIUS.control,
  },
  label: { flexShrink: 1 },
});
