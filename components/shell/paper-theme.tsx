import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactNode } from 'react';
import { configureFonts, MD3DarkTheme, MD3LightTheme, type MD3Theme } from 'react-native-paper';

import { type Palette, PALETTES } from '@/constants/colors';
import type { IconName } from '@/constants/icons';
import { FONTS } from '@/constants/typography';

/** Sets every colour role, so none of Paper's own purple shows. */
function paperTheme(base: MD3Theme, colors: Palette): MD3Theme {
  const { primary, primaryTint, secondary, secondaryTint, error, card, inset, text, onFill } =
    colors;
  return {
    ...base,
    roundness: 3,
    fonts: configureFonts({ config: { fontFamily: FONTS.regular, fontWeight: 'normal' } }),
    colors: {
      ...base.colors,
      primary,
      onPrimary: onFill,
      primaryContainer: primaryTint,
      onPrimaryContainer: primary,
      secondary,
      onSecondary: onFill,
      secondaryContainer: secondaryTint,
      onSecondaryContainer: secondary,
      tertiary: secondary,
      onTertiary: onFill,
      tertiaryContainer: secondaryTint,
      onTertiaryContainer: secondary,
      error,
      onError: onFill,
      errorContainer: colors.errorTint,
      onErrorContainer: error,
      background: colors.page,
      onBackground: text,
      surface: card,
      onSurface: text,
      surfaceVariant: inset,
      onSurfaceVariant: colors.muted,
      surfaceDisabled: inset,
      onSurfaceDisabled: colors.edge,
      inverseSurface: text,
      inverseOnSurface: card,
      inversePrimary: primaryTint,
      outline: colors.edge,
      outlineVariant: colors.hairline,
      backdrop: colors.scrim,
      elevation: {
        level0: 'transparent',
        level1: card,
        level2: card,
        level3: card,
        level4: card,
        level5: card,
      },
    },
  };
}

export const PAPER_THEMES = {
  light: paperTheme(MD3LightTheme, PALETTES.light),
  dark: paperTheme(MD3DarkTheme, PALETTES.dark),
};

/** Paper and its pickers ask for icons by their Material names. */
const IONICON_OF: Record<string, IconName> = {
  calendar: 'calendar-outline',
  'calendar-blank': 'calendar-outline',
  'chevron-left': 'chevron-back',
  'chevron-right': 'chevron-forward',
  'chevron-up': 'chevron-up',
  'chevron-down': 'chevron-down',
  'menu-up': 'chevron-up',
  'menu-down': 'chevron-down',
  'clock-outline': 'time-outline',
  close: 'close',
  'keyboard-outline': 'keypad-outline',
  pencil: 'create-outline',
  'pencil-outline': 'create-outline',
};

export const PAPER_SETTINGS = {
  icon: ({ name, color, size }: { name: string; color?: string; size: number }): ReactNode => (
    <Ionicons name={IONICON_OF[name]} color={color} size={size} aria-hidden />
  ),
};
