import { useOwnRecordWriter } from '@/hooks/useOwnRecordWriter';

/** Gives or changes my answer to a request. With no document, takes it back. */
export function useAnswer(): (requestId: string, documentId: string | null) => Promise<boolean> {
  const putOwn = useOwnRecordWriter('answers');
  return (requestId, documentId) => putOwn(requestId, { requestId, documentId });
}
