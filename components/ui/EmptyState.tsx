import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { IconName } from '@/constants/icons';
import { SPACE } from '@/constants/layout';

import { Button, type ButtonAction } from './Button';
import { IconDisc } from './Icon';
import { Column } from './Stack';
import { Text } from './Text';

export interface EmptyStateProps {
  icon: IconName;
  title: string;
  hint: string;
  action?: ButtonAction;
  /** Further buttons. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, hint, action, children }: EmptyStateProps): ReactNode {
  return (
    <Column style={styles.state}>
      <IconDisc name={icon} size={72} />
      <Text role="heading" variant="section" centered>
        {title}
      </Text>
      <Text color="muted" centered>
        {hint}
      </Text>
      <Column gap="small" style={styles.actions}>
        {action && <Button {...action} />}
        {children}
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  state: {
    alignItems: 'center',
    alignSelf: 'center',
    width: '100%',
    maxWidth: 360,
    paddingVertical: 40,
    paddingHorizontal: SPACE.gutter,
  },
  actions: { marginTop: SPACE.small, maxWidth: '100%' },
});
