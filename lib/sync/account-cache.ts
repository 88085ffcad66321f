import { QueryClient } from '@tanstack/react-query';

import type { Group, MyGroup } from '@/shared/groups';

import type { Api } from '../api/api';
import { coalesced } from '../async';
import type { Storage } from '../device/storage';
import { Watched } from '../watched';
import { GroupCopy } from './group-copy';
import type { Arrival } from './kind-copy';
import { Snapshot } from './snapshot';
import { removeCached } from './stored-records';

/** One account's read cache: its list of groups and a copy of each. */
export class AccountCache {
  readonly queries = new QueryClient({
    defaultOptions: {
      // Syncing decides when to fetch, so react-query never drops or refetches by itself.
      queries: {
        staleTime: Infinity,
        gcTime: Infinity,
        retry: false,
        networkMode: 'always',
        structuralSharing: false,
      },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
  readonly groups: Snapshot<MyGroup[]>;
  readonly latestArrival = new Watched<Arrival | null>(null);
  private readonly copies = new Map<string, GroupCopy>();
  private readonly prefix: string;
  private localEdits = 0;
  private closed = false;

  constructor(
    private readonly api: Api,
    private readonly storage: Storage,
    accountId: string,
    private readonly onDamaged: () => void,
  ) {
    this.prefix = `cache/${accountId}/`;
    this.groups = new Snapshot(
      { queries: this.queries, storage, prefix: this.prefix, isClosed: () => this.closed },
      'groups',
    );
  }

  copyOf(group: Pick<Group, 'id' | 'epoch'>): GroupCopy {
    const prefix = this.prefixOf(group);
    const copy: GroupCopy =
      this.copies.get(prefix) ??
      new GroupCopy({
        groupId: group.id,
        epoch: group.epoch,
        prefix,
        api: this.api,
        storage: this.storage,
        queries: this.queries,
        isClosed: () => this.closed || this.copies.get(prefix) !== copy,
        onArrival: (arrival) => this.latestArrival.set(arrival),
        onDamaged: this.onDamaged,
      });
    this.copies.set(prefix, copy);
    return copy;
  }

  /** Reads the groups and their members, so that the first screen draws with no spinner before it. */
  async load(): Promise<void> {
    const groups = (await this.groups.get()) ?? [];
    await Promise.all(groups.map((group) => this.copyOf(group).members.get()));
  }

  async findCopy(groupId: string): Promise<GroupCopy | undefined> {
    const group = (await this.groups.get())?.find(({ id }) => id === groupId);
    return group && this.copyOf(group);
  }

  readonly pullGroups = coalesced(async () => {
    for (;;) {
      const held = (await this.groups.get()) ?? [];
      const editsBefore = this.localEdits;
      const { items } = await this.api.get<{ items: MyGroup[] }>('/groups');
      // A list that was on its way while a group was made or changed here may not show that yet.
      if (editsBefore !== this.localEdits) continue;
      await this.setGroups(() => items);
      // After a restore, writes confirmed since this list was read went to the copy just thrown away.
      const wasRestored = held.some(({ id, epoch }) =>
        items.some((group) => group.id === id && group.epoch !== epoch),
      );
      if (!wasRestored || this.closed) return;
    }
  });

  /** Fetches the list of groups, then whatever changed in each. */
  async catchUp(): Promise<void> {
    await this.pullGroups();
    await Promise.all(
      ((await this.groups.get()) ?? []).map((group) => this.copyOf(group).catchUp(group)),
    );
  }

  /** Takes in a group as the server returned it after a create, join or edit. */
  adoptGroup(group: MyGroup): Promise<void> {
    this.localEdits++;
    return this.setGroups((groups) =>
      groups.some(({ id }) => id === group.id)
        ? groups.map((held) =>
            held.id === group.id && held.revision <= group.revision ? group : held,
          )
        : [...groups, group],
    );
  }

  /** Drops a group that this account has just left or deleted. */
  forgetGroup(groupId: string): Promise<void> {
    this.localEdits++;
    return this.setGroups((groups) => groups.filter(({ id }) => id !== groupId));
  }

  /** Frees the space that the groups' records take. What is in memory stays usable. */
  async giveWay(): Promise<void> {
    const keys = await this.storage.keys(this.prefix);
    await removeCached(
      this.storage,
      keys.filter((key) => !/\/(groups|members)$/.test(key)),
    );
  }

  close(): void {
    this.closed = true;
  }

  async erase(): Promise<void> {
    this.close();
    const sweep = async (): Promise<void> =>
      removeCached(this.storage, await this.storage.keys(this.prefix));
    await sweep();
    // Pieces that were still waiting to be written had no key yet for the first sweep to find.
    await sweep();
  }

  /** The epoch is part of the name, so a restored server's records never mix with older ones. */
  private prefixOf({ id, epoch }: Pick<Group, 'id' | 'epoch'>): string {
    return `${this.prefix}${id}/${epoch}/`;
  }

  /** Stores the list, and throws away every copy that it no longer names. */
  private async setGroups(change: (groups: MyGroup[]) => MyGroup[]): Promise<void> {
    await this.groups.update((held) => change(held ?? []));
    const keys = await this.storage.keys(this.prefix);
    const kept = [
      this.groups.storageKey,
      ...((await this.groups.get()) ?? []).map((group) => this.prefixOf(group)),
    ];
    if (this.closed) return;
    for (const prefix of this.copies.keys()) {
      if (kept.includes(prefix)) continue;
      this.copies.delete(prefix);
      this.queries.removeQueries({ queryKey: [prefix] });
    }
    await removeCached(
      this.storage,
      keys.filter((key) => !kept.some((prefix) => key.startsWith(prefix))),
    );
  }
}
