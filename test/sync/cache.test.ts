import { expect, onTestFinished, test, vi } from 'vitest';

import { LIMITS } from '@/shared/limits';

import { storeMany } from '../support/bulk-records';
import { formGroup } from '../support/groups';
import { gate, openPhone } from '../support/open-phone';
import { noSignal } from '../support/phone';
import { serverForFile } from '../support/server-for-file';

const server = serverForFile();

/** The phone is B's, in a group that A owns. */
async function setUp() {
  const [a, b] = await formGroup(server.url, ['A', 'B']);
  const note = await a.put('notes', { title: 'First' });
  return { a, b, note, phone: await openPhone(server.url, b) };
}

const titlesOn = async (phone, seat) =>
  (await phone.shown(seat, 'notes'))?.map(({ title }) => title);

/** Lets the next call to a path reach the server, and holds its reply back. */
function delayReply(phone, pathEnd) {
  const reply = gate();
  const usual = phone.link;
  phone.link = (call, send) => {
    if (!call.path.endsWith(pathEnd)) return usual(call, send);
    phone.link = usual;
    return send().finally(reply.wait);
  };
  return reply;
}

async function restoreBackup({ group }, revision) {
  const { pool } = server.services;
  await pool.query('delete from notes where group_id = $1 and revision > $2', [group.id, revision]);
  await pool.query(
    `update groups set epoch = gen_random_uuid(), revision = $2,
      heads = heads || jsonb_build_object('notes', $2::int) where id = $1`,
    [group.id, revision],
  );
}

test('with signal but no data getting through, the cached list shows at once and stays', async () => {
  const { b, phone } = await setUp();
  const timeOut = gate();
  phone.link = () => timeOut.wait().then(noSignal);
  await phone.launch();
  expect(await titlesOn(phone, b)).toEqual(['First']);
  timeOut.open();
  await phone.sync();
  expect(await titlesOn(phone, b)).toEqual(['First']);
});

test('one transaction that changes more rows than a page holds reaches the phone whole', async () => {
  const { a, b, phone } = await setUp();
  const count = LIMITS.recordsPerPage + 5;
  const place = await a.put('places', { name: 'Hut', lat: 46.5, lng: 11.35 });
  await storeMany(server.services, a, 'stops', count, { placeId: place.id, order: 1 });

  phone.link = (call, send) => (call.query?.since > 0 ? noSignal() : send());
  await phone.sync();
  await phone.relaunchOffline();
  expect(await phone.shown(b, 'stops')).toBeUndefined();
  await phone.reconnect();
  expect(await phone.shown(b, 'stops')).toHaveLength(count);

  await a.delete('places', place.id);
  await phone.sync();
  await phone.relaunchOffline();
  expect(await phone.shown(b, 'stops')).toEqual([]);
});

test('neither a write’s reply nor an event moves the cursor past someone else’s change', async () => {
  const { a, b, phone } = await setUp();
  phone.link = (call, send) => (call.method === 'GET' ? noSignal() : send());
  phone.hub.emit('notes', await a.put('notes', { title: 'Theirs' }));
  await phone.write(b, 'put', 'notes', { title: 'Mine' });
  await phone.sync();
  await phone.relaunchOffline();
  expect(await titlesOn(phone, b)).toEqual(['First', 'Mine']);
  await phone.reconnect();
  expect(await titlesOn(phone, b)).toEqual(['First', 'Theirs', 'Mine']);
});

test('one change rewrites one piece of the stored copy', async () => {
  const { a, note, phone } = await setUp();
  await storeMany(server.services, a, 'notes', 200, { title: 'Filler' });
  await phone.sync();
  const rewritten = [];
  phone.beforeDisk = (method, key) => method === 'update' && rewritten.push(key);
  await a.patch('notes', note.id, { title: 'Edited' });
  await phone.sync();
  expect(rewritten).toEqual([
    expect.stringMatching(/pieces\/0$/),
    expect.stringMatching(/cursor$/),
  ]);
});

test('after a restore from a backup the phone keeps its outbox and downloads afresh', async () => {
  const { a, b, note, phone } = await setUp();
  for (const title of ['Lost', 'Also lost']) await a.put('notes', { title });
  await phone.sync();
  phone.online = false;
  await phone.write(b, 'put', 'tasks', { title: 'Waiting' });
  await restoreBackup(a, note.revision);

  // The worst order: the list of groups is read before the write, and arrives after it.
  const write = gate();
  await phone.sync();
  phone.link = (call, send) => (call.method === 'PUT' ? write.wait().then(send) : send());
  const groups = delayReply(phone, '/groups');
  phone.online = true;
  const syncing = phone.sync();
  await groups.reached.then(write.open);
  await expect.poll(() => phone.pending).toEqual([]);
  groups.open();
  await syncing;

  expect(await titlesOn(phone, b)).toEqual(['First']);
  expect(await phone.shown(b, 'tasks')).toMatchObject([{ title: 'Waiting' }]);
  expect([...phone.storage.values.values()].join()).not.toContain('Also lost');
});

test('removal clears the copy and its cursors, so a member who comes back gets everything', async () => {
  const { a, b, phone } = await setUp();
  const lateReply = delayReply(phone, '/notes');
  await a.put('notes', { title: 'Second' });
  const earlierSync = phone.sync();
  await lateReply.reached;

  await a.removeMember(b);
  await phone.write(b, 'put', 'notes', { title: 'Too late' });
  await phone.sync();
  expect(await phone.shown(b, 'notes')).toBeUndefined();
  expect((await phone.storage.keys('cache/')).join()).not.toContain(a.group.id);
  expect(phone.notSaved).toMatchObject([{ fields: { title: 'Too late' } }]);

  // A page that was asked for before the removal must not pass for part of the new copy.
  await phone.replica.cache.adoptGroup((await b.person.join(a)).group);
  expect(await titlesOn(phone, b)).toBeUndefined();
  lateReply.open();
  await earlierSync;
  await phone.sync();
  expect(await titlesOn(phone, b)).toEqual(['First', 'Second']);
});

test('signing out in the middle of a download leaves nothing of it on the device', async () => {
  const { a, phone } = await setUp();
  const disk = gate();
  phone.beforeDisk = (method) => ({ update: disk.wait, remove: disk.open })[method]?.();
  await a.put('tasks', { title: 'Private' });
  const syncing = phone.sync();
  await disk.reached;
  await Promise.all([phone.replica.cache.erase(), syncing]);
  expect([...phone.storage.values]).toEqual([]);
});

test.each([
  ['has gone missing', (values, key) => values.delete(key)],
  ['cannot be read', (values, key) => values.set(key, '[{"id":')],
])('a stored piece that %s is downloaded again, unasked', async (_name, damage) => {
  const { b, phone } = await setUp();
  const { values } = phone.storage;
  damage(
    values,
    [...values.keys()].find((key) => key.includes('/notes/pieces/')),
  );
  await phone.launch();
  await phone.sync();
  await expect.poll(() => titlesOn(phone, b)).toEqual(['First']);
});

test('a tab that is reading its copy still fetches what another tab has just stored', async () => {
  const { a, b, phone } = await setUp();
  const tab = await openPhone(server.url, b, { storage: phone.storage });
  const read = gate();
  tab.beforeDisk = (method, keys) => method === 'getMany' && /pieces/.test(keys) && read.wait();
  const opening = tab.shown(b, 'notes');
  await read.reached;

  await storeMany(server.services, a, 'notes', 30, { title: 'New' });
  await phone.sync();
  const copy = await tab.replica.cache.findCopy(b.group.id);
  const following = copy.reach('notes', (await a.list('notes')).at(-1).revision);
  read.open();
  await Promise.all([opening, following]);
  expect(await tab.shown(b, 'notes')).toHaveLength(31);
});

test('a change whose event was lost shows within a minute', async () => {
  vi.useFakeTimers({ toFake: ['setInterval', 'clearInterval'] });
  onTestFinished(() => vi.useRealTimers());
  const { a, b, phone } = await setUp();
  await a.put('notes', { title: 'Unannounced' });
  vi.advanceTimersByTime(60_000);
  await expect.poll(() => titlesOn(phone, b)).toEqual(['First', 'Unannounced']);
});

test('after one request fails, the app finds out by itself that it is online', async () => {
  const { phone } = await setUp();
  phone.online = false;
  await expect(phone.replica.api.get('/me')).rejects.toThrow();
  phone.online = true;
  expect(phone.replica.online.get()).toBe(false);
  await expect.poll(phone.replica.online.get).toBe(true);
});
