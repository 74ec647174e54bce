export const REQUEST_TIMEOUT_MS = 15 * 1000;
export const FILE_TIMEOUT_MS = 60 * 1000;

export const RETRY_BASE_DELAY_MS = 1000;
export const RETRY_MAX_DELAY_MS = 60 * 1000;

// The WebSocket announces changes. Polling covers one that is closed or stalled.
export const POLL_INTERVAL_MS = 60 * 1000;
export const LIVE_POLL_INTERVAL_MS = 10 * 60 * 1000;
