import { useGroup } from '@/context/GroupContext';
import { useRecords } from '@/hooks/useRecords';
import { useRecordWriter } from '@/hooks/useRecordWriter';
import { ownRecordId } from '@/shared/records/own-record-id';

/** Gives or changes my answer to a request. With no document, takes it back. */
export function useAnswer(): (requestId: string, documentId: string | null) => Promise<boolean> {
  const { myId } = useGroup();
  const { byId } = useRecords('answers');
  const writer = useRecordWriter('answers');
  return async (requestId, documentId) => {
    const id = ownRecordId(requestId, myId);
    if (byId.get(id)?.deleted && !(await writer.restore(id))) return false;
    return writer.put(id, { requestId, documentId });
  };
}
