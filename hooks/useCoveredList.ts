import type { FlashListRef } from '@shopify/flash-list';
import { useIsFocused } from 'expo-router';
import { type RefObject, useEffect } from 'react';
import { Platform } from 'react-native';

const inBrowser = Platform.OS === 'web';

/**
 * Whether a list must pause because another screen covers it. A browser gives such a screen no
 * size, so FlashList would measure each row as empty and go on to mount all of them.
 */
export function useCoveredList<Entry>(list: RefObject<FlashListRef<Entry> | null>): boolean {
  const isFocused = useIsFocused();
  useEffect(() => {
    // A scroll that ended under the cover was reported as ending at the top.
    if (inBrowser && isFocused)
      list.current?.getScrollableNode()?.dispatchEvent(new Event('scroll'));
  }, [isFocused, list]);
  return inBrowser && !isFocused;
}
