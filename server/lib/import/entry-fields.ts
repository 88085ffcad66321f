import { LIMITS } from '@/shared/limits';
import { apportion, splitAmount, sum } from '@/shared/money/split';
import type { InputOf } from '@/shared/records/kinds';

import type { ConvertedEntry } from './convert-entries';
import { shortened } from './text';

export interface Seating {
  currency: string;
  /** The member behind each of the file's people. */
  seatIds: readonly string[];
  /** The whole group, in join order. */
  members: readonly { id: string }[];
}

/** What each person paid beyond their share. Those who received a refund count as its payers. */
export function netPaid({ effects, isRefund }: ConvertedEntry): number[] {
  return isRefund ? effects.map((effect) => -effect) : effects;
}

export function repaymentFields(
  { effects, amountMinor, date }: ConvertedEntry,
  { currency, seatIds }: Seating,
): InputOf<'repayments'> {
  const seatWith = (effect: number): string => seatIds[effects.indexOf(effect)] ?? '';
  return {
    fromId: seatWith(amountMinor),
    toId: seatWith(-amountMinor),
    amountMinor,
    currency,
    date,
  };
}

/**
 * The file holds only paid minus owed. Whoever is above zero counts as a payer, and the payers
 * share what the others leave of the cost. With one payer that is exactly what happened.
 */
export function expenseFields(
  entry: ConvertedEntry,
  { currency, seatIds, members }: Seating,
): InputOf<'expenses'> {
  const { title, amountMinor, date, category, foreign } = entry;
  const nets = netPaid(entry);
  const ownShares = apportion(
    amountMinor - sum(nets.filter((net) => net > 0)),
    nets.map((net) => Number(net > 0)),
  );
  const payers = [];
  const owed = new Map<string, number>();
  for (const [person, memberId] of seatIds.entries()) {
    const net = nets[person] ?? 0;
    const share = net > 0 ? (ownShares[person] ?? 0) : -net;
    if (net > 0) payers.push({ memberId, paidMinor: net + share });
    if (share > 0) owed.set(memberId, share);
  }

  // An equal split stays one, so that a later edit of the amount works as people expect.
  const equalShares = [...owed.keys()].map((memberId) => ({ memberId, value: 1 }));
  const isEqual = splitAmount(
    { amountMinor, splitMode: 'equal', shares: equalShares },
    members,
  ).every(({ memberId, owedMinor }) => owedMinor === owed.get(memberId));
  return {
    kind: entry.isRefund ? 'refund' : 'expense',
    title: shortened(title, LIMITS.titleLength),
    note: title.length > LIMITS.titleLength ? shortened(title, LIMITS.noteLength) : null,
    amountMinor,
    currency,
    date,
    category: category === 'payment' ? undefined : category,
    foreign,
    payers,
    splitMode: isEqual ? 'equal' : 'exact',
    shares: isEqual ? equalShares : [...owed].map(([memberId, value]) => ({ memberId, value })),
  };
}
