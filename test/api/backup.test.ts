import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';

import { expect, onTestFinished, test } from 'vitest';

import { stamp } from '@/dev/person';
import { scratchDatabase } from '@/dev/server/database';
import { startDevServer } from '@/dev/server/start-dev-server';
import { uploadForm } from '@/lib/api/upload-form';

import { formGroup } from '../support/groups';
import { serverForFile } from '../support/server-for-file';

const server = serverForFile();

async function runAsDocumented(heading, cwd, { DATABASE_URL, UPLOAD_DIR }) {
  const manual = await readFile('docs/deploying.md', 'utf8');
  const [, commands] = manual.split(`## ${heading}\n`)[1].match(/```sh\n(.*?)```/s);
  await promisify(execFile)('sh', ['-ec', commands], {
    cwd,
    env: { ...process.env, DATABASE_URL, UPLOAD_DIR },
  });
}

test('a backup made as the manual says restores the same balances and files, under a new epoch', async () => {
  const [ana, ben] = await formGroup(server.url, ['Ana', 'Ben']);
  await ana.pay(10_001, [ana, ben]);
  await ben.repay(ana, 1200);
  const content = '%PDF-1.7 the lease';
  const form = uploadForm(
    { name: 'lease.pdf', blob: new Blob([content]) },
    { id: randomUUID(), title: 'Lease', ...stamp() },
  );
  const document = await ana.api.post(`${ana.path}/documents`, form);

  const folder = await mkdtemp(path.join(tmpdir(), 'tallyfolk-'));
  onTestFinished(() => rm(folder, { recursive: true }));
  const database = await scratchDatabase();
  onTestFinished(database.drop);
  const environment = {
    DATABASE_URL: database.url,
    UPLOAD_DIR: await mkdtemp(`${folder}/`),
    PORT: '0',
  };
  await runAsDocumented('Backup', folder, server.services.settings);
  await runAsDocumented('Restore', folder, environment);

  const restored = await startDevServer({ environment });
  onTestFinished(restored.stop);
  const get = (route) =>
    fetch(`http://127.0.0.1:${restored.port}/api${ana.path}/${route}`, {
      headers: { Authorization: `Bearer ${ana.person.token}` },
    });
  expect(await (await get('balances')).json()).toEqual(await ana.standing());
  expect(await (await get(`documents/${document.id}/file`)).text()).toBe(content);
  const expenses = await (await get('expenses')).json();
  expect(expenses.items).toEqual(await ana.list('expenses'));
  expect(expenses.epoch).not.toBe(ana.group.epoch);
});
