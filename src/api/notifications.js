/** @typedef {import('./schema').components['schemas']} Schemas */

/** @param {Schemas['ReadRequest']} data */
export function markNotificationsRead(request, data) {
  return request({ method: 'post', url: '/notifications/read', data });
}

/** @param {Schemas['DeviceRequest']} data */
export function registerDevice(request, data) {
  return request({ method: 'post', url: '/devices', data });
}
