import { configureFonts, DefaultTheme, type MD3Theme } from 'react-native-paper';

import { type Palette, PALETTES } from '@/constants/colors';
import { FONTS } from '@/constants/typography';

/**
 * Sets every colour role, so none of Paper's own purple shows. Importing its MD3 themes by name
 * would defeat its Babel plugin and bundle every component.
 */
function paperTheme(colors: Palette): MD3Theme {
  const { primary, primaryTint, secondary, secondaryTint, error, card, inset, text, onFill } =
    colors;
  return {
    ...DefaultTheme,
    dark: colors === PALETTES.dark,
    roundness: 3,
    fonts: configureFonts({ config: { fontFamily: FONTS.regular, fontWeight: 'normal' } }),
    colors: {
      ...DefaultTheme.colors,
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
  light: paperTheme(PALETTES.light),
  dark: paperTheme(PALETTES.dark),
};
