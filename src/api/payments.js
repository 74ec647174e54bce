/** @typedef {import('./schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['Page_PaymentListItem_']>} */
export function listPayments(request, params) {
  return request({ url: '/payments', params });
}

/** @returns {Promise<Schemas['PaymentSubtotals']>} */
export function getPaymentSubtotals(request, params) {
  return request({ url: '/payments/subtotals', params });
}

/**
 * @param {Schemas['PaymentCreate']} data
 * @returns {Promise<Schemas['PaymentResponse']>}
 */
export function recordPayment(request, data) {
  return request({ method: 'post', url: '/payments', data });
}

/**
 * @param {Schemas['PaymentVoid'] & {id: string}} data
 * @returns {Promise<Schemas['PaymentResponse']>}
 */
export function voidPayment(request, { id, ...data }) {
  return request({ method: 'post', url: `/payments/${id}/void`, data });
}

/**
 * @param {Schemas['HandoverCreate']} data
 * @returns {Promise<Schemas['HandoverResponse']>}
 */
export function recordHandover(request, data) {
  return request({ method: 'post', url: '/handovers', data });
}
