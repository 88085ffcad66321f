import { randomUUID } from 'node:crypto';

import { afterAll, afterEach, describe, expect, test } from 'vitest';

import { Person } from '@/dev/person';
import { KINDS, rulesOf } from '@/shared/records/kinds';

import { startTestServer } from '../support/server';
import { everyRoute, fieldsOf, send, withField } from './routes';
import { emptyLedger, furnishGroup, requestFor, sampleRecords } from './samples';

const server = await startTestServer({ environment: { FREE_GROUP_LIMIT: '4' } });
afterAll(server.stop);
const select = async (text, ...values) => (await server.services.pool.query(text, values)).rows;

// One person owns them all, so only the group in the URL can keep them apart.
const secret = await furnishGroup(server.url, 'Secret');
const other = await furnishGroup(server.url, 'Other', secret.owner.person);
// An id is unique only within its group, so a PUT makes an unrelated namesake. Those go here.
const namesakes = await furnishGroup(server.url, 'Namesakes', secret.owner.person);
const unspent = await furnishGroup(server.url, 'Unspent', secret.owner.person);
await emptyLedger(unspent);
const removed = await (await Person.signIn(server.url, 'Removed')).join(secret.owner);
await secret.owner.removeMember(removed);

const groupTables = (
  await select(`select table_name from information_schema.columns
    where table_schema = 'public' and column_name = 'group_id'`)
).map(({ table_name }) => table_name);

function secretRows() {
  const parts = groupTables.map((table) => `select t::text from ${table} t where group_id = $1`);
  return select(
    `select t::text from groups t where id = $1 union ${parts.join(' union ')} order by 1`,
    secret.groupId,
  );
}

const untouched = await secretRows();
afterEach(async () => expect(await secretRows()).toEqual(untouched));

/** Sends a request within another group, and checks that nothing secret comes back. */
async function statusIn(group, route, request) {
  const { status, text } = await send(server.url, route, group, request);
  expect(text).not.toMatch(new RegExp(`${secret.word}|${secret.groupId}`));
  return status;
}

const groupRoutes = everyRoute(server.services).filter(({ guard }) => guard === 'group');

describe.each(groupRoutes)('$name', (route) => {
  const home = requestFor(route, other).needsEmptyLedger ? unspent : other;
  const sample = requestFor(route, home);
  const nameOfId = (id) => Object.keys(home.ids).find((name) => home.ids[name] === id);

  test('is closed to a visitor, an outsider and a removed member', async () => {
    const ask = (token, groupId = secret.groupId) =>
      send(server.url, route, { token, groupId }, requestFor(route, secret));
    expect(await ask(undefined)).toMatchObject({ status: 401 });
    const noSuchGroup = await ask(other.member.person.token, randomUUID());
    expect(noSuchGroup.status).toBe(404);
    expect(await ask(other.member.person.token)).toEqual(noSuchGroup);
    expect(await ask(removed.person.token)).toEqual(noSuchGroup);
  });

  if (route.method === 'GET')
    test('shows nothing of the caller’s other group', async () => {
      expect(await statusIn(home, route, sample)).toBeLessThan(sample.guess ? 500 : 300);
    });

  if (route.path.includes(':'))
    test('finds nothing under another group’s id', async () => {
      const ids = sample.guess ? Object.values(secret.ids) : [secret.ids[nameOfId(sample.id)]];
      const group = route.method === 'PUT' ? namesakes : home;
      for (const id of ids) {
        const status = await statusIn(group, route, { ...requestFor(route, group), id });
        if (route.method === 'PUT') expect(status).toBeLessThan(500);
        else expect(status).toBe(404);
      }
    });

  // A field named `id` is the id of something new, such as a poll's option, and points at nothing.
  const references = fieldsOf(sample).filter(([path, id]) => nameOfId(id) && path.at(-1) !== 'id');
  if (references.length > 0 && route.name !== 'DELETE G/')
    test.each(references)('takes no id of another group in %j', async (path, id) => {
      const request = withField(requestFor(route, home), path, secret.ids[nameOfId(id)]);
      const status = await statusIn(home, route, request);
      if (sample.guess || route.method === 'GET') expect(status).toBeLessThan(500);
      else expect(status).toBe(400);
    });
});

test.each(KINDS)('the sample of %s fills in every field, so the walks reach them all', (kind) => {
  expect(Object.keys(sampleRecords(other)[kind] ?? {}).sort()).toEqual(
    Object.keys(rulesOf(kind).schema.shape).sort(),
  );
});

/** Columns that hold a member's or a record's id, found by what the furnished group has in them. */
async function referenceColumns() {
  const columns = await select(
    `select table_name as "table", column_name as "column" from information_schema.columns
      where table_schema = 'public' and table_name = any($1) and data_type = 'uuid' and column_name <> 'id'`,
    groupTables,
  );
  const references = [];
  for (const { table, column } of columns) {
    const rows = await select(
      `select ${column} as id from ${table} where group_id = $1`,
      secret.groupId,
    );
    const id = rows.find((row) => Object.values(secret.ids).includes(row.id))?.id;
    if (id) references.push({ table, column, id });
  }
  return references;
}

// These two name a record of any kind, which no foreign key can express.
const OF_ANY_KIND = ['subject_id', 'record_id'];

test.each((await referenceColumns()).filter(({ column }) => !OF_ANY_KIND.includes(column)))(
  'the database refuses another group’s id in $table $column',
  async ({ table, column, id }) => {
    await expect(
      select(`update ${table} set ${column} = $1 where group_id = $2`, id, other.groupId),
    ).rejects.toThrow(/violates foreign key constraint/);
  },
);
