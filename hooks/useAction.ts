import { useRef, useState } from 'react';

import { useServices } from '@/context/ServicesContext';
import { Unreachable } from '@/lib/api/api';
import { showError } from '@/lib/toast';
import { isRefusal } from '@/shared/errors';

export interface Action<Args extends unknown[]> {
  run(...args: Args): void;
  isRunning: boolean;
}

/** Work that waits for the server instead of queueing. It runs once at a time, and a failure shows. */
export function useAction<Args extends unknown[]>(
  work: (...args: Args) => Promise<unknown>,
  onError: (error: unknown) => void = showError,
): Action<Args> {
  const { crashReporter } = useServices();
  const [isRunning, setRunning] = useState(false);
  // Taps can come faster than renders.
  const started = useRef(false);
  return {
    isRunning,
    run(...args) {
      if (started.current) return;
      started.current = true;
      setRunning(true);
      void work(...args)
        .catch((error: unknown) => {
          if (!isRefusal(error) && !(error instanceof Unreachable)) crashReporter?.report(error);
          onError(error);
        })
        .finally(() => {
          started.current = false;
          setRunning(false);
        });
    },
  };
}
