import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Linking, Platform } from 'react-native';

import { MemoryServer } from '../stand-ins/memory-server';
import { askPoll } from '../support/polls';
import { renderApp } from '../support/render-app';

const mockCommands = [];

jest.mock('react-native-webview', () => {
  const { useImperativeHandle } = jest.requireActual('react');
  const { View } = jest.requireActual('react-native');
  function WebView({ ref, ...props }) {
    useImperativeHandle(ref, () => ({
      postMessage: (text) => mockCommands.push(JSON.parse(text)),
    }));
    return <View {...props} />;
  }
  return { WebView };
});

jest.mock('expo-location', () => ({
  getForegroundPermissionsAsync: async () => ({ granted: false }),
  requestForegroundPermissionsAsync: async () => ({ granted: false }),
}));

async function open(path: string, prepare = async (_ana) => undefined) {
  const server = new MemoryServer();
  const [ana, ben] = await server.formGroup(['Ana', 'Ben']);
  const prepared = await prepare(ana);
  return { ana, ben, prepared, ...renderApp(server, ana.person, `${ana.path}/${path}`) };
}

async function press(name, role = 'button') {
  const control = await screen.findByRole(role, { name });
  await act(async () => fireEvent.press(control));
}

async function pickWithSystemPicker(fieldName, date) {
  const openDialog = jest.mocked(DateTimePickerAndroid.open);
  await press(fieldName);
  if (Platform.OS === 'android')
    return act(async () => openDialog.mock.lastCall[0].onValueChange({}, date));
  fireEvent(screen.UNSAFE_getByType(DateTimePicker), 'valueChange', {}, date);
  await press('Done');
}

const type = async (label, text) => fireEvent.changeText(await screen.findByLabelText(label), text);
const expectStored = (seat, kind, records) =>
  waitFor(async () => expect(await seat.list(kind)).toMatchObject(records));
const lastScene = () => mockCommands.findLast((command) => command.type === 'scene').scene;

async function reportFromMap(report) {
  fireEvent(await screen.findByLabelText('Map of places'), 'message', {
    nativeEvent: { data: JSON.stringify(report) },
  });
}

test('a note written offline is pending, and if refused as older it can be reopened', async () => {
  const { ben, prepared, setOnline } = await open('notes', (ana) =>
    ana.put('notes', { title: 'Wi-Fi' }),
  );
  await press(/Wi-Fi/);
  await setOnline(false);
  await type('Note', 'On the fridge');
  await press('Save');
  expect(await screen.findByText('Pending')).toBeOnTheScreen();

  await act(async () => {
    jest.advanceTimersByTime(1000);
    await ben.patch('notes', prepared.id, { body: 'Under the router' });
  });
  await setOnline(true);
  expect(await screen.findByText('1 change not saved')).toBeOnTheScreen();
  expect(await screen.findByText('Under the router')).toBeOnTheScreen();

  fireEvent.press(screen.getAllByRole('button', { name: 'Review' })[0]);
  await press('Reopen: Wi-Fi');
  expect(await screen.findByLabelText('Note')).toHaveDisplayValue('On the fridge');
  await press('Save');
  await expectStored(ben, 'notes', [{ id: prepared.id, body: 'On the fridge' }]);
  expect(await screen.findByText('Nothing to review')).toBeOnTheScreen();
});

test('a task is assigned, ticked, and the tick undone', async () => {
  const { ben } = await open('tasks');
  await press('Add a task');
  await type('Title', 'Bins');
  await press('Ben', 'radio');
  await pickWithSystemPicker(/No date$/, new Date(2099, 2, 5, 23, 30));
  await press('Save');
  await press('Bins', 'checkbox');
  await expectStored(ben, 'tasks', [
    { title: 'Bins', assigneeId: ben.id, due: '2099-03-05', done: true },
  ]);
  await press('Undo');
  await expectStored(ben, 'tasks', [{ done: false }]);
});

test('an event is added on the day picked in the month, and opens', async () => {
  const { ben } = await open('calendar');
  await press('Next month');
  fireEvent.press(screen.getByText('15'));
  await press('Add event');
  await type('Title', 'Moving day');
  await pickWithSystemPicker(/^Start time/, new Date(2099, 2, 5, 10, 59));
  await screen.findByRole('button', { name: /^End time: 11:59/ });
  fireEvent(screen.getByLabelText('All day'), 'valueChange', true);
  await press('Save');
  const fifteenth = expect.stringMatching(/-15T00:00:00.000Z$/);
  await expectStored(ben, 'events', [{ allDay: true, start: fifteenth, end: fifteenth }]);
  expect(await screen.findByRole('radio', { name: /1 event$/ })).toHaveTextContent('15');
  await press(/Moving day/);
  expect(await screen.findByText('Added by you')).toBeOnTheScreen();

  // The month follows an event that was given another day.
  await press('Back');
  await press('Add event');
  await type('Title', 'House-warming');
  await pickWithSystemPicker(/^Start date/, new Date(2099, 2, 5));
  await press('Save');
  expect(await screen.findByText('March 2099')).toBeOnTheScreen();
  expect(await screen.findByText('House-warming')).toBeOnTheScreen();
});

test('a poll takes several choices, and closes on screen when its time comes', async () => {
  const closesAt = new Date(Date.now() + 3_600_000);
  const { ben, prepared } = await open('polls', (ana) =>
    askPoll(ana, { multi: true, closesAt: closesAt.toISOString() }),
  );
  await press(/^Pizza/, 'checkbox');
  expect(await screen.findByLabelText('Pizza, 1 vote: You')).toBeChecked();
  await press(/^Tacos/, 'checkbox');
  const [pizza, , tacos] = prepared.options;
  await expectStored(ben, 'votes', [{ optionIds: [pizza.id, tacos.id] }]);

  jest.setSystemTime(closesAt);
  expect(await screen.findByText('Closed')).toBeOnTheScreen();
  expect(screen.getByRole('checkbox', { name: /^Sushi/ })).toBeDisabled();
});

test('a long press on the map adds a place, which opens in the phone’s maps app', async () => {
  const { ben } = await open('map');
  await reportFromMap({ type: 'ready' });
  await press('Show where I am');
  expect(await screen.findByText(/isn’t allowed to use your location/)).toBeOnTheScreen();

  await reportFromMap({ type: 'hold', position: { lat: 46.5, lng: 11.35 } });
  await type('Name', 'B&B (top)');
  await press('Save');
  await expectStored(ben, 'places', [{ name: 'B&B (top)', lat: 46.5, lng: 11.35 }]);
  expect(lastScene()).toMatchObject({ pins: [{ name: 'B&B (top)' }], me: null });

  await reportFromMap({ type: 'pin', id: lastScene().pins[0].id });
  await press('Open in Maps');
  await waitFor(() =>
    expect(Linking.openURL).toHaveBeenCalledWith(
      Platform.select({
        ios: 'https://maps.apple.com/?ll=46.500000,11.350000&q=B%26B%20top',
        android: 'geo:46.500000,11.350000?q=46.500000,11.350000(B%26B%20top)',
      }),
    ),
  );
});

test('a new place joins the itinerary that it was added from, and the line follows the map', async () => {
  await open('map/itinerary', async (ana) => {
    const { id } = await ana.put('places', { name: 'Hut', lat: 46.5, lng: 11.35 });
    await ana.put('stops', { placeId: id, order: 1 });
  });
  await reportFromMap({ type: 'ready' });
  await press('Add stop');
  await press('New place');
  await press(/^Position/);
  await type('Place, town or coordinates', 'Innsbruck');
  await press(/^Innsbruck/);
  await press('Save');
  expect(await screen.findByLabelText('Remove stop Innsbruck')).toBeOnTheScreen();
  expect(lastScene().route.map(({ lat }) => lat)).toEqual([46.5, expect.closeTo(47.26, 1)]);

  await reportFromMap({
    type: 'route',
    points: [
      { x: 40, y: 200 },
      { x: 60, y: 50 },
    ],
  });
  expect(screen.getByLabelText('Line through 2 stops')).toBeOnTheScreen();
});
