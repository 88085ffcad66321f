import { fillIn, option, saveAndClose, sharer } from './support/expense-editor';
import { button, expect, expectAccessible, test, text } from './support/fixtures';

test('new expenses start from the default split, which needs a look when someone joins', async ({
  formGroup,
  openApp,
}) => {
  const [ana, ben] = await formGroup(['Ana', 'Ben']);
  const page = await openApp(ben.person, `${ben.path}/expenses/edit-default-split`);
  await option(page, 'Percent').click();
  await fillIn(page, { 'Percent for Ana': '60' });
  await button(page, 'Save').click();
  await expect(text(page, 'The percentages must add up to 100%.')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Fill in the rest').click();
  await saveAndClose(page);

  await button(page, 'Add expense').first().click();
  await fillIn(page, { Title: 'Coffee', Amount: '7' });
  await saveAndClose(page);
  await expect.poll(() => ana.balances()).toEqual([-420, 420]);

  await ana.addGuest('Cy');
  await button(page, 'Check').click();
  await expect(sharer(page, 'Cy')).not.toBeChecked();
  await saveAndClose(page);
  await expect(text(page, /needs a look/)).toBeHidden();
});

test('rent set to repeat offline shows at once, pauses when someone leaves, and can be stopped', async ({
  formGroup,
  openApp,
}) => {
  const [ana, , cy] = await formGroup(['Ana', 'Ben', 'Cy']);
  const page = await openApp(ana.person, `${ana.path}/expenses`);
  await button(page, 'Add expense').first().click();
  await fillIn(page, { Title: 'Flat rent', Amount: '900' });
  await page.context().setOffline(true);
  await button(page, 'More options').click();
  await expect(option(page, 'Monthly')).toBeInViewport();
  await option(page, 'Monthly').click();
  await saveAndClose(page);
  await expect(button(page, 'You get back €600.00')).toBeVisible();

  await page.context().setOffline(false);
  await expect.poll(() => ana.list('schedules')).toHaveLength(1);
  const [first] = await ana.list('expenses');
  await ana.removeMember(cy);
  await expect(text(page, '“Flat rent” is paused. Cy has left the group.')).toBeVisible();

  await button(page, 'Fix').click();
  await button(page, 'Save').click();
  await expect(text(page, /^Cy: No longer in the group/)).toBeVisible();
  await expectAccessible(page);
  await sharer(page, /^Cy/).click();
  await saveAndClose(page);
  await expect(text(page, /is paused/)).toBeHidden();
  await expect
    .poll(() => ana.list('schedules'))
    .toMatchObject([
      {
        startDate: first.date,
        postedThrough: first.date,
        timeZone: 'Europe/Berlin',
        shares: [{}, {}],
      },
    ]);

  await page.goto(`${ana.path}/expenses/repeating`);
  await expect(text(page, /^Next: /)).toBeVisible();
  await expectAccessible(page);
  await text(page, 'Flat rent').click();
  await button(page, 'Delete').click();
  await button(page, 'Stop repeating').click();
  await expect(text(page, 'Nothing repeats yet')).toBeVisible();
  expect(await ana.list('expenses')).toEqual([first]);

  await button(page, 'Back').click();
  const later = { frequency: 'yearly', startDate: '2099-03-01', timeZone: 'UTC' } as const;
  await ana.put('schedules', { ...ana.expense(5000, [ana], { title: 'Insurance' }), ...later });
  await expect(text(page, /^“Insurance” \(€50.00\) is saved.*Mar 1, 2099/)).toBeVisible();
});
