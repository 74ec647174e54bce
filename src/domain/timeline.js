// The server keeps the time of a queued write, apart from clock error.
const SAME_EVENT_TOLERANCE_MS = 60 * 1000;

function isSameEvent(confirmed, queued) {
  return (
    confirmed.kind === queued.kind &&
    confirmed.byUserId === queued.byUserId &&
    confirmed.to === queued.to &&
    confirmed.note === queued.note &&
    Math.abs(Date.parse(confirmed.at) - Date.parse(queued.at)) <
      SAME_EVENT_TOLERANCE_MS
  );
}

/**
 * Returns the rows to show, oldest first. A counter pickup is one row. A queued
 * note is left out once a pull holds it, which happens after a lost response.
 */
export function buildTimeline(confirmedEvents, queuedEvents = []) {
  const unconfirmedEvents = queuedEvents.filter(
    queued =>
      queued.to !== null ||
      !confirmedEvents.some(confirmed => isSameEvent(confirmed, queued)),
  );
  return [...confirmedEvents, ...unconfirmedEvents].filter(
    event => event.kind !== 'pickup' || event.to === 'delivered',
  );
}
