import {
  buildBatch,
  buildIncomingBatch,
  buildIncomingShipment,
  buildShipment,
  HERAT,
  KABUL,
} from '../../test/factories';
import { endTestSession, startTestSession } from '../../test/session';
import {
  addToBatch,
  createBatch,
  deleteBatch,
  dispatchBatch,
  receiveBatch,
} from './batches';
import { useRecordStore } from './recordStore';
import { changeStatus } from './shipmentActions';
import { getShipment } from './shipments';
import { syncNow, useSyncStore } from './syncStore';

const getBatch = id => useRecordStore.getState().batches.get(id);

async function startWithQueuedBatch(otherShipments = []) {
  const shipment = buildShipment();
  const session = await startTestSession({
    shipments: [shipment, ...otherShipments],
  });
  session.network.setConnected(false);
  const batch = await createBatch({
    destBranchId: HERAT.id,
    shipmentIds: [shipment.id],
  });
  return { ...session, shipment, batch };
}

afterEach(endTestSession);

test('adding a Pending shipment sets it to Waiting', async () => {
  const { shipment, batch } = await startWithQueuedBatch();

  expect(getShipment(shipment.id)).toMatchObject({
    status: 'waiting',
    batchId: batch.id,
  });
});

test('dispatching a batch offline sets its shipments to In Transit', async () => {
  const { shipment, batch } = await startWithQueuedBatch();

  await dispatchBatch(batch.id);

  expect(getShipment(shipment.id).status).toBe('in_transit');
});

test('a batch dispatched offline reaches the server', async () => {
  const { api, network, shipment, batch } = await startWithQueuedBatch();
  await dispatchBatch(batch.id);

  network.setConnected(true);
  await syncNow();

  expect(api.get('shipments', shipment.id).status).toBe('in_transit');
  expect(useSyncStore.getState().items).toEqual([]);
});

test('addToBatch gives the reason for each refusal', async () => {
  const local = buildShipment({ destBranchId: KABUL.id });
  const batched = buildShipment({ status: 'waiting', batchId: 'other-batch' });
  const { shipment, batch } = await startWithQueuedBatch([local, batched]);

  const plan = await addToBatch(batch.id, [shipment.id, local.id, batched.id]);

  expect(plan.skipped.map(({ reason }) => reason)).toEqual([
    'already_in_batch',
    'wrong_destination',
    'in_other_batch',
  ]);
});

test('cancelling a shipment takes it out of its open batch', async () => {
  const { shipment, batch } = await startWithQueuedBatch();

  await changeStatus(shipment.id, 'cancelled', { note: 'Sender withdrew' });

  expect(getBatch(batch.id).shipmentIds).toEqual([]);
});

test('deleting a batch releases its shipments', async () => {
  const { shipment, batch } = await startWithQueuedBatch();

  await deleteBatch(batch.id);

  expect(getShipment(shipment.id).batchId).toBeNull();
});

test('an empty batch cannot be dispatched', async () => {
  const batch = buildBatch();
  await startTestSession({ batches: [batch] });

  await expect(dispatchBatch(batch.id)).rejects.toMatchObject({
    code: 'batch_empty',
  });
});

describe('receiving one of two shipments', () => {
  async function receiveFirstShipment() {
    const shipments = [1, 2].map(() =>
      buildIncomingShipment({ status: 'in_transit' }),
    );
    const ids = shipments.map(({ id }) => id);
    const batch = buildIncomingBatch({ shipmentIds: ids });
    const { network } = await startTestSession({ shipments, batches: [batch] });
    network.setConnected(false);
    return { ids, counts: await receiveBatch(batch.id, [ids[0]]) };
  }

  test('leaves the other In Transit and missing', async () => {
    const { ids } = await receiveFirstShipment();

    expect(ids.map(getShipment)).toMatchObject([
      { status: 'arrived', isMissing: false },
      { status: 'in_transit', isMissing: true },
    ]);
  });

  test('returns the received and the missing count', async () => {
    const { counts } = await receiveFirstShipment();

    expect(counts).toEqual({ receivedCount: 1, missingCount: 1 });
  });
});
