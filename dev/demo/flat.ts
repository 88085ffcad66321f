import { addMonths } from 'date-fns/addMonths';
import { startOfMonth } from 'date-fns/startOfMonth';

import { sum } from '@/shared/money/split';

import type { Seat } from '../person';
import type { Cast } from './cast';
import { dayIn, holdPoll, listShopping, spend, split, timeIn } from './parts';

const RENT_BY_ROOM = [62_000, 55_000, 48_000, 45_000];

/** Three months of rent, each paid back the same day, and the schedule for the months to come. */
async function payRent(tenant: Seat, roommates: Seat[]): Promise<void> {
  const everyone = [tenant, ...roommates];
  const firstOfMonth = (months: number): string =>
    dayIn(0, startOfMonth(addMonths(new Date(), months)));
  const rent = tenant.expense(sum(RENT_BY_ROOM), everyone, {
    title: 'Rent',
    category: 'rent',
    ...split('exact', everyone, RENT_BY_ROOM),
  });
  for (const date of [-2, -1, 0].map(firstOfMonth)) {
    const { shares } = await tenant.put('expenses', { ...rent, date });
    for (const { memberId, owedMinor } of shares)
      await roommates.find(({ id }) => id === memberId)?.repay(tenant, owedMinor, date);
  }
  await tenant.put('schedules', {
    ...rent,
    frequency: 'monthly',
    startDate: firstOfMonth(0),
    postedThrough: firstOfMonth(0),
    timeZone: new Intl.DateTimeFormat().resolvedOptions().timeZone,
  });
}

export async function seedFlat(cast: Cast): Promise<void> {
  const maya = await cast.maya.createGroup({
    name: 'Elm Street',
    type: 'home',
    tools: ['expenses', 'shopping', 'calendar', 'tasks', 'notes', 'polls'],
  });
  const priya = await cast.priya.join(maya);
  const tomas = await cast.tomas.join(maya);
  const elif = await cast.elif.join(maya);
  const everyone = [maya, priya, tomas, elif];

  await payRent(maya, [priya, tomas, elif]);
  await spend(everyone, [
    [52, tomas, 'Groceries', 'groceries', 8_764],
    [44, priya, 'Internet', 'utilities', 3_999],
    [37, elif, 'Groceries', 'groceries', 6_431],
    [30, maya, 'Vacuum cleaner', 'other', 14_900],
    [23, tomas, 'Pizza night', 'dining', 5_250, split('shares', everyone, [1, 1, 2, 1])],
    [14, priya, 'Internet', 'utilities', 3_999],
    [11, maya, 'Electricity', 'utilities', 18_620],
    [6, maya, 'Heating rebate', 'utilities', 6_000, { kind: 'refund' }],
    [3, elif, 'Cleaning supplies', 'other', 2_345],
    [1, tomas, 'Groceries', 'groceries', 7_218],
  ]);

  await listShopping(priya, [
    { name: 'Oat milk', quantity: 2, unit: 'l' },
    { name: 'Dish soap' },
    { name: 'Tomatoes', quantity: 1.5, unit: 'kg' },
    { name: 'Bin bags' },
    { name: 'Coffee beans', checked: true },
  ]);
  await maya.put('tasks', { title: 'Take out the recycling', assigneeId: tomas.id, due: dayIn(0) });
  await elif.put('tasks', { title: 'Call about the boiler', assigneeId: maya.id, due: dayIn(2) });
  await priya.put('tasks', { title: 'Defrost the freezer', assigneeId: priya.id, done: true });
  await elif.put('events', {
    title: 'Flat dinner',
    start: timeIn(2, '19:30'),
    end: timeIn(2, '22:00'),
    notes: 'Elif cooks, everyone else washes up.',
  });
  await maya.put('notes', {
    title: 'Bin days',
    body: 'Paper on Tuesdays, everything else on Fridays.',
  });
  await tomas.put('notes', {
    title: 'If the power goes',
    body: 'The fuse box is in the cellar, second from the left.',
  });
  await holdPoll(
    priya,
    { question: 'Shall we get a dishwasher?' },
    { 'Yes, a new one': [priya], 'Yes, second-hand': [tomas, elif], No: [] },
  );
}
