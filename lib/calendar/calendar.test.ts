import { afterEach, expect, test, vi } from 'vitest';

import { eventSchema } from '@/shared/records/kinds/events';

import { draftOfEvent, endAfterMove, eventDraftSchema, newEventDraft } from './event-draft';
import { describeHours } from './event-words';
import { agendaRows, currentAndNext, daysOf, scheduleOf } from './schedule';

afterEach(() => vi.unstubAllEnvs());

const event = (title, start, end = start) => ({
  id: title,
  ...eventSchema.parse({ title, start, end, allDay: !start.includes('T') }),
});

test.each(['Pacific/Pago_Pago', 'America/Santiago', 'UTC', 'Asia/Kathmandu', 'Pacific/Kiritimati'])(
  'an all-day event keeps its days in %s, also through the editor',
  (zone) => {
    vi.stubEnv('TZ', zone);
    const trip = event('Trip', '2027-09-05', '2027-09-07');
    expect(daysOf(trip)).toEqual({ first: '2027-09-05', last: '2027-09-07' });
    expect(trip).toMatchObject(eventDraftSchema.parse(draftOfEvent(trip)));

    const lateAtNight = newEventDraft('2027-09-05', new Date(2027, 8, 5, 23, 45));
    expect(daysOf(eventDraftSchema.parse({ ...lateAtNight, title: 'Rest', allDay: true }))).toEqual(
      { first: '2027-09-05', last: '2027-09-05' },
    );
  },
);

test.each([
  ['America/New_York', '2027-03-05', '2027-03-05'],
  ['Europe/Berlin', '2027-03-05', '2027-03-05'],
  ['Europe/Athens', '2027-03-05', '2027-03-06'],
  ['Asia/Tokyo', '2027-03-06', '2027-03-06'],
])('a party that ends at midnight in Berlin falls on the local days of %s', (zone, first, last) => {
  vi.stubEnv('TZ', zone);
  expect(daysOf(event('Party', '2027-03-05T20:00:00Z', '2027-03-05T23:00:00Z'))).toEqual({
    first,
    last,
  });
});

test('the agenda shows a long event on each day, skips free days and stops when it has enough', () => {
  vi.stubEnv('TZ', 'UTC');
  const schedule = scheduleOf([
    event('Lease', '2027-06-01', '2199-01-01'),
    event('Lunch', '2027-03-06T12:00:00Z'),
    event('Trip', '2027-03-04', '2027-03-06'),
    event('Past', '2027-03-01'),
  ]);
  const rows = agendaRows(schedule, '2027-03-05', 6);
  expect(rows.map((row) => row.event?.title ?? row.day).join(' ')).toBe(
    '2027-03-05 Trip 2027-03-06 Trip Lunch 2027-06-01 Lease',
  );
});

test('each day of an overnight event says its own part', () => {
  vi.stubEnv('TZ', 'UTC');
  const ferry = event('Ferry', '2027-03-05T10:00:00Z', '2027-03-07T11:00:00Z');
  expect(describeHours(ferry, '2027-03-05')).toMatch(/^From 10.00.*Day 1 of 3$/);
  expect(describeHours(ferry, '2027-03-06')).toBe('All day · Day 2 of 3');
  expect(describeHours(ferry, '2027-03-07')).toMatch(/^Until 11.00.*Day 3 of 3$/);
});

test('an event that is under way does not hide the next one', () => {
  vi.stubEnv('TZ', 'UTC');
  const schedule = scheduleOf([
    event('Trip', '2027-03-04', '2027-03-09'),
    ...['08', '19', '21'].map((hour) => event(`At ${hour}`, `2027-03-05T${hour}:00:00Z`)),
  ]);
  const titlesAt = (now) => currentAndNext(schedule, new Date(now)).map(({ title }) => title);
  expect(titlesAt('2027-03-05T12:00:00Z')).toEqual(['Trip', 'At 19']);
  expect(titlesAt('2027-03-10T00:00:00Z')).toEqual([]);
});

test('moving the start takes the end along, to the same hour across a clock change', () => {
  vi.stubEnv('TZ', 'Europe/Berlin');
  const weekend = event('Hut', '2027-03-20T15:00:00+01:00', '2027-03-21T11:00:00+01:00');
  expect(endAfterMove(weekend, '2027-03-27T14:00:00.000Z')).toBe('2027-03-28T09:00:00.000Z');
  expect(endAfterMove(weekend, '2027-03-20T14:30:00.000Z')).toBe('2027-03-21T10:30:00.000Z');
});
