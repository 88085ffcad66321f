import { isRefusal } from '@/shared/errors';
import type { AnyRecord } from '@/shared/records/next-version';

import { type Api, isFinal } from '../api/api';
import { Backoff } from '../async';
import { dependsOn, type Outbox, type QueuedWrite } from './outbox';
import type { SendWrite } from './send-write';

const SERVER_ERRORS_BEFORE_GIVING_UP = 3;

function laneOf({ groupId, file }: QueuedWrite): string {
  return file ? `${groupId}/uploads` : groupId;
}

/** An upload that is called off is followed by a delete, in case it had arrived after all. */
function isMoot({ kind, action }: QueuedWrite, error: unknown): boolean {
  return kind === 'documents' && action === 'delete' && isRefusal(error, 'not_found');
}

/** Carries the outbox to the server: each group's writes in order, one at a time. */
export class Courier {
  private readonly busyLanes = new Map<string, Promise<void>>();
  private readonly serverErrors = new Map<string, number>();
  private readonly backoff = new Backoff(() => void this.flush());
  private stopped = false;

  constructor(
    private readonly outbox: Outbox,
    private readonly api: Api,
    private readonly send: SendWrite,
    /** Stores the server's version. A write leaves the outbox only after this. */
    private readonly keep: (write: QueuedWrite, record: AnyRecord) => Promise<void>,
  ) {}

  /** Resolves once every lane is empty or is waiting to try again. */
  async flush(): Promise<void> {
    for (const lane of new Set(this.outbox.pending.map(laneOf))) {
      const write = this.busyLanes.has(lane) || this.stopped ? undefined : this.nextIn(lane);
      if (write) this.busyLanes.set(lane, this.run(lane, write));
    }
    await Promise.all(this.busyLanes.values());
  }

  stop(): void {
    this.stopped = true;
    this.backoff.stop();
  }

  /** A write waits for the records that it points at, and holds up nothing else meanwhile. */
  private nextIn(lane: string): QueuedWrite | undefined {
    return this.outbox.pending.find(
      (write, index, pending) =>
        laneOf(write) === lane &&
        !pending.slice(0, index).some((earlier) => dependsOn(write, earlier)),
    );
  }

  private async run(lane: string, write: QueuedWrite): Promise<void> {
    const isDealtWith = await this.deliver(write).then(
      () => true,
      () => false,
    );
    this.busyLanes.delete(lane);
    if (!isDealtWith) return this.backoff.schedule();
    this.serverErrors.delete(write.writeId);
    this.backoff.reset();
    await this.flush();
  }

  /** Throws if the write must be tried again. */
  private async deliver(write: QueuedWrite): Promise<void> {
    try {
      await this.keep(write, await this.send(this.api, write));
      // Once stopped, the cache stores nothing, so the write stays for the next start.
      if (!this.stopped) await this.outbox.remove([write]);
    } catch (error) {
      if (isMoot(write, error)) return this.outbox.remove([write]);
      const givesUp =
        isFinal(error) || (isRefusal(error, 'internal') && (await this.failsAlone(write)));
      if (!givesUp || this.stopped) throw error;
      await this.outbox.refuse(write, error);
    }
  }

  /** Whether this write keeps failing on a server that is otherwise well. */
  private async failsAlone({ writeId }: QueuedWrite): Promise<boolean> {
    await this.api.get('/health');
    const count = (this.serverErrors.get(writeId) ?? 0) + 1;
    this.serverErrors.set(writeId, count);
    return count >= SERVER_ERRORS_BEFORE_GIVING_UP;
  }
}
