import { randomUUID } from 'node:crypto';

import type { Person, Seat } from '@/dev/person';
import { axiosTransport, type Call, type Reply } from '@/lib/api/transport';
import type { Storage } from '@/lib/device/storage';
import type { Realtime } from '@/lib/realtime/realtime';
import { listNotSaved } from '@/lib/sync/not-saved';
import { overlay } from '@/lib/sync/overlay';
import { Replica } from '@/lib/sync/replica';
import { sendWrite } from '@/lib/sync/send-write';
import type { Kind } from '@/shared/records/kinds';
import type { WriteAction } from '@/shared/records/write';

import { MemoryStorage } from '../stand-ins/memory-storage';
import { ScriptedRealtime } from '../stand-ins/scripted-realtime';

const STORAGE_METHODS = ['keys', 'getMany', 'set', 'update', 'remove'] as const;

export const noSignal = () => Promise.reject(new Error('No signal'));

/** The app's own sync code on one device, with a link, a disk and a clock that a test controls. */
export class Phone {
  replica: Replica;
  readonly hub = new ScriptedRealtime();
  realtime: Realtime = this.hub.connect;
  online = true;
  clockOffsetMs = 0;
  /** Stands between the app and the server. `send` passes the call on. */
  link: (call: Call, send: () => Promise<Reply>) => Promise<Reply> = (_call, send) => send();
  /** Runs before each use of the disk. */
  beforeDisk: (method: keyof Storage, key: string | string[]) => unknown = () => undefined;
  private launches = 0;

  /** Two phones that share a `storage` are two tabs of one browser. */
  constructor(
    private readonly serverUrl: string,
    readonly person: Person,
    readonly storage = new MemoryStorage(),
  ) {}

  /** Starts the app, after killing it if it runs. */
  async launch() {
    this.kill();
    const launch = this.launches;
    // Whatever a killed app was in the middle of never goes on.
    const ifAlive = (work) => (launch === this.launches ? work() : new Promise(() => undefined));
    const disk = STORAGE_METHODS.map((method) => [
      method,
      async (key, value) => {
        await ifAlive(() => this.beforeDisk(method, key));
        return ifAlive(() => this.storage[method](key, value));
      },
    ]);
    const transport = axiosTransport(this.serverUrl);
    const replica = new Replica(
      {
        transport: (call) =>
          ifAlive(() => (this.online ? this.link(call, () => transport(call)) : noSignal())),
        storage: Object.fromEntries(disk),
        realtime: this.realtime,
        network: () => () => undefined,
        sendWrite,
        newId: randomUUID,
        now: () => new Date(Date.now() + this.clockOffsetMs),
      },
      { id: this.person.user.id, token: this.person.token, onSignedOut: () => this.kill() },
    );
    this.replica = replica;
    await replica.outbox.load();
    await ifAlive(() => replica.start());
  }

  kill() {
    this.launches++;
    this.replica?.stop();
  }

  sync() {
    return this.replica.sync();
  }

  reconnect() {
    this.online = true;
    this.link = (_call, send) => send();
    return this.sync();
  }

  /** Shows what the disk alone holds. */
  relaunchOffline() {
    this.online = false;
    return this.launch();
  }

  async write(seat: Seat, action: WriteAction, kind: Kind, fields = {}, id: string = randomUUID()) {
    await this.replica.write({ groupId: seat.group.id, kind, id, action, fields });
    return id;
  }

  /** The live records that a screen would show, or undefined if it would have to wait for them. */
  async shown<K extends Kind>({ group, id: actorId }: Seat, kind: K) {
    const copy = await this.replica.cache.findCopy(group.id);
    const held = await copy?.kinds[kind].held();
    if (!held?.complete) return undefined;
    const members = (await copy.members.get()).items;
    const pending = this.pending.filter(
      (write) => write.groupId === group.id && write.kind === kind,
    );
    const { records } = overlay<K>(held.records, pending, { groupId: group.id, actorId, members });
    return records.sort((a, b) => a.revision - b.revision);
  }

  get pending() {
    return this.replica.outbox.pending;
  }

  get notSaved() {
    return listNotSaved(this.replica.outbox.writes.get());
  }
}
