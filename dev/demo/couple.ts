import type { Cast } from './cast';
import { dayIn, listShopping, spend, split, timeIn } from './parts';

export async function seedCouple(cast: Cast): Promise<void> {
  const jonas = await cast.jonas.createGroup({
    name: 'Maya & Jonas',
    type: 'couple',
    tools: ['expenses', 'shopping', 'calendar', 'tasks', 'notes'],
  });
  const maya = await cast.maya.join(jonas);
  const both = [jonas, maya];

  const byIncome = split('percent', both, [6_000, 4_000]);
  await jonas.api.put(`${jonas.path}/default-split`, byIncome);
  await spend(
    both,
    [
      [63, jonas, 'Cabin by the lake', 'travel', 28_400],
      [61, maya, 'Train tickets', 'travel', 9_180],
      [40, jonas, 'Groceries', 'groceries', 5_873],
      [33, maya, 'Concert tickets', 'other', 11_800],
      [19, jonas, 'Dinner at Osteria Nina', 'dining', 9_650],
      [12, jonas, 'Groceries', 'groceries', 4_712],
      [5, maya, 'Farmers’ market', 'groceries', 2_640],
      [2, jonas, 'Cinema', 'other', 2_900],
    ],
    byIncome,
  );

  await listShopping(jonas, [
    { name: 'Risotto rice', quantity: 500, unit: 'g' },
    { name: 'Parmesan' },
    { name: 'Lemons', quantity: 3 },
  ]);
  await maya.put('events', {
    title: 'Anniversary dinner',
    start: timeIn(4, '20:00'),
    end: timeIn(4, '22:30'),
  });
  await maya.put('tasks', { title: 'Book the table', assigneeId: jonas.id, due: dayIn(1) });
  await jonas.put('notes', {
    title: 'Films to watch',
    body: 'Past Lives\nPerfect Days\nThe Lunchbox',
  });
}
