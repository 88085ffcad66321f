import { button, expect, expectAccessible, field, test, text } from './support/fixtures';

test('an editor outlasts the browser’s Back and its tool being turned off', async ({
  formGroup,
  openApp,
}) => {
  const [ana, ben] = await formGroup(['Ana', 'Ben'], { tools: ['expenses', 'notes'] });
  const page = await openApp(ben.person, `${ben.path}/notes`);
  const browser = await page.context().newCDPSession(page);
  // `page.goBack` would wait for a navigation that the editor calls off.
  async function pressBack() {
    const { entries, currentIndex } = await browser.send('Page.getNavigationHistory');
    await browser.send('Page.navigateToHistoryEntry', { entryId: entries[currentIndex - 1].id });
  }

  await button(page, 'Add note').click();
  await field(page, 'Title').pressSequentially('Keys');
  await pressBack();
  await button(page, 'Keep editing').click();
  await expect(field(page, 'Title')).toHaveValue('Keys');
  await pressBack();
  await button(page, 'Discard').click();
  await expect(text(page, 'No notes yet')).toBeVisible();
  await expect(page).toHaveURL(`${ben.path}/notes`);

  await button(page, 'Add note').click();
  await field(page, 'Title').fill('Wi-Fi');
  await ana.api.patch(ana.path, { tools: ['expenses'] });
  await expect(text(page, /^Notes was just turned off/)).toBeVisible();
  await button(page, 'Save').click();
  await expect(page).toHaveURL(ben.path);
  await expect.poll(() => ana.list('notes')).toMatchObject([{ title: 'Wi-Fi' }]);

  await page.goto(`${ben.path}/expenses/edit`);
  await page.getByRole('textbox').first().fill('12');
  await ana.removeMember(ben);
  await expect(text(page, 'This group isn’t here')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'All groups').click();
  await expect(text(page, 'No groups yet')).toBeVisible();
});

test('a double tap opens one screen, and a link to a group joined on another device waits for the server', async ({
  formGroup,
  openApp,
}) => {
  const [ana] = await formGroup(['Ana']);
  const page = await openApp(ana.person);
  await expect(text(page, 'Home · 1 person')).toBeVisible();
  await button(page, 'New group').evaluate((add: HTMLElement) => [add.click(), add.click()]);
  await button(page, 'Close').click();
  await expect(text(page, 'Home · 1 person')).toBeVisible();

  await page.route('**/api/**', (route) => route.abort());
  const trip = await ana.person.createGroup({ name: 'Lisbon' });
  await page.goto(`${trip.path}/notes`);
  await expect(text(page, 'Not on this device yet')).toBeVisible();
  await expect(page).toHaveURL(`${trip.path}/notes`);

  await page.unroute('**/api/**');
  await expect(text(page, 'No notes yet')).toBeVisible();
});

test('a wrong address and a crash each lead back into the app', async ({ page, serverUrl }) => {
  await page.goto(`${serverUrl}/nowhere`);
  await expect(text(page, 'This isn’t here any more')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Back').click();
  await expect(field(page, 'E-mail')).toBeVisible();

  await page.evaluate(() => localStorage.setItem('tallyfolk.sign-in', 'unreadable'));
  await page.reload();
  await expect(button(page, /^Restart/)).toBeVisible();
  await expectAccessible(page);
  await page.evaluate(() => localStorage.clear());
  await button(page, /^Restart/).click();
  await expect(field(page, 'E-mail')).toBeVisible();
});
