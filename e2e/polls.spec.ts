import { askPoll } from '@/test/support/polls';

import { button, expect, expectAccessible, field, test, text } from './support/fixtures';

const option = (page, name: string) => page.getByRole('radio', { name });

test('acceptance check 9: a poll past its close date shows as closed and takes no vote', async ({
  formGroup,
  openApp,
}) => {
  const [ana] = await formGroup(['Ana']);
  await askPoll(ana, { closesAt: '2020-03-05T12:00:00Z' });
  const page = await openApp(ana.person, `${ana.path}/polls`);

  await expect(text(page, 'Closed')).toBeVisible();
  await expect(option(page, 'Pizza')).toBeDisabled();
  await option(page, 'Pizza').click({ force: true });
  await expectAccessible(page);
  await expect(option(page, 'Pizza, no votes')).not.toBeChecked();
  expect(await ana.list('votes')).toEqual([]);
});

test('two members vote and see who chose what, and an edit moves no vote', async ({
  formGroup,
  openApp,
}) => {
  const [ana, ben] = await formGroup(['Ana', 'Ben']);
  const anaPage = await openApp(ana.person, `${ana.path}/polls`);
  const benPage = await openApp(ben.person, `${ben.path}/polls`);

  await button(anaPage, 'Add poll').click();
  await field(anaPage, 'Question').fill('Dinner?');
  await field(anaPage, 'Option 1').fill('Pizza');
  await field(anaPage, 'Option 2').fill('Sushi');
  await button(anaPage, 'Add option').click();
  await field(anaPage, 'Option 3').fill('pizza');
  await button(anaPage, 'Save').click();
  await expect(text(anaPage, 'This option is already in the list.')).toBeVisible();
  await expectAccessible(anaPage);
  await field(anaPage, 'Option 3').fill('Tacos');
  await button(anaPage, 'Save').click();

  await Promise.all([anaPage, benPage].map((page) => option(page, 'Sushi').click()));
  await expect(option(anaPage, 'Sushi, 2 votes')).toBeChecked();
  await option(benPage, 'Tacos').click();
  await expect(option(anaPage, 'Tacos, 1 vote: Ben')).not.toBeChecked();
  await expectAccessible(anaPage);

  await button(anaPage, 'Edit poll: Dinner?').click();
  await field(anaPage, 'Option 3').fill('Liver');
  await button(anaPage, 'Remove option 1').click();
  const news = anaPage.waitForResponse(/\/polls\?since=/);
  await button(benPage, 'Close poll: Dinner?').click();
  expect((await (await news).json()).items).toMatchObject([{ status: 'closed' }]);
  await button(anaPage, 'Save').click();
  await expect(text(anaPage, 'Drop 1 vote?')).toBeVisible();
  await button(anaPage, 'Save and drop').click();
  await expect(option(benPage, 'Liver, no votes')).toBeDisabled();
  await expect(option(benPage, 'Sushi, 1 vote: Ana')).toBeVisible();
});
