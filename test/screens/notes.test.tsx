import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { MemoryServer } from '../stand-ins/memory-server';
import { renderApp } from '../support/render-app';

test('a note written offline shows as pending, then reaches the server', async () => {
  const server = new MemoryServer();
  const [ana] = await server.formGroup(['Ana', 'Ben']);
  const { setOnline } = renderApp(server, ana.person, `${ana.path}/notes`);

  fireEvent.press(await screen.findByRole('button', { name: 'Write a note' }));
  await setOnline(false);
  fireEvent.changeText(await screen.findByLabelText('Title'), 'Wi-Fi');
  fireEvent.press(screen.getByRole('button', { name: 'Save' }));
  expect(await screen.findByText('Pending')).toBeOnTheScreen();

  await setOnline(true);
  await waitFor(() => expect(screen.queryByText('Pending')).not.toBeOnTheScreen());
  expect(await ana.list('notes')).toMatchObject([{ title: 'Wi-Fi' }]);
});
