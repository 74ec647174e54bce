import { LANGUAGES } from './languages';

const PERSIAN_DIGITS = '۰۱۲۳۴۵۶۷۸۹';
const PERSIAN_SEPARATORS = { ',': '٬', '.': '٫', '%': '٪' };

/** Writes the ASCII digits and numeric separators of `text` in the script of `language`. */
export function localizeDigits(text, language) {
  if (!LANGUAGES[language].isRtl) {
    return String(text);
  }
  return String(text).replace(
    /[0-9,.%]/g,
    character => PERSIAN_SEPARATORS[character] ?? PERSIAN_DIGITS[character],
  );
}

// Hermes delegates Intl.NumberFormat to the OS, whose digits for fa-AF and ps vary by device.
export function formatDecimal(value, language, maxFractionDigits = 3) {
  const rounded = Number(Math.abs(value).toFixed(maxFractionDigits));
  const [whole, fraction] = String(rounded).split('.');
  const grouped = whole.replace(/\B(?=(\d{3})+$)/g, ',');
  const digits = localizeDigits(
    fraction ? `${grouped}.${fraction}` : grouped,
    language,
  );
  return value < 0 ? addSign('−', digits, language) : digits;
}

/** The left-to-right mark keeps the sign on the left of the digits in a right-to-left line. */
export function addSign(sign, digits, language) {
  return LANGUAGES[language].isRtl ? `\u200E${sign}${digits}` : sign + digits;
}
