import { button, expect, expectAccessible, field, test, text } from './support/fixtures';

test('a note shows on a second member’s phone', async ({ formGroup, openApp }) => {
  const [ana, ben] = await formGroup(['Ana', 'Ben']);
  const anaPage = await openApp(ana.person, `${ana.path}/notes`);
  const benPage = await openApp(ben.person, `${ben.path}/notes`);
  await expect(text(benPage, 'No notes yet')).toBeVisible();

  await button(anaPage, 'Add note').click();
  await field(anaPage, 'Title').fill('Wi-Fi');
  await field(anaPage, 'Note').fill('The password is on the fridge');
  await expectAccessible(anaPage);
  await button(anaPage, 'Save').click();

  await expect(text(benPage, 'The password is on the fridge')).toBeVisible();
  await expectAccessible(benPage);
});

test('closing an editor asks before typed text is dropped', async ({ formGroup, openApp }) => {
  const [ana] = await formGroup(['Ana']);
  const page = await openApp(ana.person, `${ana.path}/notes/edit`);
  await field(page, 'Title').fill('Half a thought');
  await button(page, 'Close').click();
  await button(page, 'Keep editing').click();
  await expect(field(page, 'Title')).toHaveValue('Half a thought');

  await button(page, 'Close').click();
  await button(page, 'Discard').click();
  await expect(text(page, 'No notes yet')).toBeVisible();
});

test('saving a note that was only read keeps what someone else wrote meanwhile', async ({
  formGroup,
  openApp,
}) => {
  const [ana, ben] = await formGroup(['Ana', 'Ben']);
  const { id } = await ana.put('notes', { title: 'Wi-Fi', body: 'Old password' });
  const page = await openApp(ana.person, `${ana.path}/notes/edit?id=${id}`);
  await expect(field(page, 'Note')).toHaveValue('Old password');
  await ben.patch('notes', id, { body: 'New password' });
  await button(page, 'Save').click();
  await expect(text(page, 'New password')).toBeVisible();
});
