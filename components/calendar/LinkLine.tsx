import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import type { IconName } from '@/constants/icons';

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
