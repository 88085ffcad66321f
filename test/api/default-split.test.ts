import { expect, test } from 'vitest';

import { formGroup } from '../support/groups';
import { serverForFile } from '../support/server-for-file';

const server = serverForFile();
const sixtyForty = (first, second, fields = {}) => ({
  splitMode: 'percent',
  shares: [
    { memberId: first.id, value: 6000 },
    { memberId: second.id, value: 4000 },
  ],
  ...fields,
});

test('any member saves and clears the default split, and old expenses stay as they were', async () => {
  const [a, b, c] = await formGroup(server.url, ['A', 'B', 'C']);
  const expense = await a.pay(1000, [a, b]);
  await b.api.put(`${b.path}/default-split`, sixtyForty(a, b));
  expect((await a.api.get(a.path)).defaultSplit).toEqual(
    sixtyForty(a, b, { rosterIds: [a.id, b.id, c.id] }),
  );
  expect(await a.list('expenses')).toEqual([expense]);
  expect(await c.api.delete(`${c.path}/default-split`)).toMatchObject({ defaultSplit: null });
});

test('a default split must add up, and name only people who are in the group', async () => {
  const [a, b, removed] = await formGroup(server.url, ['A', 'B', 'C']);
  const [stranger] = await formGroup(server.url, ['D']);
  await a.removeMember(removed);
  for (const [split, code] of [
    [sixtyForty(a, b, { splitMode: 'exact' }), 'invalid'],
    [sixtyForty(a, b, { shares: [{ memberId: a.id, value: 6000 }] }), 'invalid'],
    [sixtyForty(a, a), 'invalid'],
    [undefined, 'invalid'],
    [sixtyForty(a, removed), 'removed_member'],
    [sixtyForty(a, stranger), 'unknown_member'],
  ]) {
    await expect(a.api.put(`${a.path}/default-split`, split)).rejects.toMatchObject({ code });
  }
  expect(await a.api.get(a.path)).toMatchObject({ defaultSplit: null });
});
