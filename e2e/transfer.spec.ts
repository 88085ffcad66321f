import { readFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';

import { TRIP } from '@/test/fixtures/splitwise';

import { button, expect, expectAccessible, field, test, text } from './support/fixtures';

async function chooseFile(page: Page, content: string) {
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Choose CSV file').click();
  const file = { name: 'japan.csv', mimeType: 'text/csv', buffer: Buffer.from(content) };
  await (await chooser).setFiles(file);
}

async function download(page: Page, label: string) {
  const [file] = await Promise.all([page.waitForEvent('download'), button(page, label).click()]);
  return { name: file.suggestedFilename(), content: await readFile(await file.path(), 'utf8') };
}

test('a Splitwise ledger is previewed, then imported once despite a lost reply', async ({
  formGroup,
  openApp,
}) => {
  const [ana] = await formGroup(['Ana', 'Ben']);
  const page = await openApp(ana.person, `${ana.path}/expenses`);
  await button(page, 'Import from Splitwise').click();
  await chooseFile(page, TRIP.slice(0, TRIP.indexOf('1875')));
  await expect(text(page, 'This file is cut short in row 6. Export it again.')).toBeVisible();
  await expectAccessible(page);

  await chooseFile(page, TRIP);
  await button(page, 'Import').click();
  await expect(text(page, 'Choose the day that is meant.')).toBeVisible();
  await page.getByRole('radio', { name: 'Apr 3, 2026' }).click();
  await field(page, '1 JPY in EUR').fill('0,0061');
  await button(page, 'Who is Benjamin?: Add as a guest').click();
  await button(page, 'Ben').click();
  await expect(page.getByTestId('import-person')).toContainText([
    /you get back€141.23.*€150.00.*-¥1,437.50.*Matched to you/,
    /owes€141.23.*-€150.00.*¥1,437.50.*Matched to Ben/,
  ]);
  await expectAccessible(page);
  expect(await ana.list('expenses')).toEqual([]);

  await page.route('**/import', (route) => route.fetch().then(() => route.abort()), { times: 1 });
  await button(page, 'Import').click();
  await expect(text(page, /^Can’t reach Tallyfolk/)).toBeVisible();
  expect(await ana.list('expenses')).toHaveLength(3);
  await button(page, 'Import').click();

  await expect(text(page, 'Imported 3 expenses.')).toBeVisible();
  await expect(text(page, 'Udon')).toBeVisible();
  expect(await ana.balances()).toEqual([14_123, -14_123]);
  expect((await ana.list('expenses'))[0].date).toBe('2026-04-03');
});

test('a member exports the ledger and the whole group, even offline', async ({
  formGroup,
  openApp,
}) => {
  const [ana, ben] = await formGroup(['Ana', 'Ben']);
  await ana.pay(2500, [ana, ben], { title: '=1+1' });
  await ana.put('notes', { title: 'Wi-Fi' });
  const page = await openApp(ben.person, `${ben.path}/export`);

  const archive = JSON.parse((await download(page, 'Export JSON')).content);
  expect(archive.records.notes).toEqual(await ana.list('notes'));
  await expectAccessible(page);

  await page.context().setOffline(true);
  const { name, content } = await download(page, 'Export CSV');
  expect(name).toMatch(/^Flat \d{4}-\d\d-\d\d\.csv$/);
  expect(content).toContain("2027-01-07,'=1+1,Groceries,25.00,EUR,12.50,-12.50\r\n");
  expect(content).toContain(',Total balance,,,EUR,12.50,-12.50\r\n');
});
