import type { Page } from '@playwright/test';

import { Person, type Seat } from '@/dev/person';
import type { Invite } from '@/shared/invites';

import { fillIn, option, saveAndClose, sharer } from './support/expense-editor';
import { button, expect, expectAccessible, test, text } from './support/fixtures';
import { expectBalances, expectPlan, openFromMenu, payOff } from './support/ledger';

async function startExpense(page: Page, title: string, amount: string) {
  await button(page, 'Add expense').click();
  await fillIn(page, { Title: title, Amount: amount });
  await button(page, 'More options').click();
}

async function inviteLink(owner: Seat) {
  return `/join/${(await owner.api.get<Invite>(`${owner.path}/invite`)).code}`;
}

test('four roommates: unequal rent, a rebate, one moves out in debt and one moves in', async ({
  formGroup,
  openApp,
  serverUrl,
}) => {
  const roommates = await formGroup(['Ana', 'Ben', 'Cy', 'Dee']);
  const [ana, ben] = roommates;
  // 90.10 among four is 22.53, 22.53, 22.52, 22.52. Twelve come to 1,081.20.
  for (let month = 1; month <= 12; month++) {
    const date = `2025-${String(month).padStart(2, '0')}-28`;
    await ben.pay(9010, roommates, { title: 'Electricity', category: 'utilities', date });
  }
  const page = await openApp(ana.person, `${ana.path}/expenses`);

  // 3,250.00 by room is 995.97, 838.71, 786.29, 629.03.
  await startExpense(page, 'Flat rent', '3,250.00');
  await option(page, 'Shares').click();
  await fillIn(page, {
    'Shares for Ana': '950',
    'Shares for Ben': '800',
    'Shares for Cy': '750',
    'Shares for Dee': '600',
  });
  await option(page, 'Monthly').click();
  await saveAndClose(page);

  await startExpense(page, 'Energy rebate', '120');
  await page.getByRole('switch', { name: 'Refund' }).click();
  await option(page, 'Cy').click();
  await saveAndClose(page);
  await expect(text(page, 'Cy got a refund of €120.00')).toBeVisible();
  await expectBalances(
    page,
    'You get back €2,013.67', // 3,250.00 − 995.97 − 270.36 + 30.00
    'Ben gets back €2.13', // 1,081.20 − 838.71 − 270.36 + 30.00
    'Cy owes €1,146.53', // 786.29 + 270.24 + 120.00 − 30.00
    'Dee owes €869.27', // 629.03 + 270.24 − 30.00
  );
  await expect(text(page, 'Pending')).toHaveCount(0);

  await page.goto(`${ana.path}/members`);
  await button(page, 'Options for Dee').click();
  await button(page, 'Remove').click();
  await expect(text(page, /Dee still owes €869.27/)).toBeVisible();
  await button(page, 'Remove from group').click();
  await expect(text(page, 'Dee was removed')).toBeVisible();
  const eliPage = await openApp(await Person.signIn(serverUrl, 'Eli'), await inviteLink(ana));
  await button(eliPage, 'Join group').click();
  await expectBalances(eliPage, 'You are settled up');

  async function giveEliTheRoom() {
    await sharer(page, 'Eli').click();
    await fillIn(page, { 'Shares for Eli': '600' });
    await saveAndClose(page);
  }
  await page.goto(`${ana.path}/expenses`);
  await button(page, 'Fix').click();
  await sharer(page, /^Dee/).click();
  await giveEliTheRoom();
  await text(page, 'Flat rent').click();
  await button(page, 'Duplicate').click();
  await giveEliTheRoom();
  await button(page, 'Back').click();
  await expectBalances(eliPage, 'You owe €629.03');

  await button(page, 'Dee owes €869.27').click();
  await expect(text(page, /^balance /).nth(0)).toHaveText('balance −€869.27');
  await expect(text(page, /^balance /).nth(1)).toHaveText('balance −€899.27');
  await expectAccessible(page);
  await button(page, 'Back').click();

  await button(page, 'Settle up').click();
  await button(page, 'Record: Dee pays you €869.27').click();
  await fillIn(page, { Amount: '900' });
  await button(page, 'Save').click();
  await expect(text(page, /Dee has left the group.*at most.*€869.27/)).toBeVisible();
  await fillIn(page, { Amount: '400' });
  await saveAndClose(page);
  await expectAccessible(page);
  await payOff(page, ana, [
    'Cy pays you €1,932.82', // 1,146.53 + 786.29
    'Dee pays you €469.27', // 869.27 − 400.00
    'Ben pays you €836.58', // 838.71 − 2.13
    'Eli pays you €629.03',
  ]);
});

test('a 60/40 couple ask what they spent on groceries in March', async ({ formGroup, openApp }) => {
  const [mia, noah] = await formGroup(['Mia', 'Noah'], { type: 'couple' });
  const shares = [
    { memberId: mia.id, value: 6000 },
    { memberId: noah.id, value: 4000 },
  ];
  for (const [payer, amountMinor, title, category, date] of [
    [mia, 1000, 'Bakery', 'groceries', '2025-02-28'], // Mia's share is 6.00
    [mia, 8415, 'Market', 'groceries', '2025-03-01'], // 50.49
    [noah, 7500, 'Café Zoë', 'dining', '2025-03-14'], // 45.00
    [noah, 6199, 'Supermarket', 'groceries', '2025-03-31'], // 37.19 and the leftover cent
    [noah, 4000, 'Market', 'groceries', '2025-04-01'], // 24.00
  ] as const)
    await payer.pay(amountMinor, [], { title, category, date, splitMode: 'percent', shares });
  await mia.repay(noah, 2000, '2025-03-20');
  const page = await openApp(mia.person, `${mia.path}/expenses`);

  await openFromMenu(page, 'Default split');
  await option(page, 'Percent').click();
  await fillIn(page, { 'Percent for Mia': '60', 'Percent for Noah': '40' });
  await saveAndClose(page);
  await startExpense(page, 'Coffee', '7.01'); // 4.20 and the leftover cent
  await saveAndClose(page);
  await expectBalances(page, 'You owe €45.74'); // 166.90 in shares − 101.16 paid − 20.00 repaid

  const total = page.getByTestId('spending-total');
  await openFromMenu(page, 'Spending');
  await button(page, 'Month: All time').click();
  await option(page, 'March 2025').click();
  await expect(page.getByRole('checkbox', { name: 'March 2025: €221.14' })).toBeChecked();
  await expectAccessible(page);
  await button(page, 'Category: All categories').click();
  await option(page, 'Groceries').click();
  await expect(total).toHaveText(/Groceries · March 2025.*€146.14/);
  await option(page, 'My share').click();
  await expect(total).toContainText('€87.69');

  await button(page, /^Groceries/).click();
  await expect(text(page, '€146.14 spent · your share €87.69')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Back').click();
  await button(page, 'Back').click();
  await button(page, 'Search expenses').click();
  await fillIn(page, { 'Title, note, payer or amount': 'CAFE zoe' });
  await expect(text(page, '€75.00 spent · your share €45.00')).toBeVisible();
  await button(page, 'Back').click();

  await button(page, 'Settle up').click();
  await payOff(page, mia, ['You pay Noah €45.74']);
});

test('eight friends, two of them guests, pay in EUR, JPY and KRW, partly offline', async ({
  formGroup,
  openApp,
  serverUrl,
}) => {
  const [ana] = await formGroup(['Ana', 'Ben', 'Cy', 'Dee', 'Eli', 'Fay'], { type: 'trip' });
  const page = await openApp(ana.person, `${ana.path}/members`);
  for (const guest of ['Gus', 'Hana']) {
    await button(page, 'Add a guest').click();
    await fillIn(page, { 'Guest’s name': guest });
    await button(page, 'Add guest').click();
    await expect(button(page, `Options for ${guest}`)).toBeVisible();
  }
  async function payIn(currency: string) {
    await button(page, /^Currency: /).click();
    await page.getByRole('dialog').getByRole('textbox').fill(currency);
    await button(page, new RegExp(`^${currency}`)).click();
  }

  await page.goto(`${ana.path}/expenses`);
  await startExpense(page, 'Flights', '4000'); // 500.00 each
  await option(page, 'Ben').click();
  await saveAndClose(page);
  await startExpense(page, 'Ryokan', '240,000'); // 1,488.00, so 186.00 each
  await payIn('JPY');
  await fillIn(page, { 'Exchange rate': '0.0062' });
  await saveAndClose(page);
  await expect(text(page, 'Pending')).toHaveCount(0);

  await page.context().setOffline(true);
  await startExpense(page, 'Ramen', '9900'); // 61.38 at the last rate: 7.68 for Ana and Ben, else 7.67
  await option(page, 'Gus').click();
  await option(page, 'JPY').click();
  await saveAndClose(page);
  await startExpense(page, 'Barbecue', '310,000'); // 26.93 for Gus and Hana, else 26.94
  await payIn('KRW');
  await option(page, 'Card was charged').click();
  await fillIn(page, { 'Card was charged': '215.50' });
  await option(page, 'Cy').click();
  await page.getByRole('switch', { name: 'Several people paid' }).click();
  await option(page, 'In EUR').click();
  await fillIn(page, { 'Paid by Cy': '115.50', 'Paid by Hana': '100' });
  await saveAndClose(page);

  await expect(text(page, 'Gus paid ¥9,900 (€61.38)')).toBeVisible();
  await expect(text(page, 'Cy and Hana paid ₩310,000 (€215.50)')).toBeVisible();
  await expect(text(page, 'Pending')).toHaveCount(2);
  await button(page, 'Show all 8 people').click();
  await expectBalances(
    page,
    'You get back €767.38', // 1,488.00 − 720.62
    'Ben gets back €3,279.38', // 4,000.00 − 720.62
    'Cy owes €605.11', // 720.61 − 115.50
    'Dee owes €720.61',
    'Eli owes €720.61',
    'Fay owes €720.61',
    'Gus owes €659.22', // 720.60 − 61.38
    'Hana owes €620.60', // 720.60 − 100.00
  );
  const plan = [
    'Hana pays you €620.60',
    'Cy pays you €146.78',
    'Dee pays Ben €720.61',
    'Eli pays Ben €720.61',
    'Fay pays Ben €720.61',
    'Gus pays Ben €659.22',
    'Cy pays Ben €458.33',
  ];
  await button(page, 'Settle up').click();
  await expectPlan(page, plan);

  await page.context().setOffline(false);
  await payOff(page, ana, plan);

  const gusPage = await openApp(await Person.signIn(serverUrl, 'Gustav'), await inviteLink(ana));
  await option(gusPage, 'I’m Gus').click();
  await button(gusPage, 'Join group').click();
  await expectBalances(gusPage, 'You are settled up');
  await button(page, 'Back').click();
  await openFromMenu(page, 'Activity');
  await expect(text(page, 'Gustav joined as the guest “Gus”')).toBeVisible();
});
