import Fuse from 'fuse.js';

import { compactText, normalizeCode } from './input';

// Letters that differ between Arabic, Dari and Pashto keyboards.
const LETTER_VARIANTS = {
  ی: 'يىېۍئے',
  ک: 'ك',
  گ: 'ګ',
  ا: 'آأإٱ',
  ه: 'ةۀہھ',
  و: 'ؤ',
  ت: 'ټ',
  د: 'ډ',
  ر: 'ړ',
  ن: 'ڼ',
};
const BASE_LETTERS = Object.fromEntries(
  Object.entries(LETTER_VARIANTS).flatMap(([base, variants]) =>
    Array.from(variants, variant => [variant, base]),
  ),
);
const VARIANT_PATTERN = new RegExp(
  `[${Object.keys(BASE_LETTERS).join('')}]`,
  'g',
);
const IGNORED_CHARACTERS = /[\u064B-\u065F\u0640\u2010-\u2015()+.,،'/-]/g;

const FUZZY_MIN_LENGTH = 4;
const FUZZY_MAX_NAMES = 60;
const FUZZY_OPTIONS = { threshold: 0.3, ignoreLocation: true };

/** Folds `text` for comparison. The result is never displayed. */
export function getSearchKey(text) {
  return compactText(text)
    .replace(IGNORED_CHARACTERS, '')
    .replace(VARIANT_PATTERN, variant => BASE_LETTERS[variant])
    .toLowerCase();
}

function getPhoneKey(phone) {
  return `00${phone.slice(1)} ${phone.replace('+93', '0')}`;
}

/** The parts are separated by spaces, which no folded query contains. */
export function buildShipmentSearchKey(shipment) {
  return [
    getCodeKey(shipment.code),
    getCodeKey(shipment.tempCode ?? ''),
    getSearchKey(shipment.senderName),
    getSearchKey(shipment.receiverName),
    getPhoneKey(shipment.senderPhone),
    getPhoneKey(shipment.receiverPhone),
  ].join(' ');
}

function getCodeKey(code) {
  return code.replace('-', '').toLowerCase();
}

/** Cached shipments carry `searchKey`, so a keystroke only scans strings. */
function filterBySearchKey(shipments, key) {
  return shipments.filter(shipment =>
    (shipment.searchKey ?? buildShipmentSearchKey(shipment)).includes(key),
  );
}

/**
 * fuse.js is too slow for the whole cache, so it sees only the latest names
 * among the shipments that contain the first two letters of `key`.
 */
function searchMisspelledName(shipments, key) {
  const candidates = filterBySearchKey(shipments, key.slice(0, 2));
  const names = new Set();
  for (const { senderName, receiverName } of candidates) {
    if (names.add(senderName).add(receiverName).size >= FUZZY_MAX_NAMES) {
      break;
    }
  }
  const nameList = Array.from(names);
  const matchedNames = new Set(
    new Fuse(nameList.map(getSearchKey), FUZZY_OPTIONS)
      .search(key)
      .map(result => nameList[result.refIndex]),
  );
  return candidates.filter(
    ({ senderName, receiverName }) =>
      matchedNames.has(senderName) || matchedNames.has(receiverName),
  );
}

export function searchShipments(shipments, query) {
  const key = getSearchKey(query);
  if (!key) {
    return shipments;
  }
  const matches = filterBySearchKey(shipments, key);
  if (matches.length > 0) {
    return matches;
  }
  // A code may be typed without its leading zeros.
  const code = normalizeCode(query);
  if (code) {
    return filterBySearchKey(shipments, getCodeKey(code));
  }
  const isName = key.length >= FUZZY_MIN_LENGTH && !/\d/.test(key);
  return isName ? searchMisspelledName(shipments, key) : matches;
}
