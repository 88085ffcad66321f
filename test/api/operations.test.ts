import { expect, test } from 'vitest';

import { Person } from '@/dev/person';
import { createLogger } from '@/server/lib/log';

import { serverForFile } from '../support/server-for-file';

const lines: string[] = [];
const server = serverForFile({
  logger: createLogger({ write: (line) => lines.push(line) }),
  mailer: {
    send: ({ to, text }) => Promise.reject(new Error(`550 ${to} refused\n    at ${text}`)),
  },
  environment: { APPLE_TEAM_ID: 'TEAM123456', ANDROID_CERT_FINGERPRINTS: 'AA:01, BB:02' },
});

test('failures are logged with no token, address, name, title or amount', async () => {
  const person = await Person.signIn(server.url, 'Zsófia', 'zsofia@example.test');
  const seat = await person.createGroup();
  // PostgreSQL and Drizzle both quote the offending values in such errors.
  await server.services.pool.query(`alter table expenses add check (false) not valid;
    alter table users add check (false) not valid`);

  const failures = await Promise.allSettled([
    seat.pay(87_654_321, [seat], { title: 'Engagement ring' }),
    person.api.patch('/me', { displayName: 'Zsófia\n    at Kovács' }),
    person.api.post('/auth/request-link', { email: person.user.email }),
  ]);

  expect(failures.map(({ reason }) => reason.status >= 500)).toEqual([true, true, true]);
  expect(lines.length).toBeGreaterThanOrEqual(3);
  const log = lines.join('');
  expect(log).toContain('"code":"23514"');
  for (const secret of [
    person.token,
    'zsofia@',
    'Zsófia',
    'Kovács',
    'Engagement',
    '87654321',
    'token=',
  ]) {
    expect(log).not.toContain(secret);
  }
});

test('the app-link files name the app', async () => {
  const read = async (name) => (await fetch(`${server.url}/.well-known/${name}`)).json();
  expect((await read('apple-app-site-association')).applinks.details[0].appIDs).toEqual([
    'TEAM123456.app.tallyfolk',
  ]);
  expect((await read('assetlinks.json'))[0].target).toMatchObject({
    package_name: 'app.tallyfolk',
    sha256_cert_fingerprints: ['AA:01', 'BB:02'],
  });
});
