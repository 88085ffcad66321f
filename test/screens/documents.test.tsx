import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { launchCameraAsync, requestCameraPermissionsAsync } from 'expo-image-picker';
import { startActivityAsync } from 'expo-intent-launcher';
import { router } from 'expo-router';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import PhoneFormData from 'react-native/Libraries/Network/FormData';

import { phoneFiles } from '@/lib/device/phone-files';
import { phoneStorage } from '@/lib/device/phone-storage';

import { MemoryServer } from '../stand-ins/memory-server';
import { renderApp } from '../support/render-app';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-intent-launcher', () => ({ startActivityAsync: jest.fn(async () => ({})) }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-image-picker', () => ({
  ...jest.requireActual('expo-image-picker'),
  requestCameraPermissionsAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
}));

// Node's own would turn a file's description into text.
globalThis.FormData = PhoneFormData;

function pickerResult(name: string, mimeType: string) {
  const file = new File(Paths.cache, name);
  file.write(`The content of ${name}`);
  return { canceled: false, assets: [{ uri: file.uri, name, mimeType }] };
}

const namesIn = (folder) =>
  folder.list().flatMap((entry) => (entry instanceof Directory ? namesIn(entry) : entry.name));

const press = async (name: string | RegExp, role = 'button') =>
  fireEvent.press(await screen.findByRole(role, { name }));

async function openDocuments(path = 'documents', services = {}) {
  const server = new MemoryServer();
  const [ben, ana] = await server.formGroup(['Ben', 'Ana']);
  const app = renderApp(server, ana.person, `${ana.path}/${path}`, services);
  const filesOnDevice = async () =>
    (await app.services.files.keys()).filter((key) => key.includes(ana.group.id));
  return { ...app, server, ana, ben, filesOnDevice };
}

async function saveFile(name: string, mimeType = 'application/pdf') {
  jest.mocked(getDocumentAsync).mockResolvedValueOnce(pickerResult(name, mimeType));
  await press('Choose file');
  await screen.findByText(name);
  await press('Save');
  await waitFor(() => expect(screen.queryByText('New document')).not.toBeOnTheScreen());
}

test('a denied camera falls back to the file picker, and the PDF opens the platform’s way', async () => {
  const { ana, server, setOnline } = await openDocuments('documents/edit');
  jest.mocked(requestCameraPermissionsAsync).mockResolvedValueOnce({ granted: false });
  jest.mocked(getDocumentAsync).mockResolvedValueOnce(pickerResult('Lease.pdf', 'application/pdf'));
  await press('Take photo');
  await screen.findByDisplayValue('Lease');
  expect(launchCameraAsync).not.toHaveBeenCalled();
  await press('Save');
  await waitFor(async () => expect(await ana.list('documents')).toHaveLength(1));

  await setOnline(false);
  await press(/Lease/);
  await press('Share');
  await waitFor(() => expect(shareAsync).toHaveBeenCalled());
  const shared = new File(jest.mocked(shareAsync).mock.calls[0][0]);
  expect([shared.name, await shared.text()]).toEqual(['Lease.pdf', 'The content of Lease.pdf']);

  if (Platform.OS === 'ios') {
    expect(screen.getByLabelText('Preview of Lease').props.source.uri).toMatch(/^file:.*\.pdf$/);
  } else {
    await press('Open');
    await waitFor(() =>
      expect(startActivityAsync).toHaveBeenCalledWith('android.intent.action.VIEW', {
        data: shared.contentUri,
        type: 'application/pdf',
        flags: 1,
      }),
    );
  }

  // The picker's copy and the shared one go when the session ends.
  expect(namesIn(Paths.cache)).toEqual(['Lease.pdf', 'Lease.pdf']);
  server.usersByToken.delete(ana.person.token);
  await setOnline(true);
  await waitFor(() => expect(namesIn(Paths.cache)).toEqual([]));
});

test('an upload waits for its event, shows progress, and holds up no other write', async () => {
  const { server, ana, services, setOnline } = await openDocuments('calendar/edit');
  fireEvent.changeText(await screen.findByLabelText('Title'), 'Flight');
  await setOnline(false);
  await press('Save');
  await press(/Flight/);
  await press('Attach a document');
  await saveFile('Ticket.pdf');
  act(() => router.push(`${ana.path}/notes/edit`));
  fireEvent.changeText(await screen.findByLabelText('Title'), 'Gate 12');
  await press('Save');
  await screen.findByRole('button', { name: /Ticket/ });

  const held = new Map<string, () => void>();
  const deliver = server.transport;
  jest.spyOn(server, 'transport').mockImplementation(async (call) => {
    const kind = call.path.split('/')[4];
    if (call.method !== 'GET' && kind !== 'notes') {
      call.onProgress?.(0.4);
      await new Promise<void>((release) => held.set(kind, release));
    }
    return deliver(call);
  });
  await setOnline(true);
  await waitFor(() => expect([...held.keys()]).toEqual(['events']));
  await act(async () => held.get('events')());

  expect(await screen.findByText('40%')).toBeOnTheScreen();
  await waitFor(async () => expect(await ana.list('notes')).toHaveLength(1));
  expect(await ana.list('documents')).toEqual([]);

  await act(async () => held.get('documents')());
  await waitFor(async () => expect(await services.storage.keys('outbox/')).toEqual([]));
  const [flight] = await ana.list('events');
  expect(await ana.list('documents')).toMatchObject([{ title: 'Ticket', eventId: flight.id }]);
});

test('a request is made, answered with a photo, and opens again when that is taken back', async () => {
  const { ana, ben } = await openDocuments('documents?view=requests');
  await press('Ask for a document');
  fireEvent.changeText(await screen.findByLabelText('Title'), 'Passport');
  await press('Ben', 'checkbox');
  await press('Save');
  await screen.findByText('Choose at least 1.');
  await press('You', 'checkbox');
  await press('Save');

  jest.mocked(requestCameraPermissionsAsync).mockResolvedValueOnce({ granted: true });
  jest.mocked(launchCameraAsync).mockResolvedValueOnce(pickerResult('1.jpg', 'image/jpeg'));
  await press('Answer: Passport');
  await press('Take photo');
  await screen.findByText('JPEG · 1 KB');
  await press('Save');
  fireEvent.press(await screen.findByText('Done'));
  await waitFor(async () =>
    expect(await ben.list('answers')).toMatchObject([{ createdBy: ana.id }]),
  );

  await press('Take back my answer');
  await screen.findByText('0 of 1 answered');
  await press('Answer: Passport');
  await press(/Passport \(Ana\)/);
  await screen.findByText('Done');
  await press(/Passport \(Ana\)/);
  expect(await screen.findByLabelText('Preview of Passport (Ana)')).toBeOnTheScreen();
});

test('an answer whose file was refused goes through once the upload is mended', async () => {
  const { ana, ben } = await openDocuments('');
  await act(() => ben.put('document-requests', { title: 'Visa', askedIds: [ana.id] }));
  await press('Answer: Visa');
  await saveFile('Visa.gif', 'image/gif');
  await screen.findByText('2 changes not saved');

  act(() => router.push('/not-saved'));
  await press('Reopen: Visa (Ana)');
  await press('Clear File');
  await saveFile('Visa.pdf');
  await waitFor(async () => expect(await ben.list('answers')).toHaveLength(1));
  expect(await ben.list('documents')).toMatchObject([{ mime: 'application/pdf' }]);
});

test('a document that the group already has is attached to an event', async () => {
  const { ana, ben } = await openDocuments('documents/edit');
  await saveFile('Ticket.pdf');
  const start = '2027-03-01T09:00:00Z';
  const { id } = await act(() => ben.put('events', { title: 'Flight', start, end: start }));
  act(() => router.push(`${ana.path}/calendar/${id}`));
  await press('Attach a document');
  await press(/Ticket/);
  await waitFor(async () => expect(await ben.list('documents')).toMatchObject([{ eventId: id }]));
});

test('a file deleted before it was sent never leaves the phone', async () => {
  const { ana, services, setOnline, filesOnDevice } = await openDocuments();
  await press('Add document');
  await setOnline(false);
  await saveFile('Payslip.pdf');
  expect(await filesOnDevice()).toHaveLength(1);
  await press(/Payslip/);
  await press('Delete');
  fireEvent.press(await screen.findByText('Delete'));
  await screen.findByText('No documents yet');

  await setOnline(true);
  await waitFor(async () => expect(await filesOnDevice()).toEqual([]));
  await waitFor(async () => expect(await services.storage.keys('outbox/')).toEqual([]));
  expect(await ana.api.get(`${ana.path}/documents`)).toMatchObject({ items: [] });
});

test('a document deleted after its upload’s reply was lost stays deleted', async () => {
  const { ana, server, setOnline } = await openDocuments();
  await press('Add document');
  const deliver = server.transport;
  const lossy = jest.spyOn(server, 'transport').mockImplementation(async (call) => {
    if (call.method === 'POST') await deliver(call);
    throw new Error('No signal');
  });
  await saveFile('Payslip.pdf');
  await screen.findByText('Pending');
  await press(/Payslip/);
  await press('Delete');
  fireEvent.press(await screen.findByText('Delete'));
  await screen.findByText('No documents yet');

  lossy.mockRestore();
  await setOnline(true);
  await waitFor(async () =>
    expect((await ana.api.get(`${ana.path}/documents`)).items).toMatchObject([{ deleted: true }]),
  );
});

test.each([
  [
    'its document is deleted',
    async ({ ben }) => ben.delete('documents', (await ben.list('documents'))[0].id),
  ],
  ['the member is removed', ({ ana, ben }) => ben.removeMember(ana)],
  ['the session ends', ({ ana, server }) => server.usersByToken.delete(ana.person.token)],
])('a file leaves the phone when %s, and one that is not yet sent stays', async (_when, end) => {
  const app = await openDocuments();
  await press('Add document');
  await saveFile('Sent.pdf');
  await waitFor(async () => expect(await app.ana.list('documents')).toHaveLength(1));
  const [sent] = await app.filesOnDevice();

  app.server.route('POST', '/groups/:groupId/documents', () => new Promise(() => undefined));
  await press('Add document');
  await saveFile('Unsent.pdf');
  await act(async () => end(app));
  await app.setOnline(true);

  await waitFor(async () => expect(await app.filesOnDevice()).not.toContain(sent));
  expect(await app.filesOnDevice()).toHaveLength(1);
});

test('on a full phone, only files that the server holds give way to an upload or a write', async () => {
  const storage = phoneStorage();
  const { ana, setOnline, filesOnDevice } = await openDocuments('documents', { storage });
  for (const name of ['Map.pdf', 'Thick brochure.pdf']) {
    await press('Add document');
    await saveFile(name);
  }
  await waitFor(async () => expect(await storage.keys('outbox/')).toEqual([]));
  const [map, brochure] = (await ana.list('documents')).map(({ id }) =>
    expect.stringContaining(id),
  );
  await setOnline(false);
  const space = jest.spyOn(Paths, 'availableDiskSpace', 'get').mockReturnValue(0);
  const full = new Error('The disk is full.');

  jest.spyOn(File.prototype, 'copy').mockRejectedValueOnce(full);
  await press('Add document');
  await saveFile('Unsent.pdf');
  expect(await filesOnDevice()).toContainEqual(map);
  expect(await filesOnDevice()).not.toContainEqual(brochure);

  // Twice, so that the file that is not yet sent would be the next to go.
  jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(full).mockRejectedValueOnce(full);
  act(() => router.push(`${ana.path}/notes/edit`));
  fireEvent.changeText(await screen.findByLabelText('Title'), 'Gate 12');
  await press('Save');
  await waitFor(async () => expect(await filesOnDevice()).not.toContainEqual(map));

  await setOnline(true);
  await waitFor(async () => expect(await ana.list('notes')).toHaveLength(1));
  await waitFor(async () => expect(await ana.list('documents')).toHaveLength(3));
  space.mockRestore();
});

test('the phone downloads with its token, and keeps nothing of a download that breaks off', async () => {
  const files = phoneFiles('https://tallyfolk.test');
  const source = { path: '/file', token: 'secret', signal: new AbortController().signal };
  const download = jest
    .spyOn(File, 'downloadFileAsync')
    .mockImplementationOnce(async (_url, to) => {
      to.write('Half a');
      throw new Error('No signal');
    });

  await expect(files.download('ticket.pdf', source)).rejects.toThrow('No signal');
  expect(await files.open('ticket.pdf', 'application/pdf')).toBeNull();
  await files.download('ticket.pdf', source);
  expect(await files.open('ticket.pdf', 'application/pdf')).not.toBeNull();
  expect(download).toHaveBeenLastCalledWith(
    'https://tallyfolk.test/api/file',
    expect.anything(),
    expect.objectContaining({ headers: { Authorization: 'Bearer secret' } }),
  );
  expect(Paths.cache.list().filter(({ name }) => name.endsWith('ticket.pdf'))).toEqual([]);
});
