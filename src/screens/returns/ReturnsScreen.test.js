import { screen } from '@testing-library/react-native';
import {
  buildIncomingShipment,
  buildPayment,
  buildShipment,
  getTimestamp,
} from '../../../test/factories';
import { openRoute, pressControl, renderApp } from '../../../test/renderApp';
import { endTestSession } from '../../../test/session';

afterEach(endTestSession);

const getReturnFields = state => ({
  status: 'returned',
  returnRecord: {
    id: 'return-1',
    reason: 'Refused',
    state,
    at: getTimestamp(),
  },
});

async function openReturns(shipments) {
  await renderApp({ shipments });
  await openRoute('Returns');
}

test.each([
  ['destination', 'requested', /Our turn/, 'Send back'],
  [
    'destination',
    'in_transit_back',
    /Their turn/,
    'Waiting for Herat to receive it',
  ],
  ['origin', 'requested', /Their turn/, 'Waiting for Herat to send it back'],
  ['origin', 'in_transit_back', /Our turn/, 'Receive back'],
  ['origin', 'received_back', /Our turn/, 'Close return'],
])(
  'the %s finds a return in state %s under %s with "%s"',
  async (side, state, tab, expectedText) => {
    const buildForSide =
      side === 'origin' ? buildShipment : buildIncomingShipment;
    await openReturns([buildForSide(getReturnFields(state))]);

    await pressControl(tab, 'radio');

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  },
);

test('closing a return warns about a refund that is still due', async () => {
  await openReturns([
    buildShipment({
      ...getReturnFields('received_back'),
      itemValue: 500,
      payments: [buildPayment({ amount: 300 })],
    }),
  ]);

  await pressControl('Close return');

  expect(screen.getByText(/refund of 300 AFN is still due/)).toBeOnTheScreen();
});

test('only a shipment that this branch can return is offered', async () => {
  const arrived = buildIncomingShipment();
  await openReturns([
    arrived,
    buildIncomingShipment({ status: 'in_transit' }),
    buildShipment({ status: 'arrived' }),
  ]);

  await pressControl('Start a return');

  expect(
    screen.getByRole('checkbox', { name: /(KBL|HEA)-/ }),
  ).toHaveTextContent(new RegExp(arrived.code));
});
