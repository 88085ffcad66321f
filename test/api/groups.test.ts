import { randomUUID } from 'node:crypto';

import { eq } from 'drizzle-orm';
import { expect, test } from 'vitest';

import { Person } from '@/dev/person';
import { users } from '@/server/db/schema/accounts';
import { expenses } from '@/server/db/schema/money';

import { formGroup } from '../support/groups';
import { codeOf, groupsOf, outcomeOf, outcomesOf } from '../support/membership';
import { serverForFile } from '../support/server-for-file';

const server = serverForFile();
const newPerson = () => Person.signIn(server.url, 'Zoe');

test('a group is tidied as it is made, and sending it again makes no second one', async () => {
  const zoe = await newPerson();
  const fields = {
    id: randomUUID(),
    name: ' Flat ',
    currency: 'eur',
    tools: ['map', 'expenses', 'map'],
  };
  await Promise.all([zoe.createGroup(fields), zoe.createGroup(fields)]);
  expect(await groupsOf(zoe)).toMatchObject([
    {
      name: 'Flat',
      currency: 'EUR',
      tools: ['expenses', 'map'],
      ownerId: zoe.user.id,
      balanceMinor: 0,
    },
  ]);
});

test('another group’s id gives no way into it', async () => {
  const [ana] = await formGroup(server.url, ['Ana']);
  const zoe = await newPerson();
  expect(await outcomeOf(zoe.createGroup({ id: ana.group.id, name: 'Mine' }))).toBe(
    '404 not_found',
  );
  expect(await groupsOf(zoe)).toEqual([]);
  expect(await groupsOf(ana)).toEqual([ana.group]);
});

test.each([
  { name: '  ' },
  { name: 'x'.repeat(41) },
  { name: 'a\0b' },
  { name: 7 },
  { type: 'office' },
  { currency: 'EURO' },
  { tools: ['chat'] },
  { tools: null },
])('%j is refused, in a new group and in an edit', async (fields) => {
  const [ana] = await formGroup(server.url, ['Ana']);
  expect(await outcomeOf(ana.person.createGroup(fields))).toBe('400 invalid');
  expect(await outcomeOf(ana.api.patch(ana.path, fields))).toBe('400 invalid');
});

test('the list gives the caller’s own balance in each group, in that group’s currency', async () => {
  const [ana, ben] = await formGroup(server.url, ['Ana', 'Ben']);
  const benAway = await ben.person.createGroup({ currency: 'JPY' });
  const anaAway = await ana.person.join(benAway);
  await ana.pay(1000, [ana, ben]);
  await benAway.pay(6000, [anaAway, benAway]);
  expect(await groupsOf(ana)).toMatchObject([
    { currency: 'EUR', balanceMinor: 500 },
    { currency: 'JPY', balanceMinor: -3000 },
  ]);
});

test('only the owner edits, and an edit changes only the settings that it names', async () => {
  const [ana, ben] = await formGroup(server.url, ['Ana', 'Ben']);
  expect(await outcomeOf(ben.api.patch(ben.path, { name: 'Mine' }))).toBe('403 owner_only');
  const edited = await ana.api.patch(ana.path, { name: 'Loft', ownerId: ben.person.user.id });
  expect(edited).toMatchObject({
    name: 'Loft',
    tools: ana.group.tools,
    ownerId: ana.person.user.id,
  });
});

test('the currency is fixed by any expense or repayment, a deleted one too', async () => {
  const [ana, ben] = await formGroup(server.url, ['Ana', 'Ben']);
  const setCurrency = (owner, currency) => outcomeOf(owner.api.patch(owner.path, { currency }));
  expect(await setCurrency(ana, 'GBP')).toBe('ok');
  const { id } = await ana.pay(1000, [ana, ben], { currency: 'GBP' });
  await ana.delete('expenses', id);
  expect(await setCurrency(ana, 'EUR')).toBe('400 currency_locked');
  expect(await setCurrency(ana, 'GBP')).toBe('ok');

  const [cat, dan] = await formGroup(server.url, ['Cat', 'Dan']);
  await dan.repay(cat, 100);
  expect(await setCurrency(cat, 'GBP')).toBe('400 currency_locked');
});

test('a tool that is off keeps its data and still takes queued writes', async () => {
  const [ana] = await formGroup(server.url, ['Ana']);
  await ana.put('notes', { title: 'Before' });
  await ana.api.patch(ana.path, { tools: [] });
  await ana.put('notes', { title: 'Queued' });
  expect(await ana.list('notes')).toMatchObject([{ title: 'Before' }, { title: 'Queued' }]);
});

test('only the owner deletes a group, and its records and invite go with it', async () => {
  const [ana, ben] = await formGroup(server.url, ['Ana', 'Ben']);
  await ana.pay(1000, [ana, ben]);
  const code = await codeOf(ana);
  expect(await outcomeOf(ben.api.delete(ben.path))).toBe('403 owner_only');

  await ana.api.delete(ana.path);
  expect(await groupsOf(ben)).toEqual([]);
  expect(await outcomeOf(ben.api.post('/join', { code }))).toBe('400 invite_unknown');
  expect(await server.services.db.$count(expenses, eq(expenses.groupId, ana.group.id))).toBe(0);
});

test('creates and joins sent at once cannot pass the free limit', async () => {
  const zoe = await newPerson();
  const codes = await Promise.all(
    [1, 2, 3, 4].map(async () => codeOf(await (await newPerson()).createGroup())),
  );
  const outcomes = await outcomesOf(
    codes.flatMap((code) => [zoe.api.post('/join', { code }), zoe.createGroup()]),
  );
  expect(outcomes).toEqual([...Array(5).fill('402 group_limit'), 'ok', 'ok', 'ok']);
  expect(await groupsOf(zoe)).toHaveLength(3);
});

test('at the limit a repeated request still succeeds, and leaving or premium makes room', async () => {
  const [ana, ben] = await formGroup(server.url, ['Ana', 'Ben']);
  const { person } = ben;
  await person.createGroup();
  const third = await person.createGroup();
  expect(await outcomeOf(person.createGroup())).toBe('402 group_limit');
  expect(await outcomesOf([person.createGroup({ id: third.group.id }), person.join(ana)])).toEqual([
    'ok',
    'ok',
  ]);

  await ben.removeMember(ben);
  await person.createGroup();
  expect(await outcomeOf(person.join(ana))).toBe('402 group_limit');

  await server.services.db.update(users).set({ premium: true }).where(eq(users.id, person.user.id));
  await person.join(ana);
  expect(await groupsOf(person)).toHaveLength(4);
});
