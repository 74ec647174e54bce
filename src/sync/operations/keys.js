// What one queued operation provides and a later one requires.

/** The record is on the server, with the values of its form. */
export function getExistsKey(id) {
  return `exists:${id}`;
}

/** The record has the status or state that this device shows. */
export function getStateKey(id) {
  return `state:${id}`;
}

/** The shipment's payments are recorded. */
export function getPaidKey(id) {
  return `paid:${id}`;
}

export function listRecordKeys({ payload }) {
  return [getExistsKey(payload.id), getStateKey(payload.id)];
}

export function listStateKeys({ payload }) {
  return [getStateKey(payload.id)];
}

export function listExistsKeys({ payload }) {
  return [getExistsKey(payload.id)];
}
