import { compactText, normalizeCode } from './input';

const TRACKING_TOKEN = /[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}/i;
const REPEAT_INTERVAL_MS = 2000;

/** Returns the token of a receipt's tracking URL, the canonical code, or null. */
export function extractLookupKey(text) {
  const token = compactText(text).match(TRACKING_TOKEN)?.[0];
  return token ? token.toLowerCase() : normalizeCode(text);
}

export function findShipmentByCode(shipments, text) {
  const key = extractLookupKey(text);
  if (!key) {
    return null;
  }
  const match = shipments.find(
    shipment =>
      shipment.code === key ||
      shipment.tempCode === key ||
      shipment.trackingToken === key,
  );
  return match ?? null;
}

/**
 * A camera reports a code on every frame. `accept` is true for the first
 * report, and again only after the code has been out of view.
 */
export function createScanDeduplicator() {
  const lastSeenAt = new Map();
  const getKey = text => extractLookupKey(text) ?? text;
  const isInView = key =>
    Date.now() - (lastSeenAt.get(key) ?? -Infinity) <= REPEAT_INTERVAL_MS;
  return {
    accept(text) {
      const key = getKey(text);
      const isNew = !isInView(key);
      lastSeenAt.set(key, Date.now());
      return isNew;
    },
    /** Keeps a code that is still in view suppressed, without accepting a new one. */
    extend(text) {
      if (isInView(getKey(text))) {
        lastSeenAt.set(getKey(text), Date.now());
      }
    },
  };
}
