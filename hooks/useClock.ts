import { useSyncExternalStore } from 'react';

function everySecond(onTick: () => void): () => void {
  const timer = setInterval(onTick, 1000);
  return () => clearInterval(timer);
}

/** A value that follows the time, such as today's date. It renders again only when that changes. */
export function useClock<Value extends string | boolean>(read: (now: Date) => Value): Value {
  return useSyncExternalStore(everySecond, () => read(new Date()));
}
