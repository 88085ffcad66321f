import { button, expect, expectAccessible, field, test, text } from './support/fixtures';

const item = (page, name) => page.getByRole('checkbox', { name });

async function stock(seat, names) {
  const items = [];
  for (const [position, name] of names.entries())
    items.push(await seat.put('shopping', { name, position }));
  return items;
}

const namesInOrder = async (seat) =>
  (await seat.list('shopping')).sort((a, b) => a.position - b.position).map(({ name }) => name);

test('acceptance check 5: a tick shows on a second device, with the checker’s name', async ({
  formGroup,
  openApp,
}) => {
  const [ana, ben] = await formGroup(['Ana', 'Ben']);
  await stock(ana, ['Milk', 'Bread']);
  const anaPage = await openApp(ana.person, `${ana.path}/shopping`);
  const benPage = await openApp(ben.person, `${ben.path}/shopping`);
  await expect(item(benPage, 'Milk')).not.toBeChecked();

  await item(anaPage, 'Milk').click();
  await expect(item(benPage, 'Milk')).toBeChecked({ timeout: 5000 });
  await expect(text(benPage, 'Checked by Ana')).toBeVisible();
  await expectAccessible(benPage);

  await expect(item(anaPage, 'Milk')).toBeHidden();
  await button(anaPage, 'Checked (1)').click();
  await expect(text(anaPage, 'Checked by you')).toBeVisible();

  await test.step('Clear checked spares a tick that the user has not seen', async () => {
    await anaPage.context().setOffline(true);
    await item(benPage, 'Bread').click();
    await expect(button(benPage, 'Checked (2)')).toBeVisible();
    await button(anaPage, 'Clear checked').click();
    await anaPage.context().setOffline(false);
    await expect(text(anaPage, 'Checked by Ben')).toBeVisible();
    await expect.poll(() => namesInOrder(ana)).toEqual(['Bread']);
  });

  await test.step('checked items become an expense', async () => {
    await expect(button(benPage, 'Checked (1)')).toBeVisible();
    await button(benPage, 'Add as an expense').click();
    await field(benPage, 'Amount').fill('4,20');
    await button(benPage, 'Save').click();
    await expect
      .poll(() => ana.list('expenses'))
      .toMatchObject([
        { title: 'Groceries', category: 'groceries', note: 'Bread', amountMinor: 420 },
      ]);
  });
});

test('acceptance check 6: an item added in airplane mode is pending, then syncs', async ({
  formGroup,
  openApp,
}) => {
  const [ana] = await formGroup(['Ana']);
  const page = await openApp(ana.person, `${ana.path}/shopping?add=1`);
  await expect(text(page, 'Nothing to buy')).toBeVisible();
  await expect(field(page, 'Item')).toBeFocused();

  await page.context().setOffline(true);
  await field(page, 'Item').fill('Flour');
  await field(page, 'Quantity').fill('1,500 kg');
  await page.keyboard.press('Enter');
  await expect(text(page, /could mean 1.5 or 1500/)).toBeVisible();
  await field(page, 'Quantity').fill('1,5 kg');
  await page.keyboard.press('Enter');
  await expect(text(page, 'Pending')).toBeVisible();
  await expect(text(page, /^Offline/)).toBeVisible();
  await expect(field(page, 'Item')).toBeFocused();
  expect(await ana.list('shopping')).toEqual([]);

  await page.context().setOffline(false);
  await expect(text(page, 'Pending')).toBeHidden();
  await expect(text(page, /^Offline/)).toBeHidden();
  expect(await ana.list('shopping')).toMatchObject([{ name: 'Flour', quantity: 1.5, unit: 'kg' }]);

  await test.step('a quantity change keeps a tick made meanwhile', async () => {
    await button(page, 'Edit Flour, quantity 1.5 kg').click();
    await button(page, 'One more').click();
    await expectAccessible(page);
    await ana.patch('shopping', (await ana.list('shopping'))[0].id, { checked: true });
    await button(page, 'Save').click();
    await expect.poll(() => ana.list('shopping')).toMatchObject([{ quantity: 2.5, checked: true }]);
  });
});

test('items move by dragging or by tapping the handle', async ({ formGroup, openApp }) => {
  const [ana] = await formGroup(['Ana']);
  await stock(ana, ['Milk', 'Bread', 'Eggs']);
  const page = await openApp(ana.person, ana.path);
  const dragLibrary = new Promise((hold) => page.route(/DraggableRows/, hold));
  await page.getByRole('tab', { name: 'Shopping' }).click();

  async function dragMilkDown() {
    await button(page, 'Reorder Milk').hover();
    await page.mouse.down();
    await page.mouse.move(340, 600, { steps: 30 });
    await page.mouse.up();
  }

  await test.step('by tap, before the drag library has come', async () => {
    await button(page, 'Reorder Eggs').click();
    await expect(page.getByRole('dialog')).toContainText('Number 3 of 3');
    await expectAccessible(page);
    await button(page, 'Move up').click();
    await expect.poll(() => namesInOrder(ana)).toEqual(['Milk', 'Eggs', 'Bread']);
  });

  // Until the library has measured the rows, a drag does nothing.
  await (await dragLibrary).continue();
  await expect(async () => {
    await dragMilkDown();
    await expect
      .poll(() => namesInOrder(ana), { timeout: 1000 })
      .toEqual(['Eggs', 'Bread', 'Milk']);
  }).toPass({ timeout: 30_000 });

  // A drag with nowhere to go is no tap, or Milk's sheet would cover the next handle.
  await dragMilkDown();
  await expectAccessible(page);
  await button(page, 'Reorder Bread').click();
  await button(page, 'Move to top').click();
  await expect.poll(() => namesInOrder(ana)).toEqual(['Bread', 'Eggs', 'Milk']);
});
