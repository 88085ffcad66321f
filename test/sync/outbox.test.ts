import { expect, test } from 'vitest';

import { NotStored } from '@/lib/sync/outbox';
import { Refusal } from '@/shared/errors';

import { formGroup } from '../support/groups';
import { gate, openPhone } from '../support/open-phone';
import { noSignal } from '../support/phone';
import { serverForFile } from '../support/server-for-file';

const server = serverForFile();
const HOUR_MS = 3_600_000;

async function setUp(names = ['A', 'B']) {
  const seats = await formGroup(server.url, names);
  return [await openPhone(server.url, seats[0]), ...seats];
}

function replyOf(code) {
  const refusal = new Refusal(code);
  return { status: refusal.status, body: refusal.toBody() };
}

const titles = (records) => records.map(({ title }) => title);

test('a write whose reply is lost is sent again and makes one expense', async () => {
  const [phone, a, b] = await setUp();
  phone.link = (_call, send) => send().then(noSignal);
  await phone.write(a, 'put', 'expenses', a.expense(1000, [a, b]));
  await phone.sync();
  await phone.sync();
  expect(await phone.shown(a, 'expenses')).toMatchObject([{ pending: true }]);

  await phone.reconnect();
  expect(await phone.shown(a, 'expenses')).toEqual(await b.list('expenses'));
  expect(await b.balances()).toEqual([500, -500]);
});

test('what is saved offline outlasts a restart, shows throughout, and arrives once, in order', async () => {
  const [phone, a, b] = await setUp();
  const names = ['First', 'Second', 'Third'];
  phone.online = false;
  for (const title of names)
    await phone.write(a, 'put', 'expenses', a.expense(100, [b], { title }));
  await phone.relaunchOffline();

  const seen = [phone.shown(a, 'expenses')];
  phone.beforeDisk = () => void seen.push(phone.shown(a, 'expenses'));
  await phone.reconnect();
  for (const records of await Promise.all(seen)) expect(titles(records)).toEqual(names);
  expect(titles(await b.list('expenses'))).toEqual(names);
  expect(await b.balances()).toEqual([300, -300]);
});

test('of two edits to one exact split, one wins whole and the other is kept as not saved', async () => {
  const [phoneA, a, b, c, d] = await setUp(['A', 'B', 'C', 'D']);
  const splitWith = (other) =>
    a.expense(9000, [], {
      splitMode: 'exact',
      shares: [
        { memberId: a.id, value: 6000 },
        { memberId: other.id, value: 3000 },
      ],
    });
  const { id } = await a.put('expenses', splitWith(b));
  const phoneB = await openPhone(server.url, b, { clockOffsetMs: 1000 });
  await phoneA.sync();
  phoneA.online = phoneB.online = false;
  await phoneA.write(a, 'put', 'expenses', splitWith(c), id);
  await phoneB.write(b, 'put', 'expenses', splitWith(d), id);
  await phoneB.reconnect();
  await phoneA.reconnect();
  expect(await a.balances()).toEqual([3000, 0, 0, -3000]);
  expect(await phoneA.shown(a, 'expenses')).toEqual(await phoneB.shown(b, 'expenses'));
  expect(phoneA.notSaved).toMatchObject([{ id, refusal: { code: 'newer_version' } }]);

  await phoneA.replica.overrule(phoneA.notSaved[0].writes);
  await phoneA.sync();
  expect(await a.balances()).toEqual([3000, 0, -3000, 0]);
  expect(phoneA.notSaved).toEqual([]);
});

test('two people tick Milk within a moment: it is ticked, and neither is told off', async () => {
  const [phone, a, b] = await setUp();
  const { id } = await a.put('shopping', { name: 'Milk' });
  await phone.sync();
  phone.online = false;
  await phone.write(a, 'patch', 'shopping', { checked: true }, id);
  await b.patch('shopping', id, { checked: true, updatedAt: '2199-01-01T00:00:00Z' });
  await phone.reconnect();
  expect(await phone.shown(a, 'shopping')).toMatchObject([{ checked: true, checkedBy: b.id }]);
  expect(phone.notSaved).toEqual([]);
});

test.each([-24 * HOUR_MS, 24 * HOUR_MS])(
  'a phone whose clock is off by %d ms can edit again and again, and others can after it',
  async (clockOffsetMs) => {
    const [a, b] = await formGroup(server.url, ['A', 'B']);
    const { id } = await b.put('notes', { title: 'Start' });
    const phone = await openPhone(server.url, a, { clockOffsetMs });
    for (const title of ['One', 'Two', 'Three'])
      await phone.write(a, 'put', 'notes', { title }, id);
    await phone.sync();
    expect(titles(await b.list('notes'))).toEqual(['Three']);
    expect(await b.patch('notes', id, { title: 'Four' })).toMatchObject({ title: 'Four' });
  },
);

test('edits to a deleted record share one Not saved entry, and the queue goes on', async () => {
  const [phone, a, b] = await setUp();
  const { id } = await a.put('notes', { title: 'Doomed' });
  await phone.sync();
  phone.online = false;
  await b.delete('notes', id);
  await phone.write(a, 'patch', 'notes', { title: 'Renamed' }, id);
  await phone.write(a, 'put', 'notes', { title: 'Another' });
  await phone.write(a, 'patch', 'notes', { body: 'Typed later' }, id);
  await phone.reconnect();

  await phone.relaunchOffline();
  expect(titles(await phone.shown(a, 'notes'))).toEqual(['Another']);
  expect(phone.notSaved).toMatchObject([
    { id, refusal: { code: 'record_deleted' }, fields: { title: 'Renamed', body: 'Typed later' } },
  ]);
});

test('an undo made offline does not bring back what someone deleted after it', async () => {
  const [phone, a, b] = await setUp();
  const { id } = await a.pay(1000, [b], { updatedAt: '2020-01-01T00:00:00Z' });
  await phone.sync();
  Object.assign(phone, { online: false, clockOffsetMs: -HOUR_MS });
  await phone.write(a, 'delete', 'expenses', {}, id);
  await phone.write(a, 'restore', 'expenses', {}, id);
  await b.delete('expenses', id);
  await phone.reconnect();
  expect(await a.balances()).toEqual([0, 0]);
});

test('a write that keeps getting 500 from a healthy server steps aside, and can be retried', async () => {
  const [phone, a] = await setUp();
  phone.link = async (call, send) => (call.body?.title === 'Cursed' ? replyOf('internal') : send());
  const id = await phone.write(a, 'put', 'notes', { title: 'Cursed' });
  await phone.write(a, 'put', 'notes', { title: 'Behind it' });
  for (let attempt = 0; attempt < 3; attempt++) await phone.sync();
  expect(titles(await a.list('notes'))).toEqual(['Behind it']);
  expect(phone.notSaved).toMatchObject([{ id, refusal: { code: 'internal' } }]);

  await phone.reconnect();
  await phone.replica.retry(phone.notSaved[0].writes);
  await phone.sync();
  expect(await a.list('notes')).toMatchObject([{ title: 'Behind it' }, { id, title: 'Cursed' }]);
  expect(phone.notSaved).toEqual([]);
});

test.each([
  ['500 from a server that is unwell', replyOf('internal')],
  ['503', replyOf('unavailable')],
  ['429', replyOf('too_fast')],
  ['408', { status: 408, body: '' }],
  ['a proxy’s 404', { status: 404, body: '<h1>No such app</h1>' }],
  ['a Wi-Fi sign-in page', { status: 200, body: '<h1>Welcome</h1>' }],
])('%s is no failure: the write stays pending', async (_name, reply) => {
  const [phone, a] = await setUp(['A']);
  phone.link = async () => reply;
  await phone.write(a, 'put', 'notes', { title: 'Patient' });
  for (let attempt = 0; attempt < 5; attempt++) await phone.sync();
  expect(await phone.shown(a, 'notes')).toMatchObject([{ pending: true }]);
  await phone.reconnect();
  expect(titles(await a.list('notes'))).toEqual(['Patient']);
});

test('a write goes to the group it was made in, and one stuck group holds up no other', async () => {
  const [phone, flat] = await setUp(['A']);
  const trip = await flat.person.createGroup({ name: 'Trip' });
  phone.link = (call, send) => (call.path.includes(flat.group.id) ? noSignal() : send());
  await phone.write(flat, 'put', 'notes', { title: 'For the flat' });
  await phone.write(trip, 'put', 'notes', { title: 'For the trip' });
  await phone.sync();
  expect(titles(await trip.list('notes'))).toEqual(['For the trip']);
  await phone.reconnect();
  expect(titles(await phone.shown(flat, 'notes'))).toEqual(['For the flat']);
  expect(titles(await phone.shown(trip, 'notes'))).toEqual(['For the trip']);
});

test('a second account on the device neither sees nor sends the first one’s data', async () => {
  const [phone, a, b] = await setUp();
  phone.online = false;
  await phone.write(a, 'put', 'notes', { title: 'Mine' });
  phone.kill();

  const other = await openPhone(server.url, b, { storage: phone.storage, online: false });
  expect(await other.shown(b, 'notes')).toBeUndefined();
  await other.reconnect();
  expect(await other.shown(b, 'notes')).toEqual([]);

  await phone.launch();
  await phone.reconnect();
  expect(await b.list('notes')).toMatchObject([{ title: 'Mine', createdBy: a.id }]);
});

test('two tabs lose no write, also when one is closed while offline', async () => {
  const [first, a, b] = await setUp();
  const second = await openPhone(server.url, a, { storage: first.storage });
  first.online = second.online = false;
  await Promise.all(
    [first, second, first, second].map((tab) =>
      tab.write(a, 'put', 'expenses', a.expense(100, [b])),
    ),
  );
  first.kill();
  await second.reconnect();
  expect(await b.balances()).toEqual([400, -400]);
  expect(await second.shown(a, 'expenses')).toEqual(await b.list('expenses'));
});

test('writes made together show together, and those that did not fit say so', async () => {
  const [phone, a] = await setUp(['A']);
  const counts = [];
  phone.replica.outbox.writes.subscribe(() => counts.push(phone.pending.length));
  phone.online = false;
  phone.storage.capacity = 10_000;
  const outcomes = await Promise.allSettled(
    ['', '', 'x'.repeat(10_000)].map((body) =>
      phone.write(a, 'put', 'notes', { title: 'A', body }),
    ),
  );
  expect(outcomes.map(({ status }) => status)).toEqual(['fulfilled', 'fulfilled', 'rejected']);
  expect(counts).toEqual([2]);
});

test('a reply that comes after the app has stopped leaves the write in the outbox', async () => {
  const [phone, a] = await setUp(['A']);
  const reply = gate();
  phone.link = (_call, send) => reply.wait().then(send);
  await phone.write(a, 'put', 'notes', { title: 'Kept' });
  const syncing = phone.sync();
  phone.replica.stop();
  reply.open();
  await syncing;
  await phone.relaunchOffline();
  expect(titles(await phone.shown(a, 'notes'))).toEqual(['Kept']);
});

test('on a full device the cache gives way, then a write is turned down, and the queue still drains', async () => {
  const [phone, a, b] = await setUp();
  const gone = await b.put('notes', { title: 'Cached', body: 'x'.repeat(5000) });
  await phone.sync();
  await b.delete('notes', gone.id);
  phone.online = false;
  phone.storage.capacity = phone.storage.used();
  await phone.write(a, 'patch', 'notes', { title: 'To be refused' }, gone.id);
  await phone.write(a, 'put', 'notes', { title: 'Fits' });

  phone.storage.capacity = phone.storage.used();
  await expect(phone.write(a, 'put', 'notes', { title: 'No room' })).rejects.toThrow(NotStored);
  await phone.reconnect();
  expect(phone.pending).toEqual([]);
  expect(phone.notSaved).toMatchObject([{ id: gone.id }]);
  expect(titles(await phone.shown(a, 'notes'))).toEqual(['Fits']);
});
