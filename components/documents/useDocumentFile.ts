import { useEffect, useState } from 'react';

import { useServices } from '@/context/ServicesContext';
import { useAccount } from '@/context/SessionContext';
import type { Load } from '@/hooks/useLoad';
import { useWatched } from '@/hooks/useWatched';
import type { OpenFile } from '@/lib/device/file-store';
import { openDocumentFile } from '@/lib/documents/document-files';
import type { GroupDocument } from '@/shared/records/kinds/documents';

interface DocumentFile {
  uri: string | undefined;
  load: Load;
  retry(): void;
}

/** A document's file on this device. A failed download starts again when the signal returns. */
export function useDocumentFile({ groupId, id, mime, sizeBytes }: GroupDocument): DocumentFile {
  const { files } = useServices();
  const { user, token, replica } = useAccount();
  const accountId = user.id;
  const online = useWatched(replica.online);
  const [file, setFile] = useState<OpenFile | null>(null);
  const [failed, setFailed] = useState(false);

  useEffect(() => {
    if (failed) return replica.online.subscribe(() => setFailed(!replica.online.get()));
    const leaving = new AbortController();
    const { signal } = leaving;
    openDocumentFile(files, { accountId, token }, { groupId, id, mime, sizeBytes }, signal).then(
      (opened) => (signal.aborted ? opened.close() : setFile(opened)),
      () => !signal.aborted && setFailed(true),
    );
    return () => leaving.abort();
  }, [failed, replica, files, accountId, token, groupId, id, mime, sizeBytes]);

  useEffect(() => file?.close, [file]);

  const failure = online ? 'error' : 'offline';
  return {
    uri: file?.uri,
    load: { status: failed ? failure : 'loading' },
    retry: () => setFailed(false),
  };
}
