import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';

import { expect, test } from 'vitest';

import { Person } from '@/dev/person';
import { uploadForm } from '@/lib/api/upload-form';

import { formGroup } from '../support/groups';
import { serverForFile } from '../support/server-for-file';

const server = serverForFile();
const picture = await readFile('assets/mark.png');

const membersOf = (seat) => seat.api.get(`${seat.path}/members`);
const setAvatar = ({ api }, bytes = picture) =>
  api.put('/me/avatar', uploadForm({ blob: new Blob([bytes]), name: 'me.png' }));
const download = (viewer, url) =>
  fetch(server.url + url, { headers: { Authorization: `Bearer ${viewer.token}` } });
const isStored = async (avatarUrl) =>
  (await readdir(`${server.services.settings.UPLOAD_DIR}/avatars`)).includes(
    path.basename(avatarUrl),
  );

test('a new name is announced in each of the user’s groups', async () => {
  const [flat] = await formGroup(server.url, ['Ana', 'Ben']);
  const trip = await flat.person.createGroup();
  const before = await membersOf(flat);
  const events = [];
  server.services.bus.subscribe(({ name, payload }) => events.push(`${name} ${payload?.groupId}`));

  await flat.api.patch('/me', { displayName: '  Ana Silva ' });
  const after = await membersOf(flat);
  expect(after.items[0].displayName).toBe('Ana Silva');
  expect(after.revision).toBeGreaterThan(before.revision);
  expect(events.sort()).toEqual(
    [flat, trip].map(({ group }) => `member.updated ${group.id}`).sort(),
  );

  for (const displayName of [' ', 'a'.repeat(61), 'A\0', null])
    await expect(flat.api.patch('/me', { displayName })).rejects.toMatchObject({ code: 'invalid' });
});

test('an avatar is seen only by people who share a group with its owner', async () => {
  const [ana, ben, cleo] = await formGroup(server.url, ['Ana', 'Ben', 'Cleo']);
  const [outsider] = await formGroup(server.url, ['Dan']);
  await ana.removeMember(cleo);
  const { avatarUrl } = await setAvatar(ana);
  expect((await membersOf(ben)).items[0].avatarUrl).toBe(avatarUrl);

  const viewers = [ana.person, ben.person, cleo.person, outsider.person, { token: '' }];
  const replies = await Promise.all(viewers.map((viewer) => download(viewer, avatarUrl)));
  expect(replies.map(({ status }) => status)).toEqual([200, 200, 404, 404, 401]);
  expect(replies[1].headers.get('content-type')).toBe('image/png');
  expect(picture.equals(Buffer.from(await replies[1].arrayBuffer()))).toBe(true);

  const underOwnId = avatarUrl.replace(ana.person.user.id, outsider.person.user.id);
  expect((await download(outsider.person, underOwnId)).status).toBe(404);
});

test('a replaced or removed avatar leaves no file, and a refused one changes nothing', async () => {
  const ana = await Person.signIn(server.url, 'Ana');
  const [first, second] = [await setAvatar(ana), await setAvatar(ana)];
  await expect(setAvatar(ana, Buffer.from('<svg/>'))).rejects.toMatchObject({ status: 415 });
  await expect(setAvatar(ana, Buffer.concat([picture], 2 * 1024 * 1024 + 1))).rejects.toMatchObject(
    { status: 413 },
  );
  expect(await ana.api.get('/me')).toEqual(second);
  expect([await isStored(first.avatarUrl), await isStored(second.avatarUrl)]).toEqual([
    false,
    true,
  ]);

  expect(await ana.api.delete('/me/avatar')).toMatchObject({ avatarUrl: null });
  expect(await isStored(second.avatarUrl)).toBe(false);
});

test('a deleted account leaves its balances behind, and no trace of who it was', async () => {
  const [ana, zed] = await formGroup(server.url, ['Ana', 'Zebedee']);
  const { id, email } = zed.person.user;
  await zed.pay(1000, [ana, zed]);
  const { avatarUrl } = await setAvatar(zed);
  await zed.api.post('/auth/request-link', { email });

  const trip = await ana.person.createGroup();
  const guest = await trip.addGuest('Zebedee (guest)');
  const { code } = await trip.api.get(`${trip.path}/invite`);
  expect(await zed.api.post('/join', { code, guestId: guest.id })).toMatchObject({
    memberId: guest.id,
  });
  await trip.removeMember(guest);

  await zed.api.delete('/me');
  const former = { displayName: 'Former member', status: 'removed', userId: null, avatarUrl: null };
  for (const seat of [ana, trip]) expect((await membersOf(seat)).items[1]).toMatchObject(former);
  expect(await ana.balances()).toEqual([-500, 500]);
  await expect(zed.api.get('/me')).rejects.toMatchObject({ status: 401 });
  expect(await isStored(avatarUrl)).toBe(false);

  const { rows } = await server.services.pool.query(
    `select schema_to_xml('public', false, false, '')::text as dump`,
  );
  const found = [id, email, 'Zebedee', ana.person.user.email].filter((trace) =>
    rows[0].dump.includes(trace),
  );
  expect(found).toEqual([ana.person.user.email]);
});

test('an owned group passes to the earliest-joined active account, or goes if there is none', async () => {
  const [ana, removed] = await formGroup(server.url, ['Ana', 'Removed']);
  await ana.removeMember(removed);
  await ana.addGuest('Guest');
  const ben = await (await Person.signIn(server.url, 'Ben')).join(ana);
  await (await Person.signIn(server.url, 'Cleo')).join(ana);
  const alone = await ana.person.createGroup();
  await alone.pay(500, [await alone.addGuest('Guest')]);

  await ana.api.delete('/me');
  expect((await membersOf(ben)).items.filter(({ role }) => role === 'owner')).toMatchObject([
    { displayName: 'Ben' },
  ]);
  const left = await server.services.pool.query('select from groups where id = $1', [
    alone.group.id,
  ]);
  expect(left.rowCount).toBe(0);
});

test('everyone in a group can delete their account at once', async () => {
  const seats = await formGroup(server.url, ['Ana', 'Ben', 'Cleo', 'Dan']);
  await Promise.all(seats.map(({ api }) => api.delete('/me')));
  const left = await server.services.pool.query('select from groups where id = $1', [
    seats[0].group.id,
  ]);
  expect(left.rowCount).toBe(0);
});
