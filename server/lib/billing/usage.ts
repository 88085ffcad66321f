import type { Services } from '@/server/services';
import type { Usage } from '@/shared/billing';
import { bytesIn } from '@/shared/limits';

import { storageUsedBy } from '../documents/storage-quota';
import { countGroupsOf } from '../groups/group-limit';

export async function usageOf({ db, settings }: Services, userId: string): Promise<Usage> {
  const [groups, bytes] = await Promise.all([countGroupsOf(db, userId), storageUsedBy(db, userId)]);
  return {
    groups: { used: groups, freeLimit: settings.FREE_GROUP_LIMIT },
    storageBytes: { used: bytes, freeLimit: bytesIn(settings.FREE_STORAGE_MB) },
  };
}
