import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { MemoryServer } from '../stand-ins/memory-server';
import { renderApp } from '../support/render-app';

const press = async (role, name) => fireEvent.press(await screen.findByRole(role, { name }));
const type = async (label, content) =>
  fireEvent.changeText(await screen.findByLabelText(label), content);

test('an exact split is saved only once it adds up, and can repeat', async () => {
  const server = new MemoryServer();
  const [ana] = await server.formGroup(['Ana', 'Ben']);
  renderApp(server, ana.person, `${ana.path}/expenses/edit?title=Rent&category=rent`);

  await type('Amount', '1.250,00');
  await press('radio', 'Exact');
  await type('Amount for Ana', '700');
  await press('button', 'Save');
  expect(await screen.findByText('The split doesn’t add up: €550.00 left.')).toBeOnTheScreen();

  await press('button', 'Fill in the rest');
  await press('button', 'More options');
  await press('radio', 'Monthly');
  await press('button', 'Save');
  await waitFor(async () =>
    expect(await ana.list('schedules')).toMatchObject([{ frequency: 'monthly' }]),
  );
  expect(await ana.list('expenses')).toMatchObject([
    { title: 'Rent', category: 'rent', shares: [{ owedMinor: 70_000 }, { owedMinor: 55_000 }] },
  ]);
});

test('a repeating expense is changed from its list', async () => {
  const server = new MemoryServer();
  const [ana, ben] = await server.formGroup(['Ana', 'Ben']);
  const rhythm = {
    frequency: 'monthly',
    startDate: '2099-01-31',
    timeZone: 'Europe/Kyiv',
  } as const;
  await ben.put('schedules', {
    ...ben.expense(1000, [ana, ben]),
    ...rhythm,
    postedThrough: '2099-01-31',
  });
  renderApp(server, ana.person, `${ana.path}/expenses/repeating`);

  fireEvent.press(await screen.findByText(/^Next: Feb 28/));
  await type('Amount', '12');
  await press('button', 'Save');
  await waitFor(async () =>
    expect(await ben.list('schedules')).toMatchObject([{ ...rhythm, amountMinor: 1200 }]),
  );
});

test('the default split waits for the server, and keeps what was typed when there is no signal', async () => {
  const server = new MemoryServer();
  server.route('PUT', '/groups/:groupId/default-split', ({ user, held, body }) => {
    held.group.defaultSplit = { ...body, rosterIds: held.seats.map(({ id }) => id) };
    return held.seenBy(user);
  });
  const [ana] = await server.formGroup(['Ana', 'Ben']);
  const { setOnline } = renderApp(server, ana.person, `${ana.path}/expenses/edit-default-split`);

  await press('radio', 'Shares');
  await type('Shares for Ben', '3');
  await setOnline(false);
  await press('button', 'Save');
  expect(await screen.findByText(/^Can’t reach Tallyfolk/)).toBeOnTheScreen();
  expect(screen.getByRole('checkbox', { name: 'Ben: €75.00' })).toBeChecked();

  await setOnline(true);
  await press('button', 'Save');
  expect(await screen.findByText('Default split saved')).toBeOnTheScreen();
  expect(server.groups.get(ana.group.id).group.defaultSplit.shares).toMatchObject([
    { value: 1 },
    { value: 3 },
  ]);
});
