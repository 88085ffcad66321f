import { useMemo } from 'react';

import { useAccount } from '@/context/SessionContext';
import { listNotSaved, type NotSaved } from '@/lib/sync/not-saved';

import { useWatched } from './useWatched';

/** The account's refused writes, from all its groups. */
export function useNotSaved(): NotSaved[] {
  const writes = useWatched(useAccount().replica.outbox.writes);
  return useMemo(() => listNotSaved(writes), [writes]);
}
