import type { GroupDocument } from '@/shared/records/kinds/documents';

import { removeStored } from '../files/stored-files';
import type { GroupChange } from '../groups/group-change';
import type { KindEffects } from '../records/kind-effects';

export function groupFolderName(groupId: string): string {
  return `documents/${groupId}`;
}

export function fileNameOf({
  groupId,
  fileRef,
}: Pick<GroupDocument, 'groupId' | 'fileRef'>): string {
  return `${groupFolderName(groupId)}/${fileRef}`;
}

export const documentEffects: KindEffects = {
  onStored(change, versions) {
    for (const { after } of versions) {
      if (!after.deleted) continue;
      const name = fileNameOf(after as GroupDocument);
      change.afterCommit(({ settings }) => removeStored(settings, name));
    }
  },
};

/** Call in the change that deletes the group. */
export function removeGroupFiles(change: GroupChange): void {
  change.afterCommit(({ settings }) => removeStored(settings, groupFolderName(change.group.id)));
}
