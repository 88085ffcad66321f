import { TYPE } from '@/constants/typography';
import { ACTIVITY_PAGE_SIZE } from '@/shared/activity';

import { fillIn, saveAndClose } from './support/expense-editor';
import { button, expect, expectAccessible, test, text } from './support/fixtures';
import { expectBalances, openFromMenu, suggestions } from './support/ledger';

// The leftover cent goes to whoever joined first, so the figures depend on who made the group.
for (const { joined, owed, getsBack, afterRepayment } of [
  {
    joined: ['C', 'A', 'B'],
    owed: /C€33.34.*You€33.33.*B€33.33/,
    getsBack: '€66.67',
    afterRepayment: '€33.34',
  },
  {
    joined: ['A', 'B', 'C'],
    owed: /You€33.34.*B€33.33.*C€33.33/,
    getsBack: '€66.66',
    afterRepayment: '€33.33',
  },
]) {
  const seatsByName = (seats) =>
    Object.fromEntries(joined.map((name, index) => [name, seats[index]]));

  test(`acceptance check 2: 100.00 paid by A is split equally, in a group made by ${joined[0]}`, async ({
    formGroup,
    openApp,
  }) => {
    const { A } = seatsByName(await formGroup(joined));
    const page = await openApp(A.person, `${A.path}/expenses`);
    await button(page, 'Add expense').click();
    await fillIn(page, { Title: 'Dinner', Amount: '100.00' });
    await saveAndClose(page);

    await expectBalances(page, `You get back ${getsBack}`, 'B owes €33.33');
    await text(page, 'Dinner').click();
    await expect(page.getByTestId('expense-shares')).toHaveText(owed);
  });

  test(`acceptance check 3: B repays A 33.33, in a group made by ${joined[0]}`, async ({
    formGroup,
    openApp,
  }) => {
    const { A, B, C } = seatsByName(await formGroup(joined));
    await A.pay(10_000, [A, B, C]);
    const page = await openApp(B.person, `${B.path}/expenses`);

    await button(page, 'Settle up').click();
    await expect(suggestions(page).first()).toHaveAccessibleName('Record: You pay A €33.33');
    for (const tappedTwice of [suggestions(page).first(), button(page, 'Save')])
      await tappedTwice.evaluate((control: HTMLElement) => [1, 2].forEach(() => control.click()));
    await button(page, 'Back').click();

    await expectBalances(page, 'You are settled up', `A gets back ${afterRepayment}`);
    await expect(text(page, 'Pending')).toBeHidden();
    expect(await A.list('repayments')).toMatchObject([
      { fromId: B.id, toId: A.id, amountMinor: 3333 },
    ]);
  });
}

test('edits and deletes can be undone, restored later, and read offline in the history', async ({
  formGroup,
  openApp,
}) => {
  const [ana, ben] = await formGroup(['Ana', 'Ben']);
  const { id } = await ana.pay(5000, [ana, ben], { title: 'Pizza' });
  for (let edit = 1; edit <= ACTIVITY_PAGE_SIZE; edit++)
    await ben.patch('expenses', id, { note: `Table ${edit}` });
  const repayment = await ben.repay(ana, 500);
  await ana.removeMember(await ana.addGuest('Cy'));
  const page = await openApp(ana.person, `${ana.path}/expenses`);
  await expectBalances(page, 'You get back €20.00', 'Cy is settled up');
  await expectAccessible(page);

  // Saving with nothing changed leaves someone else's edit standing.
  await text(page, 'Ben paid you').click();
  await expect(button(page, 'Save')).toBeVisible();
  await ben.patch('repayments', repayment.id, { amountMinor: 1000 });
  await saveAndClose(page);
  await expectBalances(page, 'You get back €15.00');

  await text(page, 'Pizza').click();
  await expect(text(page, 'Note from “Table 1” to “Table 2”')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Delete').click();
  await expectBalances(page, 'You owe €10.00');
  await button(page, 'Undo').click();
  await expectBalances(page, 'You get back €15.00');

  await text(page, 'Ben paid you').click();
  await fillIn(page, { Amount: '12,50' });
  await expect(text(page, 'Ben owes €12.50')).toBeVisible();
  await expectAccessible(page);
  await saveAndClose(page);
  await text(page, 'Ben paid you').click();
  await button(page, 'Delete').click();
  await expectBalances(page, 'You get back €25.00');

  await openFromMenu(page, 'Activity');
  await expect(text(page, 'You deleted a repayment')).toBeVisible();
  await expectAccessible(page);
  await text(page, 'You deleted a repayment').hover();
  await expect(async () => {
    await page.mouse.wheel(0, 10_000);
    expect(await text(page, 'You added “Pizza”').count()).toBe(1);
  }).toPass();
  await button(page, 'Back').click();

  await page.context().setOffline(true);
  await openFromMenu(page, 'Activity');
  await expect(text(page, 'Amount from €10.00 to €12.50')).toBeVisible();
  await button(page, 'Restore Ben paid you').click();
  await button(page, 'Back').click();
  await expectBalances(page, 'You get back €12.50');
  await page.context().setOffline(false);
  await expect.poll(() => ben.balances()).toEqual([1250, -1250, 0]);
});

test('a long ledger keeps its place, and mounts few rows, under another screen', async ({
  formGroup,
  openApp,
}) => {
  const [ana] = await formGroup(['Ana']);
  for (let bill = 1; bill <= 100; bill++) await ana.pay(100, [ana], { title: `Bill ${bill}` });
  const page = await openApp(ana.person, `${ana.path}/expenses`);
  await text(page, 'Bill 100').hover();
  await page.mouse.wheel(0, 1700);

  await text(page, 'Bill 80').click();
  await button(page, 'Edit').click();
  await fillIn(page, { Title: 'Gas bill' });
  await saveAndClose(page);
  expect(await page.getByText(/^Bill \d+$/).count()).toBeLessThan(40);
  await button(page, 'Back').click();
  await expect(text(page, 'Gas bill')).toBeInViewport();
});

test('on a small phone, a large group finds its payer, and long names push nothing aside', async ({
  formGroup,
  openApp,
}) => {
  const name = 'W'.repeat(40);
  const [ana] = await formGroup(['Ana'], { name, currency: 'CHF' });
  for (const guest of [...'BCDEFGH', name]) await ana.addGuest(guest);
  const page = await openApp(ana.person, ana.path, { viewport: { width: 320, height: 568 } });
  await expect(button(page, 'Quick add')).toBeInViewport({ ratio: 1 });

  await page.goto(`${ana.path}/expenses/edit`);
  await fillIn(page, { Title: 'Chalet', Amount: '999999.99' });
  await button(page, 'Paid by: Find by name').click();
  await fillIn(page, { 'Find by name': 'ww' });
  await button(page, name).click();
  await expect(page.getByRole('radio', { name, checked: true })).toBeInViewport();
  await saveAndClose(page);

  await text(page, 'Chalet').click();
  const amount = text(page, 'CHF 999,999.99').first();
  await expect(amount).toHaveCSS('height', `${TYPE.heading.lineHeight}px`);
});
