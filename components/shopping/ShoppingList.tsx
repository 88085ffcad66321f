import { type ReactElement, type ReactNode, type Ref, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DragList, type DragListRef } from '@/components/ui/DragList';
import { useRecordWriter } from '@/hooks/useRecordWriter';
import type { Shown } from '@/lib/sync/overlay';
import { descending } from '@/shared/order';

import { CheckedItems } from './CheckedItems';
import { ItemRow } from './ItemRow';
import { useJustChecked } from './useJustChecked';

type ShownItem = Shown<'shopping'>;

interface Props {
  ref: Ref<DragListRef>;
  /** Open and checked alike, in list order. */
  items: ShownItem[];
  onStartAdding(): void;
}

const nameOf = ({ name }: ShownItem): string => name;
const renderItem = (item: ShownItem, handle: ReactNode): ReactElement => (
  <ItemRow item={item} handle={handle} />
);

export function ShoppingList({ ref, items, onStartAdding }: Props): ReactNode {
  const { t } = useTranslation('shopping');
  const writer = useRecordWriter('shopping');
  const [expanded, setExpanded] = useState(false);
  const checked = useMemo(
    () =>
      items
        .filter((item) => item.checked)
        .sort((a, b) => descending(a.checkedAt ?? '', b.checkedAt ?? '')),
    [items],
  );
  const justChecked = useJustChecked(checked);
  // Someone else's tick stays in its place for a while, so it is seen and no row jumps under a thumb.
  const onTop = useMemo(
    () => items.filter((item) => !item.checked || (!expanded && justChecked.has(item))),
    [items, expanded, justChecked],
  );
  if (expanded && checked.length === 0) setExpanded(false);

  return (
    <DragList
      ref={ref}
      items={onTop}
      renderItem={renderItem}
      labelOf={nameOf}
      positionOf={({ position }) => position}
      onPlace={(id, position) => void writer.patch(id, { position })}
      empty={
        checked.length > 0
          ? { icon: 'bag-check-outline', title: t('allCheckedTitle'), hint: t('allCheckedHint') }
          : {
              icon: 'cart-outline',
              title: t('emptyTitle'),
              hint: t('emptyHint'),
              action: { label: t('emptyAction'), onPress: onStartAdding },
            }
      }
      footer={
        checked.length > 0 ? (
          <CheckedItems
            items={checked}
            expanded={expanded}
            onToggle={() => setExpanded(!expanded)}
          />
        ) : null
      }
    />
  );
}
