import { useTranslation } from 'react-i18next';

import { useAccount } from '@/context/SessionContext';
import { useRecordWriter } from '@/hooks/useRecordWriter';
import { confirm } from '@/lib/confirm';
import { dependsOn } from '@/lib/sync/outbox';
import { uploadProgress } from '@/lib/sync/send-write';
import type { GroupDocument } from '@/shared/records/kinds/documents';

/** Asks first, since there is no undo. Resolves with whether the document is gone. */
export function useDeleteDocument(): (document: GroupDocument) => Promise<boolean> {
  const { t } = useTranslation(['documents', 'common']);
  const { outbox } = useAccount().replica;
  const writer = useRecordWriter('documents');

  return async ({ id }) => {
    const confirmed = await confirm({
      title: t('detail.deleteTitle'),
      message: t('detail.deleteHint'),
      confirmLabel: t('common:actions.delete'),
      destructive: true,
    });
    if (!confirmed) return false;

    // A file that has not left the device never does. The delete goes out all the same, since an
    // upload whose reply was lost looks no different.
    const upload = outbox.pending.find((write) => write.id === id && write.file);
    if (upload && !uploadProgress.get().has(id))
      await outbox.remove(outbox.pending.filter((write) => dependsOn(write, upload)));
    return writer.remove(id);
  };
}
