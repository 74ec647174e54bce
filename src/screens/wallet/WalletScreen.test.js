import { act, screen } from '@testing-library/react-native';
import { openRoute, renderApp } from '../../../test/renderApp';
import { endTestSession } from '../../../test/session';

afterEach(endTestSession);

async function openWallet(wallet) {
  const session = await renderApp();
  session.api.stub('GET /wallet', wallet);
  await openRoute('Wallet');
  await screen.findByText(/^[\d,]+ available/);
  return session;
}

function expectRequestDisabled(reason) {
  expect(screen.getByRole('button', { name: 'Request payout' })).toBeDisabled();
  expect(screen.getByText(reason)).toBeOnTheScreen();
}

test('a payout says that it needs a connection', async () => {
  const { network } = await openWallet({ balance: 1000, available: 1000 });

  act(() => network.setConnected(false));

  expectRequestDisabled('Payouts need an internet connection.');
});

test('a balance that is all requested allows no further payout', async () => {
  await openWallet({ balance: 1000, available: 0 });

  expectRequestDisabled('Nothing is available for a payout yet.');
});
