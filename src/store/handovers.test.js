import {
  buildIncomingShipment,
  buildPayment,
  DRIVER,
} from '../../test/factories';
import { endTestSession, startTestSession } from '../../test/session';
import { recordHandover } from './handovers';

afterEach(endTestSession);

describe('recordHandover', () => {
  async function startWithDriverCash() {
    const payment = buildPayment({
      amount: 900,
      isDriverCash: true,
      collectedBy: DRIVER.id,
    });
    const { network } = await startTestSession({
      shipments: [buildIncomingShipment({ payments: [payment] })],
    });
    network.setConnected(false);
    return { driverId: DRIVER.id, paymentIds: [payment.id], counted: 850 };
  }

  test('records the difference', async () => {
    const handover = await recordHandover(await startWithDriverCash());

    expect(handover).toMatchObject({ expected: 900, difference: -50 });
  });

  test('refuses cash that is already handed over', async () => {
    const values = await startWithDriverCash();
    await recordHandover(values);

    await expect(recordHandover(values)).rejects.toMatchObject({
      code: 'payment_already_handed_over',
    });
  });
});
