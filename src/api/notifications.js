export function markNotificationsRead(request, data) {
  return request({ method: 'post', url: '/notifications/read', data });
}

export function registerDevice(request, data) {
  return request({ method: 'post', url: '/devices', data });
}
