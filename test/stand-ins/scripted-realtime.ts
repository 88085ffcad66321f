import type { Realtime, RealtimeListener } from '@/lib/realtime/realtime';
import type { EventPayload } from '@/shared/events';
import type { Topic } from '@/shared/groups';

/** A hub that sends the events that a test tells it to. */
export class ScriptedRealtime {
  private readonly listeners = new Set<RealtimeListener>();

  readonly connect: Realtime = (_token, listener) => {
    this.listeners.add(listener);
    return { retryNow: () => listener.onGap(), close: () => void this.listeners.delete(listener) };
  };

  emit(topic: Topic, payload: EventPayload) {
    for (const listener of this.listeners) listener.onEvent(topic, payload);
  }
}
