import { createApiMock } from '../../test/apiMock';
import { buildBatch, buildShipment } from '../../test/factories';
import {
  buildPaymentOperation,
  buildStatusOperation,
} from '../../test/operations';
import { startPhone, stopPhones } from '../../test/phone';

const STATUS_ROUTE = 'POST /shipments/:id/status';

let api;
let phone;
let shipment;
let otherShipment;
let batch;

function listSentVersions() {
  return api.listRequests(STATUS_ROUTE).map(({ body }) => body.version);
}

function editOnAnotherPhone() {
  api.update('shipments', shipment.id, { pieces: 7, version: 2 });
}

beforeEach(async () => {
  shipment = buildShipment({ itemValue: 500 });
  otherShipment = buildShipment();
  batch = buildBatch();
  api = createApiMock({
    shipments: [shipment, otherShipment],
    batches: [batch],
  });
  phone = await startPhone(api);
  phone.disconnect();
});

afterEach(stopPhones);

describe('rebasing', () => {
  test('moves later items to the version that the server returned', async () => {
    await phone.enqueue(buildStatusOperation(shipment, 'waiting'));
    await phone.enqueue(buildStatusOperation(shipment, 'in_transit'));
    api.stub(STATUS_ROUTE, ({ body }) => ({
      ...shipment,
      version: body.version + 3,
    }));

    await phone.reconnect();

    expect(listSentVersions()).toEqual([1, 4]);
  });

  test('covers a write made between the response and the pull', async () => {
    await phone.enqueue(buildStatusOperation(shipment, 'waiting'));
    const pull = api.delayNextResponse('GET /sync');
    phone.reconnect();
    const releaseResponse = await pull;

    await phone.enqueue(buildStatusOperation(shipment, 'in_transit'));
    releaseResponse();
    await phone.engine.syncNow();

    expect(listSentVersions()).toEqual([1, 2]);
  });

  test('follows a version that a batch operation changed', async () => {
    const shipmentIds = [shipment.id];
    await phone.enqueue({
      op: 'addToBatch',
      payload: { id: batch.id, shipmentIds },
      summary: { shipmentIds },
    });
    await phone.enqueue(buildStatusOperation(shipment, 'in_transit'));

    await phone.reconnect();

    expect(listSentVersions()).toEqual([2]);
  });

  test('never takes the version from a pull', async () => {
    await phone.enqueue(buildStatusOperation(shipment, 'waiting'));
    editOnAnotherPhone();
    api.failNext(STATUS_ROUTE, 503);

    await phone.reconnect();
    await phone.engine.syncNow();

    expect(listSentVersions()).toEqual([1, 1]);
  });
});

describe('a version conflict', () => {
  beforeEach(async () => {
    await phone.enqueue(buildStatusOperation(shipment, 'waiting'));
    await phone.enqueue(buildPaymentOperation(shipment, 300));
    await phone.enqueue(buildStatusOperation(shipment, 'in_transit'));
    editOnAnotherPhone();
    await phone.reconnect();
  });

  test('shows the server record', () => {
    expect(phone.getShipment(shipment.id)).toMatchObject({
      status: 'pending',
      pieces: 7,
    });
  });

  test('drops the later items at the stale version without sending them', () => {
    expect(phone.getItems().map(item => item.state)).toEqual([
      'dropped',
      'dropped',
    ]);
    expect(listSentVersions()).toEqual([1]);
  });

  test('still records the payment', () => {
    expect(api.get('shipments', shipment.id).payments).toHaveLength(1);
  });

  test('raises one notice with the server status', () => {
    expect(phone.notices).toMatchObject([
      { state: 'dropped', currentStatus: 'pending' },
    ]);
  });
});

test('a shipment that a bulk change skipped becomes a notice', async () => {
  await phone.enqueue({
    op: 'changeStatuses',
    payload: { to: 'waiting' },
    versions: { [shipment.id]: 1, [otherShipment.id]: 1 },
  });
  editOnAnotherPhone();

  await phone.reconnect();

  expect(phone.getShipment(otherShipment.id).status).toBe('waiting');
  expect(phone.getItems()).toMatchObject([
    {
      state: 'skipped',
      skipped: [{ id: shipment.id, reason: 'version_conflict' }],
    },
  ]);
});
