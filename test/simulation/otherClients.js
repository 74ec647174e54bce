import { getDueParts, getVoidBlocker } from '../../src/domain/money';
import sortById from './sortById';

// Writes that reach the server from outside the simulated phones.

/**
 * A driver takes a shipment out, collects what is due, or delivers it.
 *
 * @returns {Promise<object|null>} The payment, if that was the step.
 */
export async function advanceDelivery({ server, random }, city) {
  const driver = `${city}.driver`;
  const { company } = server;
  const shipment = random.pickItem(
    sortById(await company.listRecords(driver, '/driver/assignments')),
  );
  if (!shipment) {
    return null;
  }
  const [duePart] = getDueParts(shipment, 'receiver');
  if (shipment.status === 'out_for_delivery' && duePart) {
    const id = random.createId();
    return company.createPayment(driver, shipment, { id, ...duePart });
  }
  const to = shipment.status === 'assigned' ? 'out_for_delivery' : 'delivered';
  await company.changeStatus(driver, shipment, to);
  return null;
}

/**
 * A manager voids a payment of a recent shipment.
 *
 * @returns {Promise<object|null>} The payment, or null when none can be voided.
 */
export async function voidPayment({ server: { company }, random }, city) {
  const manager = `${city}.manager`;
  const user = await company.getUser(manager);
  const { items } = await company.send(manager, 'GET /shipments');
  const paidShipments = await Promise.all(
    items
      .filter(({ payments }) => payments.length > 0)
      .map(({ id }) => company.send(manager, `GET /shipments/${id}`)),
  );
  const voidablePayments = paidShipments.flatMap(shipment =>
    shipment.payments.filter(
      payment => !getVoidBlocker(payment, shipment, user),
    ),
  );
  const payment = random.pickItem(sortById(voidablePayments));
  return payment
    ? company.send(manager, `POST /payments/${payment.id}/void`, {
        reason: 'Entered twice',
      })
    : null;
}
