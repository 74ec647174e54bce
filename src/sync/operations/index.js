import { ACCOUNT_OPERATIONS } from './account';
import { BATCH_OPERATIONS } from './batches';
import { EXPENSE_OPERATIONS } from './expenses';
import { PAYMENT_OPERATIONS } from './payments';
import { SHIPMENT_OPERATIONS } from './shipments';

/**
 * @typedef {object} Operation One kind of queued write.
 * @property {(request, body, item, files) => Promise} send `body` is the item's
 * payload with its time.
 * @property {(draft, item) => void} [overlay] Shows the write before a pull
 * confirms it.
 * @property {(item) => string[]} [provides] Keys that are missing while the
 * item is not applied.
 * @property {(item) => string[]} [requires] Keys that the item waits for.
 * @property {(response, item) => object} [readResult] Returns the response as
 * a BulkResult.
 * @property {boolean} [isVersioned] The request carries one shipment's version.
 * @property {boolean} [isDeferrable] Other items go ahead when this times out.
 * @property {boolean} [discardsLaterWrites] Discarding the item also discards
 * the other writes of its record, which can no longer succeed.
 * @property {string} [correction] The form that corrects a failed item.
 * @property {(item, files) => Promise} [release] Frees what a removed item held.
 */

/** @type {Record<string, Operation>} */
export const OPERATIONS = {
  ...SHIPMENT_OPERATIONS,
  ...BATCH_OPERATIONS,
  ...PAYMENT_OPERATIONS,
  ...EXPENSE_OPERATIONS,
  ...ACCOUNT_OPERATIONS,
};
