import type { Kind } from '@/shared/records/kinds';
import type { AnyRecord } from '@/shared/records/next-version';

import { readAllJson, readJson, type Storage } from '../device/storage';

export type RecordMap = ReadonlyMap<string, AnyRecord>;

export interface Cursor {
  /** Every change up to this revision is in the copy. */
  revision: number;
  /** False until the last page of a download has come. */
  complete: boolean;
}

/** It counts the records behind it, since a clean-up or another tab can take pieces from under it. */
interface StoredCursor extends Cursor {
  recordCount: number;
}

const NO_CURSOR: StoredCursor = { revision: 0, complete: false, recordCount: 0 };

function countUpTo({ revision }: Cursor, records: RecordMap): number {
  return [...records.values()].filter(({ createdRevision }) => createdRevision <= revision).length;
}

// Android cannot read back a value past about 2 MB, so kinds that hold long text get small pieces.
const REVISIONS_PER_PIECE: Partial<Record<Kind, number>> = { notes: 25, events: 25, places: 25 };
const USUAL_REVISIONS_PER_PIECE = 100;

/** Of two versions the higher revision stands. Returns `held` itself if nothing is newer. */
export function mergeRecords(held: RecordMap, incoming: readonly AnyRecord[]): RecordMap {
  const newer = incoming.filter(({ id, revision }) => revision > (held.get(id)?.revision ?? 0));
  if (newer.length === 0) return held;
  const merged = new Map(held);
  for (const record of newer) merged.set(record.id, record);
  return merged;
}

/** Cursors go first, so that what a half-finished removal leaves behind claims nothing. */
export async function removeCached(storage: Storage, keys: string[]): Promise<void> {
  if (keys.length === 0) return;
  await storage.remove(keys.filter((key) => key.endsWith('/cursor')));
  await storage.remove(keys);
}

/** One group's records of one kind on the device, in pieces, so one change rewrites one piece. */
export class StoredRecords {
  private readonly cursorKey: string;
  private readonly piecePrefix: string;

  constructor(
    private readonly storage: Storage,
    groupPrefix: string,
    private readonly kind: Kind,
  ) {
    this.cursorKey = `${groupPrefix}${kind}/cursor`;
    this.piecePrefix = `${groupPrefix}${kind}/pieces/`;
  }

  async readCursor(): Promise<StoredCursor> {
    return (
      (await readJson<StoredCursor>(this.storage, this.cursorKey).catch(() => null)) ?? NO_CURSOR
    );
  }

  /** A copy that cannot be read whole is thrown away, and `onDamaged` has it downloaded again. */
  async read(onDamaged: () => void): Promise<Cursor & { records: RecordMap }> {
    const { recordCount, ...cursor } = await this.readCursor();
    const pieces = await readAllJson<AnyRecord[]>(this.storage, this.piecePrefix).catch(() => null);
    const records = mergeRecords(new Map(), pieces?.flat() ?? []);
    if (pieces && countUpTo(cursor, records) >= recordCount) return { ...cursor, records };

    await removeCached(this.storage, [
      this.cursorKey,
      ...(await this.storage.keys(this.piecePrefix)),
    ]);
    onDamaged();
    return { ...NO_CURSOR, records: new Map() };
  }

  async add(records: readonly AnyRecord[]): Promise<void> {
    const span = REVISIONS_PER_PIECE[this.kind] ?? USUAL_REVISIONS_PER_PIECE;
    const pieceOf = ({ createdRevision }: AnyRecord): number => Math.floor(createdRevision / span);
    const updates = [...new Set(records.map(pieceOf))].map((piece) =>
      this.storage.update(this.piecePrefix + piece, (text = '[]') => {
        const stored = mergeRecords(new Map(), JSON.parse(text) as AnyRecord[]);
        return JSON.stringify([
          ...mergeRecords(
            stored,
            records.filter((record) => pieceOf(record) === piece),
          ).values(),
        ]);
      }),
    );
    await Promise.all(updates);
  }

  /** Call after storing the page that began at `since`. The cursor never jumps a page that is missing. */
  moveCursor(since: number, cursor: Cursor, held: RecordMap): Promise<void> {
    const next: StoredCursor = { ...cursor, recordCount: countUpTo(cursor, held) };
    return this.storage.update(this.cursorKey, (text) => {
      const stored = text ? (JSON.parse(text) as StoredCursor) : NO_CURSOR;
      return JSON.stringify(
        since <= stored.revision && stored.revision <= next.revision ? next : stored,
      );
    });
  }
}
