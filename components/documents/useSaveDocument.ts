import { useGroup } from '@/context/GroupContext';
import { useServices } from '@/context/ServicesContext';
import { useAccount } from '@/context/SessionContext';
import type { Editing } from '@/hooks/useEditing';
import { queueFile } from '@/lib/documents/document-files';

import type { CheckedDraft } from './document-draft';
import { useAnswer } from './useAnswer';

/** A new document is queued with its file, and then given as the answer to `requestId`. */
export function useSaveDocument(
  editing: Editing<'documents'>,
  requestId: string | undefined,
): (draft: CheckedDraft) => Promise<boolean> {
  const { files } = useServices();
  const { user, replica } = useAccount();
  const groupId = useGroup().group.id;
  const answer = useAnswer();

  return async ({ file, ...fields }) => {
    if (editing.record || !file) return editing.save(fields);
    const { id } = editing;
    const queued = 'key' in file ? file : await queueFile(files, user.id, { groupId, id }, file);
    if (!(await editing.save(fields, queued))) return false;
    if (requestId) await answer(requestId, id);
    // An answer that was refused along with this upload queues again, behind it.
    const writes = replica.outbox.writes.get();
    await replica.overrule(
      writes.filter((write) => write.refusal && write.fields.documentId === id),
    );
    return true;
  };
}
