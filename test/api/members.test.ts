import { expect, test } from 'vitest';

import { Person } from '@/dev/person';

import { formGroup } from '../support/groups';
import { codeOf, groupsOf, membersOf, outcomeOf, outcomesOf } from '../support/membership';
import { serverForFile } from '../support/server-for-file';

const server = serverForFile();
const edit = (actor, member, fields) =>
  actor.api.patch(`${actor.path}/members/${member.id}`, fields);
const handOver = (actor, member) => actor.api.put(`${actor.path}/owner`, { memberId: member.id });

test('only the owner excludes someone from requests, and nothing else can be set that way', async () => {
  const [ana, ben] = await formGroup(server.url, ['Ana', 'Ben']);
  const [stranger] = await formGroup(server.url, ['Zoe']);
  const exclude = { excludeFromRequests: true };
  expect(await outcomeOf(edit(ben, ben, exclude))).toBe('403 owner_only');
  expect(await outcomeOf(edit(ana, stranger, exclude))).toBe('404 not_found');
  expect(await outcomeOf(edit(ana, ben, { excludeFromRequests: 'yes' }))).toBe('400 invalid');
  expect(await outcomeOf(edit(ana, ben, { displayName: 'Benny' }))).toBe('400 not_a_guest');

  await edit(ana, ben, exclude);
  expect(await edit(ana, ben, { role: 'owner', status: 'removed', balanceMinor: 5 })).toMatchObject(
    {
      ...exclude,
      role: 'member',
      status: 'active',
    },
  );
  expect(await ana.balances()).toEqual([0, 0]);
});

test('removal ends access and the invite, keeps the balance, and a return keeps the seat', async () => {
  const [ana, ben, cat] = await formGroup(server.url, ['Ana', 'Ben', 'Cat']);
  await ana.pay(900, [ana, ben, cat]);
  const code = await codeOf(ana);
  expect(await outcomesOf([cat.removeMember(ben), cat.removeMember(ana)])).toEqual([
    '403 owner_only',
    '403 owner_only',
  ]);

  await ana.removeMember(ben);
  expect(await groupsOf(ben)).toEqual([]);
  expect(await outcomeOf(ben.list('expenses'))).toBe('404 not_found');
  expect(await outcomeOf(ben.api.post('/join', { code }))).toBe('400 invite_unknown');
  expect((await membersOf(ana))[1]).toMatchObject({
    displayName: 'Ben',
    status: 'removed',
  });
  expect(await ana.balances()).toEqual([600, -300, -300]);

  const nextCode = await codeOf(ana);
  await ana.removeMember(ben);
  await ben.api.post('/join', { code: nextCode });
  expect((await membersOf(ana))[1]).toMatchObject({
    id: ben.id,
    status: 'active',
    removedAt: null,
  });
});

test('a member may leave in debt, and the invite stays good for the others', async () => {
  const [ana, ben] = await formGroup(server.url, ['Ana', 'Ben']);
  await ana.pay(1000, [ana, ben]);
  const code = await codeOf(ana);
  await ben.removeMember(ben);
  expect(await groupsOf(ben)).toEqual([]);
  expect(await ana.balances()).toEqual([500, -500]);
  expect(await codeOf(ana)).toBe(code);
});

test('the owner leaves only after handing over to a current member with an account', async () => {
  const [ana, ben, cat] = await formGroup(server.url, ['Ana', 'Ben', 'Cat']);
  const [stranger] = await formGroup(server.url, ['Zoe']);
  await ana.removeMember(cat);
  expect(await outcomeOf(ana.removeMember(ana))).toBe('400 hand_over_first');
  expect(await outcomeOf(handOver(ben, ben))).toBe('403 owner_only');
  expect(await outcomeOf(handOver(ana, cat))).toBe('400 owner_needs_account');
  expect(await outcomeOf(handOver(ana, await ana.addGuest('Sam')))).toBe('400 owner_needs_account');
  expect(await outcomeOf(handOver(ana, stranger))).toBe('400 unknown_member');

  const [before] = await groupsOf(ana);
  const after = await handOver(ana, ben);
  // Roles are read with the members, so phones must be told to read those again.
  expect(after.heads.members).toBeGreaterThan(before.heads.members);
  expect((await membersOf(ana)).map(({ role }) => role)).toEqual([
    'member',
    'owner',
    'member',
    'member',
  ]);
  expect(await outcomeOf(codeOf(ana))).toBe('403 owner_only');
  expect(await outcomeOf(ana.removeMember(ana))).toBe('ok');
});

test('a hand-over and the heir’s leaving, sent at once, never leave a group with no owner', async () => {
  for (let round = 0; round < 5; round++) {
    const [ana, ben] = await formGroup(server.url, ['Ana', 'Ben']);
    const outcomes = await outcomesOf([handOver(ana, ben), ben.removeMember(ben)]);
    expect(outcomes).toEqual([expect.stringMatching(/^400/), 'ok']);
    expect((await membersOf(ana)).find(({ role }) => role === 'owner').status).toBe('active');
  }
});

test('an owner with no other account in the group may leave, which deletes it', async () => {
  const [ana, ben] = await formGroup(server.url, ['Ana', 'Ben']);
  await ana.pay(1000, [await ana.addGuest('Sam')]);
  await ben.removeMember(ben);
  const code = await codeOf(ana);

  await ana.removeMember(ana);
  expect(await groupsOf(ana)).toEqual([]);
  const zoe = await Person.signIn(server.url, 'Zoe');
  expect(await outcomeOf(zoe.api.post('/join', { code }))).toBe('400 invite_unknown');
});
