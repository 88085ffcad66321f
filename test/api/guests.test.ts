import { randomUUID } from 'node:crypto';

import { expect, test } from 'vitest';

import { Person } from '@/dev/person';
import { LIMITS } from '@/shared/limits';

import { formGroup } from '../support/groups';
import {
  codeOf,
  groupsOf,
  joinAsGuest,
  membersOf,
  outcomeOf,
  outcomesOf,
} from '../support/membership';
import { serverForFile } from '../support/server-for-file';

const server = serverForFile();
const newPerson = (name = 'Samira') => Person.signIn(server.url, name);
const undoClaim = (actor, member) => actor.api.delete(`${actor.path}/members/${member.id}/claim`);
const seatHistory = async ({ api, path }) =>
  (await api.get(`${path}/activity`)).items.filter(({ topic }) => topic === 'members');

async function groupWithGuestInDebt() {
  const [ana, ben] = await formGroup(server.url, ['Ana', 'Ben']);
  const sam = await ben.addGuest('Sam');
  await ana.pay(900, [ana, ben, sam]);
  return { ana, ben, sam };
}

test('any member adds a guest, and a request sent again adds no second one', async () => {
  const [ana, ben] = await formGroup(server.url, ['Ana', 'Ben']);
  const add = (fields) => ben.api.post(`${ben.path}/members`, fields);
  const guest = { id: randomUUID(), displayName: ' Sam ' };
  const [first, second] = await Promise.all([add(guest), add(guest)]);
  expect(first).toMatchObject({ id: guest.id, displayName: 'Sam', userId: null, role: 'member' });
  expect(second).toEqual(first);

  expect(await outcomeOf(add({ id: ana.id, displayName: 'Sam' }))).toBe('400 not_a_guest');
  for (const displayName of [' ', 'x'.repeat(61), 'a\0', null])
    expect(await outcomeOf(add({ displayName }))).toBe('400 invalid');
  expect(await membersOf(ana)).toHaveLength(3);

  const renamed = await ana.api.patch(`${ana.path}/members/${guest.id}`, { displayName: 'Sam K' });
  expect(renamed.displayName).toBe('Sam K');
});

test('claiming a guest takes over the seat with its balance, once, and shows in the activity', async () => {
  const { ana, sam } = await groupWithGuestInDebt();
  const samira = await newPerson();
  await joinAsGuest(samira, ana, sam);
  const seat = await joinAsGuest(samira, ana, sam);

  expect(seat.group).toMatchObject({ memberId: sam.id, balanceMinor: -300 });
  expect((await membersOf(ana)).map(({ displayName }) => displayName)).toEqual([
    'Ana',
    'Ben',
    'Samira',
  ]);
  expect(await seatHistory(ana)).toMatchObject([
    { action: 'claimed', subjectId: sam.id, actorId: sam.id },
  ]);
});

test('of two people claiming one guest at once, one gets the seat and the other does not join', async () => {
  const { ana, sam } = await groupWithGuestInDebt();
  const rivals = [await newPerson(), await newPerson()];
  expect(await outcomesOf(rivals.map((rival) => joinAsGuest(rival, ana, sam)))).toEqual([
    '400 guest_taken',
    'ok',
  ]);
  expect(await membersOf(ana)).toHaveLength(3);
});

test('only a current guest of this group can be claimed, and only by someone with no seat', async () => {
  const { ana, ben, sam } = await groupWithGuestInDebt();
  const removedGuest = await ana.addGuest('Gone');
  await ana.removeMember(removedGuest);
  const samira = await newPerson();
  for (const seat of [ben, removedGuest, (await groupWithGuestInDebt()).sam])
    expect(await outcomeOf(joinAsGuest(samira, ana, seat))).toBe('400 guest_taken');

  expect(await outcomeOf(joinAsGuest(ben.person, ana, sam))).toBe('400 already_seated');
  await ben.removeMember(ben);
  expect(await outcomeOf(joinAsGuest(ben.person, ana, sam))).toBe('400 already_seated');

  await Promise.all([1, 2, 3].map(() => samira.createGroup()));
  expect(await outcomeOf(joinAsGuest(samira, ana, sam))).toBe('402 group_limit');
});

test('the owner’s undo puts the guest back and shuts the account out', async () => {
  const { ana, ben, sam } = await groupWithGuestInDebt();
  const samira = await joinAsGuest(await newPerson(), ana, sam);
  const code = await codeOf(ana);
  expect(await outcomeOf(undoClaim(ben, sam))).toBe('403 owner_only');
  expect(await outcomeOf(undoClaim(ana, ben))).toBe('400 not_a_guest');

  await undoClaim(ana, sam);
  expect(await undoClaim(ana, sam)).toEqual(sam);
  expect((await ana.standing()).balances).toContainEqual({ memberId: sam.id, balanceMinor: -300 });
  expect(await groupsOf(samira)).toEqual([]);
  expect(await outcomeOf(samira.api.post('/join', { code }))).toBe('400 invite_unknown');
  expect(await seatHistory(ana)).toMatchObject([
    { action: 'released', subjectId: sam.id, actorId: ana.id },
    { action: 'claimed' },
  ]);
  expect((await samira.person.join(ana)).group.balanceMinor).toBe(0);
});

test('a claim can be undone after the claimer has left, but not once they own the group', async () => {
  const { ana, sam } = await groupWithGuestInDebt();
  const mistaken = await joinAsGuest(await newPerson('Sandy'), ana, sam);
  await mistaken.removeMember(mistaken);
  expect(await undoClaim(ana, sam)).toMatchObject({ displayName: 'Sam', status: 'active' });

  const samira = await joinAsGuest(await newPerson(), ana, sam);
  await ana.api.put(`${ana.path}/owner`, { memberId: sam.id });
  expect(await outcomeOf(undoClaim(samira, sam))).toBe('400 hand_over_first');
});

test('a full group takes nobody new, though its guests can still be claimed', async () => {
  const { ana, sam } = await groupWithGuestInDebt();
  const room = LIMITS.peoplePerGroup - 3;
  const outcomes = await outcomesOf(
    Array.from({ length: room + 1 }, (_, index) => ana.addGuest(`Guest ${index}`)),
  );
  expect(outcomes).toEqual(['400 group_full', ...Array(room).fill('ok')]);

  const samira = await newPerson();
  expect(await outcomeOf(samira.join(ana))).toBe('400 group_full');
  expect(await outcomeOf(joinAsGuest(samira, ana, sam))).toBe('ok');
});
