import { useMemo } from 'react';

import { useGroup } from '@/context/GroupContext';
import { useAccount } from '@/context/SessionContext';
import { i18n } from '@/lib/i18n';
import type { QueuedFile } from '@/lib/sync/send-write';
import { showError, showToast } from '@/lib/toast';
import type { InputOf, Kind } from '@/shared/records/kinds';
import type { WriteAction } from '@/shared/records/write';

/** Each call resolves with whether the write is safe on the device. If not, the user has been told. */
export interface RecordWriter<K extends Kind> {
  put(id: string, fields: InputOf<K>, file?: QueuedFile): Promise<boolean>;
  patch(id: string, fields: Partial<InputOf<K>>): Promise<boolean>;
  remove(id: string): Promise<boolean>;
  restore(id: string): Promise<boolean>;
  /** Deletes, and shows a toast that can undo it. */
  removeWithUndo(ids: string[], message?: string): Promise<boolean>;
}

export function useRecordWriter<K extends Kind>(kind: K): RecordWriter<K> {
  const { replica } = useAccount();
  const groupId = useGroup().group.id;

  return useMemo(() => {
    async function write(
      action: WriteAction,
      id: string,
      fields: object = {},
      file?: QueuedFile,
    ): Promise<boolean> {
      try {
        await replica.write({ groupId, kind, id, action, fields: { ...fields }, file });
        return true;
      } catch (error) {
        showError(error);
        return false;
      }
    }

    return {
      put: (id, fields, file) => write('put', id, fields, file),
      patch: (id, fields) => write('patch', id, fields),
      remove: (id) => write('delete', id),
      restore: (id) => write('restore', id),
      async removeWithUndo(ids, message = i18n.t('editor.deleted')) {
        const stored = (await Promise.all(ids.map((id) => write('delete', id)))).every(Boolean);
        const undo = (): void => ids.forEach((id) => void write('restore', id));
        if (stored)
          showToast(message, { action: { label: i18n.t('actions.undo'), onPress: undo } });
        return stored;
      },
    };
  }, [replica, groupId, kind]);
}
