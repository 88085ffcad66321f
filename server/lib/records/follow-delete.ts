import { eq, getTableColumns } from 'drizzle-orm';

import { RECORD_TABLES } from '@/server/db/record-tables';
import { type Kind, KINDS, rulesOf } from '@/shared/records/kinds';

import type { GroupChange } from '../groups/group-change';
import { selectRecords } from './read-records';
import { storeVersions } from './store-versions';

const FOLLOWED_LINKS = KINDS.flatMap((from) =>
  Object.entries(getTableColumns(RECORD_TABLES[from].table)).flatMap(([field, column]) => {
    const link = rulesOf(from).links?.[field];
    return link && link.onDelete !== 'keep' ? [{ from, field, column, ...link }] : [];
  }),
);

/**
 * Unlinks or deletes whatever pointed at a record that was just deleted. Their stamps stay as
 * they were, so an edit that someone made offline is still accepted.
 */
export async function followDelete(change: GroupChange, kind: Kind, id: string): Promise<void> {
  for (const link of FOLLOWED_LINKS) {
    if (link.kind !== kind) continue;
    const pointing = await selectRecords(
      change.db,
      change.group.id,
      link.from,
      eq(link.column, id),
    );
    const edit = link.onDelete === 'delete' ? { deleted: true } : { [link.field]: null };
    storeVersions(
      change,
      link.from,
      pointing.map((before) => ({ before, after: Object.assign({}, before, edit) })),
    );
  }
}
