import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { type ReactElement, type ReactNode, type RefObject, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACE } from '@/constants/layout';
import { useCoveredList } from '@/hooks/useCoveredList';
import type { Load } from '@/hooks/useLoad';

import { EmptyState, type EmptyStateProps } from './EmptyState';
import { LoadState } from './LoadState';
import { Paused } from './Paused';

export interface ListProps<Entry> {
  ref?: RefObject<FlashListRef<Entry> | null>;
  items: readonly Entry[];
  renderItem(item: Entry, index: number): ReactElement;
  /** Rows of one type are recycled for each other. */
  typeOf?(item: Entry): string;
  /** Until it is ready, its state shows in place of the whole list. */
  load?: Load;
  onRetry?(): void;
  empty?: EmptyStateProps;
  header?: ReactElement | null;
  footer?: ReactElement | null;
  onEndReached?(): void;
  /** No gutters and tighter rows, for use in a tall sheet. */
  bare?: boolean;
}

// A record added at the top must come into view, where by default the list would hold still.
const FOLLOW_TOP = { disabled: true };

/** A screen's scrolling list, with its loading, offline, error and empty states. */
export function List<Entry extends { id: string }>({
  items,
  renderItem,
  typeOf,
  load,
  onRetry,
  empty,
  header,
  footer,
  onEndReached,
  bare,
  ref,
}: ListProps<Entry>): ReactNode {
  const ownRef = useRef<FlashListRef<Entry>>(null);
  const listRef = ref ?? ownRef;
  const isCovered = useCoveredList(listRef);
  const paddingBottom = useSafeAreaInsets().bottom + SPACE.between;
  if (load && load.status !== 'ready') return <LoadState load={load} onRetry={onRetry} />;
  return (
    <Paused when={isCovered}>
      <FlashList
        ref={listRef}
        data={items}
        keyExtractor={({ id }) => id}
        getItemType={typeOf}
        renderItem={({ item, index }) => (
          <View style={bare ? styles.bareRow : styles.row}>{renderItem(item, index)}</View>
        )}
        ListHeaderComponent={header}
        ListHeaderComponentStyle={styles.header}
        ListEmptyComponent={empty && <EmptyState {...empty} />}
        ListFooterComponent={footer}
        onEndReached={onEndReached}
        maintainVisibleContentPosition={FOLLOW_TOP}
        keyboardShouldPersistTaps="handled"
        automaticallyAdjustKeyboardInsets
        contentContainerStyle={{
          paddingHorizontal: bare ? 0 : SPACE.gutter,
          paddingTop: SPACE.small,
          paddingBottom,
        }}
      />
    </Paused>
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: SPACE.inside },
  row: { paddingBottom: SPACE.between },
  bareRow: { paddingBottom: SPACE.tight },
});
