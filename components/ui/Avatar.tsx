import { Image } from 'expo-image';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS } from '@/constants/layout';
import { useServices } from '@/context/ServicesContext';
import { useAccountIfSignedIn } from '@/context/SessionContext';
import { useTheme } from '@/hooks/useTheme';

import { Text } from './Text';

interface Props {
  name: string;
  /** A member's join order. */
  colorIndex?: number;
  avatarUrl?: string | null;
  muted?: boolean;
  size?: number;
}

const TEAL = 1;
/** Skips the bracket or quote in a name such as "Sam (work)". */
const WORD = /[^\s(["“]\S*/g;

function initialsOf(name: string): string {
  return (name.match(WORD) ?? [])
    .slice(0, 2)
    .map(([letter]) => letter)
    .join('')
    .toUpperCase();
}

/**
 * Covers the initials once it has loaded. It is kept off the disk, where it would outlast a
 * sign-out, and memoised, since in a browser each render fetches it again.
 */
const Photo = memo(function Photo({ path }: { path: string }): ReactNode {
  const uri = useServices().serverUrl + path;
  const account = useAccountIfSignedIn();
  if (!account) return null;
  return (
    <Image
      alt=""
      source={{ uri, headers: { Authorization: `Bearer ${account.token}` } }}
      recyclingKey={path}
      cachePolicy="memory"
      style={StyleSheet.absoluteFill}
    />
  );
});

/** Always shown beside the name, so screen readers skip it. */
export function Avatar({ name, colorIndex = TEAL, avatarUrl, muted, size = 40 }: Props): ReactNode {
  const { colors, seriesColor } = useTheme();
  const backgroundColor = muted ? colors.muted : seriesColor(colorIndex);
  return (
    <View aria-hidden style={[styles.disc, { width: size, height: size, backgroundColor }]}>
      <Text
        variant="strong"
        color="onFill"
        allowFontScaling={false}
        style={{ fontSize: size * 0.4, lineHeight: size * 0.55 }}
      >
        {initialsOf(name)}
      </Text>
      {avatarUrl && !muted ? <Photo path={avatarUrl} /> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  disc: {
    borderRadius: RADIUS.round,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
  },
});
