import { beforeEach, expect, test } from 'vitest';

import { Person } from '@/dev/person';
import { WRONG_GUESSES } from '@/server/lib/groups/join';
import { DAY_MS } from '@/server/lib/time';

import { formGroup } from '../support/groups';
import { codeOf, groupsOf, membersOf, outcomeOf, outcomesOf } from '../support/membership';
import { serverForFile } from '../support/server-for-file';

let clock = Date.now();
const server = serverForFile({ now: () => new Date(clock) });
const newPerson = () => Person.signIn(server.url, 'Zoe');
const join = (person, code) => person.api.post('/join', { code });
const preview = (person, code) => person.api.post('/join/preview', { code });
const times = (count, make) => Array.from({ length: count }, make);

// Every request comes from one address, so each test starts after the last one's guesses lapse.
beforeEach(() => void (clock += WRONG_GUESSES.windowMs));

test('reading the invite keeps the live code, and a new one ends it', async () => {
  const [ana, ben] = await formGroup(server.url, ['Ana', 'Ben']);
  const first = await codeOf(ana);
  expect(first).toMatch(/^[A-HJKMNP-Z2-9]{6}$/);
  expect(await codeOf(ana)).toBe(first);
  expect(await outcomesOf([codeOf(ben), ben.api.post(`${ben.path}/invite`)])).toEqual([
    '403 owner_only',
    '403 owner_only',
  ]);

  const { code: second } = await ana.api.post(`${ana.path}/invite`);
  const zoe = await newPerson();
  expect(await outcomeOf(join(zoe, first))).toBe('400 invite_unknown');
  expect(await join(zoe, second)).toMatchObject({ id: ana.group.id });
});

test('a code lasts seven days, after which the owner is given a fresh one', async () => {
  const [ana] = await formGroup(server.url, ['Ana']);
  const { code, expiresAt } = await ana.api.get(`${ana.path}/invite`);
  expect(Date.parse(expiresAt)).toBe(clock + 7 * DAY_MS);

  clock += 7 * DAY_MS - 1;
  expect(await outcomeOf(join(await newPerson(), code))).toBe('ok');
  clock += 1;
  expect(await outcomeOf(join(await newPerson(), code))).toBe('400 invite_expired');
  expect(await codeOf(ana)).not.toBe(code);
});

test('a code is read as people type or paste it, and joining again adds no seat', async () => {
  const [ana] = await formGroup(server.url, ['Ana']);
  const [code, zoe] = [await codeOf(ana), await newPerson()];
  const spellings = [
    code.toLowerCase(),
    ` ${code.slice(0, 3)} ${code.slice(3)}\n`,
    `${code.slice(0, 3)}-${code.slice(3)}`,
    `Join “Flat” on Tallyfolk: https://tallyfolk.test/join/${code}\nSee you there`,
  ];
  await Promise.all(spellings.map((spelling) => join(zoe, spelling)));
  expect(await membersOf(ana)).toMatchObject([
    { role: 'owner' },
    { displayName: 'Zoe', role: 'member' },
  ]);
});

test.each([undefined, 123456, 'AB\0CDE', 'A'.repeat(501)])(
  'a malformed code is invalid (%#)',
  async (code) => {
    expect(await outcomeOf(join(await newPerson(), code))).toBe('400 invalid');
  },
);

test('a preview names the group and its guests, shows no money, and joins nobody', async () => {
  const [ana, ben] = await formGroup(server.url, ['Ana', 'Ben']);
  const sam = await ana.addGuest('Sam');
  await ana.removeMember(await ana.addGuest('Gone'));
  await ana.pay(1000, [sam]);
  const [code, zoe] = [await codeOf(ana), await newPerson()];

  expect(await preview(zoe, code)).toEqual({
    name: 'Flat',
    type: 'home',
    ownerName: 'Ana',
    peopleCount: 3,
    alreadyMember: false,
    guests: [{ id: sam.id, displayName: 'Sam', joinOrder: 2 }],
  });
  expect(await groupsOf(zoe)).toEqual([]);
  expect(await preview(ben, code)).toMatchObject({ alreadyMember: true, guests: [] });
});

test('one person’s wrong guesses are limited, also when sent at once, until the window passes', async () => {
  const [ana] = await formGroup(server.url, ['Ana']);
  const [code, zoe] = [await codeOf(ana), await newPerson()];
  expect(await outcomesOf(times(WRONG_GUESSES.perUser + 2, () => preview(zoe, '000000')))).toEqual([
    ...times(WRONG_GUESSES.perUser, () => '400 invite_unknown'),
    '429 too_fast',
    '429 too_fast',
  ]);
  expect(await outcomeOf(join(zoe, code))).toBe('429 too_fast');
  expect(await outcomeOf(join(await newPerson(), code))).toBe('ok');

  clock += WRONG_GUESSES.windowMs;
  expect(await outcomeOf(join(zoe, code))).toBe('ok');
});

test('wrong guesses from one address are limited across accounts, and good codes never count', async () => {
  const [ana] = await formGroup(server.url, ['Ana']);
  const { perUser, perAddress } = WRONG_GUESSES;
  const guessers = await Promise.all(times(perAddress / perUser, newPerson));
  await outcomesOf(
    times(perAddress - 1, (_, index) => join(guessers[index % guessers.length], '000000')),
  );

  const [code, zoe] = [await codeOf(ana), await newPerson()];
  for (let turn = 0; turn <= perUser; turn++) expect(await outcomeOf(join(zoe, code))).toBe('ok');
  expect(await outcomeOf(join(zoe, '000000'))).toBe('400 invite_unknown');
  expect(await outcomeOf(join(zoe, '000000'))).toBe('429 too_fast');
});
