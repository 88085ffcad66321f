import notifee, { EventType } from '@notifee/react-native';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { reloadAppAsync } from 'expo';
import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import PhoneFormData from 'react-native/Libraries/Network/FormData';

import { localNotifier } from '@/dev/client/local-notifier';
import { planImport } from '@/server/lib/import/plan-import';
import { importOptionsSchema } from '@/shared/transfer/import';

import { HOUSE } from '../fixtures/splitwise';
import { MemoryServer } from '../stand-ins/memory-server';
import { renderApp } from '../support/render-app';

jest.mock('@notifee/react-native', () => jest.requireActual('@notifee/react-native/jest-mock'));
jest.mock('expo', () => ({
  ...jest.requireActual('expo'),
  reloadAppAsync: jest.fn(async () => undefined),
}));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-intent-launcher', () => ({}));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

// Node's own would turn a file's description into text.
globalThis.FormData = PhoneFormData;

const press = async (name: string | RegExp) =>
  fireEvent.press(await screen.findByRole('button', { name }));

let server, ana, ben;

beforeEach(async () => {
  server = new MemoryServer();
  [ana, ben] = await server.formGroup(['Ana', 'Ben']);
});

test('a picked file is previewed, then imported with its people matched', async () => {
  const imported = [];
  server.route('POST', '/groups/:groupId/import', async ({ body, query }) => {
    const options = importOptionsSchema.parse(JSON.parse(body.getAll('options')[0]));
    if (!query.dryRun) imported.push(options);
    return planImport(await new File(body.getAll('file')[0].uri).bytes(), 'EUR', options).summary;
  });
  const file = new File(Paths.cache, 'house.csv');
  file.write(HOUSE);
  jest.mocked(getDocumentAsync).mockResolvedValue({ assets: [{ uri: file.uri, name: file.name }] });
  renderApp(server, ana.person, `${ana.path}/expenses/import`);

  await press('Choose CSV file');
  const [mine] = await screen.findAllByTestId('import-person');
  expect(mine).toHaveTextContent(/Ana Silva.*you get back.*936\.67.*Matched to you/);
  await press(/^Who is Zoë/);
  await press('Ben');
  await press('Import');

  expect(await screen.findByText('Imported 7 expenses and 1 repayment.')).toBeOnTheScreen();
  expect(imported).toMatchObject([{ people: [ana.id, null, ben.id] }]);
});

test('a group that has an expense is told why it cannot import', async () => {
  await ana.pay(1000, [ana, ben]);
  renderApp(server, ana.person, `${ana.path}/expenses/import`);
  expect(await screen.findByText('An import needs an empty ledger')).toBeOnTheScreen();
});

test('an export goes to the share sheet as a named file', async () => {
  await ana.pay(1000, [ana, ben]);
  renderApp(server, ben.person, `${ben.path}/export`);
  await press('Export CSV');

  await waitFor(() =>
    expect(shareAsync).toHaveBeenCalledWith(expect.stringMatching(/Flat.*\.csv$/), {
      mimeType: 'text/csv',
    }),
  );
  const [[uri]] = jest.mocked(shareAsync).mock.calls;
  expect(await new File(uri).text()).toContain('Total balance,,,EUR,5.00,-5.00');
});

test('someone else’s expense brings a notification, and a tap opens it', async () => {
  renderApp(server, ana.person, `${ana.path}/expenses`, { notifier: localNotifier() });
  await screen.findByText('No expenses yet');
  await act(() => ana.pay(500, [ana, ben]));
  await act(() => ben.pay(3000, [ana, ben], { title: 'Fish & chips', note: 'From the pier' }));

  await waitFor(() => expect(notifee.displayNotification).toHaveBeenCalledTimes(1));
  const [[notification]] = jest.mocked(notifee.displayNotification).mock.calls;
  const title = Platform.select({ android: 'Fish &amp; chips', ios: 'Fish & chips' });
  expect(notification.body).toBe(`Ben added “${title}”. You owe €15.00 for it.`);

  const [[onEvent]] = jest.mocked(notifee.onForegroundEvent).mock.calls;
  await act(async () => onEvent({ type: EventType.PRESS, detail: { notification } }));
  expect(await screen.findByText('From the pier')).toBeOnTheScreen();
});

test('a build with no notifier says so on the Profile screen', async () => {
  renderApp(server, ana.person, '/profile');
  expect(await screen.findByText(/doesn’t send notifications/)).toBeOnTheScreen();
});

test('a crash is reported, and its screen offers a restart', async () => {
  const logged = jest.spyOn(console, 'error').mockImplementation(() => undefined);
  const fault = new Error('The keychain is locked');
  const report = jest.fn();
  renderApp(server, ana.person, '/', {
    crashReporter: { report },
    signInStore: { load: () => Promise.reject(fault), save: jest.fn() },
  });

  await press('Restart Tallyfolk');
  expect(report.mock.calls).toEqual([[fault]]);
  expect(reloadAppAsync).toHaveBeenCalled();
  logged.mockRestore();
});
