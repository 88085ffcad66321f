import type { ReactNode } from 'react';
import { Platform, StyleSheet, type TextProps } from 'react-native';
import { Text as PaperText } from 'react-native-paper';

import type { ColorName } from '@/constants/colors';
import { TYPE } from '@/constants/typography';
import { useTheme } from '@/hooks/useTheme';

interface Props extends TextProps {
  variant?: keyof typeof TYPE;
  color?: ColorName;
  /** Digits of equal width, for amounts. */
  figures?: boolean;
  centered?: boolean;
  children: ReactNode;
}

export function Text({
  variant = 'body',
  color = 'text',
  figures,
  centered,
  style,
  ...props
}: Props): ReactNode {
  const { colors } = useTheme();
  return (
    <PaperText
      {...props}
      style={[
        Platform.OS === 'web' && styles.contained,
        styles[variant],
        { color: colors[color] },
        figures && styles.figures,
        centered && styles.centered,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  ...TYPE,
  // A phone breaks a word that is too long. A browser would let it push past its row.
  contained: { minWidth: 0, maxWidth: '100%' },
  figures: { fontVariant: ['tabular-nums'] },
  centered: { textAlign: 'center' },
});
