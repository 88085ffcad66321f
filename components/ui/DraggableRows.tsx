import type { FlashListRef } from '@shopify/flash-list';
import { type ReactNode, type RefObject, useCallback, useEffect, useRef } from 'react';
import type { ScrollView } from 'react-native';
import { type AnimatedRef, useAnimatedRef } from 'react-native-reanimated';
import Sortable, { type SortableGridRenderItem } from 'react-native-sortables';

import { SPACE } from '@/constants/layout';
import { tapFeedback } from '@/lib/device/haptics';

import { LONGEST_TAP_SLIDE, MoveHandle } from './MoveHandle';

// It goes around the whole list, or on Android the scroll view would take the drag for itself.
export { GestureHandlerRootView } from 'react-native-gesture-handler';

interface Props<Entry> {
  /** The list around these rows, which scrolls when a drag nears its edge. */
  list: RefObject<FlashListRef<Entry> | null>;
  items: Entry[];
  renderItem(item: Entry, handle: ReactNode, index: number): ReactNode;
  handleLabelOf(item: Entry): string;
  onMove(id: string, to: number): void;
  onTap(id: string): void;
}

/** Stands before the grid, so that the ref is set by the time the grid's own effects look for it. */
function ScrollLink<Entry>({
  list,
  to,
}: Pick<Props<Entry>, 'list'> & { to: AnimatedRef<ScrollView> }): null {
  useEffect(() => void to(list.current?.getNativeScrollRef()), [list, to]);
  return null;
}

/** The part of `DragList` that needs the drag library, and so loads later. */
export function DraggableRows<Entry extends { id: string }>({
  list,
  items,
  renderItem,
  handleLabelOf,
  onMove,
  onTap,
}: Props<Entry>): ReactNode {
  const scrollable = useAnimatedRef<ScrollView>();

  // A handle lifts its row at first touch, so a tap is a drag that went nowhere.
  const drag = useRef<{ id: string; moved: boolean; startY?: number } | null>(null);

  const renderRow = useCallback<SortableGridRenderItem<Entry>>(
    ({ item, index }) =>
      renderItem(
        item,
        <Sortable.Handle>
          <MoveHandle
            icon="reorder-two"
            label={handleLabelOf(item)}
            onTap={() => drag.current?.id !== item.id && onTap(item.id)}
          />
        </Sortable.Handle>,
        index,
      ),
    [renderItem, handleLabelOf, onTap],
  );

  return (
    <>
      <ScrollLink list={list} to={scrollable} />
      <Sortable.Grid
        data={items}
        renderItem={renderRow}
        rowGap={SPACE.between}
        scrollableRef={scrollable}
        customHandle
        overDrag="vertical"
        enableActiveItemSnap={false}
        activeItemScale={1.02}
        inactiveItemOpacity={1}
        dragActivationDelay={0}
        dragActivationFailOffset={Infinity}
        activationAnimationDuration={150}
        dropAnimationDuration={150}
        onDragStart={({ key }) => {
          drag.current = { id: key, moved: false };
          tapFeedback();
        }}
        onDragMove={({ touchData: { absoluteY } }) => {
          if (!drag.current) return;
          drag.current.startY ??= absoluteY;
          drag.current.moved ||= Math.abs(absoluteY - drag.current.startY) > LONGEST_TAP_SLIDE;
        }}
        onOrderChange={({ key }) => {
          drag.current = { id: key, moved: true };
          tapFeedback();
        }}
        onDragEnd={({ key, fromIndex, toIndex }) => fromIndex !== toIndex && onMove(key, toIndex)}
        onActiveItemDropped={({ key }) => {
          if (drag.current?.moved === false) onTap(key);
          drag.current = null;
        }}
      />
    </>
  );
}
