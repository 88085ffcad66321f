import type { EventPayload } from '@/shared/events';
import type { Topic } from '@/shared/groups';

export interface RealtimeListener {
  onEvent(topic: Topic, payload: EventPayload): void;
  /** Called on every connect and drop. Missed events are not replayed, so the listener catches up. */
  onGap(): void;
}

export interface RealtimeConnection {
  /** Skips the rest of the wait before the next attempt to connect. */
  retryNow(): void;
  close(): void;
}

export type Realtime = (token: string, listener: RealtimeListener) => RealtimeConnection;
