import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { Share } from 'react-native';

import { Refusal } from '@/shared/errors';

import { MemoryServer } from '../stand-ins/memory-server';
import { codeOf, groupsOf, membersOf } from '../support/membership';
import { renderApp } from '../support/render-app';

jest.mock('expo-localization', () => ({
  ...jest.requireActual('expo-localization'),
  getLocales: () => [{ languageTag: 'en-CH', regionCode: 'CH', currencyCode: 'CHF' }],
}));

const press = async (name, role = 'button') =>
  fireEvent.press(await screen.findByRole(role, { name }));
const type = async (label, text) => fireEvent.changeText(await screen.findByLabelText(label), text);
const flip = async (label, on) => fireEvent(await screen.findByLabelText(label), 'valueChange', on);

test('a first group is made in the region’s currency, and its invite goes to the share sheet', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  const server = new MemoryServer();
  const ana = server.addPerson('Ana');
  renderApp(server, ana, '/');

  await press('Create your first group');
  await type('Group name', 'Flat');
  await flip('Tasks', false);
  await flip('Notes', false);
  await press('Create group');
  const tabs = await screen.findAllByRole('tab');
  expect(tabs.map(({ props }) => props.accessibilityLabel)).toEqual(['Expenses', 'Shopping']);
  expect(await groupsOf(ana)).toMatchObject([{ name: 'Flat', currency: 'CHF' }]);

  await press('Invite');
  await press('Share invite');
  expect(share).toHaveBeenCalledWith({
    message: expect.stringMatching(/https:\/\/tallyfolk\.test\/join\/\w{6}/),
  });
  await waitFor(() =>
    expect(screen.getByLabelText('QR code of the invite link')).not.toBeEmptyElement(),
  );
});

test('an invite link leads to taking over a guest, whose balance shows before leaving', async () => {
  const server = new MemoryServer();
  const [ana] = await server.formGroup(['Ana']);
  await ana.pay(1250, [await ana.addGuest('Sam')]);
  const samira = server.addPerson('Samira');
  renderApp(server, samira, `/join/${await codeOf(ana)}`);

  await press('I’m Sam', 'radio');
  await press('Join group');
  await press('Members');
  await press('Leave group');
  expect(await screen.findByRole('button', { name: 'Settle up first' })).toBeOnTheScreen();
  expect(screen.getAllByText('you owe €12.50')).not.toHaveLength(0);
  await press('Leave');
  expect(await screen.findByText('No groups yet')).toBeOnTheScreen();
  expect(await groupsOf(samira)).toEqual([]);
});

test('a link opened while the app runs leads to that group, and Back to the list', async () => {
  const server = new MemoryServer();
  const [ana] = await server.formGroup(['Ana'], { name: 'Kyoto' });
  const [ben] = await server.formGroup(['Ben']);
  const code = await codeOf(ana);
  renderApp(server, ben.person, '/');
  await press(/^Flat/);
  await screen.findByRole('heading', { name: 'Flat' });

  act(() => router.navigate(`/join/${code}`));
  await press('Join group');
  await press('Kyoto, switch group');
  await press('Flat');
  expect(await screen.findByRole('heading', { name: 'Flat' })).toBeOnTheScreen();
  await press('Back to groups');
  expect(await screen.findByRole('heading', { name: 'Groups' })).toBeOnTheScreen();
  expect(router.canGoBack()).toBe(false);
});

test('an expired code says so', async () => {
  const server = new MemoryServer();
  server.route('POST', '/join/preview', () => Promise.reject(new Refusal('invite_expired')));
  renderApp(server, server.addPerson('Ben'), '/join');
  await type('Invite code', 'k7m pqa');
  expect(await screen.findByText(/^This code has expired/)).toBeOnTheScreen();
});

test('the owner adds a guest, and a member’s switch locks until the server answers', async () => {
  const server = new MemoryServer();
  const [ana] = await server.formGroup(['Ana', 'Ben']);
  let refuse;
  server.route(
    'PATCH',
    '/groups/:groupId/members/:id',
    () => new Promise((_, reject) => (refuse = reject)),
  );
  renderApp(server, ana.person, `${ana.path}/members`);

  await press('Add a guest');
  await type('Guest’s name', 'Sam');
  await press('Add guest');
  expect(await screen.findByText('Guest')).toBeOnTheScreen();
  expect(await membersOf(ana)).toHaveLength(3);

  const name = 'Exclude from new requests by default: Ben';
  await flip(name, true);
  const isLocked = ({ props }) => props.disabled ?? !props.enabled;
  expect(isLocked(screen.getByLabelText(name))).toBe(true);
  refuse(new Refusal('internal'));
  expect(await screen.findByText('The server ran into a problem.')).toBeOnTheScreen();
  await waitFor(() => expect(isLocked(screen.getByLabelText(name))).toBe(false));
});
