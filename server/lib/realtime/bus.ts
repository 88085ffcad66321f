import { randomUUID } from 'node:crypto';
import { setImmediate as nextTurn } from 'node:timers/promises';

import { Client } from 'pg';
import type { Logger } from 'pino';

import type { EventPayload } from '@/shared/events';

export type BusMessage =
  | { type: 'event'; userIds: string[]; name: string; payload: EventPayload }
  /** With no `sessionId`, all of the user's sessions have ended. */
  | { type: 'signedOut'; userId: string; sessionId?: string }
  /** Messages may have been missed, so every client must catch up. */
  | { type: 'gap' };

/** Carries messages to every server process that shares the database, this one included. */
export interface Bus {
  publish(message: BusMessage): void;
  subscribe(listener: (message: BusMessage) => void): void;
  close(): Promise<void>;
}

const CHANNEL = 'tallyfolk';
const RETRY_MS = 500;

export async function openBus(connectionString: string, logger: Logger): Promise<Bus> {
  const self = randomUUID();
  const listeners: ((message: BusMessage) => void)[] = [];
  let client: Client | null = null;
  let waiting: string[] = [];
  let sending: Promise<void> | null = null;
  let closed = false;

  function deliver(message: BusMessage): void {
    for (const listener of listeners) listener(message);
  }

  /** Whatever gathers while one NOTIFY is under way goes out together in the next. */
  async function flush(): Promise<void> {
    // The writer's reply goes first.
    await nextTurn();
    while (waiting.length > 0) {
      const values = [CHANNEL, waiting];
      waiting = [];
      // What is lost with a connection is covered by the gap that follows it.
      await client
        ?.query({ name: 'notify', text: 'select pg_notify($1, unnest($2::text[]))', values })
        .catch((error: unknown) => logger.warn({ error }, 'events not passed on'));
    }
    sending = null;
  }

  function publish(message: BusMessage): void {
    deliver(message);
    waiting.push(self + JSON.stringify(message));
    sending ??= flush();
  }

  async function listen(): Promise<void> {
    const next = new Client({
      connectionString,
      connectionTimeoutMillis: 10_000,
      query_timeout: 10_000,
      keepAlive: true,
      keepAliveInitialDelayMillis: 10_000,
    });
    next.on('error', (error) => logger.warn({ error }, 'event connection lost'));
    next.on('notification', ({ payload = '' }) => {
      if (!payload.startsWith(self)) deliver(JSON.parse(payload.slice(self.length)) as BusMessage);
    });
    await next.connect();
    await next.query(`listen ${CHANNEL}`).catch(async (error: unknown) => {
      await next.end();
      throw error;
    });
    next.once('end', listenAgain);
    client = next;
    if (closed) await next.end();
  }

  function listenAgain(): void {
    client = null;
    if (closed) return;
    setTimeout(
      () => void listen().then(() => publish({ type: 'gap' }), listenAgain),
      RETRY_MS,
    ).unref();
  }

  await listen();
  return {
    publish,
    subscribe: (listener) => void listeners.push(listener),
    async close() {
      closed = true;
      await sending;
      await client?.end();
    },
  };
}
