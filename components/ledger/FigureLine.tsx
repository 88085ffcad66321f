import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';

export function FigureLine({ label, figure }: { label: string; figure: string }): ReactNode {
  return (
    <Row>
      <Text variant="meta" color="muted" style={styles.label}>
        {label}
      </Text>
      <Text variant="label" figures>
        {figure}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  label: { flex: 1, minWidth: 0 },
});
