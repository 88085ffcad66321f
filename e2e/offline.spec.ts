import { button, expect, expectAccessible, field, test, text } from './support/fixtures';

/** The keys of what the browser keeps between visits. */
async function storedKeys(page) {
  const { origins } = await page.context().storageState({ indexedDB: true });
  const database = origins[0].indexedDB.find(({ name }) => name === 'tallyfolk');
  return database?.stores[0].records.map(({ key }) => key).join('\n') ?? '';
}

async function writeNote(page, title) {
  await button(page, 'Add note').click();
  await field(page, 'Title').fill(title);
  await button(page, 'Save').click();
}

test('a cold start with no server shows a group never opened, and keeps what is saved there', async ({
  formGroup,
  openApp,
}) => {
  const [ana, ben] = await formGroup(['Ana', 'Ben'], { name: 'Lisbon' });
  await ana.pay(3000, [ana, ben], { title: 'Tram tickets' });
  const flat = await ana.person.createGroup({ name: 'Flat' });
  const page = await openApp(ana.person, `${flat.path}/notes`);
  for (const part of ['members', 'expenses/cursor', 'repayments/cursor'])
    await expect.poll(() => storedKeys(page)).toMatch(new RegExp(`${ana.group.id}/.*/${part}`));

  await page.context().route('**/api/**', (route) => route.abort());
  await page.goto('/');
  await text(page, 'Lisbon').click();
  await page.getByRole('tab', { name: 'Expenses' }).click();
  await expect(text(page, 'Tram tickets')).toBeVisible();
  await button(page, 'Add expense').click();
  await field(page, 'Title').fill('Pastries');
  await field(page, 'Amount').fill('10');
  await button(page, 'Save').evaluate((save) => [1, 2, 3].forEach(() => save.click()));
  await expect(button(page, 'You get back €20.00')).toBeVisible();

  await page.reload();
  await expect(button(page, 'You get back €20.00')).toBeVisible();
  await expect(text(page, 'Pending')).toBeVisible();
  await expect(text(page, /^Offline/)).toBeVisible();

  await page.context().unrouteAll();
  await page.reload();
  await expect(text(page, 'Pastries')).toBeVisible();
  await expect(text(page, 'Pending')).toBeHidden();
  expect(await ben.list('expenses')).toMatchObject([
    { title: 'Tram tickets' },
    { title: 'Pastries' },
  ]);
});

test('two tabs lose no write, and an editor stays open if its write cannot be stored', async ({
  formGroup,
  openApp,
}) => {
  const [ana] = await formGroup(['Ana']);
  const first = await openApp(ana.person, `${ana.path}/notes`);
  const second = await first.context().newPage();
  await second.goto(`${ana.path}/notes`);
  for (const tab of [first, second]) await expect(text(tab, 'No notes yet')).toBeVisible();

  await first.context().setOffline(true);
  await writeNote(first, 'From the first tab');
  await expect(text(first, 'Pending')).toBeVisible();
  await first.close();

  const makeRoom = await second.evaluateHandle(() => {
    const { put } = IDBObjectStore.prototype;
    IDBObjectStore.prototype.put = () => {
      throw new DOMException('The disk is full.', 'QuotaExceededError');
    };
    return () => void (IDBObjectStore.prototype.put = put);
  });
  await writeNote(second, 'From the second tab');
  await expect(text(second, /^This device has no room/)).toBeVisible();
  await expect(field(second, 'Title')).toHaveValue('From the second tab');
  await makeRoom.evaluate((run) => run());
  await button(second, 'Save').click();

  await second.context().setOffline(false);
  await expect(text(second, /^From the \w+ tab$/)).toHaveCount(2);
  await expect.poll(() => ana.list('notes')).toHaveLength(2);
});

test('a refused write reverts with a toast, and waits under Not saved', async ({
  formGroup,
  openApp,
}) => {
  const [ana, ben] = await formGroup(['Ana', 'Ben']);
  const { id } = await ana.put('notes', { title: 'Wi-Fi', body: 'Ask the landlord' });
  const page = await openApp(ben.person, `${ben.path}/notes`, {
    permissions: ['clipboard-read', 'clipboard-write'],
  });
  await text(page, 'Wi-Fi').click();
  await page.context().setOffline(true);
  await field(page, 'Note').fill('It is on the fridge');
  await button(page, 'Save').click();
  await expect(text(page, 'Pending')).toBeVisible();
  await ana.patch('notes', id, { body: 'It is under the router' });
  await page.context().setOffline(false);

  await expect(text(page, 'Not saved. Someone changed it after you did.')).toBeVisible();
  await expect(text(page, 'It is under the router')).toBeVisible();
  await button(page, 'Review').last().click();
  await expect(text(page, 'Note · Flat')).toBeVisible();
  await button(page, 'Reopen: Wi-Fi').click();
  await expect(field(page, 'Note')).toHaveValue('It is on the fridge');
  await button(page, 'Save').click();
  await expect(text(page, 'Nothing to review')).toBeVisible();
  await expect.poll(() => ana.list('notes')).toMatchObject([{ id, body: 'It is on the fridge' }]);

  await test.step('text whose group is gone can still be read and copied', async () => {
    await button(page, 'Done').click();
    await expect(text(page, 'Pending')).toBeHidden();
    await page.context().setOffline(true);
    await writeNote(page, 'My forwarding address');
    await expect(text(page, 'Pending')).toBeVisible();
    await ana.removeMember(ben);
    await page.context().setOffline(false);
    await page.goto('/not-saved');

    await expect(text(page, 'Note · A group you’re no longer in')).toBeVisible();
    await button(page, 'Read: My forwarding address').click();
    await button(page, 'Copy text').click();
    expect(await page.evaluate(() => navigator.clipboard.readText())).toBe('My forwarding address');
    await page.reload();
    await expect(text(page, 'My forwarding address')).toBeVisible();
    await expectAccessible(page);
    await button(page, 'Drop: My forwarding address').click();
    await button(page, 'Drop').click();
    await expect(text(page, 'Nothing to review')).toBeVisible();
  });
});
