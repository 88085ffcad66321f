import { useQuery } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

import { useGroup } from '@/context/GroupContext';
import { useAccount } from '@/context/SessionContext';
import type { RecordView, Shown } from '@/lib/sync/overlay';
import { sharedView } from '@/lib/sync/shared-view';
import type { Kind } from '@/shared/records/kinds';

import { type Load, useLoad } from './useLoad';

const NO_RECORDS: RecordView<never> = {
  records: [],
  byId: new Map<string, never>(),
  lastRevision: 0,
};

/** The open group's records of one kind: the cached ones, with pending writes laid over them. */
export function useRecords<K extends Kind>(kind: K): RecordView<K> & { load: Load } {
  const { outbox } = useAccount().replica;
  const { group, copy, members, myId } = useGroup();
  const { data: held } = useQuery(copy.kinds[kind].query);
  const view = useSyncExternalStore(outbox.writes.subscribe, (): RecordView<K> => {
    if (!held) return NO_RECORDS;
    const pending = outbox.pending.filter(
      (write) => write.groupId === group.id && write.kind === kind,
    );
    return sharedView(held.records, pending, { groupId: group.id, actorId: myId, members });
  });

  const head = group.heads[kind] ?? 0;
  const isDownloaded = held !== undefined && (held.complete || (head === 0 && held.revision === 0));
  const progress = held?.revision && head > held.revision ? held.revision / head : undefined;
  return { ...view, load: useLoad(held !== undefined, isDownloaded, progress) };
}

/** One live record, or undefined if it is deleted or was never there. */
export function useRecord<K extends Kind>(
  kind: K,
  id: string | null | undefined,
): { record: Shown<K> | undefined; load: Load } {
  const { byId, load } = useRecords(kind);
  const record = byId.get(id ?? '');
  return { record: record?.deleted ? undefined : record, load };
}
