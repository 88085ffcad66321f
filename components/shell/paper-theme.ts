import { configureFonts, MD3DarkTheme, MD3LightTheme, type MD3Theme } from 'react-native-paper';

import { type Palette, PALETTES } from '@/constants/colors';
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
