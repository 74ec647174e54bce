import { OPERATIONS } from './operations';

const OVERLAID_STATES = ['queued', 'sent', 'failed'];

/**
 * Returns `baseRecords` with the effects of the outbox `items` applied. Every
 * overlay is idempotent, because a pull can hold the effect of a request whose
 * response was lost. A failed item stays visible until the user resolves it.
 *
 * @param previousRecords The last result. Its records are reused where they are
 * equal, so that their rows do not render again.
 */
export function applyOverlay(baseRecords, items, user, previousRecords) {
  const records = { ...baseRecords };
  const touchedIds = {};

  function editCollection(name, id) {
    if (!touchedIds[name]) {
      touchedIds[name] = new Set();
      records[name] = records[name].clone();
    }
    touchedIds[name].add(id);
    return records[name];
  }

  function createDraft(item) {
    const flags = { isQueued: true };
    if (item.state === 'failed') {
      flags.hasSyncFailure = true;
    }
    const get = (name, id) => records[name].get(id);
    const put = (name, record) =>
      editCollection(name, record.id).put({ ...record, ...flags });
    return {
      user,
      item,
      get,
      insert(name, record) {
        if (!get(name, record.id)) {
          put(name, record);
        }
      },
      /** `getChanges` returns the fields to set, or a falsy value for none. */
      update(name, id, getChanges) {
        const record = get(name, id);
        const changes = record && getChanges(record);
        if (changes) {
          put(name, { ...record, ...changes });
        }
      },
      remove: (name, id) => editCollection(name, id).delete(id),
    };
  }

  items
    .filter(item => OVERLAID_STATES.includes(item.state))
    .forEach(item => OPERATIONS[item.op].overlay?.(createDraft(item), item));

  Object.entries(touchedIds).forEach(([name, ids]) => {
    ids.forEach(id => {
      const previous = previousRecords?.[name].get(id);
      if (previous?.isQueued && isDeepEqual(previous, records[name].get(id))) {
        records[name].put(previous);
      }
    });
  });
  return records;
}

function isDeepEqual(first, second) {
  return JSON.stringify(first) === JSON.stringify(second);
}
