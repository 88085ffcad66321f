import type { EventPayload } from '@/shared/events';
import type { Topic } from '@/shared/groups';
import type { AnyRecord } from '@/shared/records/next-version';
import { laterOf, stampEdit } from '@/shared/records/stamps';

import { Api } from '../api/api';
import type { Transport } from '../api/transport';
import { Backoff } from '../async';
import type { Network } from '../device/network';
import type { Storage } from '../device/storage';
import type { Realtime } from '../realtime/realtime';
import { Watched } from '../watched';
import { AccountCache } from './account-cache';
import { Courier } from './courier';
import { Outbox, type QueuedWrite, sameRecord } from './outbox';
import type { SendWrite } from './send-write';

export interface ReplicaServices {
  transport: Transport;
  storage: Storage;
  realtime: Realtime;
  network: Network;
  sendWrite: SendWrite;
  newId(): string;
  now(): Date;
}

export type Edit = Pick<QueuedWrite, 'groupId' | 'kind' | 'id' | 'action' | 'fields' | 'file'>;

// Events can be lost, as when a server dies right after a commit, or blocked along with WebSockets.
const QUIET_CHECK_MS = 60_000;

/** One account's data on this device, kept in step with the server. */
export class Replica {
  readonly api: Api;
  readonly cache: AccountCache;
  readonly outbox: Outbox;
  /** Whether the latest request reached the server. */
  readonly online = new Watched(true);
  /** Whether the latest attempt to catch up failed, for any reason. */
  readonly behind = new Watched(false);
  private readonly courier: Courier;
  private readonly backoff = new Backoff(() => void this.sync());
  private readonly cleanUps: (() => void)[] = [];
  private stopped = false;

  constructor(
    private readonly services: ReplicaServices,
    private readonly account: { id: string; token: string; onSignedOut(): void },
  ) {
    const { transport, storage, sendWrite } = services;
    this.api = new Api(transport, {
      token: account.token,
      onSignedOut: () => !this.stopped && account.onSignedOut(),
      onReachable: (reachable) => {
        this.online.set(reachable);
        if (!reachable) this.backoff.schedule();
      },
    });
    this.cache = new AccountCache(this.api, storage, account.id, () => void this.sync());
    this.outbox = new Outbox(storage, account.id, () => this.cache.giveWay());
    this.courier = new Courier(this.outbox, this.api, sendWrite, (write, record) =>
      this.keep(write, record),
    );
  }

  /** Syncs now, and again whenever the hub or the device gives a reason to. */
  start(): void {
    const hub = this.services.realtime(this.account.token, {
      onEvent: (topic, payload) => void this.follow(topic, payload).catch(() => this.sync()),
      onGap: () => void this.sync(),
    });
    const stopWatching = this.services.network({
      onLost: () => this.online.set(false),
      onChance: () => {
        hub.retryNow();
        void this.sync();
      },
    });
    const quietCheck = setInterval(() => void this.sync(), QUIET_CHECK_MS);
    this.cleanUps.push(hub.close, stopWatching, () => clearInterval(quietCheck));
    void this.sync();
  }

  stop(): void {
    this.stopped = true;
    this.backoff.stop();
    this.courier.stop();
    this.cache.close();
    for (const cleanUp of this.cleanUps.splice(0)) cleanUp();
  }

  /** Sends what is pending and fetches what changed. It never rejects: it tries again later. */
  async sync(): Promise<void> {
    if (this.stopped) return;
    const sending = this.outbox.load().then(
      () => this.courier.flush(),
      () => this.backoff.schedule(),
    );
    try {
      await this.cache.catchUp();
      this.behind.set(false);
      this.backoff.forgive();
    } catch {
      this.behind.set(true);
      this.backoff.schedule();
    }
    await sending;
  }

  /** Resolves once the edit is safe on the device, and throws `NotStored` if it is not. */
  write(edit: Edit): Promise<void> {
    return this.enqueue({ ...edit, writeId: this.services.newId() });
  }

  /** Sends writes that were listed as not saved once more, unchanged. */
  async retry(writes: readonly QueuedWrite[]): Promise<void> {
    await this.outbox.requeue(writes);
    void this.courier.flush();
  }

  /** Sends writes that lost to a later edit once more, as if they were made now. */
  async overrule(writes: readonly QueuedWrite[]): Promise<void> {
    for (const write of writes) await this.enqueue({ ...write, refusal: undefined });
  }

  private async enqueue(edit: Omit<QueuedWrite, 'sequence' | 'updatedAt'>): Promise<void> {
    const held = await (await this.cache.findCopy(edit.groupId))?.kinds[edit.kind].held();
    await this.outbox.add((pending) => {
      const now = this.services.now();
      const lastQueued = pending.filter((write) => sameRecord(write, edit)).at(-1);
      const updatedAt = laterOf(
        stampEdit(now, held?.records.get(edit.id)),
        stampEdit(now, lastQueued),
      );
      return { ...edit, updatedAt };
    });
    void this.courier.flush();
  }

  private async follow(topic: Topic, { groupId, revision }: EventPayload): Promise<void> {
    const copy = await this.cache.findCopy(groupId);
    // A change of members may be our own removal, which only the list of groups shows.
    if (!copy || topic === 'group' || topic === 'members') await this.sync();
    else await copy.reach(topic, revision);
  }

  private async keep({ groupId, kind }: QueuedWrite, record: AnyRecord): Promise<void> {
    const copy = (await this.cache.findCopy(groupId))?.kinds[kind];
    await copy?.keep(record).catch(async () => {
      await this.cache.giveWay();
      // If the outbox alone fills the device, only letting the write go makes room.
      await copy.keep(record).catch(() => undefined);
    });
  }
}
