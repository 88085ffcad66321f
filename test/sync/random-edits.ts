import { hash } from 'node:crypto';

import { convertMinor } from '@/shared/money/convert';
import { SPLIT_MODES, WHOLE_IN_BASIS_POINTS } from '@/shared/money/split';

export const SIMULATED_KINDS = ['expenses', 'repayments', 'shopping', 'notes'] as const;

/** Choices that follow from the seed alone. */
export function dice(seed) {
  let throws = 0;
  const below = (limit) => hash('sha1', `${seed}/${throws++}`, 'buffer').readUInt32BE() % limit;
  return {
    below,
    percent: (chance) => below(100) < chance,
    pick: (options) => options[below(options.length)],
  };
}

function someOf(roll, members) {
  const sure = roll.pick(members);
  return members.filter((member) => member === sure || roll.percent(50));
}

/** Deals out a total, at least one to each. */
function dealOut(roll, total, members, field) {
  let left = total;
  return members.map(({ id }, index) => {
    const stillToCome = members.length - 1 - index;
    const part = stillToCome === 0 ? left : 1 + roll.below(left - stillToCome);
    left -= part;
    return { memberId: id, [field]: part };
  });
}

function randomExpense(roll, members, title) {
  const foreign = roll.percent(25)
    ? { currency: 'JPY', amountMinor: 500 + roll.below(90_000), rate: '0.0061' }
    : null;
  const amountMinor = foreign
    ? convertMinor(foreign.amountMinor, 'JPY', foreign.rate, 'EUR')
    : 3 + roll.below(50_000);
  const splitMode = roll.pick(SPLIT_MODES);
  const among = someOf(roll, members);
  const total = {
    equal: among.length,
    exact: amountMinor,
    percent: WHOLE_IN_BASIS_POINTS,
    shares: 7,
  };
  return members[0].expense(amountMinor, [], {
    kind: roll.percent(20) ? 'refund' : 'expense',
    title,
    foreign,
    splitMode,
    payers: dealOut(roll, amountMinor, someOf(roll, members), 'paidMinor'),
    shares: dealOut(roll, total[splitMode], among, 'value'),
  });
}

function randomRecord(roll, kind, members, label) {
  if (kind === 'expenses') return randomExpense(roll, members, label);
  if (kind === 'shopping') return { name: label };
  if (kind === 'notes') return { title: label };
  const from = roll.pick(members);
  return {
    fromId: from.id,
    toId: roll.pick(members.filter((member) => member !== from)).id,
    amountMinor: 1 + roll.below(5000),
    currency: 'EUR',
    date: '2027-01-07',
  };
}

/** Something that a user could do while looking at `shown`, with `deletedIds` still to undo. */
export function randomEdit(roll, { kind, members, shown, deletedIds, label }) {
  const fields = randomRecord(roll, kind, members, label);
  if (deletedIds.length > 0 && roll.percent(40))
    return { action: 'restore', fields: {}, id: deletedIds.at(-1) };
  if (shown.length === 0 || roll.percent(25)) return { action: 'put', fields };

  const { id } = roll.pick(shown);
  if (roll.percent(20)) return { action: 'delete', fields: {}, id };
  if (kind !== 'shopping') return { action: 'put', fields, id };
  const change = roll.pick([
    fields,
    { checked: roll.percent(70) },
    { quantity: 1 + roll.below(9) },
  ]);
  return { action: 'patch', fields: change, id };
}
