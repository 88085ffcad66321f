import { button, expect, expectAccessible, field, test, text } from './support/fixtures';

test('a task reaches its assignee’s Group Home, and their tick comes back', async ({
  formGroup,
  openApp,
}) => {
  const [ana, ben] = await formGroup(['Ana', 'Ben']);
  await ana.put('tasks', { title: 'Pay the deposit', due: '2020-03-05' });
  const anaPage = await openApp(ana.person, `${ana.path}/tasks`);
  const benPage = await openApp(ben.person, ben.path);
  await expect(text(anaPage, 'Overdue · Mar 5, 2020')).toBeVisible();

  await button(anaPage, 'Add task').click();
  await field(anaPage, 'Title').fill('Take out the bins');
  await anaPage.getByRole('radio', { name: 'Ben' }).click();
  await expectAccessible(anaPage);
  await button(anaPage, 'Save').click();

  const bins = (page) => page.getByRole('checkbox', { name: 'Take out the bins' });
  await expect(bins(anaPage)).not.toBeChecked();
  await expectAccessible(anaPage);
  await bins(benPage).click();
  await anaPage.getByRole('radio', { name: 'Done' }).click();
  await expect(bins(anaPage)).toBeChecked();
  expect((await ana.list('tasks')).at(-1)).toMatchObject({ assigneeId: ben.id, done: true });
});
