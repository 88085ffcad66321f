import { RECORD_STATEMENTS } from '@/server/db/record-statements';
import type { Services } from '@/server/services';
import { Refusal } from '@/shared/errors';
import { type GroupState, judgeWrite } from '@/shared/records/judge-write';
import type { AnyRecord } from '@/shared/records/next-version';
import type { Write } from '@/shared/records/write';

import { type Access, seatOf } from '../groups/access';
import { changeGroup, type GroupChange } from '../groups/group-change';
import { readBalanceOf } from '../money/balances';
import { followDelete } from './follow-delete';
import { findRecord } from './read-records';
import { storeVersions } from './store-versions';

export function groupStateOf(
  { connection, group, members, now }: GroupChange,
  actorId: string,
): GroupState {
  return {
    groupId: group.id,
    currency: group.currency,
    actorId,
    members,
    now,
    find: (kind, id) => findRecord(connection, group.id, kind, id),
    balanceOf: (memberId) => readBalanceOf(connection, group.id, memberId),
  };
}

/**
 * The one way a member's write reaches the database. Returns the stored record.
 * `serverFields` runs under the group's lock, and only for a write that is new.
 */
export function applyWrite(
  services: Services,
  access: Access,
  write: Write,
  serverFields?: (change: GroupChange, before: AnyRecord | undefined) => Promise<object>,
): Promise<AnyRecord> {
  const { kind, id, writeId } = write;
  const groupId = access.group.id;
  const { claimWrite } = RECORD_STATEMENTS[kind];

  return changeGroup<AnyRecord, Awaited<ReturnType<typeof claimWrite>>>(
    services,
    groupId,
    async (change, [claim] = []) => {
      const actor = seatOf(change, access.userId);
      const before = claim?.record ?? undefined;
      if (claim?.appliedTo) {
        if (!before || claim.appliedTo !== id) throw new Refusal('write_id_reused');
        return before;
      }
      const after = await judgeWrite(
        write,
        before,
        groupStateOf(change, actor.id),
        await serverFields?.(change, before),
      );
      if (after === before) return before;
      storeVersions(change, kind, [{ before, after }]);
      if (after.deleted) await followDelete(change, kind, id);
      return after;
    },
    (connection) => claimWrite(connection, { groupId, id, writeId }),
  );
}
