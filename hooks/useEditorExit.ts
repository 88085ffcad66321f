import { useRef } from 'react';

import { goBack } from '@/lib/navigation';

export interface EditorExit {
  /** Leaves, after a question if something would be lost. */
  close(): void;
  /** Leaves with no question, once, by going back or by `navigate`. */
  finish(navigate?: () => void): void;
  isFinished(): boolean;
}

export function useEditorExit(parentHref: string): EditorExit {
  const finished = useRef(false);
  const close = (): void => goBack(parentHref);
  return {
    close,
    finish(navigate = close) {
      if (finished.current) return;
      finished.current = true;
      navigate();
    },
    isFinished: () => finished.current,
  };
}
