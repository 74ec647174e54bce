export function logIn(request, data) {
  return request({ method: 'post', url: '/auth/login', data });
}

export function refresh(request, data) {
  return request({ method: 'post', url: '/auth/refresh', data });
}

export function logOut(request, data) {
  return request({ method: 'post', url: '/auth/logout', data });
}

export function changePassword(request, data) {
  return request({ method: 'post', url: '/auth/password', data });
}

export function updateProfile(request, data) {
  return request({ method: 'patch', url: '/me', data });
}
