import { useEffect, useMemo, useState } from 'react';

import { useGroup } from '@/context/GroupContext';
import type { ShoppingItem } from '@/shared/records/kinds/shopping';

const STAYS_IN_VIEW_MS = 60_000;

const tickOf = ({ id, checkedAt }: ShoppingItem): string => `${id} ${checkedAt}`;

/**
 * The items that someone else has just checked. A tick counts from when it arrives here, since it
 * may have waited long for signal.
 */
export function useJustChecked(checked: readonly ShoppingItem[]): ReadonlySet<ShoppingItem> {
  const { myId } = useGroup();
  const [oldTicks, setOldTicks] = useState(() => {
    const lately = new Date(Date.now() - STAYS_IN_VIEW_MS).toISOString();
    return new Set(checked.filter(({ checkedAt }) => (checkedAt ?? '') < lately).map(tickOf));
  });
  const justChecked = useMemo(
    () => new Set(checked.filter((item) => item.checkedBy !== myId && !oldTicks.has(tickOf(item)))),
    [checked, myId, oldTicks],
  );

  useEffect(() => {
    if (justChecked.size === 0) return undefined;
    const timer = setTimeout(() => setOldTicks(new Set(checked.map(tickOf))), STAYS_IN_VIEW_MS);
    return () => clearTimeout(timer);
  }, [checked, justChecked]);

  return justChecked;
}
