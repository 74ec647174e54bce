import moment from 'moment';

// A day is a 'YYYY-MM-DD' string in Asia/Kabul, which has no daylight saving.
const KABUL_OFFSET_MINUTES = 270;
const DAY_FORMAT = 'YYYY-MM-DD';

function parseDay(day) {
  return moment.utc(day, DAY_FORMAT, true);
}

function getDayStart(day) {
  return parseDay(day).subtract(KABUL_OFFSET_MINUTES, 'minutes').toISOString();
}

export function isValidDay(day) {
  return parseDay(day).isValid();
}

/** @param {string|number|Date} timestamp */
export function getKabulDay(timestamp) {
  return moment
    .utc(timestamp)
    .utcOffset(KABUL_OFFSET_MINUTES)
    .format(DAY_FORMAT);
}

export function addDays(day, count) {
  return parseDay(day).add(count, 'days').format(DAY_FORMAT);
}

export function countDays({ from, to }) {
  return parseDay(to).diff(parseDay(from), 'days') + 1;
}

/** Returns UTC ISO timestamps: `start` is inclusive and `end` exclusive. */
export function getDayBounds({ from, to }) {
  return { start: getDayStart(from), end: getDayStart(addDays(to, 1)) };
}

export function getRangeEndingOn(day, dayCount) {
  return { from: addDays(day, 1 - dayCount), to: day };
}

/**
 * Returns a predicate over UTC ISO timestamps that parses no date, for loops
 * over the whole cache. The bounds end at the seconds, so the comparison holds
 * for any number of fraction digits.
 */
export function createRangeMatcher(range) {
  const { start, end } = getDayBounds(range);
  const [lowerBound, upperBound] = [start, end].map(
    timestamp => timestamp.split('.')[0],
  );
  return timestamp => timestamp >= lowerBound && timestamp < upperBound;
}
