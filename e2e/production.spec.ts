import { spawnSync } from 'node:child_process';
import { once } from 'node:events';

import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

import { scratchDatabase } from '@/dev/server/database';
import { spawnServer } from '@/dev/server/spawn-server';

import { test as base, button, expect, field, text } from './support/fixtures';

const SERVER = 'dist/server.mjs';

const test = base.extend({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
  async production({}, provide, testInfo) {
    const mails = [];
    const smtp = new SMTPServer({
      disabledCommands: ['AUTH', 'STARTTLS'],
      disableReverseLookup: true,
      onData: (stream, _session, done) =>
        simpleParser(stream).then((mail) => done(void mails.push(mail))),
    });
    await once(smtp.listen(0, '127.0.0.1'), 'listening');
    const database = await scratchDatabase();
    const settings = {
      DATABASE_URL: database.url,
      PORT: '0',
      PUBLIC_URL: 'http://127.0.0.1',
      SMTP_URL: `smtp://127.0.0.1:${smtp.server.address().port}`,
      MAIL_FROM: 'Tallyfolk <hello@tallyfolk.test>',
      UPLOAD_DIR: testInfo.outputPath('uploads'),
    };
    // Two at once on an empty database, so both race to migrate it.
    const servers = await Promise.all([
      spawnServer(SERVER, settings),
      spawnServer(SERVER, settings),
    ]);
    await provide({ url: servers[0].url, mails, stop: servers[0].stop });
    expect(await Promise.all(servers.map((server) => server.stop()))).toEqual([0, 0]);
    smtp.close();
    await database.drop();
  },
});

test('the production build signs in by mail, splits an expense, and reopens with no server', async ({
  production,
  openApp,
}) => {
  const page = await openApp(null, '/', { baseURL: production.url });
  const consoleErrors = [];
  page.on('console', (message) => message.type() === 'error' && consoleErrors.push(message.text()));

  await field(page, 'E-mail').fill('ana@example.test');
  await expect(page.getByText(/Maya/)).toHaveCount(0);
  await button(page, 'Send code').click();
  await expect.poll(() => production.mails.length).toBe(1);
  await field(page, 'Six-digit code').fill(production.mails[0].text.match(/\b\d{6}\b/)[0]);
  await field(page, 'Your name').fill('Ana');
  await button(page, 'Continue').click();

  await button(page, 'Create your first group').click();
  await field(page, 'Group name').fill('Flat');
  await button(page, 'Create group').click();
  await expect(button(page, 'Quick add')).toBeVisible();

  const { token } = await page.evaluate(() =>
    JSON.parse(localStorage.getItem('tallyfolk.sign-in')),
  );
  const post = (path, data) =>
    page.request.post(path, { data, headers: { Authorization: `Bearer ${token}` } });
  await post(`/api${page.url().match(/\/groups\/[^/?]+/)[0]}/members`, { displayName: 'Ben' });
  await expect(text(page, 'Home · 2 people')).toBeVisible();

  await page.getByRole('tab', { name: 'Expenses' }).click();
  await button(page, 'Add expense').click();
  await field(page, 'Title').fill('Groceries');
  await field(page, 'Amount').fill('30,50');
  await button(page, 'Save').click();
  await expect(button(page, 'Ben owes $15.25')).toBeVisible();
  await expect(text(page, 'Pending')).toHaveCount(0);
  expect(consoleErrors).toEqual([]);

  await test.step('test logins and dev receipts do not exist', async () => {
    expect((await post('/dev/sign-in', { email: 'ana@example.test' })).status()).toBe(404);
    const purchase = await post('/api/purchases', { store: 'local', proof: 'made-up' });
    expect((await purchase.json()).error.code).toBe('store_not_set_up');
  });

  await test.step('scripts come compressed and cacheable, behind security headers', async () => {
    const script = await page.request.get(
      await page.locator('script[src]').last().getAttribute('src'),
    );
    expect(script.headers()).toMatchObject({
      'content-encoding': 'br',
      'cache-control': expect.stringContaining('immutable'),
      'content-security-policy': expect.stringContaining("default-src 'self'"),
    });
  });

  await page.evaluate(() => navigator.serviceWorker.ready);
  await production.stop();
  await page.reload();
  await expect(button(page, 'Ben owes $15.25')).toBeVisible();
  await expect(text(page, /^Offline/)).toBeVisible();
});

test('the production server names each missing setting', () => {
  const { status, stderr } = spawnSync(process.execPath, [SERVER], {
    env: { PORT: 'eighty' },
    encoding: 'utf8',
  });
  expect(status).toBe(1);
  expect(stderr).toMatch(/DATABASE_URL is not set.*PORT is not valid.*UPLOAD_DIR is not set/s);
});
