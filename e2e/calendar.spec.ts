import { button, expect, expectAccessible, field, test, text } from './support/fixtures';

const YEAR = new Date().getFullYear() + 2;

async function pickMarchDay(page, fieldName: RegExp, day: number) {
  await button(page, fieldName).click();
  await page.getByRole('radio', { name: `Mar ${day}, ${YEAR}` }).click();
}

test('an all-day event shows on each of its days, on both sides of the date line', async ({
  formGroup,
  openApp,
}) => {
  const [ana, ben] = await formGroup(['Ana', 'Ben']);
  const anaPage = await openApp(ana.person, `${ana.path}/calendar/edit?day=${YEAR}-03-10`, {
    timezoneId: 'Pacific/Kiritimati',
  });
  const benPage = await openApp(ben.person, `${ben.path}/calendar`, {
    timezoneId: 'Pacific/Pago_Pago',
  });
  await benPage.clock.setSystemTime(`${YEAR}-03-02T12:00:00Z`);

  await field(anaPage, 'Title').fill('Ski trip');
  await button(anaPage, 'Start time: 9:00 AM').click();
  for (const name of ['PM', '12', ':35'])
    await anaPage.getByRole('dialog').getByRole('radio', { name, exact: true }).click();
  await button(anaPage, 'A minute later').click();
  await expectAccessible(anaPage);
  await button(anaPage, 'Done').click();
  await expect(button(anaPage, 'End time: 1:36 PM')).toBeVisible();
  await button(anaPage, /^Start date/).click();
  await button(anaPage, `Show ${YEAR + 1}`).click();
  await button(anaPage, 'Previous month').click();
  await expect(anaPage.getByRole('dialog')).toContainText(`February ${YEAR + 1}`);
  await expectAccessible(anaPage);
  await anaPage.keyboard.press('Escape');

  await anaPage.getByRole('switch', { name: 'All day' }).click();
  await pickMarchDay(anaPage, /^End date/, 9);
  await button(anaPage, 'Save').click();
  await expect(text(anaPage, 'The end can’t be before the start.')).toBeVisible();
  await pickMarchDay(anaPage, /^End date/, 12);
  await button(anaPage, 'Place: No place').click();
  await field(anaPage, 'Place, town or coordinates').fill('innsbruck');
  await button(anaPage, /^Innsbruck/).click();
  await expect(button(anaPage, 'Place: Innsbruck')).toBeVisible();
  await expectAccessible(anaPage);
  await button(anaPage, 'Save').click();

  await expect(benPage.getByRole('radio', { name: /1 event$/ })).toHaveText(['10', '11', '12']);
  await expectAccessible(benPage);
  for (const page of [anaPage, benPage]) {
    await page.getByRole('radio', { name: 'Agenda' }).click();
    for (const day of [10, 11, 12])
      await expect(page.getByRole('heading', { name: `Mar ${day}` })).toBeVisible();
    await expect(text(page, 'Ski trip')).toHaveCount(3);
  }
  await expectAccessible(benPage);

  await button(anaPage, /Day 2 of 3/).click();
  await expect(button(anaPage, 'Open in Maps')).toBeVisible();
  await expectAccessible(anaPage);

  await button(anaPage, 'Plan the itinerary').click();
  await button(anaPage, 'Add the first stop').click();
  await expect(anaPage.getByRole('dialog')).toBeVisible();
  await expectAccessible(anaPage);
  await button(anaPage, /^Innsbruck/).click();
  await expect(button(anaPage, 'Remove stop Innsbruck')).toBeVisible();
  await button(anaPage, 'Clear Event').click();
  await expect(button(anaPage, 'Event: Whole trip')).toBeVisible();
  await expect(text(anaPage, 'No stops yet')).toBeVisible();
  await button(anaPage, 'Back').click();
  await expect(button(anaPage, 'Open the itinerary')).toBeVisible();

  await button(anaPage, 'Delete').click();
  await anaPage.getByRole('dialog').getByRole('button', { name: 'Delete' }).click();
  await expect(text(benPage, 'Nothing coming up')).toBeVisible();
  expect(await ben.list('places')).toMatchObject([{ name: 'Innsbruck', address: 'Austria' }]);
});
