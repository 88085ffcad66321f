import { readdir, stat } from 'node:fs/promises';

import { and, eq } from 'drizzle-orm';

import { documents } from '@/server/db/schema/documents';
import { groups } from '@/server/db/schema/groups';
import type { Job } from '@/server/jobs';
import type { Settings } from '@/server/settings';

import { INCOMING_FOLDER, removeStored, storedPath } from '../files/stored-files';
import { DAY_MS } from '../time';
import { groupFolderName } from './document-files';

/** A folder may not exist yet, and another process may be sweeping too. */
function ignoreMissing(error: NodeJS.ErrnoException): undefined {
  if (error.code !== 'ENOENT') throw error;
}

/** A folder's entries that are too old to belong to an upload under way. */
async function settledEntries(settings: Settings, folder: string): Promise<string[]> {
  const settled: string[] = [];
  for (const entry of (await readdir(storedPath(settings, folder)).catch(ignoreMissing)) ?? []) {
    const facts = await stat(storedPath(settings, `${folder}/${entry}`)).catch(ignoreMissing);
    if (facts && facts.mtimeMs < Date.now() - DAY_MS) settled.push(entry);
  }
  return settled;
}

/**
 * Removes what a process that died halfway left behind. It visits only the groups that the
 * database knows, so a server started on the wrong or an empty database destroys nothing.
 */
export const sweepFilesJob: Job = {
  name: 'sweep files',
  everyMs: DAY_MS,
  async run({ db, settings }) {
    for (const entry of await settledEntries(settings, INCOMING_FOLDER))
      await removeStored(settings, `${INCOMING_FOLDER}/${entry}`);

    for (const { groupId } of await db.select({ groupId: groups.id }).from(groups)) {
      const folder = groupFolderName(groupId);
      const strays = new Set(await settledEntries(settings, folder));
      if (strays.size === 0) continue;
      const live = await db
        .select({ fileRef: documents.fileRef })
        .from(documents)
        .where(and(eq(documents.groupId, groupId), eq(documents.deleted, false)));
      for (const { fileRef } of live) strays.delete(fileRef);
      for (const stray of strays) await removeStored(settings, `${folder}/${stray}`);
    }
  },
};
