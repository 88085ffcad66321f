import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { mkdir, readdir, utimes, writeFile } from 'node:fs/promises';
import { request } from 'node:http';
import path from 'node:path';

import { eq } from 'drizzle-orm';
import { describe, expect, test } from 'vitest';

import { downloadDocument, samplePdf, uploadDocument } from '@/dev/documents';
import { Seat, stamp } from '@/dev/person';
import { users } from '@/server/db/schema/accounts';
import { storageUsedBy } from '@/server/lib/documents/storage-quota';
import { sweepFilesJob } from '@/server/lib/documents/sweep-files';
import { bytesIn, LIMITS } from '@/shared/limits';

import { formGroup } from '../support/groups';
import { heic, JPEG, pdfOfSize, PNG } from '../support/sample-files';
import { serverForFile } from '../support/server-for-file';

const server = serverForFile({ environment: { FREE_STORAGE_MB: '21' } });

const stored = (...parts: string[]) => path.join(server.services.settings.UPLOAD_DIR, ...parts);
const entriesIn = (...parts: string[]) =>
  readdir(stored(...parts), { recursive: true }).catch(() => []);
const filesOf = (seat: Seat) => entriesIn('documents', seat.group.id);
const download = (seat: Seat, id: string) => downloadDocument(server.url, seat, id);

async function expectNothingKept(seat: Seat) {
  expect(await seat.list('documents')).toEqual([]);
  expect([...(await filesOf(seat)), ...(await entriesIn('incoming'))]).toEqual([]);
}

const MULTIPART = 'multipart/form-data; boundary=b';
const filePart = (name: string) =>
  `--b\r\nContent-Disposition: form-data; name="${name}"; filename="a.pdf"\r\n\r\n%PDF-1.4\r\n`;

/** An upload whose body the test writes itself. */
function beginUpload(seat: Seat, contentLength: number) {
  const upload = request(`${server.url}/api${seat.path}/documents`, {
    method: 'POST',
    headers: {
      Authorization: `Bearer ${seat.person.token}`,
      'Content-Type': MULTIPART,
      'Content-Length': contentLength,
    },
  });
  upload.on('error', () => undefined).write(filePart('file'));
  return upload;
}

describe('uploading', () => {
  test('another member downloads the same bytes, with headers that let nothing run', async () => {
    const [ana, ben] = await formGroup(server.url, ['Ana', 'Ben']);
    const content = samplePdf('Lisbon');
    const title = 'Zug nach Köln "1. Klasse"\r\n🚆';
    const { id } = await uploadDocument(ana, { title, kind: 'ticket', eventId: '' }, content);

    expect(await ben.list('documents')).toMatchObject([
      { id, title, kind: 'ticket', eventId: null, sizeBytes: content.length, uploadedBy: ana.id },
    ]);
    const response = await download(ben, id);
    expect(Buffer.from(await response.arrayBuffer())).toEqual(content);
    expect(Object.fromEntries(response.headers)).toMatchObject({
      'content-type': 'application/pdf',
      'content-disposition': 'attachment',
      'content-security-policy': "default-src 'none'; sandbox",
      'x-content-type-options': 'nosniff',
      'cache-control': 'no-store',
    });
  });

  test('the type is judged by content', async () => {
    const [ana] = await formGroup(server.url, ['Ana']);
    for (const content of [
      '<script>alert(1)</script>',
      'GIF89a',
      'PK\x03\x04cut short',
      '<svg/>',
    ]) {
      await expect(uploadDocument(ana, { mime: 'image/png' }, content)).rejects.toMatchObject({
        status: 415,
        details: { accepted: 'PDF, JPEG, PNG, HEIC' },
      });
    }
    await expectNothingKept(ana);

    const kept = await Promise.all(
      [JPEG, PNG, heic(), heic('mif1')].map((content) => uploadDocument(ana, {}, content)),
    );
    expect(kept.map(({ mime }) => mime)).toEqual([
      'image/jpeg',
      'image/png',
      'image/heic',
      'image/heif',
    ]);
  });

  test('exactly 20 MB is accepted, and one byte more is not', async () => {
    const [ana] = await formGroup(server.url, ['Ana']);
    await expect(uploadDocument(ana, {}, pdfOfSize(LIMITS.fileBytes + 1))).rejects.toMatchObject({
      status: 413,
      details: { limitMb: 20 },
    });
    await expectNothingKept(ana);
    expect(await uploadDocument(ana, {}, pdfOfSize(LIMITS.fileBytes))).toMatchObject({
      sizeBytes: 20 * 1024 * 1024,
    });
  });

  test('25 MB is refused before the body has been sent', async () => {
    const [ana] = await formGroup(server.url, ['Ana']);
    const upload = beginUpload(ana, bytesIn(25));
    const [response] = await once(upload, 'response');
    upload.destroy();
    expect(response.statusCode).toBe(413);
    await expectNothingKept(ana);
  });

  test.each([
    ['JSON', 'application/json', '{}', 'file_missing'],
    ['no boundary', 'multipart/form-data', 'x', 'upload_unreadable'],
    ['no parts', MULTIPART, '--b--', 'file_missing'],
    ['a body cut short', MULTIPART, filePart('file'), 'upload_unreadable'],
    ['a misnamed part', MULTIPART, `${filePart('photo')}--b--`, 'file_missing'],
    ['two files', MULTIPART, `${filePart('file').repeat(2)}--b--`, 'upload_unreadable'],
  ])('a request with %s gets a clear 400', async (_name, type, body, code) => {
    const [ana] = await formGroup(server.url, ['Ana']);
    const response = await fetch(`${server.url}/api${ana.path}/documents`, {
      method: 'POST',
      headers: { Authorization: `Bearer ${ana.person.token}`, 'Content-Type': type },
      body,
    });
    expect([response.status, (await response.json()).error.code]).toEqual([400, code]);
    await expectNothingKept(ana);
  });

  test('an upload refused for its fields leaves no file', async () => {
    const [ana] = await formGroup(server.url, ['Ana']);
    const elsewhere = await ana.person.createGroup();
    const { id: expenseId } = await elsewhere.pay(500, [elsewhere]);
    const refusals = [
      uploadDocument(ana, { title: '  ' }),
      uploadDocument(ana, { id: '../../etc' }),
      uploadDocument(ana, { expenseId }),
      uploadDocument(ana, {}, ''),
    ].map((upload) => upload.catch(({ code }) => code));
    expect(await Promise.all(refusals)).toEqual([
      'invalid',
      'invalid',
      'unknown_link',
      'file_empty',
    ]);
    await expectNothingKept(ana);
  });

  test('an upload that is broken off leaves no file', async () => {
    const [ana] = await formGroup(server.url, ['Ana']);
    const upload = beginUpload(ana, bytesIn(5));
    upload.write(Buffer.alloc(bytesIn(1)));
    // Its folder, and the file in it.
    await expect.poll(() => entriesIn('incoming')).toHaveLength(2);
    upload.destroy();
    await expect.poll(() => entriesIn('incoming')).toEqual([]);
    await expectNothingKept(ana);
  });

  test('a retry after a lost reply stores nothing twice, even with the quota now full', async () => {
    const [ana] = await formGroup(server.url, ['Ana']);
    const fields = { id: randomUUID(), ...stamp() };
    const send = () => uploadDocument(ana, fields, pdfOfSize(bytesIn(11)));
    const [first, second] = await Promise.all([send(), send()]);
    expect([second, await send()]).toEqual([first, first]);
    expect(await filesOf(ana)).toEqual([first.fileRef]);
  });
});

describe('the free tier', () => {
  test('holds under simultaneous uploads to several groups, and counts one’s own files only', async () => {
    const [ana, ben] = await formGroup(server.url, ['Ana', 'Ben']);
    const seats = [ana, await ana.person.createGroup(), await ana.person.createGroup()];
    await uploadDocument(ana, {}, pdfOfSize(bytesIn(20)));
    const content = pdfOfSize(bytesIn(0.5));

    const outcomes = await Promise.all(
      [...seats, ...seats, ...seats].map((seat) =>
        uploadDocument(seat, {}, content).then(
          () => 201,
          ({ status }) => status,
        ),
      ),
    );
    expect(outcomes.sort()).toEqual([201, 201, ...Array(7).fill(402)]);
    expect(await storageUsedBy(server.services.db, ana.person.user.id)).toBe(bytesIn(21));
    expect((await Promise.all(seats.map(filesOf))).flat()).toHaveLength(3);
    await expect(uploadDocument(ben, {}, content)).resolves.toBeDefined();
  });

  test('deleting makes room, and premium lifts the limit', async () => {
    const [ana] = await formGroup(server.url, ['Ana']);
    const send = () => uploadDocument(ana, {}, pdfOfSize(bytesIn(11)));
    await ana.delete('documents', (await send()).id);
    await send();
    await expect(send()).rejects.toMatchObject({ code: 'storage_limit' });

    const isAna = eq(users.id, ana.person.user.id);
    await server.services.db.update(users).set({ premium: true }).where(isAna);
    await send();
    expect(await filesOf(ana)).toHaveLength(2);
  });
});

describe('a stored document', () => {
  test('can be edited by a plain write, but not made, given another file or restored', async () => {
    const [ana, ben] = await formGroup(server.url, ['Ana', 'Ben']);
    const { id, fileRef, sizeBytes } = await uploadDocument(ana);
    const forged = { title: 'Renamed', fileRef: '../other', sizeBytes: 1, uploadedBy: ben.id };

    expect(await ben.put('documents', forged, id)).toMatchObject({
      title: 'Renamed',
      fileRef,
      sizeBytes,
      uploadedBy: ana.id,
    });
    await expect(ben.put('documents', forged)).rejects.toMatchObject({ code: 'upload_needed' });
    await expect(uploadDocument(ben, { id }, PNG)).rejects.toMatchObject({ code: 'file_fixed' });
    expect(await filesOf(ana)).toEqual([fileRef]);

    await ben.delete('documents', id);
    await ben.delete('documents', id);
    expect(await filesOf(ana)).toEqual([]);
    expect((await download(ana, id)).status).toBe(404);
    await expect(ana.restore('documents', id)).rejects.toMatchObject({ code: 'record_deleted' });
  });

  test('is downloaded by its group’s members only', async () => {
    const [ana, ben] = await formGroup(server.url, ['Ana', 'Ben']);
    const [eve] = await formGroup(server.url, ['Eve']);
    const { id } = await uploadDocument(ben);
    await ana.removeMember(ben);

    const outsider = new Seat(eve.person, ana.group);
    for (const seat of [outsider, ben, eve, await ana.person.createGroup()])
      expect((await download(seat, id)).status).toBe(404);
    expect((await fetch(`${server.url}/api${ana.path}/documents/${id}/file`)).status).toBe(401);
    expect((await download(ana, id)).status).toBe(200);
  });

  test('outlives its event, and stays the receipt of an expense that is restored', async () => {
    const [ana] = await formGroup(server.url, ['Ana']);
    const start = '2027-03-01T09:00:00Z';
    const event = await ana.put('events', { title: 'Flight', start, end: start });
    const expense = await ana.pay(500, [ana]);
    const { id } = await uploadDocument(ana, { eventId: event.id, expenseId: expense.id });

    await ana.delete('events', event.id);
    await ana.delete('expenses', expense.id);
    await ana.restore('expenses', expense.id);
    expect(await ana.list('documents')).toMatchObject([{ eventId: null, expenseId: expense.id }]);
    expect((await download(ana, id)).status).toBe(200);
  });

  test('goes with its group', async () => {
    const [ana] = await formGroup(server.url, ['Ana']);
    const other = await ana.person.createGroup();
    await Promise.all([uploadDocument(ana), uploadDocument(other)]);
    await ana.api.delete(ana.path);
    expect(await entriesIn('documents')).not.toContain(ana.group.id);
    expect(await filesOf(other)).toHaveLength(1);
  });
});

test('the sweep removes only old files that the database knows to be spare', async () => {
  const [ana] = await formGroup(server.url, ['Ana']);
  const { fileRef } = await uploadDocument(ana);
  const folder = `documents/${ana.group.id}`;
  const unknownFolder = `documents/${randomUUID()}`;
  await mkdir(stored(unknownFolder));
  const old = ['incoming/stray', `${folder}/stray`, `${unknownFolder}/kept`];
  for (const name of [...old, `${folder}/under-way`]) await writeFile(stored(name), 'x');
  for (const name of [...old, `${folder}/${fileRef}`]) await utimes(stored(name), 0, 0);

  await sweepFilesJob.run(server.services);
  expect(new Set(await filesOf(ana))).toEqual(new Set([fileRef, 'under-way']));
  expect(await entriesIn('incoming')).toEqual([]);
  expect(await entriesIn(unknownFolder)).toEqual(['kept']);
});
