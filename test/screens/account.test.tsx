import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { signInAsync } from 'expo-apple-authentication';
import { exchangeCodeAsync } from 'expo-auth-session';
import { File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';
import { router } from 'expo-router';
import { openAuthSessionAsync } from 'expo-web-browser';
import { Platform } from 'react-native';

import { localBilling } from '@/dev/client/local-billing';
import { Refusal } from '@/shared/errors';

import { MemoryServer } from '../stand-ins/memory-server';
import { MemoryStorage } from '../stand-ins/memory-storage';
import { renderApp } from '../support/render-app';

jest.mock('expo-apple-authentication', () => {
  const { Platform: platform, Pressable } = jest.requireActual('react-native');
  return {
    ...jest.requireActual('expo-apple-authentication'),
    AppleAuthenticationButton: Pressable,
    isAvailableAsync: async () => platform.OS === 'ios',
    formatFullName: ({ givenName }) => givenName,
    signInAsync: jest.fn(),
  };
});
jest.mock('expo-auth-session', () => ({
  ...jest.requireActual('expo-auth-session'),
  exchangeCodeAsync: jest.fn(),
}));
jest.mock('expo-web-browser', () => ({
  ...jest.requireActual('expo-web-browser'),
  openAuthSessionAsync: jest.fn(),
}));
jest.mock('expo-crypto', () => ({
  ...jest.requireActual('expo-crypto'),
  getRandomValues: (bytes) => bytes.fill(1),
  digestStringAsync: async () => 'challenge',
}));
jest.mock('expo-constants', () => {
  const constants = jest.requireActual('expo-constants');
  return {
    ...constants,
    __esModule: true,
    default: {
      ...constants.default,
      expoConfig: jest.requireActual('@/app.config')({ projectRoot: '.' }),
    },
  };
});
jest.mock('@/lib/device/pick-file', () => ({
  pickPhoto: async () => ({ uri: 'file:///original.heic' }),
}));
jest.mock('expo-image-manipulator', () => {
  const image = {
    width: 4000,
    height: 3000,
    saveAsync: async () => ({ uri: mockSmallCopy().uri }),
  };
  const context = { resize: () => context, renderAsync: async () => image };
  return { SaveFormat: {}, ImageManipulator: { manipulate: () => context } };
});

const expectShown = async (text) => expect(await screen.findByText(text)).toBeOnTheScreen();

async function press(name) {
  const button = await screen.findByRole('button', { name });
  await act(async () => fireEvent.press(button));
}

async function type(label, text) {
  const field = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(field, text));
}

function mockSmallCopy() {
  const file = new File(Paths.cache, 'small.jpg');
  file.write('A photo');
  return file;
}

/** A server on which every way of signing in opens one fixed user. `sent` has each call's body. */
function serverWithUser(displayName = 'Ana') {
  const server = new MemoryServer();
  const person = server.addPerson(displayName);
  const { token, user } = person;
  const sent = {};
  for (const call of ['request-link', 'verify', 'apple', 'google', 'sign-out']) {
    server.route('POST', `/auth/${call}`, ({ body }) => {
      sent[call] = body ?? {};
      return { token, user };
    });
  }
  server.route('POST', '/auth/read-link', () => ({ email: user.email }));
  server.route('POST', '/auth/nonce', () => ({ nonce: 'our-nonce' }));
  server.route('GET', '/auth/providers', () => ({
    apple: true,
    google: {
      authorizationEndpoint: 'https://google.test/auth',
      clientIds: { ios: 'ios-client', android: 'android-client' },
    },
  }));
  server.route('PATCH', '/me', ({ body }) => Object.assign(user, body));
  server.route('GET', '/me/usage', () => ({
    groups: { used: 3, freeLimit: 3 },
    storageBytes: { used: 12_900_000, freeLimit: 100 * 1024 * 1024 },
  }));
  return { server, person, sent };
}

test('a new user signs in with a code, gives their name, and signs out', async () => {
  const { server, sent } = serverWithUser('');
  const { services } = renderApp(server, null, '/');
  await type('E-mail', 'Ana@Example.test ');
  await press('Send code');
  await type('Six-digit code', '123 456');
  await type('Your name', 'Ana Silva');
  expect(sent.verify).toEqual({ email: 'ana@example.test', code: '123456' });
  await press('Continue');

  await press('Profile');
  await expectShown('Ana Silva');
  await press('Sign out');
  await expectShown('Sign in or sign up');
  expect(sent).toHaveProperty('sign-out');
  expect(await services.signInStore.load()).toBeNull();
});

test('a link that arrives while the code is awaited signs in on a tap', async () => {
  const { server, sent } = serverWithUser();
  renderApp(server, null, '/');
  await type('E-mail', 'ana@example.test');
  await press('Send code');
  await expectShown('Check your mail');

  act(() => router.navigate('/sign-in?token=mailed'));
  await expectShown('You’re about to sign in as ana@example.test.');
  expect(sent.verify).toBeUndefined();
  await press('Sign in');
  await expectShown('No groups yet');
  expect(sent.verify).toEqual({ token: 'mailed' });
  expect(router.canGoBack()).toBe(false);
});

test('Apple is offered only on iOS, where backing out is no error', async () => {
  const { server, sent } = serverWithUser();
  renderApp(server, null, '/');
  await expectShown('Continue with Google');
  const appleButton = screen.queryByLabelText('Continue with Apple');
  expect(appleButton !== null).toBe(Platform.OS === 'ios');
  if (!appleButton) return;

  signInAsync.mockRejectedValueOnce({ code: 'ERR_REQUEST_CANCELED' });
  await act(async () => fireEvent.press(appleButton));
  expect(screen.queryByText(/went wrong/)).toBeNull();

  signInAsync.mockImplementationOnce(async ({ nonce }) => ({
    identityToken: `signed ${nonce}`,
    authorizationCode: 'code',
    fullName: { givenName: 'Ana' },
  }));
  fireEvent.press(appleButton);
  await expectShown('No groups yet');
  expect(sent.apple).toEqual({
    identityToken: 'signed our-nonce',
    authorizationCode: 'code',
    displayName: 'Ana',
  });
});

test('Google’s code is swapped for an identity token, also when its return opens a route', async () => {
  const { server, sent } = serverWithUser();
  let asked, finish;
  openAuthSessionAsync.mockImplementationOnce((url) => {
    asked = Object.fromEntries(new URL(url).searchParams);
    return new Promise((resolve) => (finish = resolve));
  });
  exchangeCodeAsync.mockImplementationOnce(async ({ code }) => ({ idToken: `token for ${code}` }));
  renderApp(server, null, '/');
  await press('Continue with Google');
  await waitFor(() =>
    expect(asked).toMatchObject({
      client_id: `${Platform.OS}-client`,
      redirect_uri: 'app.tallyfolk:/oauth-return',
      response_type: 'code',
      code_challenge: 'challenge',
      nonce: 'our-nonce',
    }),
  );

  await act(async () => {
    router.navigate('/oauth-return');
    finish({ type: 'success', url: `${asked.redirect_uri}?state=${asked.state}&code=granted` });
  });
  await expectShown('No groups yet');
  expect(sent.google).toEqual({ identityToken: 'token for granted' });
});

test('a photo is sent as a small copy, and fetched with the token', async () => {
  const { server, person } = serverWithUser();
  const append = jest.spyOn(FormData.prototype, 'append');
  server.route('PUT', '/me/avatar', ({ user }) => ({ ...user, avatarUrl: '/api/photo' }));
  renderApp(server, person, '/profile');
  await press('Add a photo');
  await expectShown('Remove photo');

  expect(append).toHaveBeenCalledWith('file', {
    uri: expect.stringMatching(/passing\/picked\/small\.jpg$/),
    name: 'avatar.jpg',
    type: 'image/jpeg',
  });
  expect(screen.UNSAFE_getAllByType(Image)[0].props.source).toEqual({
    uri: 'https://tallyfolk.test/api/photo',
    headers: { Authorization: `Bearer ${person.token}` },
  });
});

test('a purchase that the server could not confirm is restored', async () => {
  const { server, person } = serverWithUser();
  server.route('POST', '/purchases', () => {
    throw new Refusal('vendor_unreachable');
  });
  renderApp(server, person, '/profile', { billing: localBilling(new MemoryStorage()) });
  await press(/Free plan/);
  await press('Restore a purchase');
  await expectShown('This store account has no purchase to restore.');
  await press('Get Premium for €9.99');
  await expectShown(/Your purchase is safe/);

  server.route('POST', '/purchases', ({ user }) => Object.assign(user, { premium: true }));
  await press('Restore a purchase');
  await expectShown('Unlimited groups and documents');
});

test('with no store, Upgrade shows usage and says that nothing can be bought', async () => {
  const { server, person } = serverWithUser();
  renderApp(server, person, '/upgrade?reason=storage');
  await expectShown('12.3 MB of 100 MB');
  await expectShown(/no room for this file/);
  await expectShown(/can’t be bought in this version/);
  expect(screen.queryByRole('button', { name: /Get Premium/ })).toBeNull();
});

test('deleting the account leaves none of its data on the phone, pending writes included', async () => {
  const { server, person } = serverWithUser();
  const ana = await person.createGroup();
  server.route('DELETE', '/me', () => void server.usersByToken.clear());
  server.route('PUT', '/groups/:groupId/notes/:id', () => {
    throw new Refusal('too_fast');
  });
  const { services } = renderApp(server, person, `${ana.path}/notes/edit`);
  await type('Title', 'Wi-Fi');
  await press('Save');
  await expectShown('Pending');

  act(() => router.push('/delete-account'));
  await press('Delete my account');
  await press('Delete for good');
  await expectShown('Your account has been deleted.');
  await expectShown('Sign in or sign up');
  expect((await services.storage.keys('')).filter((key) => key.includes(person.user.id))).toEqual(
    [],
  );
});
