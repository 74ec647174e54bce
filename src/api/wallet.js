/** @typedef {import('./schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['WalletResponse']>} */
export function getWallet(request) {
  return request({ url: '/wallet' });
}

/** @returns {Promise<Schemas['Page_WalletEntryResponse_']>} */
export function listWalletEntries(request, params) {
  return request({ url: '/wallet/entries', params });
}

/** @returns {Promise<Schemas['Page_PayoutResponse_']>} */
export function listPayouts(request, params) {
  return request({ url: '/payouts', params });
}

/**
 * @param {Schemas['PayoutCreate']} data
 * @returns {Promise<Schemas['PayoutResponse']>}
 */
export function requestPayout(request, data) {
  return request({ method: 'post', url: '/payouts', data });
}

/**
 * @param {Schemas['PayoutStateChange'] & {id: string}} data
 * @returns {Promise<Schemas['PayoutResponse']>}
 */
export function changePayoutState(request, { id, ...data }) {
  return request({ method: 'post', url: `/payouts/${id}/state`, data });
}
