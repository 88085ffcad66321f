import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { Tone } from '@/constants/colors';
import type { IconName } from '@/constants/icons';
import { RADIUS, SPACE } from '@/constants/layout';
import { useTheme } from '@/hooks/useTheme';

import { Button, type ButtonAction } from './Button';
import { Icon } from './Icon';
import { Row } from './Stack';
import { Text } from './Text';

interface Props {
  message: string;
  tone?: Tone;
  icon?: IconName;
  action?: ButtonAction;
}

export function Notice({
  message,
  tone = 'pending',
  icon = 'information-circle-outline',
  action,
}: Props): ReactNode {
  return (
    <Row
      gap="small"
      role="status"
      style={[styles.notice, { backgroundColor: useTheme().colors[`${tone}Tint`] }]}
    >
      <Icon name={icon} size={18} color={tone} />
      <Text variant="meta" color={tone} style={styles.message}>
        {message}
      </Text>
      {action && <Button {...action} look="plain" tone={tone} compact style={styles.action} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: { paddingHorizontal: SPACE.between, borderRadius: RADIUS.control },
  message: { flex: 1, paddingVertical: SPACE.small },
  action: { marginEnd: -SPACE.between },
});
