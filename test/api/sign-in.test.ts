import { randomUUID } from 'node:crypto';
import { once } from 'node:events';

import { beforeEach, expect, test, vi } from 'vitest';
import { WebSocket } from 'ws';

import { Person } from '@/dev/person';
import { Api } from '@/lib/api/api';
import { axiosTransport } from '@/lib/api/transport';
import { attempts, mailedCodes, nonces, sessions } from '@/server/db/schema/accounts';
import { invites } from '@/server/db/schema/groups';
import { clearExpired } from '@/server/lib/accounts/clear-expired';
import { createLogger } from '@/server/lib/log';
import { DAY_MS, MINUTE_MS } from '@/server/lib/time';

import { latestSignInMail } from '../support/mail';
import { serverForFile } from '../support/server-for-file';

let time = Date.now();
let log = '';
const server = serverForFile({
  now: () => new Date(time),
  logger: createLogger({ write: (line) => (log += line) }),
});

let email;
beforeEach(() => {
  email = `${randomUUID()}@example.test`;
  time += DAY_MS;
});

const post = (path, body?) => new Api(axiosTransport(server.url)).post(`/auth/${path}`, body);
const outcome = (call) =>
  call.then(
    () => 'accepted',
    ({ code }) => code,
  );
const wrong = (code) => code.replace(/^./, (digit) => (digit === '0' ? '1' : '0'));

async function requestMail() {
  await post('request-link', { email });
  return latestSignInMail(server.url, email);
}

test('a code signs in once, and takes its link with it', async () => {
  const { code, token } = await requestMail();
  const tries = await Promise.all([1, 2, 3].map(() => outcome(post('verify', { email, code }))));

  expect(tries.sort()).toEqual(['accepted', 'code_refused', 'code_refused']);
  expect(await outcome(post('verify', { token }))).toBe('link_refused');
});

test('reading a link spends nothing, and confirming it does', async () => {
  const { code, token } = await requestMail();
  expect(await post('read-link', { token })).toEqual({ email });
  expect(await post('verify', { token })).toMatchObject({
    user: { email, displayName: '', premium: false },
  });

  expect(await outcome(post('read-link', { token }))).toBe('link_refused');
  expect(await outcome(post('verify', { email, code }))).toBe('code_refused');
});

test('an address and a code work as people type them, and open the same account', async () => {
  const { user } = await Person.signIn(server.url, 'Ana', email);
  const typed = ` ${email.toUpperCase()} `;
  await post('request-link', { email: typed });
  const { code } = await latestSignInMail(server.url, email);

  const spaced = `${code.slice(0, 3)} ${code.slice(3)}\n`;
  expect((await post('verify', { email: typed, code: spaced })).user).toEqual(user);
});

test.each([
  ['request-link', {}],
  ['request-link', { email: 'ana@example' }],
  ['request-link', { email: 'ana@example.test, ben@example.test' }],
  ['request-link', { email: 'ana@example.test\r\nBcc: ben@example.test' }],
  ['request-link', { email: `${'a'.repeat(100_000)}@example.test` }],
  ['verify', []],
  ['verify', { token: '' }],
  ['verify', { email: 'ana@example.test', code: '12345' }],
])('bad input to %s is refused (%#)', async (path, body) => {
  expect(await outcome(post(path, body))).toBe('invalid');
});

test('a code opens only its own address, and no secret is stored as it was sent', async () => {
  const { code, token } = await requestMail();
  await post('request-link', { email: 'other@example.test' });
  expect(await outcome(post('verify', { email: 'other@example.test', code }))).toBe('code_refused');

  const stored = async (table) => JSON.stringify(await server.services.db.select().from(table));
  expect(await stored(mailedCodes)).not.toMatch(new RegExp(`"${code}"|${token}`));
  const signIn = await post('verify', { token });
  expect(await stored(sessions)).not.toContain(signIn.token);
});

test('a mail is ended by a newer one, or after 15 minutes', async () => {
  const [first, second] = [await requestMail(), await requestMail()];
  expect(await outcome(post('verify', { token: first.token }))).toBe('link_refused');

  time += 15 * MINUTE_MS - 1;
  expect(await outcome(post('read-link', { token: second.token }))).toBe('accepted');
  time += 1;
  expect(await outcome(post('verify', { token: second.token }))).toBe('link_refused');
  expect(await outcome(post('verify', { email, code: second.code }))).toBe('code_refused');
});

test('five wrong guesses, even at once, block codes but not the link', async () => {
  const first = await requestMail();
  const guess = () => outcome(post('verify', { email, code: wrong(first.code) }));
  const guesses = await Promise.all(Array.from({ length: 12 }, guess));
  expect(guesses.filter((code) => code === 'code_refused')).toHaveLength(5);

  const { code, token } = await requestMail();
  expect(await outcome(post('verify', { email, code }))).toBe('too_many_guesses');
  expect(await outcome(post('verify', { token }))).toBe('accepted');
});

test('slow guessing stops at twenty a day', async () => {
  for (let guess = 0; guess < 20; guess++) {
    expect(await outcome(post('verify', { email, code: '000000' }))).toBe('code_refused');
    time += 15 * MINUTE_MS;
  }
  expect(await outcome(post('verify', { email, code: '000000' }))).toBe('too_many_guesses');
});

test('an address gets five mails in 15 minutes, and one that fails is not counted', async () => {
  vi.spyOn(server.services.mailer, 'send').mockRejectedValueOnce(new Error(`550 ${email}`));
  expect(await outcome(requestMail())).toBe('mail_not_sent');
  expect(log).toContain('request failed');
  expect(log).not.toContain(email);

  for (let mail = 0; mail < 5; mail++) await requestMail();
  expect(await outcome(requestMail())).toBe('too_fast');
  time += 15 * MINUTE_MS;
  expect(await outcome(requestMail())).toBe('accepted');
});

const twoDevices = async () => [
  await Person.signIn(server.url, 'Ana', email),
  await Person.signIn(server.url, 'Ana', email),
];

test('a sign-in lapses after 180 days unless it is refreshed', async () => {
  const [used, idle] = await twoDevices();
  time += 179 * DAY_MS;
  expect(await used.api.post('/auth/refresh')).toEqual({ token: used.token, user: used.user });
  time += DAY_MS;

  expect(await outcome(used.api.get('/me'))).toBe('accepted');
  expect(await outcome(idle.api.post('/auth/refresh'))).toBe('signed_out');
});

test('signing out ends that device’s token and socket, and no other’s', async () => {
  const [phone, tablet] = await twoDevices();
  const [phoneSocket, tabletSocket] = [phone, tablet].map(
    ({ token }) => new WebSocket(`${server.url}/hub?access_token=${token}`),
  );
  await Promise.all([once(phoneSocket, 'open'), once(tabletSocket, 'open')]);

  await Promise.all([once(phoneSocket, 'close'), phone.api.post('/auth/sign-out')]);
  expect(await outcome(phone.api.get('/me'))).toBe('signed_out');
  expect(await outcome(tablet.api.get('/me'))).toBe('accepted');
  expect(tabletSocket.readyState).toBe(WebSocket.OPEN);
  tabletSocket.close();
});

test('the clean-up removes what has expired and nothing else', async () => {
  const { db } = server.services;
  const counts = () =>
    Promise.all(
      [sessions, mailedCodes, nonces, attempts, invites].map((table) => db.$count(table)),
    );
  time += 180 * DAY_MS;
  const ana = await (await Person.signIn(server.url, 'Ana')).createGroup();
  await Promise.all([ana.api.get(`${ana.path}/invite`), requestMail(), post('nonce')]);

  await clearExpired.run(server.services);
  expect(await counts()).toEqual([1, 1, 1, 3, 1]);
  time += 180 * DAY_MS;
  await clearExpired.run(server.services);
  expect(await counts()).toEqual([0, 0, 0, 0, 0]);
});
