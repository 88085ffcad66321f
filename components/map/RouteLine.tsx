import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { G, Polyline, Rect, Text } from 'react-native-svg';

import { FONTS } from '@/constants/typography';
import { useTheme } from '@/hooks/useTheme';
import { useWatched } from '@/hooks/useWatched';
import type { Point } from '@/lib/map/messages';
import type { Watched } from '@/lib/watched';

const RADIUS = 16;
const NEAR = 22;
const MOST_NUMBERS = 3;
const BEYOND_ANY_MAP = 1000;

/** Stops that would hide each other, such as a hotel at both ends of a day, share one pin. */
function numberedPins(points: Point[]): (Point & { label: string })[] {
  const pins: (Point & { numbers: number[] })[] = [];
  points.forEach(({ x, y }, index) => {
    if (Math.min(x, y) < -RADIUS || Math.max(x, y) > BEYOND_ANY_MAP) return;
    const shared = pins.find((pin) => Math.abs(pin.x - x) < NEAR && Math.abs(pin.y - y) < NEAR);
    if (shared) shared.numbers.push(index + 1);
    else pins.push({ x, y, numbers: [index + 1] });
  });
  return pins.map(({ numbers, ...point }) => ({
    ...point,
    label: numbers.slice(0, MOST_NUMBERS).join(', ') + (numbers.length > MOST_NUMBERS ? '…' : ''),
  }));
}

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
        {numberedPins(points).map(({ x, y, label }) => {
          const width = Math.max(RADIUS * 2, label.length * 7 + RADIUS);
          return (
            <G key={label}>
              <Rect
                x={x - width / 2}
                y={y - RADIUS}
                width={width}
                height={RADIUS * 2}
                rx={RADIUS}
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
          );
        })}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { position: 'absolute', inset: 0, pointerEvents: 'none' },
});
