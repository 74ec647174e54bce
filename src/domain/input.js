import { parsePhoneNumberFromString } from 'libphonenumber-js/max';

const EASTERN_DIGITS = /[\u0660-\u0669\u06F0-\u06F9]/g;
const SPACES_AND_FORMAT_MARKS =
  /[\s\u061C\u200B-\u200F\u202A-\u202E\u2066-\u2069]/g;
const HYPHENS = /[-\u2010-\u2015\u2212]/g;
const CODE_DIGIT_COUNT = 6;
const GROUPED_NUMBER = /^-?[1-9]\d{0,2}([,٬]\d{3})+(\.\d*)?$/;
const PLAIN_NUMBER = /^-?(\d+[.,]?\d*|[.,]\d+)$/;

export function toAsciiDigits(text) {
  // Both digit blocks start at a multiple of 16.
  return text.replace(EASTERN_DIGITS, digit => digit.charCodeAt(0) % 16);
}

/** Converts digits to ASCII, and removes spaces and invisible marks. */
export function compactText(text) {
  return toAsciiDigits(String(text ?? '')).replace(SPACES_AND_FORMAT_MARKS, '');
}

function compactNumber(text) {
  return compactText(text).replace(/٫/g, '.').replace(/،/g, ',');
}

/** A comma separates thousands in `1,500`, and the fraction in `2,5`. */
export function parseNumber(text) {
  const compact = compactNumber(text);
  if (GROUPED_NUMBER.test(compact)) {
    return Number(compact.replace(/[,٬]/g, ''));
  }
  return PLAIN_NUMBER.test(compact) ? Number(compact.replace(',', '.')) : null;
}

/** Returns null for a fraction, and for `1.000` and `10,00`, whose separator may have meant thousands. */
export function parseAmount(text) {
  const value = parseNumber(text);
  const compact = compactNumber(text);
  const hasStrayComma = compact.includes(',') && !GROUPED_NUMBER.test(compact);
  const isAmbiguous = hasStrayComma || /\.\d{3,}$/.test(compact);
  return Number.isInteger(value) && !isAmbiguous ? value : null;
}

export const parseCount = parseAmount;

/** Returns null for `1,500`, which as a weight can mean 1.5 or 1500. */
export function parseWeight(text) {
  const isAmbiguous = /^[1-9]\d{0,2},\d{3}$/.test(compactNumber(text));
  return isAmbiguous ? null : parseNumber(text);
}

/** Returns E.164 or null. A number without a country code is Afghan. */
export function normalizePhone(text) {
  const phone = parsePhoneNumberFromString(compactText(text), 'AF');
  return phone?.isValid() ? phone.number : null;
}

/** Returns the canonical code or null: `kbl ۱۲۳` is `KBL-000123`. */
export function normalizeCode(text) {
  const compact = compactText(text).replace(HYPHENS, '').toUpperCase();
  if (/^TMP[A-Z0-9]{10}$/.test(compact)) {
    return `TMP-${compact.slice(3)}`;
  }
  const [, branchCode, digits] = compact.match(/^([A-Z]{2,5})(\d{1,9})$/) ?? [];
  return branchCode
    ? `${branchCode}-${String(Number(digits)).padStart(CODE_DIGIT_COUNT, '0')}`
    : null;
}
