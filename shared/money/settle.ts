import { type Balance, post, type Tally, type Transfer } from './balances';

/** The member furthest from zero on one side. The tally is in join order, which settles ties. */
function furthest(tally: Tally, side: 1 | -1): { memberId: string; amountMinor: number } | null {
  let found = null;
  for (const [memberId, balance] of tally) {
    if (side * balance > (found?.amountMinor ?? 0))
      found = { memberId, amountMinor: side * balance };
  }
  return found;
}

function greedyPlan(balances: Tally): Transfer[] {
  const open = new Map(balances);
  const plan: Transfer[] = [];
  for (;;) {
    const debtor = furthest(open, -1);
    const creditor = furthest(open, 1);
    if (!debtor || !creditor) return plan;
    const amountMinor = Math.min(debtor.amountMinor, creditor.amountMinor);
    const transfer = { fromId: debtor.memberId, toId: creditor.memberId, amountMinor };
    plan.push(transfer);
    post(open, transfer);
  }
}

/**
 * The transfers that settle today's `balances` (in join order). The plan is made from the ledger
 * as it stood before `latestRun`, so it holds still while people are paying it.
 */
export function suggestTransfers(
  balances: readonly Balance[],
  latestRun: readonly Transfer[] = [],
): Transfer[] {
  const tally: Tally = new Map(balances.map((entry) => [entry.memberId, entry.balanceMinor]));
  for (const repayment of latestRun) post(tally, repayment, -1);

  let plan = greedyPlan(tally);
  for (const repayment of latestRun) {
    post(tally, repayment);
    const step = plan.find(
      ({ fromId, toId }) => fromId === repayment.fromId && toId === repayment.toId,
    );
    if (step && step.amountMinor >= repayment.amountMinor)
      step.amountMinor -= repayment.amountMinor;
    else plan = greedyPlan(tally);
  }
  return plan.filter((step) => step.amountMinor > 0);
}

/** The repayments made since any expense last changed, oldest first. */
export function latestRunOf<Repayment extends { revision: number }>(
  repayments: readonly Repayment[],
  lastExpenseRevision: number,
): Repayment[] {
  return repayments
    .filter(({ revision }) => revision > lastExpenseRevision)
    .sort((a, b) => a.revision - b.revision);
}
