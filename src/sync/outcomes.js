import { OPERATIONS } from './operations';

// Each function returns the outbox items that one event changes, its own item
// first.

function listLaterItemsAtVersion(outbox, item, shipmentId, version) {
  return outbox
    .listForShipment(shipmentId)
    .filter(
      later =>
        later.sequence > item.sequence &&
        (later.state === 'queued' || later.state === 'failed') &&
        later.versions[shipmentId] === version,
    );
}

/**
 * Later items that were made at the version this write replaced move to the
 * version it returned. A version taken from a pull, or predicted as N + 1,
 * could overwrite another user's change.
 */
export function acknowledgeItem(outbox, item, response) {
  const { changed = [], skipped = [] } =
    OPERATIONS[item.op].readResult?.(response, item) ?? {};
  const rebasedItems = new Map();
  const versionChanges = {};
  changed.forEach(({ id, previousVersion, version }) => {
    versionChanges[id] = { previousVersion, version };
    listLaterItemsAtVersion(outbox, item, id, previousVersion).forEach(
      later => {
        const rebased = rebasedItems.get(later.id) ?? {
          ...later,
          versions: { ...later.versions },
        };
        rebased.versions[id] = version;
        rebasedItems.set(later.id, rebased);
      },
    );
  });
  return [
    { ...item, state: 'sent', lastError: null, versionChanges, skipped },
    ...rebasedItems.values(),
  ];
}

export function recordAttempt(item, { code, fields }) {
  return { ...item, tries: item.tries + 1, lastError: { code, fields } };
}

/**
 * A conflict drops the item and the shipment's later items at the same stale
 * version. A later bulk change stays, and the server skips that one shipment.
 * An item without a version, such as a payment, is never dropped.
 */
export function refuseItem(outbox, item, error) {
  if (error.status !== 409 || !OPERATIONS[item.op].isVersioned) {
    return [{ ...recordAttempt(item, error), state: 'failed' }];
  }
  const shipmentId = item.payload.id;
  const staleItems = listLaterItemsAtVersion(
    outbox,
    item,
    shipmentId,
    item.versions[shipmentId],
  ).filter(later => OPERATIONS[later.op].isVersioned);
  return [item, ...staleItems].map(stale => ({
    ...recordAttempt(stale, error),
    state: 'dropped',
    currentStatus: error.current?.status ?? null,
  }));
}

/**
 * A correction also replaces the values of the record's later edits, which wait
 * for the failed item and would otherwise undo it.
 */
export function requeueItem(outbox, item, correction) {
  const isLaterEdit = later =>
    later.sequence > item.sequence &&
    later.state === 'queued' &&
    later.payload.id === item.payload.id &&
    OPERATIONS[later.op].correction;
  const laterEdits = correction ? outbox.list().filter(isLaterEdit) : [];
  return [item, ...laterEdits].map(requeued => ({
    ...requeued,
    payload: { ...requeued.payload, ...correction?.payload },
    summary: { ...requeued.summary, ...correction?.summary },
    state: 'queued',
    lastError: null,
  }));
}

/** Ends the `sent` items, once a pull that began after them is complete. */
export function settleItems(outbox) {
  const sentItems = outbox.list().filter(item => item.state === 'sent');
  return {
    removed: sentItems.filter(item => item.skipped.length === 0),
    saved: sentItems
      .filter(item => item.skipped.length > 0)
      .map(item => ({ ...item, state: 'skipped' })),
  };
}
