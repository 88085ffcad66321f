import { eq } from 'drizzle-orm';
import { beforeEach, expect, test } from 'vitest';

import { Person, type Seat, stamp } from '@/dev/person';
import { groups } from '@/server/db/schema/groups';
import { postRepeatingExpenses } from '@/server/lib/schedules/post-due';
import { LIMITS } from '@/shared/limits';

import { formGroup } from '../support/groups';
import { serverForFile } from '../support/server-for-file';

// The server's own clock stands before every schedule here, so only `postAt` posts anything.
const NOW = '2020-01-01T12:00:00.000Z';
const server = serverForFile({ now: () => new Date(NOW) });
let a: Seat, b: Seat;

beforeEach(async () => {
  [a, b] = await formGroup(server.url, ['A', 'B']);
});

const postAt = (instant) =>
  postRepeatingExpenses.run({ ...server.services, now: () => new Date(instant) });
const rent = (fields = {}, amountMinor = 1000, among = [a, b]) => ({
  ...a.expense(amountMinor, among),
  frequency: 'monthly',
  startDate: '2028-01-01',
  timeZone: 'UTC',
  ...fields,
});
const postedDays = async () => (await a.list('expenses')).map(({ date }) => date);

test.each([
  ['Pacific/Kiritimati', '2027-12-31T10:00Z'],
  ['Asia/Kolkata', '2027-12-31T18:30Z'],
  ['America/Los_Angeles', '2028-01-01T08:00Z'],
])('in %s it is posted at local midnight and not before', async (timeZone, midnight) => {
  const { id } = await a.put('schedules', rent({ timeZone, note: 'Flat 3' }));
  await postAt(Date.parse(midnight) - 1);
  expect(await postedDays()).toEqual([]);
  await postAt(midnight);
  expect(await a.list('expenses')).toMatchObject([
    { date: '2028-01-01', scheduleId: id, note: 'Flat 3' },
  ]);
  expect(await a.balances()).toEqual([500, -500]);
});

test('monthly on the 1st posts twelve in a year, across clock changes', async () => {
  await a.put('schedules', rent({ timeZone: 'Europe/Berlin' }));
  const firsts = Array.from(
    { length: 12 },
    (_, month) => `2028-${String(month + 1).padStart(2, '0')}-01`,
  );
  for (const [month, first] of firsts.entries()) {
    const midnight = Date.parse(`${first}T00:00${month >= 3 && month <= 9 ? '+02:00' : '+01:00'}`);
    await postAt(midnight - 1);
    expect(await postedDays()).toHaveLength(month);
    await postAt(midnight);
    expect(await postedDays()).toEqual(firsts.slice(0, month + 1));
  }
});

test('after downtime, several runs at once post each missed one exactly once', async () => {
  await a.put('schedules', rent({ startDate: '2028-01-31' }));
  await Promise.all([1, 2, 3, 4].map(() => postAt('2028-05-15')));
  expect(await postedDays()).toEqual(['2028-01-31', '2028-02-29', '2028-03-31', '2028-04-30']);
  expect(await a.balances()).toEqual([2000, -2000]);
});

test('neither one that the phone made nor one that was deleted is posted again', async () => {
  await a.put('schedules', rent({ postedThrough: '2028-01-01' }));
  await postAt('2028-02-01');
  const [{ id, updatedAt }] = await a.list('expenses');
  await a.api.delete(`${a.path}/expenses/${id}`, { ...stamp(), updatedAt });
  await postAt('2028-03-01');
  expect(await postedDays()).toEqual(['2028-03-01']);
});

test('an edit made offline before a posting is accepted, and changes only the later ones', async () => {
  const { id } = await a.put('schedules', rent());
  await postAt('2028-01-01');
  await b.put('schedules', rent({ postedThrough: null, updatedAt: NOW }, 1200), id);
  await postAt('2028-02-01');
  expect(await a.list('expenses')).toMatchObject([
    { date: '2028-01-01', amountMinor: 1000 },
    { date: '2028-02-01', amountMinor: 1200 },
  ]);
});

test('moving the next one offline does not double it, though it was posted meanwhile', async () => {
  const postedThrough = '2028-01-01';
  const { id } = await a.put('schedules', rent({ postedThrough }));
  await postAt('2028-02-01');
  await b.put('schedules', rent({ postedThrough, startDate: '2028-02-03' }), id);
  await postAt('2028-03-03');
  expect(await postedDays()).toEqual(['2028-02-01', '2028-03-03']);
});

test('nothing is posted after the end, or after it is stopped', async () => {
  await a.put('schedules', rent({ frequency: 'weekly', endDate: '2028-01-08' }));
  const stopped = await a.put('schedules', rent({ startDate: '2028-01-20' }));
  await postAt('2028-01-20');
  await b.delete('schedules', stopped.id);
  await postAt('2028-06-01');
  expect((await postedDays()).sort()).toEqual(['2028-01-01', '2028-01-08', '2028-01-20']);
  expect(await a.list('schedules')).toMatchObject([{ nextDate: null }]);
});

test('one that names a removed member pauses until it is edited, even if they come back', async () => {
  const { id } = await a.put('schedules', rent());
  await a.removeMember(b);
  await postAt('2028-01-01');
  expect(await a.list('schedules')).toMatchObject([{ paused: true, nextDate: '2028-01-01' }]);
  await b.person.join(a);
  await postAt('2028-02-01');
  expect(await postedDays()).toEqual([]);

  const c = await (await Person.signIn(server.url, 'C')).join(a);
  await a.put('schedules', rent({}, 1000, [a, c]), id);
  await postAt('2028-02-01');
  expect(await postedDays()).toEqual(['2028-01-01', '2028-02-01']);
  expect(await a.balances()).toEqual([1000, 0, -1000]);
});

test('one set up by someone who has left goes on, if it does not name them', async () => {
  await b.put('schedules', rent({}, 1000, [a]));
  await a.removeMember(b);
  await postAt('2028-01-01');
  expect(await postedDays()).toEqual(['2028-01-01']);
});

test.each([
  ['the group’s currency has changed', () => a.api.patch(a.path, { currency: 'JPY' })],
  [
    'the ledger is full',
    () =>
      server.services.db
        .update(groups)
        .set({ liveCounts: { expenses: LIMITS.recordsPerKind } })
        .where(eq(groups.id, a.group.id)),
  ],
])('it pauses when %s', async (_name, obstruct) => {
  await a.put('schedules', rent());
  await obstruct();
  await postAt('2028-01-01');
  expect(await postedDays()).toEqual([]);
  expect(await a.list('schedules')).toMatchObject([{ paused: true }]);
});

test.each([
  ['unknownTimeZone', { timeZone: 'Mars/Olympus' }],
  ['repeatEndsFirst', { endDate: '2027-12-31' }],
  ['invalid', { frequency: 'hourly' }],
])('a schedule is refused as %s', async (code, fields) => {
  await expect(a.put('schedules', rent(fields))).rejects.toMatchObject({
    status: 400,
    details: { issues: [{ code }] },
  });
});
