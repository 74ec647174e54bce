/** @typedef {import('./schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['SyncPage']>} */
export function getChanges(request, cursor) {
  return request({ url: '/sync', params: { cursor } });
}
