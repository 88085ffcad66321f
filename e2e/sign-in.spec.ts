import { randomUUID } from 'node:crypto';

import { Person } from '@/dev/person';
import { startVendors } from '@/test/stand-ins/vendors';
import { latestSignInMail } from '@/test/support/mail';
import { startTestServer } from '@/test/support/server';

import { button, expect, expectAccessible, field, test, text } from './support/fixtures';

async function requestCode(page, email) {
  await field(page, 'E-mail').fill(email);
  await button(page, 'Send code').click();
  await expect(field(page, 'Six-digit code')).toBeFocused();
  return (await latestSignInMail(new URL(page.url()).origin, email)).code;
}

test('a new user signs in with a mailed code, gives their name, and gets to the link they opened', async ({
  openApp,
}) => {
  const page = await openApp(null);
  await field(page, 'E-mail').fill('ana@example');
  await button(page, 'Send code').click();
  await expect(text(page, 'Enter an address like you@example.com.')).toBeVisible();
  await expectAccessible(page);

  const code = await requestCode(page, `${randomUUID()}@example.test`);
  await field(page, 'Six-digit code').fill(code === '000000' ? '111111' : '000000');
  await expect(text(page, /That code is wrong/)).toBeVisible();
  await expectAccessible(page);
  await field(page, 'Six-digit code').fill(code);

  await expect(field(page, 'Your name')).toBeVisible();
  await page.goto('/groups/new?type=trip');
  await field(page, 'Your name').fill('Ana');
  await expectAccessible(page);
  await button(page, 'Continue').click();
  await expect(page.getByRole('radio', { name: 'Trip' })).toBeChecked();
  await button(page, 'Close').click();
  await expect(button(page, 'Create your first group')).toBeVisible();
});

test('a mailed link spends nothing until it is confirmed', async ({
  formGroup,
  openApp,
  serverUrl,
}) => {
  const [ana] = await formGroup(['Ana'], { name: 'Elm Street' });
  const [ben] = await formGroup(['Ben'], { name: 'Lisbon' });
  const { email } = ana.person.user;
  await ana.api.post('/auth/request-link', { email });
  const { path } = await latestSignInMail(serverUrl, email);

  const onlooker = await openApp(null, path);
  await expect(text(onlooker, `You’re about to sign in as ${email}.`)).toBeVisible();
  await expectAccessible(onlooker);

  const page = await openApp(ben.person, path);
  await expect(text(page, 'This signs out the account that’s open here.')).toBeVisible();
  await button(page, 'Sign in').click();
  await expect(text(page, 'Elm Street')).toBeVisible();
  await expect(text(page, 'Lisbon')).toHaveCount(0);
  await expect(page).toHaveURL('/');

  await button(onlooker, 'Sign in').click();
  await expect(text(onlooker, 'The link didn’t work')).toBeVisible();
  await button(onlooker, 'Back to sign-in').click();
  await expect(field(onlooker, 'E-mail')).toBeVisible();
});

test('a 401 leads back to Sign-in, and the next account starts on its own Groups', async ({
  formGroup,
  openApp,
}) => {
  const [ana] = await formGroup(['Ana'], { name: 'Elm Street' });
  const page = await openApp(ana.person, `${ana.path}/expenses`);
  await expect(text(page, 'Elm Street')).toBeVisible();

  await ana.api.post('/auth/sign-out');
  await expect(field(page, 'E-mail')).toBeVisible();
  expect(await page.evaluate(() => localStorage.getItem('tallyfolk.sign-in'))).toBeNull();

  await button(page, /^Noor/).click();
  await expect(button(page, 'Create your first group')).toBeVisible();
  await expect(page).toHaveURL('/');
});

test('signing out warns of a pending change, which is sent after the next sign-in', async ({
  formGroup,
  openApp,
  serverUrl,
}) => {
  const [ana] = await formGroup(['Ana']);
  const { email } = ana.person.user;
  const onPhone = await Person.signIn(serverUrl, 'Ana', email);
  const page = await openApp(onPhone, `${ana.path}/notes/edit`);
  await page.route('**/api/groups/*/notes/*', (route) => route.abort());
  await field(page, 'Title').fill('Wi-Fi');
  await button(page, 'Save').click();
  await expect(text(page, 'Pending')).toBeVisible();

  await page.goto('/profile');
  await button(page, 'Sign out').click();
  await expect(text(page, '1 change hasn’t synced')).toBeVisible();
  await button(page, 'Sign out anyway').click();
  const code = await requestCode(page, email);
  await expect.poll(() => onPhone.api.get('/me').catch(({ status }) => status)).toBe(401);
  expect(await ana.list('notes')).toEqual([]);

  await page.unrouteAll();
  await field(page, 'Six-digit code').fill(code);
  await expect.poll(() => ana.list('notes')).toMatchObject([{ title: 'Wi-Fi' }]);
});

test('Google’s window signs in, on a server that is set up for it', async ({ openApp }) => {
  const vendors = await startVendors();
  const server = await startTestServer({ ...vendors.serverOptions, webDirectory: 'dev/dist' });
  try {
    vendors.state.googleUser = { email: 'ana@gmail.com', name: 'Ana Silva' };
    const page = await openApp(null, '/', { baseURL: server.url });
    await expect(button(page, 'Continue with Google')).toBeVisible();
    await expect(page.getByLabel('Continue with Apple')).toHaveCount(0);
    await button(page, 'Continue with Google').click();

    await button(page, 'Profile').click();
    await expect(text(page, 'Ana Silva')).toBeVisible();
    await expect(text(page, 'ana@gmail.com')).toBeVisible();
    await page.close();
  } finally {
    await Promise.all([server.stop(), vendors.stop()]);
  }
});
