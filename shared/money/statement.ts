import { isRepayment, type MoneyRecord } from './timeline';

/** What a balance is made of, in the order that a statement lists it. */
export const BALANCE_PARTS = [
  'paid',
  'share',
  'refunded',
  'refundShare',
  'sent',
  'received',
] as const;
export type BalancePart = (typeof BALANCE_PARTS)[number];

/** Signed as they count toward the balance. A part that does not apply is left out. */
export type Parts = Partial<Record<BalancePart, number>>;

export interface StatementLine<Entry extends MoneyRecord = MoneyRecord> {
  id: string;
  date: string;
  record: Entry;
  parts: Parts;
  changeMinor: number;
  /** The balance once this line is counted. */
  runningMinor: number;
}

export interface Statement<Entry extends MoneyRecord = MoneyRecord> {
  /** Newest first, so the first line's running total is the balance. */
  lines: StatementLine<Entry>[];
  totals: Parts;
  balanceMinor: number;
}

/** A member's parts in one record, or null if it does not name them. */
export function partsIn(record: MoneyRecord, memberId: string): Parts | null {
  if (isRepayment(record)) {
    if (record.fromId === memberId) return { sent: record.amountMinor };
    return record.toId === memberId ? { received: -record.amountMinor } : null;
  }
  const paid = record.payers.find((payer) => payer.memberId === memberId)?.paidMinor;
  const share = record.shares.find((entry) => entry.memberId === memberId)?.owedMinor;
  if (!paid && !share) return null;
  return record.kind === 'refund'
    ? { refunded: paid && -paid, refundShare: share }
    : { paid, share: share && -share };
}

/** Why a member's balance is what it is. `timeline` is the ledger, newest first. */
export function statementOf<Entry extends MoneyRecord>(
  memberId: string,
  timeline: readonly Entry[],
): Statement<Entry> {
  const lines: StatementLine<Entry>[] = [];
  const totals: Parts = {};
  let runningMinor = 0;
  for (const record of [...timeline].reverse()) {
    const parts = partsIn(record, memberId);
    if (!parts) continue;
    let changeMinor = 0;
    for (const part of BALANCE_PARTS) {
      const amountMinor = parts[part];
      if (!amountMinor) continue;
      totals[part] = (totals[part] ?? 0) + amountMinor;
      changeMinor += amountMinor;
    }
    runningMinor += changeMinor;
    lines.push({ id: record.id, date: record.date, record, parts, changeMinor, runningMinor });
  }
  return { lines: lines.reverse(), totals, balanceMinor: runningMinor };
}
