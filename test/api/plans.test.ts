import { expect, test } from 'vitest';

import { formGroup } from '../support/groups';
import { serverForFile } from '../support/server-for-file';

const server = serverForFile();
const minutesAgo = (minutes) => new Date(Date.now() - minutes * 60_000).toISOString();

test('an all-day event takes days or instants, and keeps the days that they spell out', async () => {
  const [ana] = await formGroup(server.url, ['Ana']);
  const stored = { start: '2027-03-05T00:00:00.000Z', end: '2027-03-07T00:00:00.000Z' };
  for (const [start, end] of [
    ['2027-03-05', '2027-03-07'],
    ['2027-03-05T00:00:00+14:00', '2027-03-07T23:59:59-11:00'],
    ['2027-03-05T09:30:00Z', '2027-03-07'],
  ]) {
    const { id, ...event } = await ana.put('events', { title: 'Trip', allDay: true, start, end });
    expect(event).toMatchObject(stored);
    expect(await ana.patch('events', id, { title: 'Ski trip' })).toMatchObject(stored);
  }
});

test('a timed event is stored in UTC, and may end as it starts', async () => {
  const [ana] = await formGroup(server.url, ['Ana']);
  const event = await ana.put('events', {
    title: 'Call',
    start: '2027-03-05T18:00:00+09:00',
    end: '2027-03-05T04:00:00-05:00',
  });
  expect([event.start, event.end]).toEqual(Array(2).fill('2027-03-05T09:00:00.000Z'));
});

test.each([
  [{ end: '2027-03-05T08:59:00Z' }, 'end', 'endBeforeStart'],
  [{ allDay: true, end: '2027-03-04' }, 'end', 'endBeforeStart'],
  [{ start: '2027-03-05' }, 'start', 'timeRequired'],
  [{ end: '2027-03-06' }, 'end', 'timeRequired'],
  [{ allDay: true, start: '2027-02-30' }, 'start', 'invalid'],
  [{ start: 'soon' }, 'start', 'invalid'],
  [{ start: null }, 'start', 'invalid'],
  [{ allDay: true, end: '9999-01-01' }, 'end', 'invalid'],
])('an event with %j is refused', async (fields, path, code) => {
  const [ana] = await formGroup(server.url, ['Ana']);
  const event = { title: 'Call', start: '2027-03-05T09:00:00Z', end: '2027-03-05T10:00:00Z' };
  await expect(ana.put('events', { ...event, ...fields })).rejects.toMatchObject({
    status: 400,
    details: { issues: [{ path, code }] },
  });
});

test('deleting an event takes its stops, and leaves its places and the trip’s stops', async () => {
  const [ana] = await formGroup(server.url, ['Ana']);
  const { id: placeId } = await ana.put('places', { name: 'Hut', lat: 46.5, lng: 11.35 });
  const event = await ana.put('events', {
    title: 'Hike',
    allDay: true,
    start: '2027-03-05',
    end: '2027-03-05',
    placeId,
  });
  await ana.put('stops', { eventId: event.id, placeId, order: 1 });
  const tripStop = await ana.put('stops', { placeId, order: 1 });
  await ana.delete('events', event.id);
  expect(await ana.list('stops')).toEqual([tripStop]);
  expect(await ana.list('places')).toHaveLength(1);
});

test('a task remembers when it was done, and a late edit does not undo the tick', async () => {
  const [ana, ben] = await formGroup(server.url, ['Ana', 'Ben']);
  const { id } = await ana.put('tasks', { title: 'Bins', updatedAt: minutesAgo(9) });
  const { doneAt, updatedAt } = await ben.patch('tasks', id, { done: true });
  expect(doneAt).toBe(updatedAt);
  expect(
    await ana.patch('tasks', id, { due: '2027-03-05', updatedAt: minutesAgo(5) }),
  ).toMatchObject({ due: '2027-03-05', done: true, doneAt });
  expect(await ana.patch('tasks', id, { done: false })).toMatchObject({ doneAt: null });
});

test('someone who has left keeps their tasks and gets no new one', async () => {
  const [ana, ben] = await formGroup(server.url, ['Ana', 'Ben']);
  const task = { title: 'Bins', assigneeId: ben.id };
  const { id } = await ana.put('tasks', task);
  await ana.removeMember(ben);
  expect(await ana.patch('tasks', id, { done: true })).toMatchObject(task);
  await expect(ana.put('tasks', task)).rejects.toMatchObject({ code: 'removed_member' });
});

test('search finds this group’s saved places by name or address, and nothing else', async () => {
  const [ana] = await formGroup(server.url, ['Ana']);
  const elsewhere = await ana.person.createGroup();
  const at = { lat: 38.7, lng: -9.1 };
  const cafe = await ana.put('places', { ...at, name: 'Café 100%', address: 'Praça do Comércio' });
  await ana.put('places', { ...at, name: 'Beach cafe' });
  await ana.delete('places', (await ana.put('places', { ...at, name: 'Closed cafe' })).id);
  await elsewhere.put('places', { ...at, name: 'Secret cafe' });
  const search = async (q) => (await ana.api.get(`${ana.path}/places/search`, { q })).items;

  expect(await search(' CAFE ')).toMatchObject([{ name: 'Beach cafe' }, { name: 'Café 100%' }]);
  expect(await search('comercio praca')).toEqual([cafe]);
  expect(await search('%')).toEqual([cafe]);
  expect(await search('museum')).toEqual([]);
  for (const q of [undefined, ' ', 'x'.repeat(201), '\0'])
    await expect(search(q)).rejects.toMatchObject({ status: 400 });
});

test('a place must lie on the globe', async () => {
  const [ana] = await formGroup(server.url, ['Ana']);
  for (const position of [{ lat: 91, lng: 0 }, { lat: 0, lng: -181 }, { lat: '38.7', lng: 0 }, {}])
    await expect(ana.put('places', { name: 'Hut', ...position })).rejects.toMatchObject({
      status: 400,
    });
});

test('each kind takes a body with every optional field left out', async () => {
  const [ana] = await formGroup(server.url, ['Ana']);
  const start = '2027-03-05T09:00:00.000Z';
  const place = await ana.put('places', { name: 'Hut', lat: 46.5, lng: 11.35 });
  expect(place).toMatchObject({ address: null, category: 'other', note: null });
  for (const [kind, sent, added] of [
    ['shopping', { name: 'Milk' }, { quantity: 1, unit: null, checked: false, checkedBy: null }],
    ['events', { title: 'Call', start, end: start }, { allDay: false, placeId: null, notes: null }],
    ['tasks', { title: 'Bins' }, { assigneeId: null, due: null, done: false, doneAt: null }],
    ['notes', { title: 'Wi-Fi' }, { body: '', updatedBy: ana.id }],
    [
      'polls',
      { question: 'Tea?', options: [{ label: 'Yes' }, { label: 'No' }] },
      { multi: false, closesAt: null, status: 'open' },
    ],
    ['document-requests', { title: 'Visa', askedIds: [ana.id] }, { fulfilled: {}, status: 'open' }],
    ['stops', { placeId: place.id, order: 0 }, { eventId: null }],
  ]) {
    const stored = await ana.put(kind, sent);
    expect(stored).toMatchObject({ ...sent, ...added, groupId: ana.group.id });
    expect(await ana.list(kind)).toEqual([stored]);
  }
});
