import type { AnyRecord } from '@/shared/records/next-version';

import type { Api } from '../api/api';
import type { QueuedWrite } from './outbox';

export interface QueuedFile {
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
