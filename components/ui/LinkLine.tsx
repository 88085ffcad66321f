import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { IconName } from '@/constants/icons';

import { Icon } from './Icon';
import { Row } from './Stack';
import { Text } from './Text';

/** One line of a card that names a linked record: an event's place, or a document's event. */
export function LinkLine({ icon, name }: { icon: IconName; name: string }): ReactNode {
  return (
    <Row gap="tight">
      <Icon name={icon} size={14} color="secondary" />
      <Text variant="meta" color="secondary" numberOfLines={1} style={styles.name}>
        {name}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  name: { flex: 1 },
});
