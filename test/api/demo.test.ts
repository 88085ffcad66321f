import { expect, test } from 'vitest';

import { signInCast } from '@/dev/demo/cast';
import { seedDemo } from '@/dev/demo/seed';
import { Seat } from '@/dev/person';
import { SPLIT_MODES } from '@/shared/money/split';

import { groupsOf } from '../support/membership';
import { serverForFile } from '../support/server-for-file';

const server = serverForFile();

test('the demo data matches the logins’ hints, and is added once', async () => {
  await seedDemo(server.url);
  const { maya, priya, noor } = await signInCast(server.url);
  const groups = await groupsOf(maya);
  expect(groups.map(({ type }) => type)).toEqual(['home', 'couple', 'trip']);
  expect(await groupsOf(priya)).toHaveLength(1);
  expect(await groupsOf(noor)).toEqual([]);

  const ledgers = await Promise.all(groups.map((group) => new Seat(maya, group).list('expenses')));
  expect(new Set(ledgers.flat().map(({ splitMode }) => splitMode))).toEqual(new Set(SPLIT_MODES));

  await seedDemo(server.url);
  expect(await groupsOf(maya)).toEqual(groups);
});
