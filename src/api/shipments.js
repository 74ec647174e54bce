/** @typedef {import('./schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['Page_ShipmentListItem_']>} */
export function listShipments(request, params) {
  return request({ url: '/shipments', params });
}

/** @returns {Promise<Schemas['ShipmentCount']>} */
export function countShipments(request, params) {
  return request({ url: '/shipments/count', params });
}

/** @returns {Promise<Schemas['ShipmentDetailResponse']>} */
export function getShipment(request, id) {
  return request({ url: `/shipments/${id}` });
}

/** @returns {Promise<Schemas['ShipmentDetailResponse']>} */
export function lookUpShipment(request, code) {
  return request({ url: '/shipments/lookup', params: { code } });
}

/**
 * @param {Schemas['ShipmentCreate']} data
 * @returns {Promise<Schemas['ShipmentDetailResponse']>}
 */
export function createShipment(request, data) {
  return request({ method: 'post', url: '/shipments', data });
}

/**
 * @param {Schemas['ShipmentUpdate'] & {id: string}} data
 * @returns {Promise<Schemas['ShipmentDetailResponse']>}
 */
export function updateShipment(request, { id, ...data }) {
  return request({ method: 'put', url: `/shipments/${id}`, data });
}

/**
 * @param {Schemas['StatusRequest'] & {id: string}} data
 * @returns {Promise<Schemas['ShipmentDetailResponse']>}
 */
export function changeStatus(request, { id, ...data }) {
  return request({ method: 'post', url: `/shipments/${id}/status`, data });
}

/**
 * @param {Schemas['BulkStatusRequest']} data
 * @returns {Promise<Schemas['BulkResult']>}
 */
export function changeStatuses(request, data) {
  return request({ method: 'post', url: '/shipments/bulk-status', data });
}

/**
 * @param {Schemas['ReassignRequest'] & {id: string}} data
 * @returns {Promise<Schemas['ShipmentDetailResponse']>}
 */
export function reassignShipment(request, { id, ...data }) {
  return request({ method: 'post', url: `/shipments/${id}/reassign`, data });
}

/**
 * @param {Schemas['PickupRequest'] & {id: string}} data
 * @returns {Promise<Schemas['ShipmentDetailResponse']>}
 */
export function recordPickup(request, { id, ...data }) {
  return request({ method: 'post', url: `/shipments/${id}/pickup`, data });
}

/**
 * @param {Schemas['NoteRequest'] & {id: string}} data
 * @returns {Promise<Schemas['ShipmentDetailResponse']>}
 */
export function addNote(request, { id, ...data }) {
  return request({ method: 'post', url: `/shipments/${id}/notes`, data });
}

/**
 * @param {Schemas['NoteRequest'] & {id: string}} data
 * @returns {Promise<Schemas['ShipmentDetailResponse']>}
 */
export function recordFailedAttempt(request, { id, ...data }) {
  return request({
    method: 'post',
    url: `/shipments/${id}/failed-attempts`,
    data,
  });
}

/**
 * @param {Schemas['ReturnStateRequest'] & {id: string}} data
 * @returns {Promise<Schemas['ShipmentDetailResponse']>}
 */
export function changeReturnState(request, { id, ...data }) {
  return request({
    method: 'post',
    url: `/shipments/${id}/return-state`,
    data,
  });
}
