const LEFT_TO_RIGHT_ISOLATE = '\u2066';
const FIRST_STRONG_ISOLATE = '\u2068';
const POP_ISOLATE = '\u2069';
const RIGHT_TO_LEFT_MARK = '\u200F';
const LEADING_DIRECTION_MARK = /^[\u200E\u2066\u2068]/;
const ARABIC_SCRIPT = /[\u0600-\u06FF]/;
const ARABIC_SCRIPT_RUN = /([\u0600-\u06FF][\u0600-\u06FF\u200C ]*)/;
const BIDI_MARKS = /[\u061C\u200E\u200F\u202A-\u202E\u2066-\u2069]/g;

export function splitByScript(text) {
  return text.split(ARABIC_SCRIPT_RUN);
}

export function hasArabicScript(text) {
  return ARABIC_SCRIPT.test(text);
}

/**
 * Keeps the characters of `text` in their own order inside a line of the other direction.
 * The marks are for display only: they must not reach a QR code, URL or file.
 */
export function isolateText(text, isRtl) {
  if (hasArabicScript(text)) {
    return FIRST_STRONG_ISOLATE + text + POP_ISOLATE;
  }
  return isRtl ? LEFT_TO_RIGHT_ISOLATE + text + POP_ISOLATE : text;
}

export function removeBidiMarks(text) {
  return text.replace(BIDI_MARKS, '');
}

/** Android takes a line's direction from its first letter outside an isolate, and defaults to left-to-right. */
export function markLineDirection(line, isRtl) {
  return isRtl && LEADING_DIRECTION_MARK.test(line)
    ? RIGHT_TO_LEFT_MARK + line
    : line;
}

export function startsWithArabicScript(text) {
  return hasArabicScript(text[0]);
}
