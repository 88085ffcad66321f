import { Refusal } from '@/shared/errors';
import type { AnyRecord } from '@/shared/records/next-version';

import type { Api } from '../api/api';
import { uploadForm } from '../api/upload-form';
import type { FileStore } from '../device/file-store';
import { Watched } from '../watched';
import type { QueuedWrite } from './outbox';

export interface QueuedFile {
  /** Where the file store holds it. */
  key: string;
  mime: string;
  sizeBytes: number;
}

/** Sends one write and returns the server's version of its record. */
export type SendWrite = (api: Api, write: QueuedWrite) => Promise<AnyRecord>;

export const sendWrite: SendWrite = (
  api,
  { groupId, kind, id, action, fields, writeId, updatedAt },
) => {
  const path = `/groups/${groupId}/${kind}/${id}`;
  const stamp = { writeId, updatedAt };
  switch (action) {
    case 'delete':
      return api.delete(path, stamp);
    case 'restore':
      return api.post(`${path}/restore`, stamp);
    default:
      return api[action](path, { ...fields, ...stamp });
  }
};

/** How much of each upload under way has been sent, from 0 to 1, by record id. */
export const uploadProgress = new Watched<ReadonlyMap<string, number>>(new Map());

function reportProgress(id: string, fraction: number | null): void {
  const next = new Map(uploadProgress.get());
  if (fraction === null) next.delete(id);
  else next.set(id, fraction);
  uploadProgress.set(next);
}

const UPLOAD_START_MS = 30_000;
const SLOWEST_BYTES_PER_MS = 25;

function textParts({ id, fields, writeId, updatedAt }: QueuedWrite): Record<string, string> {
  const parts = Object.entries({ ...fields, id, writeId, updatedAt });
  return Object.fromEntries(parts.map(([name, value]) => [name, String(value ?? '')]));
}

/** `sendWrite` that can also send uploads. */
export function sendWriteWithFiles(files: FileStore): SendWrite {
  return async (api, write) => {
    const { groupId, kind, id, file } = write;
    if (!file) return sendWrite(api, write);
    const content = await files.open(file.key, file.mime);
    if (!content) throw new Refusal('file_missing');
    let isOver = false;
    reportProgress(id, 0);
    try {
      return await api.call({
        method: 'POST',
        path: `/groups/${groupId}/${kind}`,
        body: uploadForm({ ...content, name: 'file', mime: file.mime }, textParts(write)),
        timeoutMs: UPLOAD_START_MS + Math.ceil(file.sizeBytes / SLOWEST_BYTES_PER_MS),
        // axios throttles these, so the last one can come after a failure.
        onProgress: (fraction) => !isOver && reportProgress(id, fraction),
      });
    } finally {
      isOver = true;
      reportProgress(id, null);
      content.close();
    }
  };
}
