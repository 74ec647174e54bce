/** @typedef {import('./schema').components['schemas']} Schemas */

/**
 * @param {Schemas['BatchCreate']} data
 * @returns {Promise<Schemas['BatchResponse']>}
 */
export function createBatch(request, data) {
  return request({ method: 'post', url: '/batches', data });
}

/**
 * @param {Schemas['BatchUpdate'] & {id: string}} data
 * @returns {Promise<Schemas['BatchResponse']>}
 */
export function updateBatch(request, { id, ...data }) {
  return request({ method: 'put', url: `/batches/${id}`, data });
}

export function deleteBatch(request, { id }) {
  return request({ method: 'delete', url: `/batches/${id}` });
}

/**
 * @param {Schemas['BatchShipmentsRequest'] & {id: string}} data
 * @returns {Promise<Schemas['BatchResult']>}
 */
export function addToBatch(request, { id, ...data }) {
  return request({ method: 'post', url: `/batches/${id}/add`, data });
}

/**
 * @param {Schemas['BatchShipmentsRequest'] & {id: string}} data
 * @returns {Promise<Schemas['BatchResult']>}
 */
export function removeFromBatch(request, { id, ...data }) {
  return request({ method: 'post', url: `/batches/${id}/remove`, data });
}

/**
 * @param {Schemas['QueuedRequest'] & {id: string}} data
 * @returns {Promise<Schemas['BatchResult']>}
 */
export function dispatchBatch(request, { id, ...data }) {
  return request({ method: 'post', url: `/batches/${id}/dispatch`, data });
}

/**
 * @param {Schemas['BatchReceiveRequest'] & {id: string}} data
 * @returns {Promise<Schemas['BatchResult']>}
 */
export function receiveBatch(request, { id, ...data }) {
  return request({ method: 'post', url: `/batches/${id}/receive`, data });
}
