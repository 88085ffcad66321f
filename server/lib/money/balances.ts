import { and, eq, sql } from 'drizzle-orm';

import { type Connection, drizzleOn } from '@/server/db/connection';
import { jsonObject } from '@/server/db/json-sql';
import { groups, memberships } from '@/server/db/schema/groups';
import { repayments } from '@/server/db/schema/money';
import { statement } from '@/server/db/statement';
import { Refusal } from '@/shared/errors';
import type { Balance, Transfer } from '@/shared/money/balances';
import { suggestTransfers } from '@/shared/money/settle';

const { fromId, toId, amountMinor } = repayments;

// One statement, so the balances and the repayments come from the same moment.
const selectStanding = statement<
  { groupId: string },
  { balances: Balance[]; latestRun: Transfer[] | null }
>(
  'ledger.standing',
  sql`select
      (select json_agg(${jsonObject({ memberId: memberships.id, balanceMinor: memberships.balanceMinor })} order by ${memberships.joinOrder})
        from ${memberships} where ${memberships.groupId} = ${groups.id}) as balances,
      (select json_agg(${jsonObject({ fromId, toId, amountMinor })} order by ${repayments.revision})
        from ${repayments} where ${repayments.groupId} = ${groups.id} and not ${repayments.deleted}
        and ${repayments.revision} > coalesce((${groups.heads} ->> 'expenses')::int, 0)) as "latestRun"
    from ${groups} where ${groups.id} = ${sql.placeholder('groupId')}`,
);

export async function readBalances(
  connection: Connection,
  groupId: string,
): Promise<{ balances: Balance[]; suggestions: Transfer[] }> {
  const [standing] = await selectStanding(connection, { groupId });
  if (!standing) throw new Refusal('not_found');
  const { balances, latestRun } = standing;
  return { balances, suggestions: suggestTransfers(balances, latestRun ?? []) };
}

export async function readBalanceOf(
  connection: Connection,
  groupId: string,
  memberId: string,
): Promise<number> {
  const [seat] = await drizzleOn(connection)
    .select({ balanceMinor: memberships.balanceMinor })
    .from(memberships)
    .where(and(eq(memberships.groupId, groupId), eq(memberships.id, memberId)));
  return seat?.balanceMinor ?? 0;
}
