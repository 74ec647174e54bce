import { AppError } from '../domain/errors';

// The signed-in user's {user, engine, client}, or null.
let connection = null;

export function setConnection(nextConnection) {
  connection = nextConnection;
}

export function findConnection() {
  return connection;
}

export function getConnection() {
  if (!connection) {
    throw new AppError('invalid_token');
  }
  return connection;
}

/** Sends a request that is not queued, and fails at once without a network. */
export async function request(config) {
  const { engine, client } = getConnection();
  if (!engine.isConnected()) {
    throw new AppError('offline');
  }
  return client.request(config);
}

/**
 * Queues the operations that `buildOperations(records, user)` returns, all or
 * none. Resolves to the records that include them.
 */
export async function enqueue(buildOperations) {
  const { engine, user } = getConnection();
  return engine.enqueue(records => buildOperations(records, user));
}

export function requireRecord(collection, id) {
  const record = collection.get(id);
  if (!record) {
    throw new AppError('not_found');
  }
  return record;
}

/**
 * Saves a form into the record's failed write of that form, if there is one.
 * A new write would only queue behind it.
 *
 * @returns {Promise<boolean>} Whether a failed write was corrected.
 */
export async function correctFailedForm(id, payload, summary) {
  const { engine } = getConnection();
  const failedItem = engine
    .getStatus()
    .items.find(item => item.correction && item.payload.id === id);
  if (failedItem) {
    await engine.retryItem(failedItem.id, { payload, summary });
  }
  return Boolean(failedItem);
}
