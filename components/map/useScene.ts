import { useMemo } from 'react';

import { MAP_COLORS } from '@/constants/map-colors';
import { useTheme } from '@/hooks/useTheme';
import type { Scene } from '@/lib/map/messages';
import type { Position } from '@/shared/records/kinds/places';

import { CATEGORY_LOOKS, type Spot } from './spot';

export interface SceneProps {
  spots: readonly Pick<Spot, 'id' | 'name' | 'lat' | 'lng' | 'category'>[];
  /** Numbers the spots and joins them with a line, in their order. */
  isRoute?: boolean;
  selectedId?: string;
  me?: Position | null;
}

export function useScene({ spots, isRoute, selectedId, me = null }: SceneProps): Scene {
  const { isDark, colors, seriesColor } = useTheme();
  return useMemo(
    () => ({
      pins: spots.map(({ id, name, lat, lng, category }) => ({
        id,
        name,
        lat,
        lng,
        category,
        color: seriesColor(CATEGORY_LOOKS[category].series),
        selected: id === selectedId,
      })),
      route: isRoute ? spots.map(({ lat, lng }) => ({ lat, lng })) : [],
      me,
      colors: {
        ...MAP_COLORS[isDark ? 'dark' : 'light'],
        text: colors.text,
        muted: colors.muted,
        paper: colors.card,
      },
    }),
    [spots, isRoute, selectedId, me, isDark, colors, seriesColor],
  );
}
