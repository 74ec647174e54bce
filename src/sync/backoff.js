import { RETRY_BASE_DELAY_MS, RETRY_MAX_DELAY_MS } from '../config/network';

/** The jitter keeps phones from reconnecting together after an outage. */
export function getRetryDelay(failureCount) {
  const delay = Math.min(
    RETRY_MAX_DELAY_MS,
    RETRY_BASE_DELAY_MS * 2 ** failureCount,
  );
  return delay * (0.5 + Math.random() / 2);
}
