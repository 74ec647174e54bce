const { setTimeout: waitForDelay } = require('node:timers/promises');

const STARTUP_TIMEOUT_MS = 90_000;
const POLL_INTERVAL_MS = 200;

/** Resolves once a GET of `url` succeeds. As a script, it takes `url` as its argument. */
async function waitForUrl(url) {
  const deadline = Date.now() + STARTUP_TIMEOUT_MS;
  while (Date.now() < deadline) {
    const response = await fetch(url).catch(() => null);
    if (response?.ok) {
      return;
    }
    await waitForDelay(POLL_INTERVAL_MS);
  }
  throw new Error(`GET ${url} did not succeed within ${STARTUP_TIMEOUT_MS} ms`);
}

if (require.main === module) {
  waitForUrl(process.argv[2]);
}

module.exports = { waitForUrl };
