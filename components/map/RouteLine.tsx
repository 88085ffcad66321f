import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { G, Polyline, Rect, Text } from 'react-native-svg';

import { FONTS } from '@/constants/typography';
import { useTheme } from '@/hooks/useTheme';
import { useWatched } from '@/hooks/useWatched';
import type { Point } from '@/lib/map/messages';
import { PIN_HEIGHT, routePins } from '@/lib/map/route-pins';
import type { Watched } from '@/lib/watched';

/** Lies over the map. Only this is drawn again as the map moves. */
export function RouteLine({ route }: { route: Watched<Point[]> }): ReactNode {
  const { t } = useTranslation('map');
  const { colors } = useTheme();
  const points = useWatched(route);
  if (points.length === 0) return null;
  return (
    <View
      accessible
      role="img"
      aria-label={t('itinerary.line', { count: points.length })}
      style={styles.overlay}
    >
      <Svg width="100%" height="100%">
        <Polyline
          points={points.map(({ x, y }) => `${x},${y}`).join(' ')}
          fill="none"
          stroke={colors.primary}
          strokeWidth={4}
          strokeLinejoin="round"
          strokeLinecap="round"
        />
        {routePins(points).map(({ x, y, label, width }) => (
          <G key={label}>
            <Rect
              x={x - width / 2}
              y={y - PIN_HEIGHT / 2}
              width={width}
              height={PIN_HEIGHT}
              rx={PIN_HEIGHT / 2}
              fill={colors.primary}
              stroke={colors.card}
              strokeWidth={2}
            />
            <Text
              x={x}
              y={y + 5}
              textAnchor="middle"
              fontFamily={FONTS.bold}
              fontSize={14}
              fill={colors.onFill}
            >
              {label}
            </Text>
          </G>
        ))}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { position: 'absolute', inset: 0, pointerEvents: 'none' },
});
