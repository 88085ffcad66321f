import type { ReactNode } from 'react';
import { Image } from 'react-native';

/** The mark alone, in white and yellow, for use on coral. */
export function Logo({ size }: { size: number }): ReactNode {
  return (
    <Image
      aria-hidden
      source={require('@/assets/mark.png')}
      style={{ width: size, height: size }}
    />
  );
}
