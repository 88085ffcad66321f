import { RECORD_STATEMENTS } from '@/server/db/record-statements';
import { Refusal } from '@/shared/errors';
import type { Change } from '@/shared/events';
import { LIMITS } from '@/shared/limits';
import type { Kind } from '@/shared/records/kinds';
import type { Envelope } from '@/shared/records/rules';

import type { GroupChange } from '../groups/group-change';
import { KIND_EFFECTS } from './kind-effects';

export interface Version<Stored extends Envelope = Envelope> {
  before: Stored | undefined;
  after: Stored;
}

function changeOf({ before, after }: Version): Change {
  if (!before) return 'created';
  return after.deleted ? 'deleted' : 'updated';
}

function isLive(record: Envelope | undefined): boolean {
  return record !== undefined && !record.deleted;
}

/** Stores judged versions of one kind, any number at once, and gives each its own revision. */
export function storeVersions(change: GroupChange, kind: Kind, versions: Version[]): void {
  for (const version of versions) takeRevision(change, kind, version);
  storeNumbered(change, kind, versions);
}

/** With `storeNumbered`, for a change whose revisions must interleave across kinds. */
export function takeRevision(change: GroupChange, kind: Kind, version: Version): void {
  const { before, after } = version;
  const liveCount = (change.liveCounts[kind] ?? 0) + Number(isLive(after)) - Number(isLive(before));
  if (liveCount > LIMITS.recordsPerKind)
    throw new Refusal('too_many_records', { limit: LIMITS.recordsPerKind });
  change.liveCounts[kind] = liveCount;
  after.revision = change.advance(kind, changeOf(version), after.id);
  after.createdRevision ||= after.revision;
}

export function storeNumbered(change: GroupChange, kind: Kind, versions: Version[]): void {
  if (versions.length === 0) return;
  const { connection, group } = change;
  const { clearLists, upsert } = RECORD_STATEMENTS[kind];
  const ids = versions.flatMap(({ before }) => before?.id ?? []);
  if (ids.length > 0)
    for (const clear of clearLists)
      change.withCommit(clear(connection, { groupId: group.id, ids }));
  change.withCommit(
    upsert(connection, { json: JSON.stringify(versions.map(({ after }) => after)) }),
  );
  KIND_EFFECTS[kind]?.onStored(change, versions);
}
