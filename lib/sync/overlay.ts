import { isRefusal } from '@/shared/errors';
import type { Kind, RecordOf } from '@/shared/records/kinds';
import { type AnyRecord, type Author, nextVersion } from '@/shared/records/next-version';

import type { QueuedWrite } from './outbox';
import type { RecordMap } from './stored-records';

/** A record as screens show it. `pending` is set while the server has not confirmed it. */
export type Shown<K extends Kind> = RecordOf<K> & { pending?: true };

export interface RecordView<K extends Kind> {
  /** The live records, in no particular order. */
  records: Shown<K>[];
  /** Deleted ones too. */
  byId: ReadonlyMap<string, Shown<K>>;
  /** The latest revision among them, deleted and pending ones too. */
  lastRevision: number;
}

/** Lays pending writes over the cached records, the way the server will apply them. */
export function overlay<K extends Kind>(
  cached: RecordMap,
  pending: readonly QueuedWrite[],
  author: Author,
): RecordView<K> {
  const byId = new Map<string, AnyRecord>(cached);
  for (const write of pending) {
    try {
      const next = nextVersion(write, byId.get(write.id), author);
      // A sequence is a clock reading, far above any real revision, so pending writes come last.
      const revision = write.sequence;
      byId.set(write.id, {
        ...next,
        ...write.file,
        revision,
        createdRevision: next.createdRevision || revision,
        pending: true,
      });
    } catch (error) {
      // The server will refuse this write too, and until then its own version shows.
      if (!isRefusal(error)) throw error;
    }
  }

  const view = { byId, records: [] as AnyRecord[], lastRevision: 0 };
  for (const record of byId.values()) {
    if (!record.deleted) view.records.push(record);
    view.lastRevision = Math.max(view.lastRevision, record.revision);
  }
  return view as unknown as RecordView<K>;
}
