import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { SPACE } from '@/constants/layout';
import type { GroupType } from '@/shared/groups';

// Their skies are see-through, so one drawing serves light and dark.
const COVERS: Record<GroupType, number> = {
  home: require('@/assets/covers/home.svg'),
  couple: require('@/assets/covers/couple.svg'),
  trip: require('@/assets/covers/trip.svg'),
  other: require('@/assets/covers/other.svg'),
};

interface Props {
  type: GroupType;
  /** Stands on the drawing's quiet side. */
  overlay?: ReactNode;
  onPress?(): void;
  children: ReactNode;
}

/** A card under a drawing of its type of group. */
export function CoverCard({ type, overlay, onPress, children }: Props): ReactNode {
  return (
    <Card onPress={onPress} style={styles.card}>
      <View aria-hidden style={styles.cover}>
        <Image
          source={COVERS[type]}
          alt=""
          contentPosition="right"
          style={StyleSheet.absoluteFill}
        />
        {overlay}
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: 0, paddingBottom: SPACE.between, overflow: 'hidden' },
  cover: {
    height: 88,
    marginHorizontal: -SPACE.inside,
    paddingHorizontal: SPACE.inside,
    paddingBottom: SPACE.inside,
    justifyContent: 'flex-end',
  },
});
