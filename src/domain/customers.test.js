import { buildShipment } from '../../test/factories';
import { getRecentReceivers, suggestCustomers } from './customers';

const shipment = buildShipment({
  senderName: 'كريم',
  senderPhone: '+93771112233',
  receiverName: 'Mohammad Rahimi',
});
const shipments = [buildShipment(), shipment];

test("a suggestion has the sender's latest details, once", () => {
  const history = [{ ...shipment, senderCity: 'Paghman' }, shipment];

  expect(suggestCustomers(history, '۰۷۷۱', 'sender')).toMatchObject([
    { phone: '+93771112233', city: 'Paghman' },
  ]);
});

test('a former sender is suggested as a receiver at their origin branch', () => {
  expect(suggestCustomers(shipments, '2233', 'receiver')).toMatchObject([
    { name: 'كريم', destBranchId: shipment.originBranchId },
  ]);
});

test("getRecentReceivers lists a sender's receivers", () => {
  expect(getRecentReceivers(shipments, '0771112233')).toMatchObject([
    { name: 'Mohammad Rahimi' },
  ]);
});
