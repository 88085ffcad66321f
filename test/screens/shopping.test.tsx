import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { phoneStorage } from '@/lib/device/phone-storage';

import { MemoryServer } from '../stand-ins/memory-server';
import { renderApp } from '../support/render-app';

const press = async (name, role = 'button') =>
  fireEvent.press(await screen.findByRole(role, { name }));

async function addItem(name, quantity = '') {
  fireEvent.changeText(await screen.findByLabelText('Item'), name);
  fireEvent.changeText(screen.getByLabelText('Quantity'), quantity);
  fireEvent(screen.getByLabelText('Quantity'), 'submitEditing');
  await screen.findByText(name);
}

const namesShown = () => screen.getAllByText(/^(Milk|Flour)$/).map(({ props }) => props.children);

beforeEach(() => AsyncStorage.clear());

test('items are added, moved, checked, cleared and brought back', async () => {
  const server = new MemoryServer();
  const [ana] = await server.formGroup(['Ana'], { tools: ['shopping'] });
  renderApp(server, ana.person, `${ana.path}/shopping`);

  await addItem('Milk');
  await addItem('Flour', '1,5 kg');
  expect(screen.getByText('1.5 kg')).toBeOnTheScreen();
  expect(namesShown()).toEqual(['Flour', 'Milk']);
  await press('Reorder Milk');
  await press('Move up');
  await waitFor(() => expect(namesShown()).toEqual(['Milk', 'Flour']));

  await press(/^Milk/, 'checkbox');
  await press('Checked (1)');
  expect(screen.getByText('Checked by you')).toBeOnTheScreen();
  expect(screen.queryByText('Add as an expense')).not.toBeOnTheScreen();
  await press('Clear checked');
  await waitFor(async () => expect(await ana.list('shopping')).toMatchObject([{ name: 'Flour' }]));
  await press('Undo');
  expect(await screen.findByText('Checked (1)')).toBeOnTheScreen();
});

test.each([
  ['shopping', 'name'],
  ['tasks', 'title'],
])('a double tap in %s spares the row that slides under the finger', async (kind, field) => {
  const server = new MemoryServer();
  const [ana] = await server.formGroup(['Ana']);
  for (const name of ['Milk', 'Flour', 'Eggs', 'Tea']) await ana.put(kind, { [field]: name });
  renderApp(server, ana.person, `${ana.path}/${kind}`);
  async function tap(name, timestamp, pageY) {
    const box = await screen.findByRole('checkbox', { name });
    fireEvent(box, 'pressIn', { nativeEvent: { timestamp, pageX: 40, pageY } });
    fireEvent.press(box);
  }

  await tap('Milk', 1000, 200);
  // Once as a click whose touch began beside the row, and once as a whole tap.
  fireEvent.press(screen.getByRole('checkbox', { name: 'Flour' }));
  await tap('Flour', 1200, 203);
  await tap('Eggs', 1400, 270);
  await tap('Tea', 2000, 270);
  await waitFor(() => expect(screen.getByRole('checkbox')).toHaveAccessibleName('Flour'));
});

test('the phone’s own storage carries the list and a refused edit across restarts', async () => {
  const server = new MemoryServer();
  const [ana, ben] = await server.formGroup(['Ana', 'Ben']);
  const { id } = await ben.put('shopping', { name: 'Milk' });
  const launch = (url, services = {}) =>
    renderApp(server, ana.person, url, { storage: phoneStorage(), ...services });

  const { setOnline } = launch(`${ana.path}/shopping`);
  await press('Edit Milk, quantity 1');
  await setOnline(false);
  await press('One more');
  await press('Save');
  await screen.findByText('Pending');
  screen.unmount();

  launch(`${ana.path}/shopping`, { transport: () => Promise.reject(new Error('No signal')) });
  expect(await screen.findByLabelText('Edit Milk, quantity 2')).toBeOnTheScreen();
  screen.unmount();

  await ben.delete('shopping', id);
  launch('/not-saved');
  expect(await screen.findByText('Someone deleted it.')).toBeOnTheScreen();
  await press('Reopen: Milk');
  await press('Save');
  expect(await screen.findByText('Nothing to review')).toBeOnTheScreen();
  await waitFor(async () =>
    expect(await ben.list('shopping')).toMatchObject([{ id, quantity: 2 }]),
  );
});
