import { useSyncExternalStore } from 'react';

import type { Watched } from '@/lib/watched';

export function useWatched<Value>(watched: Watched<Value>): Value {
  return useSyncExternalStore(watched.subscribe, watched.get);
}
