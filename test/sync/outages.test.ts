import { fork } from 'node:child_process';
import { once } from 'node:events';

import { Client } from 'pg';
import { pino } from 'pino';
import { expect, onTestFinished, test } from 'vitest';

import { signalrRealtime } from '@/lib/realtime/signalr';

import { formGroup } from '../support/groups';
import { gate, openPhone } from '../support/open-phone';
import { serverForFile } from '../support/server-for-file';

const server = serverForFile({ logger: pino({ level: 'silent' }) });
const WRITES_EACH = 20;
const RECOVERY = { timeout: 45_000 };

/** A second server on the same database. */
async function startProcess(port = 0) {
  const { DATABASE_URL, UPLOAD_DIR } = server.services.settings;
  const child = fork('test/sync/server-process.ts', {
    execArgv: ['--import', 'tsx'],
    env: { ...process.env, DATABASE_URL, UPLOAD_DIR, HOST: '127.0.0.1', PORT: String(port) },
  });
  const kill = () => void child.kill('SIGKILL');
  onTestFinished(kill);
  const [listeningOn] = await once(child, 'message');
  return { port: listeningOn, kill, exited: once(child, 'exit') };
}

/** Returns a function that ends every other connection to this file's database. */
async function connectionCutter() {
  const client = new Client(server.services.settings.DATABASE_URL);
  await client.connect();
  onTestFinished(() => client.end());
  return () =>
    client.query(`select pg_terminate_backend(pid) from pg_stat_activity
      where datname = current_database() and usename = current_user and pid <> pg_backend_pid()`);
}

/** Three phones send expenses while a fourth watches. `onConfirmed` gets the count so far. */
async function startWriting(serverUrl, onConfirmed) {
  const seats = await formGroup(server.url, ['Watcher', 'A', 'B', 'C']);
  const [watcher] = seats;
  const confirmed = [];
  const statuses = new Set();
  async function link(call, send) {
    const reply = await send();
    statuses.add(reply.status);
    if (call.method === 'PUT' && reply.status === 200) onConfirmed(confirmed.push(reply.body));
    return reply;
  }
  const phones = await Promise.all(
    seats.map((seat) => openPhone(serverUrl, seat, { link, realtime: signalrRealtime(serverUrl) })),
  );
  for (let round = 0; round < WRITES_EACH; round++)
    for (const index of [1, 2, 3])
      await phones[index].write(
        seats[index],
        'put',
        'expenses',
        seats[index].expense(100, [watcher]),
      );

  return async function expectRecovery() {
    await expect.poll(() => phones.flatMap((phone) => phone.pending), RECOVERY).toEqual([]);
    const expenses = await watcher.list('expenses');
    expect(expenses).toHaveLength(3 * WRITES_EACH);
    expect(expenses).toEqual(expect.arrayContaining(confirmed));
    expect(await watcher.balances()).toEqual([-6000, 2000, 2000, 2000]);
    for (const [index, phone] of phones.entries())
      await expect.poll(() => phone.shown(seats[index], 'expenses'), RECOVERY).toEqual(expenses);
    expect([...statuses]).not.toContain(500);
  };
}

test('killing the server in the middle of writes loses nothing, and phones recover', async () => {
  const first = await startProcess();
  const expectRecovery = await startWriting(`http://127.0.0.1:${first.port}`, (count) => {
    if (count === 25) first.kill();
  });
  await first.exited;
  await startProcess(first.port);
  await expectRecovery();
}, 120_000);

test('cutting the database connections in the middle of writes loses nothing either', async () => {
  const cut = await connectionCutter();
  const lastCut = gate();
  const expectRecovery = await startWriting(server.url, (count) => {
    if (count === 10 || count === 30) void cut();
    if (count === 50) void cut().then(lastCut.open);
  });
  expect((await lastCut.wait()).rowCount).toBeGreaterThan(0);
  await expectRecovery();
}, 120_000);
