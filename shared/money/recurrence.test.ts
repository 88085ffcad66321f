import { afterEach, expect, test, vi } from 'vitest';

import { dueDays, nextDay } from './recurrence';

const every = (frequency, startDate, endDate = null) => ({ frequency, startDate, endDate });

afterEach(() => vi.unstubAllEnvs());

test('monthly from the 31st takes the last day of a short month, then returns to the 31st', () => {
  expect(dueDays(every('monthly', '2028-01-31'), '2028-01-31', '2028-05-30')).toEqual([
    '2028-02-29',
    '2028-03-31',
    '2028-04-30',
  ]);
});

test('yearly from 29 February returns to it in the next leap year', () => {
  expect(dueDays(every('yearly', '2028-02-29'), '2030-12-31', '2032-12-31')).toEqual([
    '2031-02-28',
    '2032-02-29',
  ]);
});

// Santiago changes its clocks at midnight on a Sunday, so that day has no 00:00.
test.each(['America/Los_Angeles', 'Pacific/Auckland', 'America/Santiago'])(
  'clock changes in %s move no day',
  (timeZone) => {
    vi.stubEnv('TZ', timeZone);
    const firsts = dueDays(every('monthly', '2027-01-01'), null, '2027-12-31');
    expect(firsts.map((day) => day.slice(8))).toEqual(Array(12).fill('01'));
    const sundays = dueDays(every('weekly', '2027-01-03'), null, '2027-12-31');
    expect(sundays.map((day) => new Date(day).getUTCDay())).toEqual(Array(52).fill(0));
  },
);

test('the end date is the last day that may have one', () => {
  const twice = every('weekly', '2027-01-01', '2027-01-08');
  expect(nextDay(twice, null)).toBe('2027-01-01');
  expect(nextDay(twice, '2027-01-01')).toBe('2027-01-08');
  expect(nextDay(twice, '2027-01-08')).toBeNull();
});

test('nothing comes after the last year that can be stored', () => {
  expect(nextDay(every('yearly', '2199-06-01'), '2199-06-01')).toBeNull();
});
