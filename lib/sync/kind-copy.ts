import type { QueryClient } from '@tanstack/react-query';

import type { Kind } from '@/shared/records/kinds';
import type { AnyRecord } from '@/shared/records/next-version';
import type { RecordPage } from '@/shared/records/write';

import type { Api } from '../api/api';
import { coalesced } from '../async';
import type { Storage } from '../device/storage';
import type { LocalQuery } from './snapshot';
import { type Cursor, mergeRecords, type RecordMap, StoredRecords } from './stored-records';

export interface HeldRecords extends Cursor {
  records: RecordMap;
}

/** Records that came from the server after the first download, with the copy as it was before. */
export interface Arrival {
  groupId: string;
  kind: Kind;
  records: AnyRecord[];
  before: RecordMap;
}

/** What the parts of one group's copy share. */
export interface CopyScope {
  groupId: string;
  epoch: string;
  /** Begins every storage key and query key of this copy. */
  prefix: string;
  api: Api;
  storage: Storage;
  queries: QueryClient;
  /** True once the copy is thrown away, after which a late reply must store nothing. */
  isClosed(): boolean;
  onArrival(arrival: Arrival): void;
  onDamaged(): void;
}

/** The server was restored from a backup since this copy was begun. */
export class OtherEpoch extends Error {}

const PAGE_TIMEOUT_MS = 60_000;

/** The phone's copy of one kind in one group: in react-query, backed by storage. */
export class KindCopy {
  readonly query: LocalQuery<HeldRecords>;
  private readonly stored: StoredRecords;

  constructor(
    private readonly scope: CopyScope,
    private readonly kind: Kind,
  ) {
    this.stored = new StoredRecords(scope.storage, scope.prefix, kind);
    this.query = {
      queryKey: [scope.prefix, kind],
      queryFn: () => this.stored.read(scope.onDamaged),
    };
  }

  held(): Promise<HeldRecords> {
    return this.scope.queries.ensureQueryData(this.query);
  }

  /** Fetches only if the server is known to be ahead. */
  async reach(head: number): Promise<void> {
    // From the moment the copy is read into memory, another tab may move the stored cursor past it.
    const isOpened = this.scope.queries.getQueryState(this.query.queryKey) !== undefined;
    const cursor = await (isOpened ? this.held() : this.stored.readCursor());
    if (cursor.complete && cursor.revision >= head) return;
    await (head === 0 ? this.takePage(0, [], { revision: 0, complete: true }) : this.pull());
  }

  /** Takes in a write's reply. The cursor stays, since other changes may lie before it. */
  async keep(record: AnyRecord): Promise<void> {
    if (await this.hold([record])) await this.stored.add([record]);
  }

  private readonly pull = coalesced(async () => {
    const { api, groupId, epoch, isClosed, onArrival } = this.scope;
    const { kind } = this;
    for (let more = true; more && !isClosed();) {
      const { revision: since, complete, records: before } = await this.held();
      const page = await api.call<RecordPage & { items: AnyRecord[] }>({
        method: 'GET',
        path: `/groups/${groupId}/${kind}`,
        query: { since },
        timeoutMs: PAGE_TIMEOUT_MS,
      });
      if (page.epoch !== epoch) throw new OtherEpoch();
      more = page.more;
      await this.takePage(since, page.items, { revision: page.revision, complete: !more });
      if (complete) onArrival({ groupId, kind, records: page.items, before });
    }
  });

  private async takePage(since: number, records: AnyRecord[], cursor: Cursor): Promise<void> {
    const held = await this.hold(records, cursor);
    if (!held) return;
    try {
      await this.stored.add(records);
      if (!this.scope.isClosed()) await this.stored.moveCursor(since, cursor, held.records);
    } catch {
      // With no room on the device the page lives in memory, and the next launch fetches it again.
    }
  }

  /** Does nothing once the copy is closed: its query may by then be that of a member who came back. */
  private async hold(records: AnyRecord[], cursor?: Cursor): Promise<HeldRecords | undefined> {
    if (!this.scope.isClosed()) await this.held();
    if (this.scope.isClosed()) return undefined;
    return this.scope.queries.setQueryData<HeldRecords>(this.query.queryKey, (held) => {
      if (!held) return undefined;
      const moved = cursor && cursor.revision >= held.revision ? cursor : held;
      return { ...moved, records: mergeRecords(held.records, records) };
    });
  }
}
