import { randomUUID } from 'node:crypto';

import { expect, test } from 'vitest';

import { stamp } from '@/dev/person';

import { formGroup } from '../support/groups';
import { serverForFile } from '../support/server-for-file';

const server = serverForFile();
const secondsFromNow = (seconds) => new Date(Date.now() + seconds * 1000).toISOString();

test('a write returns the same record that a list does, with shares worked out by the server', async () => {
  const [a, b, c] = await formGroup(server.url, ['A', 'B', 'C']);
  const shares = [c, b, a].map(({ id }) => ({ memberId: id, value: 1, owedMinor: 1 }));
  const expense = await a.pay(10_000, [], { shares });

  expect(expense.shares.map((share) => [share.memberId, share.owedMinor])).toEqual([
    [a.id, 3334],
    [b.id, 3333],
    [c.id, 3333],
  ]);
  expect(await b.list('expenses')).toEqual([expense]);
  expect(await b.balances()).toEqual([6666, -3333, -3333]);
});

test('a write sent several times at once is applied once', async () => {
  const [a, b] = await formGroup(server.url, ['A', 'B']);
  const [id, body] = [randomUUID(), { ...a.expense(1000, [a, b]), ...stamp() }];
  const replies = await Promise.all([1, 2, 3].map(() => a.put('expenses', body, id)));

  expect(new Set(replies.map(({ revision }) => revision)).size).toBe(1);
  expect(await a.balances()).toEqual([500, -500]);
  await expect(a.put('expenses', body)).rejects.toMatchObject({ code: 'write_id_reused' });
});

test('an edit, a delete and a restore each move the balances', async () => {
  const [a, b] = await formGroup(server.url, ['A', 'B']);
  const { id } = await a.pay(1000, [a, b]);
  await b.put('expenses', b.expense(300, [a]), id);
  expect(await a.balances()).toEqual([-300, 300]);
  await a.delete('expenses', id);
  await a.delete('expenses', id);
  expect(await a.balances()).toEqual([0, 0]);
  await expect(b.patch('expenses', id, { title: 'Late' })).rejects.toMatchObject({ status: 409 });
  await b.restore('expenses', id);
  expect(await a.balances()).toEqual([-300, 300]);
});

test('an older edit is refused, and a fast clock does not freeze the record', async () => {
  const [a] = await formGroup(server.url, ['A']);
  const { id } = await a.put('notes', { title: 'First', updatedAt: secondsFromNow(86_400) });
  await expect(
    a.patch('notes', id, { title: 'Old', updatedAt: secondsFromNow(-60) }),
  ).rejects.toMatchObject({ code: 'newer_version' });
  expect(await a.patch('notes', id, { title: 'New' })).toMatchObject({ title: 'New' });
});

test('an earlier quantity change that arrives late does not undo a tick', async () => {
  const [a, b] = await formGroup(server.url, ['A', 'B']);
  const { id } = await a.put('shopping', { name: 'Milk', updatedAt: secondsFromNow(-60) });
  await b.patch('shopping', id, { checked: true });
  await a.patch('shopping', id, { quantity: 1.5, updatedAt: secondsFromNow(-30) });
  expect(await a.list('shopping')).toMatchObject([
    { quantity: 1.5, checked: true, checkedBy: b.id },
  ]);
});

test('deleting a place unlinks its event and removes its stop', async () => {
  const [a] = await formGroup(server.url, ['A']);
  const place = await a.put('places', { name: 'Hut', lat: 46.5, lng: 11.35 });
  await a.put('events', {
    title: 'Hike',
    start: secondsFromNow(0),
    end: secondsFromNow(9),
    placeId: place.id,
  });
  await a.put('stops', { placeId: place.id, order: 1 });
  await a.delete('places', place.id);
  expect(await a.list('events')).toMatchObject([{ title: 'Hike', placeId: null }]);
  expect(await a.list('stops')).toEqual([]);
});
