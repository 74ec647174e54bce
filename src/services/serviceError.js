/** Creates an Error whose `code` the screens translate. */
export function createServiceError(code, message) {
  return Object.assign(new Error(message), { code });
}
