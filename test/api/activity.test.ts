import { expect, test } from 'vitest';

import type { Seat } from '@/dev/person';
import { ACTIVITY_PAGE_SIZE, type ActivityPage } from '@/shared/activity';

import { formGroup } from '../support/groups';
import { serverForFile } from '../support/server-for-file';

const server = serverForFile();
const activityOf = (seat: Seat, query = {}) =>
  seat.api.get<ActivityPage>(`${seat.path}/activity`, query);

test('history says who did what, newest first, with the record before and after', async () => {
  const [a, b] = await formGroup(server.url, ['A', 'B']);
  const added = await a.pay(1000, [a, b]);
  const edited = await b.put('expenses', a.expense(1200, [a, b]), added.id);
  const repaid = await b.repay(a, 600);
  const deleted = await b.delete('expenses', added.id);
  const restored = await a.restore('expenses', added.id);

  const { items, more } = await activityOf(b);
  expect(items).toMatchObject([
    { topic: 'expenses', action: 'restored', actorId: a.id, before: deleted, after: restored },
    { topic: 'expenses', action: 'deleted', actorId: b.id, before: edited, after: deleted },
    { topic: 'repayments', action: 'created', actorId: b.id, before: null, after: repaid },
    { topic: 'expenses', action: 'updated', actorId: b.id, before: added, after: edited },
    { topic: 'expenses', action: 'created', actorId: a.id, before: null, after: added },
  ]);
  expect(more).toBe(false);
  expect(items[0].at).toBe(new Date(items[0].at).toISOString());
  expect((await activityOf(a, { subjectId: repaid.id })).items).toEqual([items[2]]);
});

test('paging skips and repeats nothing while entries are being added', async () => {
  const [a] = await formGroup(server.url, ['A']);
  const ids = [];
  while (ids.length < ACTIVITY_PAGE_SIZE) ids.unshift((await a.pay(100, [a])).id);
  expect((await activityOf(a)).more).toBe(false);

  ids.unshift((await a.pay(100, [a])).id);
  const first = await activityOf(a);
  await a.pay(100, [a]);
  const second = await activityOf(a, { before: first.items.at(-1).revision });

  expect([first.more, second.more]).toEqual([true, false]);
  expect([...first.items, ...second.items].map(({ subjectId }) => subjectId)).toEqual(ids);
});

test('a group’s history is closed to other groups and to those who have left', async () => {
  const [a, b] = await formGroup(server.url, ['A', 'B']);
  const { id } = await a.pay(1000, [a, b]);
  const elsewhere = await b.person.createGroup();
  await a.removeMember(b);

  expect(await activityOf(elsewhere, { subjectId: id })).toEqual({ items: [], more: false });
  await expect(activityOf(b)).rejects.toMatchObject({ status: 404 });
});

test.each([
  { before: 'x' },
  { before: 0 },
  { before: 1.5 },
  { before: 2 ** 31 },
  { subjectId: 'x' },
])('the query %j is refused as invalid', async (query) => {
  const [a] = await formGroup(server.url, ['A']);
  await expect(activityOf(a, query)).rejects.toMatchObject({ code: 'invalid' });
});
