import { fillIn, option, saveAndClose, sharer } from './support/expense-editor';
import { button, expect, expectAccessible, field, test, text } from './support/fixtures';

test('the usual expense takes three taps and two fields, and three taps on Save make one', async ({
  formGroup,
  openApp,
}) => {
  const [ana] = await formGroup(['Ana', 'Ben', 'Cy', 'Dee']);
  const page = await openApp(ana.person, `${ana.path}/expenses`);

  await button(page, 'Add expense').first().click();
  await expect(field(page, 'Title')).toBeFocused();
  await page.keyboard.type('Pizza');
  await field(page, 'Amount').click();
  await page.keyboard.type('30.50');
  for (const part of [
    field(page, 'Title'),
    sharer(page, 'Dee: €7.62'),
    button(page, 'More options'),
  ])
    await expect(part).toBeInViewport({ ratio: 1 });
  await expectAccessible(page);
  await button(page, 'Save').evaluate((save: HTMLElement) => {
    for (const delay of [0, 0, 20]) setTimeout(() => save.click(), delay);
  });

  await expect(button(page, 'You get back €22.87')).toBeVisible();
  await expect(text(page, 'Pending')).toBeHidden();
  expect(await ana.list('expenses')).toMatchObject([{ title: 'Pizza', amountMinor: 3050 }]);
});

test('acceptance check 4: an exact split of 90 on 100 shows a sum error and saves nothing', async ({
  formGroup,
  openApp,
}) => {
  const [ana] = await formGroup(['Ana', 'Ben']);
  const page = await openApp(ana.person, `${ana.path}/expenses/edit`);
  await fillIn(page, { Title: 'Tickets', Amount: '100' });
  await option(page, 'Exact').click();
  await fillIn(page, { 'Amount for Ana': '40', 'Amount for Ben': '50' });
  await expect(text(page, '€10.00 left')).toBeVisible();

  await button(page, 'Save').click();
  await expect(text(page, 'The split doesn’t add up: €10.00 left.')).toBeInViewport();
  await expectAccessible(page);
  await fillIn(page, { Amount: '80.00', 'Amount for Ben': '40.01' });
  await button(page, 'Save').click();
  await expect(text(page, '€0.01 too much')).toBeVisible();
  expect(await ana.list('expenses')).toEqual([]);

  await fillIn(page, { Amount: '80.01' });
  await expect(page.getByRole('alert')).toHaveCount(0);
  await saveAndClose(page);
  await expect.poll(() => ana.balances()).toEqual([4001, -4001]);
});

test('amounts are read as people type them, or refused with the cause', async ({
  formGroup,
  openApp,
}) => {
  const [ana] = await formGroup(['Ana']);
  const page = await openApp(ana.person, `${ana.path}/expenses/edit?title=Sofa`);
  async function typeAmount(typed: string) {
    await field(page, 'Amount').clear();
    await field(page, 'Amount').pressSequentially(typed);
    await expect(field(page, 'Amount')).toHaveValue(typed);
  }
  async function payIn(currency: string, rate: string) {
    await button(page, /^Currency: /).click();
    await page.keyboard.type(currency);
    await button(page, new RegExp(`^${currency}`)).click();
    await field(page, 'Exchange rate').fill(rate);
  }

  await button(page, 'Save').click();
  for (const [shown, ...spellings] of [
    ['€12.50', '12,50', '12.50', '12.5', ' €12,50 '],
    ['€1,250.00', '1,250.00', '1.250,00', '1 250,00'],
    ['Read as €1,250.00', '1,250'],
    ['€0.50', '.5'],
    ['€0.01', '0.01'],
    ['Use at most 2 decimals.', '0.125'],
    ['The amount must be more than zero.', '0'],
    ['This can’t be negative.', '-5'],
    ['This isn’t a number. Use digits, like 12 or 12.50.', '1e3', 'abc'],
    ['The largest amount is €999,999.99.', '1000000'],
  ]) {
    for (const typed of spellings) {
      await typeAmount(typed);
      await expect(text(page, shown), typed).toBeVisible();
    }
  }

  await button(page, 'More options').click();
  for (const [currency, rate, typed, shown] of [
    ['JPY', '0.006', '12.5', 'Use a whole number, with no decimals.'],
    ['JOD', '1.3', '1.234', 'JOD 1.234 comes to €1.60'],
    ['IDR', '0.000056', '12.000.000', 'IDR 12,000,000 comes to €672.00'],
  ]) {
    await payIn(currency, rate);
    await typeAmount(typed);
    await expect(text(page, shown)).toBeVisible();
  }
});

test('reopening an expense keeps its people, whoever has left or joined since', async ({
  formGroup,
  openApp,
}) => {
  const [ana, ben, cy] = await formGroup(['Ana', 'Ben', 'Cy']);
  const page = await openApp(ana.person, `${ana.path}/expenses/edit`);
  await fillIn(page, { Title: 'Tiket', Amount: '45' });
  await option(page, 'Cy').click();
  await sharer(page, /^You/).click();
  await sharer(page, /^Cy/).click();
  await saveAndClose(page);
  await expect.poll(() => ana.balances()).toEqual([0, -4500, 4500]);

  const [{ id, payers, shares }] = await ben.list('expenses');
  await ana.removeMember(cy);
  await ana.addGuest('Dee');
  await page.goto(`${ana.path}/expenses/edit?id=${id}`);
  await expect(sharer(page, 'Dee')).not.toBeChecked();
  await expect(page.getByRole('checkbox', { checked: true })).toHaveAccessibleName('Ben: €45.00');
  await expect(option(page, 'Cy')).toBeChecked();

  await fillIn(page, { Title: 'Ticket' });
  await saveAndClose(page);
  await expect
    .poll(() => ben.list('expenses'))
    .toMatchObject([{ title: 'Ticket', payers, shares }]);
  expect(await ana.balances()).toEqual([0, -4500, 4500, 0]);

  await text(page, 'Ticket').click();
  await button(page, 'Edit').click();
  await sharer(page, 'Dee').click();
  await saveAndClose(page);
  await expect.poll(() => ana.balances()).toEqual([0, -2250, 4500, -2250]);
});

test('a refund abroad, received by two, reuses an earlier title and rate, and can be duplicated', async ({
  formGroup,
  openApp,
}) => {
  const [ana] = await formGroup(['Ana', 'Ben']);
  const foreign = { currency: 'JPY', amountMinor: 50_000, rate: '0.006' };
  await ana.pay(30_000, [ana], {
    title: 'Ryokan',
    category: 'travel',
    date: '2020-05-01',
    foreign,
  });
  const page = await openApp(ana.person, `${ana.path}/expenses/edit?note=Deposit`);

  await fillIn(page, { Title: 'ry' });
  await button(page, 'Ryokan').click();
  await expect(field(page, 'Amount')).toBeFocused();
  await option(page, 'JPY').click();
  await page.getByRole('switch', { name: 'Refund' }).click();
  await page.getByRole('switch', { name: 'Several people received it' }).click();
  await option(page, 'Exact').click();
  await fillIn(page, {
    Amount: '10,000',
    'Received by Ana': '7000',
    'Received by Ben': '3000',
    'Amount for Ana': '2500',
  });
  await button(page, 'Fill in the rest').click();
  await expect(sharer(page, 'Ben: €45.00')).toBeVisible();
  await expectAccessible(page);
  await saveAndClose(page);
  await expect.poll(() => ana.balances()).toEqual([-2700, 2700]);

  const [, refund] = await ana.list('expenses');
  await page.goto(`${ana.path}/expenses/${refund.id}`);
  await button(page, 'Duplicate').click();
  await saveAndClose(page);
  await expect.poll(() => ana.balances()).toEqual([-5400, 5400]);
  const expected = {
    kind: 'refund',
    category: 'travel',
    note: 'Deposit',
    foreign: { ...foreign, amountMinor: 10_000, exactShares: true },
  };
  expect((await ana.list('expenses')).slice(1)).toMatchObject([expected, expected]);
});

for (const [timezoneId, moment] of [
  ['America/Los_Angeles', '2025-09-15T17:30-07:00'],
  ['Asia/Tokyo', '2025-09-15T08:00+09:00'],
  ['Pacific/Auckland', '2025-09-15T00:10+12:00'],
]) {
  test(`in ${timezoneId} a new expense has the local day, and an old one keeps its own`, async ({
    formGroup,
    openApp,
  }) => {
    const [ana] = await formGroup(['Ana']);
    await ana.pay(1000, [ana], { date: '2025-08-01' });
    const page = await openApp(ana.person, `${ana.path}/expenses`, { timezoneId });
    await expect(text(page, 'August 2025')).toBeVisible();
    await expect(text(page, /Aug 1\b/)).toBeVisible();

    await page.clock.setSystemTime(moment);
    await button(page, 'Add expense').click();
    await fillIn(page, { Title: 'Coffee', Amount: '3' });
    await saveAndClose(page);
    await expect.poll(() => ana.list('expenses')).toMatchObject([{}, { date: '2025-09-15' }]);
  });
}
