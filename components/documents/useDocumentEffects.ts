import { router, usePathname } from 'expo-router';
import { useEffect, useRef } from 'react';

import { isEditorRoute } from '@/components/shell/stack-options';
import { useServices } from '@/context/ServicesContext';
import { useAccount } from '@/context/SessionContext';
import { useWatched } from '@/hooks/useWatched';
import { pruneFilesAsTheyGo } from '@/lib/documents/prune-files';
import { dependsOn, type QueuedWrite } from '@/lib/sync/outbox';
import { showError } from '@/lib/toast';

const UPGRADE_HREF = '/upgrade?reason=storage';

function lacksRoom({ refusal }: QueuedWrite): boolean {
  return refusal?.code === 'storage_limit';
}

/** Opens Upgrade when an upload finds no room, though never over a form that is being filled in. */
function useUpgradeOffer(): void {
  const writes = useWatched(useAccount().replica.outbox.writes);
  const pathname = usePathname();
  const offeredFor = useRef(writes.filter(lacksRoom).map(({ writeId }) => writeId));

  useEffect(() => {
    if (isEditorRoute(pathname)) return;
    const refusedIds = writes.filter(lacksRoom).map(({ writeId }) => writeId);
    const isNews = refusedIds.some((writeId) => !offeredFor.current.includes(writeId));
    offeredFor.current = refusedIds;
    if (isNews) router.navigate(UPGRADE_HREF);
  }, [writes, pathname]);
}

/** With premium, the uploads that found no room go up, and the answers that pointed at them. */
function useRetryWithPremium(): void {
  const { replica, user } = useAccount();
  useEffect(() => {
    const refused = replica.outbox.writes.get().filter(({ refusal }) => refusal);
    const uploads = refused.filter(lacksRoom);
    if (!user.premium || uploads.length === 0) return;
    replica
      .retry(refused.filter((write) => uploads.some((upload) => dependsOn(write, upload))))
      .catch(showError);
  }, [replica, user.premium]);
}

/** What documents need for as long as someone is signed in. */
export function useDocumentEffects(): void {
  const { files } = useServices();
  const account = useAccount();
  useEffect(() => pruneFilesAsTheyGo(files, account), [files, account]);
  useUpgradeOffer();
  useRetryWithPremium();
}
