import { router, useFocusEffect, useLocalSearchParams } from 'expo-router';
import { type ReactNode, useCallback, useMemo, useRef } from 'react';
import type { TextInput } from 'react-native';

import { ToolScreen } from '@/components/group/GroupScreen';
import type { DragListRef } from '@/components/ui/DragList';
import { LoadState } from '@/components/ui/LoadState';
import { useServices } from '@/context/ServicesContext';
import { useRecords } from '@/hooks/useRecords';
import { useRecordWriter } from '@/hooks/useRecordWriter';
import type { ItemFields } from '@/lib/shopping/item-draft';
import { inListOrder, positionBetween } from '@/shared/positions';

import { AddItemRow } from './AddItemRow';
import { ShoppingList } from './ShoppingList';

export function ShoppingScreen(): ReactNode {
  const { newId } = useServices();
  const { records, load } = useRecords('shopping');
  const writer = useRecordWriter('shopping');
  const items = useMemo(() => inListOrder(records, ({ position }) => position), [records]);
  const nameInput = useRef<TextInput>(null);
  const list = useRef<DragListRef>(null);

  const { add: cameToAdd } = useLocalSearchParams<{ add?: string }>();
  useFocusEffect(
    useCallback(() => {
      if (!cameToAdd) return undefined;
      // A frame later, the quick-add sheet has closed and let go of the focus.
      const frame = requestAnimationFrame(() => {
        nameInput.current?.focus();
        router.setParams({ add: undefined });
      });
      return () => cancelAnimationFrame(frame);
    }, [cameToAdd]),
  );

  // A new item goes on top, next to the field and clear of the keyboard.
  function add(fields: ItemFields): Promise<boolean> {
    const position = positionBetween(undefined, items[0]?.position);
    list.current?.scrollToTop();
    return writer.put(newId(), { ...fields, position });
  }

  return (
    <ToolScreen tool="shopping">
      <AddItemRow nameInput={nameInput} onAdd={add} />
      {load.status === 'ready' ? (
        <ShoppingList ref={list} items={items} onStartAdding={() => nameInput.current?.focus()} />
      ) : (
        <LoadState load={load} />
      )}
    </ToolScreen>
  );
}
