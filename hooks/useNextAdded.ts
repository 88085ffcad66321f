import { useIsFocused } from 'expo-router';
import { useEffect, useRef } from 'react';

import { useGroup } from '@/context/GroupContext';
import { useRecords } from '@/hooks/useRecords';
import type { Shown } from '@/lib/sync/overlay';
import type { Kind } from '@/shared/records/kinds';

/** Returns a function to call on opening an editor. What I then add there goes to `onAdded`. */
export function useNextAdded<K extends Kind>(
  kind: K,
  onAdded: (record: Shown<K>) => void,
): () => void {
  const { myId } = useGroup();
  const { records, byId } = useRecords(kind);
  const knownBefore = useRef<typeof byId>(null);

  useEffect(() => {
    const known = knownBefore.current;
    const added =
      known && records.find(({ id, createdBy }) => createdBy === myId && !known.has(id));
    if (!added) return;
    knownBefore.current = null;
    onAdded(added);
  }, [records, myId, onAdded]);

  // Back from the editor with nothing saved. It must come after the effect above.
  const isFocused = useIsFocused();
  useEffect(() => {
    if (isFocused) knownBefore.current = null;
  }, [isFocused]);

  return () => {
    knownBefore.current = byId;
  };
}
