export function waitForDelay(delayMs) {
  return new Promise(resolve => setTimeout(resolve, delayMs));
}

/** Settles as `promise` does, or rejects after `timeoutMs`. */
export function rejectAfterTimeout(promise, timeoutMs) {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new Error(`Timeout after ${timeoutMs} ms`)),
      timeoutMs,
    );
    promise.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}
