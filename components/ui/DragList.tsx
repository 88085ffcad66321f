import type { FlashListRef } from '@shopify/flash-list';
import {
  Fragment,
  type ReactElement,
  type ReactNode,
  type Ref,
  useCallback,
  useImperativeHandle,
  useMemo,
  useRef,
  useState,
} from 'react';
import { useTranslation } from 'react-i18next';

import { lazyHook } from '@/hooks/useLazy';
import { placementsAfterMove } from '@/shared/positions';

import { List, type ListProps } from './List';
import { MoveHandle } from './MoveHandle';
import { MoveSheet } from './MoveSheet';
import { Column } from './Stack';
import { Text } from './Text';

export interface DragListRef {
  scrollToTop(): void;
}

interface Props<Entry> extends Pick<
  ListProps<Entry>,
  'items' | 'load' | 'empty' | 'header' | 'footer'
> {
  ref?: Ref<DragListRef>;
  /** The row places `handle`, which is dragged, or tapped for a choice of moves. */
  renderItem(item: Entry, handle: ReactNode, index: number): ReactElement;
  labelOf(item: Entry): string;
  positionOf(item: Entry): number;
  /** Called for each item that a move gives a new position. */
  onPlace(id: string, position: number): void;
}

// Draggable rows are all mounted at once, so the rest of a long list is recycled and moves by tap.
const MOST_DRAGGABLE_ROWS = 60;

const useDragLibrary = lazyHook(() => import('./DraggableRows'));

/** A `List` whose rows people put in order. */
export function DragList<Entry extends { id: string }>({
  ref,
  items,
  renderItem,
  labelOf,
  positionOf,
  onPlace,
  header,
  empty,
  ...listProps
}: Props<Entry>): ReactNode {
  const { t } = useTranslation('controls');
  const list = useRef<FlashListRef<Entry>>(null);
  useImperativeHandle(ref, () => ({
    scrollToTop: () => list.current?.scrollToOffset({ offset: 0, animated: true }),
  }));
  const [chosenId, choose] = useState<string | null>(null);
  const chosen = items.find(({ id }) => id === chosenId);

  // Until the library has come, rows move by tap.
  const library = useDragLibrary().part;
  const GestureRoot = library?.GestureHandlerRootView ?? Fragment;
  const draggableCount = library ? Math.min(items.length, MOST_DRAGGABLE_ROWS) : 0;
  const draggable = useMemo(() => items.slice(0, draggableCount), [items, draggableCount]);
  const recycled = useMemo(() => items.slice(draggableCount), [items, draggableCount]);
  const handleLabelOf = useCallback(
    (item: Entry) => t('reorder.handle', { name: labelOf(item) }),
    [t, labelOf],
  );

  function move(movedId: string, to: number): void {
    const from = items.findIndex(({ id }) => id === movedId);
    // Someone else may have shortened the list during the drag.
    if (from < 0 || to >= items.length) return;
    const placements = items.map((item) => ({ id: item.id, position: positionOf(item) }));
    for (const { id, position } of placementsAfterMove(placements, from, to)) onPlace(id, position);
  }

  return (
    <GestureRoot>
      <List
        {...listProps}
        ref={list}
        items={recycled}
        empty={items.length === 0 ? empty : undefined}
        header={
          header || draggableCount > 0 ? (
            <Column gap="inside">
              {header}
              {library && draggableCount > 0 && (
                <library.DraggableRows
                  list={list}
                  items={draggable}
                  renderItem={renderItem}
                  handleLabelOf={handleLabelOf}
                  onMove={move}
                  onTap={choose}
                />
              )}
              {library && recycled.length > 0 && (
                <Text variant="meta" color="muted" centered>
                  {t('reorder.byTap')}
                </Text>
              )}
            </Column>
          ) : null
        }
        renderItem={(item, index) =>
          renderItem(
            item,
            <MoveHandle
              icon={library ? 'swap-vertical' : 'reorder-two'}
              label={handleLabelOf(item)}
              onTap={() => choose(item.id)}
            />,
            draggableCount + index,
          )
        }
      />
      {chosen && (
        <MoveSheet
          rowName={labelOf(chosen)}
          index={items.indexOf(chosen)}
          count={items.length}
          onMove={(to) => move(chosen.id, to)}
          onClose={() => choose(null)}
        />
      )}
    </GestureRoot>
  );
}
