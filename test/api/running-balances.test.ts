import fc from 'fast-check';
import { expect, test } from 'vitest';

import { stamp } from '@/dev/person';
import { overlay } from '@/lib/sync/overlay';
import { sendWrite } from '@/lib/sync/send-write';
import { LIMITS } from '@/shared/limits';
import { countBalances } from '@/shared/money/balances';
import { latestRunOf, suggestTransfers } from '@/shared/money/settle';

import { formGroup } from '../support/groups';
import { anyAmount, anyExpense, SEED } from '../support/money-arbitraries';
import { serverForFile } from '../support/server-for-file';

const server = serverForFile();

function anyStep(ids: string[]) {
  const pair = fc.shuffledSubarray(ids, { minLength: 2, maxLength: 2 });
  return fc.record({
    act: fc.constantFrom(
      'spend',
      'edit',
      'repay',
      'follow',
      'follow',
      'follow',
      'expenses',
      'repayments',
    ),
    pick: fc.nat(),
    expense: anyExpense(ids),
    transfer: fc
      .tuple(pair, anyAmount)
      .map(([[fromId, toId], amountMinor]) => ({ fromId, toId, amountMinor })),
  });
}

/** A step named after a kind deletes one of its records, or restores it. */
function editFor({ act, pick, expense, transfer }, cached, suggestions) {
  const oneOf = (items) => items[pick % items.length];
  const put = (kind, fields, id = crypto.randomUUID()) => ({ kind, action: 'put', id, fields });
  const repay = (fields) => put('repayments', { ...fields, currency: 'EUR', date: '2027-01-07' });
  const record = oneOf([...(cached[act] ?? cached.expenses).values()]);
  const suggested = oneOf(suggestions);

  if (act === 'repay') return repay(transfer);
  if (act === 'follow' && suggested) {
    const most = pick % 3 === 0 ? transfer.amountMinor : LIMITS.amountMinor;
    return repay({ ...suggested, amountMinor: Math.min(most, suggested.amountMinor) });
  }
  if (act in cached && record)
    return { kind: act, action: record.deleted ? 'restore' : 'delete', id: record.id, fields: {} };
  return put('expenses', expense, act === 'edit' && !record?.deleted ? record?.id : undefined);
}

test('after any writes, the server’s running balances and suggestions equal the phone’s recount', async () => {
  const [a] = await formGroup(server.url, [...'ABCDEFGH']);
  const { items: members } = await a.api.get(`${a.path}/members`);
  const author = { groupId: a.group.id, actorId: a.id, members };
  const cached = { expenses: new Map(), repayments: new Map() };

  function onPhone(pending) {
    const [expenses, repayments] = Object.entries(cached).map(([kind, records]) =>
      overlay(
        records,
        pending.filter((write) => write.kind === kind),
        author,
      ),
    );
    const balances = countBalances(members, expenses.records, repayments.records);
    const run = latestRunOf(repayments.records, expenses.lastRevision);
    return { balances, suggestions: suggestTransfers(balances, run) };
  }

  for (const step of fc.sample(anyStep(members.map(({ id }) => id)), {
    seed: SEED,
    numRuns: 300,
  })) {
    const edit = editFor(step, cached, onPhone([]).suggestions);
    const write = { ...edit, ...stamp(), groupId: a.group.id, sequence: Date.now() };
    const whilePending = onPhone([write]);
    cached[write.kind].set(write.id, await sendWrite(a.api, write));

    const standing = await a.standing();
    expect(whilePending).toEqual(standing);
    expect(onPhone([])).toEqual(standing);
  }

  const stored = countBalances(members, await a.list('expenses'), await a.list('repayments'));
  expect(stored).toEqual((await a.standing()).balances);
});
