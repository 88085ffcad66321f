import { sql } from 'drizzle-orm';

import { insertRows } from '@/server/db/json-sql';
import { memberships } from '@/server/db/schema/groups';
import { activity } from '@/server/db/schema/money';
import { statement } from '@/server/db/statement';
import type { MoneyAction } from '@/shared/activity';
import { post, type Tally } from '@/shared/money/balances';
import type { RecordOf } from '@/shared/records/kinds';

import type { GroupChange } from '../groups/group-change';
import type { KindEffects } from '../records/kind-effects';
import type { Version } from '../records/store-versions';

type MoneyKind = 'expenses' | 'repayments';
type MoneyVersion = Version<RecordOf<MoneyKind>>;

const place = sql`array_position(${sql.placeholder('memberIds')}::uuid[], ${memberships.id})`;

const moveBalancesAndLog = statement<{
  groupId: string;
  memberIds: string[];
  moves: number[];
  entries: string;
}>(
  'ledger.moveAndLog',
  sql`with moved as (
      update ${memberships}
      set balance_minor = balance_minor + (${sql.placeholder('moves')}::bigint[])[${place}]
      where ${memberships.groupId} = ${sql.placeholder('groupId')} and ${place} > 0)
    ${insertRows(activity, sql.placeholder('entries'))}`,
);

function actionOf({ before, after }: MoneyVersion): MoneyAction {
  if (!before) return 'created';
  if (after.deleted) return 'deleted';
  return before.deleted ? 'restored' : 'updated';
}

/** Keeps the running balances and the history in step with the ledger. */
export function ledgerEffects(topic: MoneyKind): KindEffects {
  return {
    onStored(change: GroupChange, versions: MoneyVersion[]) {
      const groupId = change.group.id;
      const moves: Tally = new Map();
      const entries = versions.map((version) => {
        const { before, after } = version;
        if (before) post(moves, before, -1);
        post(moves, after);
        const { id: subjectId, revision, updatedBy: actorId } = after;
        return {
          groupId,
          revision,
          topic,
          action: actionOf(version),
          subjectId,
          actorId,
          at: change.now,
          before,
          after,
        };
      });
      change.withCommit(
        moveBalancesAndLog(change.connection, {
          groupId,
          memberIds: [...moves.keys()],
          moves: [...moves.values()],
          entries: JSON.stringify(entries),
        }),
      );
    },
  };
}
