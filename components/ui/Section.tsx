import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { SPACE } from '@/constants/layout';

import { Button, type ButtonAction } from './Button';
import { Column, Row } from './Stack';
import { Text } from './Text';

interface Props {
  title: string;
  action?: ButtonAction & { spokenLabel?: string };
  children?: ReactNode;
}

export function Section({ title, action, children }: Props): ReactNode {
  return (
    <Column>
      <Row spread>
        <Text role="heading" variant="section" style={styles.title}>
          {title}
        </Text>
        {action && <Button {...action} look="plain" compact style={styles.action} />}
      </Row>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  title: { flexShrink: 1 },
  // The link keeps its full touch size without making the heading taller.
  action: { marginVertical: -9, marginEnd: -SPACE.between },
});
