import { Person } from '@/dev/person';

import { button, expect, expectAccessible, field, test, text } from './support/fixtures';

test('acceptance check 11: a fourth group opens Upgrade, and is made after a purchase', async ({
  openApp,
  serverUrl,
}) => {
  const ana = await Person.signIn(serverUrl, 'Ana');
  for (const name of ['Flat', 'Us', 'Lisbon']) await ana.createGroup({ name });
  const page = await openApp(ana, '/groups/new');
  await field(page, 'Group name').fill('Book club');
  await button(page, 'Create group').click();

  await expect(page.getByRole('heading', { name: 'Upgrade' })).toBeVisible();
  await expect(text(page, '3 of 3')).toBeVisible();
  await expect(text(page, '0 MB of 100 MB')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Get Premium for €9.99').click();

  await expect(field(page, 'Group name')).toHaveValue('Book club');
  await button(page, 'Create group').click();
  await expect(page).toHaveURL(/groups\/[\da-f-]{36}/);
  const { items } = await ana.api.get('/groups');
  expect(items.map(({ name }) => name)).toEqual(['Flat', 'Us', 'Lisbon', 'Book club']);
});

test('a new name and photo show on another member’s phone', async ({ formGroup, openApp }) => {
  const [ana, ben] = await formGroup(['Ana', 'Ben']);
  const benPage = await openApp(ben.person, `${ben.path}/members`);
  await expect(text(benPage, 'Ana')).toBeVisible();
  const page = await openApp(ana.person, '/profile');

  await button(page, /Change your name/).click();
  await field(page, 'Your name').fill('Ana Silva');
  await button(page, 'Save').click();
  await expect(text(benPage, 'Ana Silva')).toBeVisible();

  async function choose(file) {
    const [chooser] = await Promise.all([
      page.waitForEvent('filechooser'),
      button(page, 'Add a photo').click(),
    ]);
    await chooser.setFiles(file);
  }
  await choose({ name: 'me.png', mimeType: 'image/png', buffer: Buffer.from('not a picture') });
  await expect(text(page, /JPEG, PNG/)).toBeVisible();
  await choose('assets/icon.png');
  const photo = benPage.locator('img[src^="blob:"]').filter({ visible: true });
  await expect(photo).toHaveJSProperty('naturalWidth', 320);
  await expectAccessible(page);

  await button(page, 'Remove photo').click();
  await expect(photo).toHaveCount(0);
});

test('a deleted account’s expenses and history read “Former member”', async ({
  formGroup,
  openApp,
}) => {
  const [zed, ben] = await formGroup(['Zebedee', 'Ben']);
  const expense = await zed.pay(3000, [zed, ben]);
  const benPage = await openApp(ben.person, `${ben.path}/expenses`);
  await expect(text(benPage, /Zebedee/).first()).toBeVisible();

  const page = await openApp(zed.person, '/profile');
  await button(page, 'Delete account').click();
  await expect(button(page, /Flat.*you get back.*15\.00/)).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Delete my account').click();
  await button(page, 'Delete for good').click();
  await expect(field(page, 'E-mail')).toBeVisible();

  async function expectNameless() {
    await expect(text(benPage, /Former member/).first()).toBeVisible();
    await expect(benPage.getByText('Zebedee')).toHaveCount(0);
  }
  await expectNameless();
  for (const screen of [expense.id, 'activity']) {
    await benPage.goto(`${ben.path}/expenses/${screen}`);
    await expectNameless();
  }
});
