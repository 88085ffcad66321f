import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { Share } from 'react-native';

import { MemoryServer } from '../stand-ins/memory-server';
import { renderApp } from '../support/render-app';

const button = (name: string | RegExp) => screen.findByRole('button', { name });
const press = async (name: string | RegExp) => fireEvent.press(await button(name));
const expectText = async (text: string) => expect(await screen.findByText(text)).toBeOnTheScreen();

/** Ana gets back 45.00, Ben owes 15.00 and Cy owes 30.00. */
async function flatWithBills() {
  const server = new MemoryServer();
  const [ana, ben, cy] = await server.formGroup(['Ana', 'Ben', 'Cy']);
  const market = await ana.pay(9000, [ana, ben, cy], { title: 'Market', date: '2025-03-31' });
  await ben.pay(3000, [ana, ben], {
    title: 'Café',
    category: 'dining',
    date: '2025-04-01',
    foreign: { currency: 'JPY', amountMinor: 5000, rate: '0.006' },
  });
  return { server, ana, ben, cy, market };
}

test('a suggested payment is shared, then recorded offline in three taps, once', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: Share.sharedAction });
  const { server, ben } = await flatWithBills();
  const { setOnline } = renderApp(server, ben.person, `${ben.path}/expenses`);
  await expectText('You paid ¥5,000 (€30.00)');
  await setOnline(false);

  await press('Settle up');
  await press('Share summary');
  expect(share.mock.calls[0][0].message).toMatch(
    /^To settle up in Flat, .*:\n• Cy pays Ana €30.00\n• Ben pays Ana €15.00$/,
  );

  for (const name of ['Record: You pay Ana €15.00', 'Save']) {
    const tappedTwice = await button(name);
    fireEvent.press(tappedTwice);
    fireEvent.press(tappedTwice);
  }
  await expectText('Pending');
  await setOnline(true);
  await waitFor(() => expect(screen.queryByText('Pending')).not.toBeOnTheScreen());
  expect(await ben.list('repayments')).toMatchObject([{ fromId: ben.id, amountMinor: 1500 }]);
});

test('the repayment editor names each mistake, and reads an amount with a comma', async () => {
  const { server, cy } = await flatWithBills();
  renderApp(server, cy.person, `${cy.path}/expenses/edit-repayment`);
  const payTo = (name: string) =>
    fireEvent.press(within(screen.getByLabelText('Who is receiving')).getByRole('radio', { name }));

  await press('Save');
  await expectText('Choose someone.');
  await expectText('Fill this in.');
  fireEvent.changeText(screen.getByLabelText('Amount'), '12,50');
  payTo('You');
  await expectText('Choose two different people.');
  payTo('Ana');
  await expectText('You owe €17.50');

  await press('Save');
  await expectText('You paid Ana');
  await waitFor(async () =>
    expect(await cy.list('repayments')).toMatchObject([{ amountMinor: 1250 }]),
  );
});

test('a statement leads to an expense, whose history says what changed', async () => {
  const { server, ana, ben, cy, market: before } = await flatWithBills();
  const after = await cy.put(
    'expenses',
    ana.expense(10_000, [ana, ben], { title: 'Market', date: '2025-03-30', note: 'No wine' }),
    before.id,
  );
  const { id: subjectId, revision, updatedAt: at } = after;
  server.route('GET', '/groups/:groupId/activity', () => ({
    items: [
      {
        topic: 'expenses',
        action: 'updated',
        actorId: cy.id,
        subjectId,
        revision,
        at,
        before,
        after,
      },
    ],
    more: false,
  }));
  renderApp(server, ana.person, `${ana.path}/expenses`);

  await press('Ben owes €35.00');
  await expectText('balance −€50.00');
  await expectText('balance −€35.00');
  fireEvent.press(screen.getByText('Market'));
  for (const line of [
    'Cy edited this',
    'Amount from €90.00 to €100.00',
    'Date from Mar 31, 2025 to Mar 30, 2025',
    'Note added: “No wine”',
    'Your share from €30.00 to €50.00',
    'Cy’s share removed, was €30.00',
  ])
    await expectText(line);
});

test('spending is charted by month and category, and leads to a search of those expenses', async () => {
  const { server, ana } = await flatWithBills();
  renderApp(server, ana.person, `${ana.path}/expenses/spending`);

  expect(await screen.findByTestId('spending-total')).toHaveTextContent(/€120.00/);
  fireEvent.press(screen.getByRole('radio', { name: 'My share' }));
  fireEvent.press(screen.getByRole('checkbox', { name: 'April 2025: €15.00' }));
  expect(screen.getByTestId('spending-total')).toHaveTextContent(/April 2025€15.00/);

  await press(/^Dining/);
  await expectText('€30.00 spent · your share €15.00');
  fireEvent.changeText(screen.getByLabelText('Title, note, payer or amount'), 'market');
  await press('Show everything');
  await expectText('2 results');
});
