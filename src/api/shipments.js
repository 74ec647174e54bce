export function listShipments(request, params) {
  return request({ url: '/shipments', params });
}

export function getShipment(request, id) {
  return request({ url: `/shipments/${id}` });
}

export function lookUpShipment(request, code) {
  return request({ url: '/shipments/lookup', params: { code } });
}

export function createShipment(request, data) {
  return request({ method: 'post', url: '/shipments', data });
}

export function updateShipment(request, { id, ...data }) {
  return request({ method: 'put', url: `/shipments/${id}`, data });
}

export function changeStatus(request, { id, ...data }) {
  return request({ method: 'post', url: `/shipments/${id}/status`, data });
}

export function changeStatuses(request, data) {
  return request({ method: 'post', url: '/shipments/bulk-status', data });
}

export function reassignShipment(request, { id, ...data }) {
  return request({ method: 'post', url: `/shipments/${id}/reassign`, data });
}

export function recordPickup(request, { id, ...data }) {
  return request({ method: 'post', url: `/shipments/${id}/pickup`, data });
}

export function addNote(request, { id, ...data }) {
  return request({ method: 'post', url: `/shipments/${id}/notes`, data });
}

export function recordFailedAttempt(request, { id, ...data }) {
  return request({
    method: 'post',
    url: `/shipments/${id}/failed-attempts`,
    data,
  });
}

export function changeReturnState(request, { id, ...data }) {
  return request({
    method: 'post',
    url: `/shipments/${id}/return-state`,
    data,
  });
}
