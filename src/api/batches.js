export function createBatch(request, data) {
  return request({ method: 'post', url: '/batches', data });
}

export function updateBatch(request, { id, ...data }) {
  return request({ method: 'put', url: `/batches/${id}`, data });
}

export function deleteBatch(request, { id }) {
  return request({ method: 'delete', url: `/batches/${id}` });
}

export function addToBatch(request, { id, ...data }) {
  return request({ method: 'post', url: `/batches/${id}/add`, data });
}

export function removeFromBatch(request, { id, ...data }) {
  return request({ method: 'post', url: `/batches/${id}/remove`, data });
}

export function dispatchBatch(request, { id, ...data }) {
  return request({ method: 'post', url: `/batches/${id}/dispatch`, data });
}

export function receiveBatch(request, { id, ...data }) {
  return request({ method: 'post', url: `/batches/${id}/receive`, data });
}
