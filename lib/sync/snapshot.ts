import { type QueryClient, replaceEqualDeep } from '@tanstack/react-query';

import { readJson, type Storage } from '../device/storage';

/** A query that reads the device only. Syncing puts newer data into it. */
export interface LocalQuery<Value> {
  queryKey: string[];
  queryFn(): Promise<Value>;
}

/** A small value that is fetched whole and kept for use offline. Null until first fetched. */
export class Snapshot<Value> {
  readonly query: LocalQuery<Value | null>;
  readonly storageKey: string;

  constructor(
    private readonly place: {
      queries: QueryClient;
      storage: Storage;
      prefix: string;
      isClosed(): boolean;
    },
    name: string,
  ) {
    this.storageKey = place.prefix + name;
    this.query = {
      queryKey: [place.prefix, name],
      queryFn: () => readJson<Value>(place.storage, this.storageKey).catch(() => null),
    };
  }

  get(): Promise<Value | null> {
    return this.place.queries.ensureQueryData(this.query);
  }

  async update(change: (held: Value | null) => Value): Promise<void> {
    const { queries, storage, isClosed } = this.place;
    await this.get();
    if (isClosed()) return;
    const value = queries.setQueryData<Value | null>(this.query.queryKey, (held = null) =>
      replaceEqualDeep(held, change(held)),
    );
    // With no room on the device it lives in memory, and the next launch fetches it again.
    await storage.set(this.storageKey, JSON.stringify(value)).catch(() => undefined);
  }
}
