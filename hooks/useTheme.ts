import { useTheme as usePaperTheme } from 'react-native-paper';

import { MEMBER_COLORS, type Palette, PALETTES } from '@/constants/colors';

export interface Theme {
  isDark: boolean;
  colors: Palette;
  /** The colour of a member by join order, or of any other series by its index. */
  seriesColor(index: number): string;
}

function themeFor(scheme: 'light' | 'dark'): Theme {
  const colors = PALETTES[scheme];
  const series = MEMBER_COLORS[scheme];
  return {
    isDark: scheme === 'dark',
    colors,
    seriesColor: (index) => series[index % series.length] ?? colors.muted,
  };
}

const LIGHT = themeFor('light');
const DARK = themeFor('dark');

export function useTheme(): Theme {
  return usePaperTheme().dark ? DARK : LIGHT;
}
