import type { Page } from '@playwright/test';

import { samplePdf, uploadDocument } from '@/dev/documents';
import { bytesIn } from '@/shared/limits';
import { heic, pdfOfSize, PNG } from '@/test/support/sample-files';

import { button, expect, expectAccessible, field, test, text } from './support/fixtures';

async function chooseFile(page: Page, name: string, mimeType: string, buffer: Buffer) {
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Choose file').click();
  await (await chooser).setFiles({ name, mimeType, buffer });
}

async function expectPicture(page: Page, title: string) {
  await expect(page.getByAltText(`Preview of ${title}`)).toHaveJSProperty('naturalWidth', 1);
}

const countKeptFiles = (page: Page) =>
  page.evaluate(async () => {
    const settled = (request) =>
      new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
    const database = await settled(indexedDB.open('tallyfolk-files'));
    return settled(database.transaction('files').objectStore('files').count());
  });

test('acceptance check 7: an excluded member starts unticked, can be ticked, and answers', async ({
  formGroup,
  openApp,
}) => {
  const [ana, ben, mia] = await formGroup(['Ana', 'Ben', 'Mia']);
  await ana.api.patch(`${ana.path}/members/${mia.id}`, { excludeFromRequests: true });
  const page = await openApp(ana.person, `${ana.path}/documents`);
  const miaPage = await openApp(mia.person, mia.path);

  await page.getByRole('radio', { name: 'Requests' }).click();
  await button(page, 'Request a document').click();
  await expect(page.getByRole('checkbox', { name: 'Ben' })).toBeChecked();
  await expect(page.getByRole('checkbox', { name: 'Mia' })).not.toBeChecked();
  await page.getByRole('checkbox', { name: 'Mia' }).check();
  await field(page, 'Title').fill('Passport');
  await expectAccessible(page);
  await button(page, 'Save').click();
  await expect(text(page, '0 of 2 answered')).toBeVisible();
  await expectAccessible(page);
  await button(page, /Passport/).click();

  await expect(text(miaPage, 'Asked of you')).toBeVisible();
  await expectAccessible(miaPage);
  await button(miaPage, 'Answer: Passport').click();
  await chooseFile(miaPage, 'scan.png', 'image/png', PNG);
  await button(miaPage, 'Save').click();
  await expect(text(page, '1 of 2 answered')).toBeVisible();
  await expect(miaPage).toHaveURL(mia.path);
  await expect(text(miaPage, 'Asked of you')).toBeHidden();
  await expectAccessible(page);

  await ana.removeMember(ben);
  await expect(text(page, 'Done')).toBeVisible();
  await button(page, /Passport \(Mia\)/).click();
  await expectPicture(page, 'Passport (Mia)');
  await expectAccessible(page);
});

test('acceptance check 12: a 25 MB PDF gets a size message, and a disguised file a type message', async ({
  formGroup,
  openApp,
}) => {
  const [ana] = await formGroup(['Ana']);
  const page = await openApp(ana.person, `${ana.path}/documents`);
  await button(page, 'Add document').click();
  await chooseFile(page, 'Brochure.pdf', 'application/pdf', pdfOfSize(bytesIn(25)));
  await expect(text(page, 'This file is too large. The limit is 20 MB.')).toBeVisible();
  await expectAccessible(page);

  await chooseFile(page, 'Lease.pdf', 'application/pdf', Buffer.from('<h1>Not a PDF</h1>'));
  await button(page, 'Save').click();
  await expect(text(page, /^Not saved.*PDF, JPEG, PNG, HEIC/)).toBeVisible();
  expect(await ana.list('documents')).toEqual([]);

  await page.goto('/not-saved');
  await button(page, /^Reopen/).click();
  await button(page, 'Clear File').click();
  await chooseFile(page, 'IMG_1.heic', 'image/heic', heic());
  await button(page, 'Save').click();
  await expect.poll(() => ana.list('documents')).toMatchObject([{ title: 'Lease' }]);

  await page.goto(`${ana.path}/documents`);
  await button(page, /Lease.*HEIC/).click();
  await expect(text(page, 'No preview here')).toBeVisible();
  const download = page.waitForEvent('download');
  await button(page, 'Download').click();
  expect((await download).suggestedFilename()).toBe('Lease.heic');
});

test('a ticket chosen offline survives a restart, reaches a second member and reopens offline', async ({
  formGroup,
  openApp,
}) => {
  const [ana, ben] = await formGroup(['Ana', 'Ben']);
  const start = '2099-03-01T09:00:00Z';
  await ana.put('events', { title: 'Flight to Lisbon', start, end: start });
  await uploadDocument(ana, { title: 'Hotel' }, samplePdf());
  const page = await openApp(ana.person, `${ana.path}/documents/edit`);
  const benPage = await openApp(ben.person, `${ben.path}/documents`);

  await button(page, 'Event: No event').click();
  await expect(page.getByRole('dialog')).toBeVisible();
  await expectAccessible(page);
  await button(page, /Flight to Lisbon/).click();
  await page.context().setOffline(true);
  await chooseFile(page, 'Boarding pass.png', 'image/png', PNG);
  await page.getByRole('radio', { name: 'Ticket' }).click();
  await button(page, 'Save').click();
  await button(page, /Boarding pass.*Pending/).click();
  await expectPicture(page, 'Boarding pass');
  await page.goto('about:blank');
  await page.context().setOffline(false);
  await page.goto(`${ana.path}/documents`);

  const ticket = button(benPage, /Boarding pass.*Ticket · PNG.*Flight to Lisbon/);
  await expect(ticket).toBeVisible();
  await expectAccessible(benPage);
  await ticket.click();
  await expectPicture(benPage, 'Boarding pass');

  await benPage.route('**/api/**', (route) => route.abort());
  await benPage.reload();
  await expectPicture(benPage, 'Boarding pass');
  await button(benPage, 'Back').click();
  await button(benPage, /Hotel/).click();
  await expect(text(benPage, 'Not on this device yet')).toBeVisible();
  await benPage.unrouteAll();
  await expect(button(benPage, 'Download')).toBeVisible();

  expect(await countKeptFiles(benPage)).toBe(2);
  await ana.removeMember(ben);
  await expect.poll(() => countKeptFiles(benPage)).toBe(0);
});

test('a receipt past the free tier opens Upgrade, and goes up after the purchase', async ({
  formGroup,
  openApp,
}) => {
  const [ana] = await formGroup(['Ana']);
  const { id } = await ana.pay(4200, [ana]);
  const archive = await ana.person.createGroup();
  await Promise.all([1, 2, 3, 4, 5].map(() => uploadDocument(archive, {}, pdfOfSize(bytesIn(20)))));
  const page = await openApp(ana.person, `${ana.path}/expenses/${id}`);

  await button(page, 'Attach a receipt').click();
  await chooseFile(page, 'scan.png', 'image/png', PNG);
  await button(page, 'Save').click();
  await expect(page).toHaveURL('/upgrade?reason=storage');
  await button(page, /^Get Premium/).click();

  await expect(button(page, /Groceries.*Receipt · PNG/)).toBeVisible();
  await expect.poll(() => ana.list('documents')).toMatchObject([{ expenseId: id }]);
});
