import { randomUUID } from 'node:crypto';

import { Person } from '@/dev/person';
import { latestSignInMail } from '@/test/support/mail';
import { codeOf, groupsOf, membersOf } from '@/test/support/membership';

import { button, expect, expectAccessible, field, test, text } from './support/fixtures';

const cardOf = (page, member) => page.getByTestId(`member-${member.id}`);

const storedKeysOf = (page, { group }) =>
  page.evaluate(async (groupId) => {
    const resultOf = (request) =>
      new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
    const database = await resultOf(indexedDB.open('tallyfolk'));
    const keys = await resultOf(database.transaction('values').objectStore('values').getAllKeys());
    return keys.filter((key) => key.includes(groupId));
  }, group.id);

test('a friend joins with the live code, after a replaced one is turned down', async ({
  serverUrl,
  formGroup,
  openApp,
}) => {
  const [ana] = await formGroup(['Ana']);
  const anaPage = await openApp(ana.person, ana.path, {
    permissions: ['clipboard-read', 'clipboard-write'],
  });
  await button(anaPage, 'Invite').click();
  const oldCode = await codeOf(ana);
  await expect(anaPage.getByTestId('invite-code')).toHaveText(oldCode);
  await expect(anaPage.getByRole('img', { name: 'QR code' }).locator('svg')).toBeVisible();
  await expectAccessible(anaPage);
  await button(anaPage, 'Make a new code').click();
  await button(anaPage, 'Replace the code').click();
  await expect(anaPage.getByTestId('invite-code')).not.toHaveText(oldCode);
  await button(anaPage, 'Copy link').click();
  await expect(text(anaPage, 'Copied')).toBeVisible();
  const link = await anaPage.evaluate(() => navigator.clipboard.readText());
  expect(link).toBe(`${serverUrl}/join/${await codeOf(ana)}`);

  const page = await openApp(await Person.signIn(serverUrl, 'Ben'));
  await button(page, 'Join with a code').click();
  await field(page, 'Invite code').fill('abc');
  await button(page, 'Join group').click();
  await expect(text(page, 'A code has 6 letters and digits.')).toBeVisible();
  await field(page, 'Invite code').fill(oldCode);
  await expect(text(page, /^No group has this code/)).toBeVisible();
  await field(page, 'Invite code').fill(link);
  await expect(text(page, 'Ana invited you')).toBeVisible();
  await button(page, 'Join group').click();
  await expect(page).toHaveURL(ana.path);
  await expect(text(page, 'Home · 2 people')).toBeVisible();
});

test('an invite link survives signing in from a new tab, a guest is claimed, and the owner undoes it', async ({
  serverUrl,
  formGroup,
  openApp,
}) => {
  const [ana] = await formGroup(['Ana']);
  const anaPage = await openApp(ana.person, `${ana.path}/members`);
  await button(anaPage, 'Add a guest').click();
  await field(anaPage, 'Guest’s name').fill('ana');
  await button(anaPage, 'Add guest').click();
  await expect(text(anaPage, /^Someone here has this name/)).toBeVisible();
  await expectAccessible(anaPage);
  const loseReply = (route) => route.fetch().then(() => route.abort());
  await anaPage.route(`**/api${ana.path}/members`, loseReply, { times: 1 });
  await field(anaPage, 'Guest’s name').fill('Sam');
  await button(anaPage, 'Add guest').click();
  await expect(text(anaPage, /^Can’t reach Tallyfolk/)).toBeVisible();
  await button(anaPage, 'Add guest').click();
  await expect(field(anaPage, 'Guest’s name')).toBeHidden();
  const [, sam, ...others] = await membersOf(ana);
  expect(others).toEqual([]);
  await ana.pay(3000, [sam]);

  const email = `${randomUUID()}@example.test`;
  const firstTab = await openApp(null, `/join/${await codeOf(ana)}`);
  await field(firstTab, 'E-mail').fill(email);
  await button(firstTab, 'Send code').click();
  await expect(text(firstTab, 'Check your mail')).toBeVisible();
  const page = await firstTab.context().newPage();
  await page.goto((await latestSignInMail(serverUrl, email)).path);
  await button(page, 'Sign in').click();
  await field(page, 'Your name').fill('Samira');
  await button(page, 'Continue').click();

  await button(page, 'Join group').click();
  await expect(text(page, 'First say whether you’re one of the guests.')).toBeVisible();
  await page.getByRole('radio', { name: 'I’m Sam' }).click();
  await expectAccessible(page);
  await button(page, 'Join group').click();
  await expect(text(page, 'You pay Ana')).toBeVisible();

  await expect(cardOf(anaPage, sam)).toContainText('Joined as the guest Sam');
  await button(anaPage, 'Options for Samira').click();
  await button(anaPage, 'Undo takeover').click();
  await button(anaPage, 'Make a guest again').click();
  await expect(cardOf(anaPage, sam)).toContainText(/Sam\s*Guest\s*owes €30.00/);
  await button(page, 'All groups').click();
  await expect(text(page, 'No groups yet')).toBeVisible();
});

test('changes to members and settings show live, and a removed person loses the group and its copy', async ({
  formGroup,
  openApp,
}) => {
  const [ana, ben] = await formGroup(['Ana', 'Ben'], { tools: ['expenses', 'notes'] });
  await ana.pay(2000, [ana, ben]);
  const anaPage = await openApp(ana.person, `${ana.path}/edit`);
  const benPage = await openApp(ben.person, `${ben.path}/notes`);
  await expect(text(benPage, 'No notes yet')).toBeVisible();

  await expect(button(anaPage, /^Currency/)).toBeDisabled();
  await anaPage.getByRole('switch', { name: 'Notes' }).uncheck();
  await expect(benPage).toHaveURL(ben.path);
  await field(anaPage, 'Group name').fill('Loft');
  await expectAccessible(anaPage);
  await button(anaPage, 'Save').click();
  await expect(benPage.getByRole('heading', { name: 'Loft' })).toBeVisible();

  for (const page of [anaPage, benPage]) await button(page, 'Members').click();
  await cardOf(anaPage, ben).getByRole('switch').check();
  await expect(cardOf(benPage, ben)).toContainText('Excluded from new requests by default');
  await expect(benPage.getByRole('switch')).toHaveCount(0);
  expect(await storedKeysOf(benPage, ben)).not.toEqual([]);

  await button(anaPage, 'Options for Ben').click();
  await expectAccessible(anaPage);
  await button(anaPage, 'Remove').click();
  await expect(text(anaPage, /^Ben still owes €10.00/)).toBeVisible();
  await button(anaPage, 'Remove from group').click();
  await expect(text(benPage, 'This group isn’t here')).toBeVisible();
  await expect.poll(() => storedKeysOf(benPage, ben)).toEqual([]);
  await expect(text(anaPage, 'No longer in the group')).toBeVisible();
  await expect(cardOf(anaPage, ben)).toContainText('owes €10.00');
});

test('the owner hands over and leaves, and the new owner deletes the group by typing its name', async ({
  formGroup,
  openApp,
}) => {
  const [ana, ben] = await formGroup(['Ana', 'Ben'], { name: 'Ana’s Café' });
  await ana.pay(2000, [ana, ben]);
  const benPage = await openApp(ben.person, `${ben.path}/edit`);
  await expect(text(benPage, 'Ask Ana')).toBeVisible();

  const anaPage = await openApp(ana.person, `${ana.path}/members`);
  await button(anaPage, 'Leave group').click();
  await button(anaPage, 'Make owner: Ben').click();
  await expect(anaPage.getByRole('dialog')).toContainText('you get back €10.00');
  await expectAccessible(anaPage);
  await button(anaPage, 'Leave').click();
  await expect(text(anaPage, 'No groups yet')).toBeVisible();

  await button(benPage, 'Delete group').click();
  await expect(text(benPage, 'you owe €10.00')).toBeVisible();
  await expect(button(benPage, /^Export first/)).toBeVisible();
  await field(benPage, 'Group name').fill('Ana');
  await button(benPage, 'Delete for everyone').click();
  await expect(text(benPage, 'This isn’t the group’s name.')).toBeVisible();
  await expectAccessible(benPage);
  await field(benPage, 'Group name').fill("ana's cafe ");
  await button(benPage, 'Delete for everyone').click();
  await expect(text(benPage, 'No groups yet')).toBeVisible();
  expect(await groupsOf(ben)).toEqual([]);
});

test('a member who opens Invite is told to ask the owner', async ({ formGroup, openApp }) => {
  const [, ben] = await formGroup(['Ana', 'Ben']);
  const page = await openApp(ben.person, `${ben.path}/invite`);
  await expect(text(page, 'Ask Ana')).toBeVisible();
  await expectAccessible(page);
});
