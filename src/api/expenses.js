import { FILE_TIMEOUT_MS } from '../config/network';

/** @typedef {import('./schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['Page_ExpenseResponse_']>} */
export function listExpenses(request, params) {
  return request({ url: '/expenses', params });
}

/** @returns {Promise<Schemas['ExpenseSubtotals']>} */
export function getExpenseSubtotals(request, params) {
  return request({ url: '/expenses/subtotals', params });
}

/**
 * @param {Schemas['ExpenseCreate']} data
 * @returns {Promise<Schemas['ExpenseResponse']>}
 */
export function createExpense(request, data) {
  return request({ method: 'post', url: '/expenses', data });
}

/**
 * @param {Schemas['ExpenseUpdate'] & {id: string}} data
 * @returns {Promise<Schemas['ExpenseResponse']>}
 */
export function updateExpense(request, { id, ...data }) {
  return request({ method: 'put', url: `/expenses/${id}`, data });
}

/** @param {Schemas['QueuedRequest'] & {id: string}} data */
export function deleteExpense(request, { id, ...data }) {
  return request({ method: 'delete', url: `/expenses/${id}`, data });
}

export function getReceipt(request, id) {
  return request({
    url: `/expenses/${id}/receipt`,
    responseType: 'blob',
    timeout: FILE_TIMEOUT_MS,
  });
}

/**
 * @param {Schemas['QueuedRequest'] & {id: string}} data
 * @returns {Promise<Schemas['ExpenseResponse']>}
 */
export function deleteReceipt(request, { id, ...data }) {
  return request({ method: 'delete', url: `/expenses/${id}/receipt`, data });
}

/** @returns {Promise<Schemas['ExpenseResponse']>} */
export function uploadReceipt(request, { id, file, at }) {
  const data = new FormData();
  data.append('at', at);
  data.append('file', file);
  return request({
    method: 'put',
    url: `/expenses/${id}/receipt`,
    data,
    headers: { 'Content-Type': 'multipart/form-data' },
    timeout: FILE_TIMEOUT_MS,
  });
}
