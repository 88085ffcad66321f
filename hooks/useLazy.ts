import { useEffect } from 'react';

import { useAccount } from '@/context/SessionContext';
import { Watched } from '@/lib/watched';

import type { Load } from './useLoad';
import { useWatched } from './useWatched';

export interface Lazy<Part> {
  /** Undefined until it has come. */
  part: Part | undefined;
  load: Load;
  retry(): void;
}

/**
 * Makes a hook for code that is fetched when first shown. Where React's `lazy` would crash a
 * browser that has no signal, this waits and tries again.
 */
export function lazyHook<Part>(fetchPart: () => Promise<Part>): () => Lazy<Part> {
  const state = new Watched<{ status?: Load['status']; part?: Part }>({});

  function fetchOnce(): void {
    const { status } = state.get();
    if (status === 'loading' || status === 'ready') return;
    state.set({ status: 'loading' });
    fetchPart().then(
      (part) => state.set({ status: 'ready', part }),
      () => state.set({ status: 'error' }),
    );
  }

  return function useLazy() {
    const online = useWatched(useAccount().replica.online);
    const { status = 'loading', part } = useWatched(state);
    useEffect(() => fetchOnce(), [online]);
    return {
      part,
      load: { status: status === 'error' && !online ? 'offline' : status },
      retry: fetchOnce,
    };
  };
}
