export function getWallet(request) {
  return request({ url: '/wallet' });
}

export function listWalletEntries(request, params) {
  return request({ url: '/wallet/entries', params });
}

export function listPayouts(request, params) {
  return request({ url: '/payouts', params });
}

export function requestPayout(request, data) {
  return request({ method: 'post', url: '/payouts', data });
}

export function changePayoutState(request, { id, ...data }) {
  return request({ method: 'post', url: `/payouts/${id}/state`, data });
}
