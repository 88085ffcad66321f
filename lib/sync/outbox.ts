import type { ErrorCode, ErrorDetails } from '@/shared/errors';
import { linkTargets } from '@/shared/records/kinds';
import type { Write } from '@/shared/records/write';

import { inTurn } from '../async';
import { readAllJson, type Storage } from '../device/storage';
import { Watched } from '../watched';
import type { QueuedFile } from './send-write';

export interface QueuedWrite extends Write {
  groupId: string;
  /** Its place in the queue. */
  sequence: number;
  /** Set on an upload, which runs beside the queue. */
  file?: QueuedFile;
  /** Set once the write is no longer pending and is listed as not saved. */
  refusal?: { code: ErrorCode; details: ErrorDetails };
}

/** The device had no room for a write. */
export class NotStored extends Error {}

type MakeWrite = (pending: QueuedWrite[]) => Omit<QueuedWrite, 'sequence'>;
type RecordAddress = Pick<QueuedWrite, 'groupId' | 'kind' | 'id'>;

export function sameRecord(a: RecordAddress, b: RecordAddress): boolean {
  return a.id === b.id && a.kind === b.kind && a.groupId === b.groupId;
}

export function dependsOn(write: QueuedWrite, earlier: QueuedWrite): boolean {
  const { groupId } = write;
  return (
    sameRecord(write, earlier) ||
    linkTargets(write.kind, write.fields).some((link) => sameRecord({ ...link, groupId }, earlier))
  );
}

/** One account's writes that the server has not confirmed, each under a storage key of its own. */
export class Outbox {
  /** In order, pending and not saved alike. */
  readonly writes = new Watched<readonly QueuedWrite[]>([]);
  private readonly takeTurn = inTurn();
  private readonly prefix: string;
  private readonly batch: MakeWrite[] = [];
  private storedOfBatch = Promise.resolve(0);

  constructor(
    private readonly storage: Storage,
    accountId: string,
    private readonly makeRoom: () => Promise<void>,
  ) {
    this.prefix = `outbox/${accountId}/`;
  }

  get pending(): QueuedWrite[] {
    return this.writes.get().filter(({ refusal }) => !refusal);
  }

  /** Takes in what is stored, which includes what another browser tab left behind. */
  load(): Promise<void> {
    return this.takeTurn(async () => {
      const stored = await readAllJson<QueuedWrite>(this.storage, this.prefix);
      // A write that another tab has sent stays until this one has the server's version too.
      if (stored.length > 0 || this.writes.get().length > 0)
        this.publish([...this.pending, ...stored]);
    });
  }

  /** Resolves once the write is stored. `make` sees every write that was added before it. */
  async add(make: MakeWrite): Promise<void> {
    const place = this.batch.push(make);
    if (place === 1) this.storedOfBatch = this.takeTurn(() => this.storeBatch());
    if ((await this.storedOfBatch) < place) throw new NotStored();
  }

  /** Lists a write as not saved, together with the later ones for the same record. */
  refuse(
    write: QueuedWrite,
    { code, details }: NonNullable<QueuedWrite['refusal']>,
  ): Promise<void> {
    return this.takeTurn(async () => {
      const refused = this.pending
        .filter((other) => sameRecord(other, write))
        .map((other) => ({ ...other, refusal: { code, details } }));
      // Latest first: if the app closes halfway, no later write goes out without the refused one.
      // With no room to note the refusal, the next launch sends the write and hears it again.
      for (const other of [...refused].reverse()) if (!(await this.store(other))) break;
      this.publish([...this.writes.get(), ...refused]);
    });
  }

  requeue(writes: readonly QueuedWrite[]): Promise<void> {
    return this.takeTurn(async () => {
      for (const { refusal: _refusal, ...write } of writes) {
        if (!(await this.store(write))) throw new NotStored();
        this.publish([...this.writes.get(), write]);
      }
    });
  }

  remove(writes: readonly QueuedWrite[]): Promise<void> {
    const writeIds = new Set(writes.map(({ writeId }) => writeId));
    return this.takeTurn(async () => {
      await this.storage.remove(writes.map((write) => this.keyOf(write)));
      this.publish(this.writes.get().filter(({ writeId }) => !writeIds.has(writeId)));
    });
  }

  private keyOf({ groupId, writeId }: QueuedWrite): string {
    return `${this.prefix}${groupId}/${writeId}`;
  }

  /** Writes added together, as by Clear checked, reach the screens together. Returns how many fit. */
  private async storeBatch(): Promise<number> {
    const { pending } = this;
    const added: QueuedWrite[] = [];
    for (const make of this.batch.splice(0)) {
      const last = added.at(-1) ?? this.writes.get().at(-1);
      const sequence = Math.max(Date.now(), (last?.sequence ?? 0) + 1);
      const write = { ...make([...pending, ...added]), sequence };
      if (!(await this.store(write))) break;
      added.push(write);
    }
    this.publish([...this.writes.get(), ...added]);
    return added.length;
  }

  /** Resolves with whether there was room for it. */
  private store(write: QueuedWrite): Promise<boolean> {
    const save = (): Promise<void> => this.storage.set(this.keyOf(write), JSON.stringify(write));
    return save()
      .catch(() => this.makeRoom().then(save))
      .then(
        () => true,
        () => false,
      );
  }

  /** Of two entries with one `writeId`, the later stands. */
  private publish(writes: QueuedWrite[]): void {
    const distinct = new Map(writes.map((write) => [write.writeId, write]));
    this.writes.set([...distinct.values()].sort((a, b) => a.sequence - b.sequence));
  }
}
