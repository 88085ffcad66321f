import { useGroup } from '@/context/GroupContext';
import type { InputOf } from '@/shared/records/kinds';
import { ownRecordId } from '@/shared/records/own-record-id';

import { useRecords } from './useRecords';
import { useRecordWriter } from './useRecordWriter';

/** Gives or changes my one vote in a poll, or my one answer to a request. */
export function useOwnRecordWriter<K extends 'votes' | 'answers'>(
  kind: K,
): (parentId: string, fields: InputOf<K>) => Promise<boolean> {
  const { myId } = useGroup();
  const { byId } = useRecords(kind);
  const writer = useRecordWriter(kind);
  return async (parentId, fields) => {
    const id = ownRecordId(parentId, myId);
    if (byId.get(id)?.deleted && !(await writer.restore(id))) return false;
    return writer.put(id, fields);
  };
}
