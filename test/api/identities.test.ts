import { randomUUID } from 'node:crypto';

import { decodeJwt, UnsecuredJWT } from 'jose';
import { pino } from 'pino';
import { afterAll, afterEach, describe, expect, test } from 'vitest';

import { Person } from '@/dev/person';
import { Api } from '@/lib/api/api';
import { axiosTransport } from '@/lib/api/transport';
import { retryRevocations } from '@/server/lib/accounts/revocations';
import { configuredVendors } from '@/server/vendors';

import { rsaKeys, startVendors } from '../stand-ins/vendors';
import { serverForFile } from '../support/server-for-file';

const vendors = await startVendors();
afterAll(vendors.stop);
afterEach(() => void (vendors.state.outage = null));
const server = serverForFile({ ...vendors.serverOptions, logger: pino({ enabled: false }) });

const apiFor = (token?) => new Api(axiosTransport(server.url), { token });
const addressAt = (domain) => `${randomUUID()}@${domain}`;
const refused = { status: 400, code: 'identity_refused' };

async function tokenFor(provider, claims = {}, keys?) {
  const { nonce } = await apiFor().post('/auth/nonce');
  return vendors.identityToken(provider, { nonce, ...claims }, keys);
}

const exchange = (provider, identityToken, more = {}) =>
  apiFor().post(`/auth/${provider}`, { identityToken, ...more });
const signIn = async (provider, claims?, more?) =>
  exchange(provider, await tokenFor(provider, claims), more);

describe.each(['apple', 'google'])('%s', (provider) => {
  test('a good token signs in once', async () => {
    const token = await tokenFor(provider);
    const session = await exchange(provider, token);
    expect(await apiFor(session.token).get('/me')).toEqual(session.user);
    await expect(exchange(provider, token)).rejects.toMatchObject(refused);
  });

  test('one subject has one account, even when its first sign-ins come at once', async () => {
    const sub = randomUUID();
    const sessions = await Promise.all([1, 2, 3].map(() => signIn(provider, { sub })));
    sessions.push(await signIn(provider, { sub, email: addressAt('gmail.com') }));
    expect(new Set(sessions.map(({ user }) => user.id)).size).toBe(1);
  });

  test.each([
    ['has expired', { exp: Date.now() / 1000 - 120 }],
    ['never expires', { exp: undefined }],
    ['is for another app', { aud: 'other.app' }],
    ['is from another issuer', { iss: 'https://issuer.test' }],
    ['has no nonce', { nonce: undefined }],
    ['has a nonce that we never issued', { nonce: 'made-up' }],
    ['names no one', { sub: undefined }],
  ])('a token that %s is refused', async (_fault, claims) => {
    await expect(signIn(provider, claims)).rejects.toMatchObject(refused);
  });

  test('forged, unsigned and garbled tokens are refused', async () => {
    const forged = await tokenFor(provider, {}, rsaKeys());
    for (const token of [forged, new UnsecuredJWT(decodeJwt(forged)).encode(), 'a.b.c', 'hello'])
      await expect(exchange(provider, token)).rejects.toMatchObject(refused);
  });

  test('keys that cannot be fetched are not blamed on the token', async () => {
    const { identityProviders } = configuredVendors(
      server.services.settings,
      vendors.serverOptions.vendorUrls,
    );
    vendors.state.outage = /keys/;
    await expect(
      identityProviders[provider].verify(await tokenFor(provider), new Date()),
    ).rejects.toMatchObject({
      code: 'vendor_unreachable',
    });
  });
});

test.each([
  ['apple', 'example.test', {}],
  ['apple', 'example.test', { email_verified: true }],
  ['google', 'gmail.com', {}],
  ['google', 'example.test', { hd: 'example.test', aud: 'ios-client', iss: 'accounts.google.com' }],
])(
  '%s vouches for an address at %s with %o, and opens its account',
  async (provider, domain, claims) => {
    const email = addressAt(domain);
    const ana = await Person.signIn(server.url, 'Ana', email);
    const { user } = await signIn(provider, {
      ...claims,
      email: email.toUpperCase(),
      name: 'Other Name',
    });
    expect(user).toEqual(ana.user);
  },
);

test.each([
  ['apple', 'false'],
  ['apple', undefined],
  ['google', false],
])(
  'an address whose %s token has email_verified %j opens no one’s account',
  async (provider, verified) => {
    const ana = await Person.signIn(server.url, 'Ana', addressAt('gmail.com'));
    const { user } = await signIn(provider, { email: ana.user.email, email_verified: verified });
    expect(user).toMatchObject({ email: null, displayName: '' });
  },
);

test('an address that Google does not vouch for matches no account, before or after', async () => {
  const email = addressAt('example.test');
  const { user } = await signIn('google', { email, name: 'Early Bird' });
  expect(user).toMatchObject({ email: null, displayName: 'Early Bird' });

  expect((await Person.signIn(server.url, 'Ana', email)).user.id).not.toBe(user.id);
  await expect(signIn('google', { email })).rejects.toMatchObject({ code: 'email_unproven' });
});

test('deleting an account revokes Apple’s token, and the next sign-in starts afresh', async () => {
  const sub = randomUUID();
  const first = await signIn(
    'apple',
    { sub },
    { authorizationCode: 'first', displayName: 'Ana Silva' },
  );
  expect(first.user.displayName).toBe('Ana Silva');
  vendors.state.outage = /token/;
  expect(
    (await signIn('apple', { sub }, { authorizationCode: 'lost', displayName: '' })).user,
  ).toEqual(first.user);

  await apiFor(first.token).delete('/me');
  expect(vendors.state.revoked.splice(0)).toEqual(['refresh-first']);
  expect((await signIn('apple', { sub })).user.id).not.toBe(first.user.id);
});

test('deletion goes ahead while Apple is down, and the token is revoked later, once', async () => {
  const api = apiFor((await signIn('apple', {}, { authorizationCode: 'later' })).token);
  vendors.state.outage = /revoke/;
  await api.delete('/me');
  await expect(api.get('/me')).rejects.toMatchObject({ status: 401 });

  vendors.state.outage = null;
  await retryRevocations.run(server.services);
  await retryRevocations.run(server.services);
  expect(vendors.state.revoked.splice(0)).toEqual(['refresh-later']);
});
