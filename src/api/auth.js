/** @typedef {import('./schema').components['schemas']} Schemas */

/**
 * @param {Schemas['LoginRequest']} data
 * @returns {Promise<Schemas['TokenResponse']>}
 */
export function logIn(request, data) {
  return request({ method: 'post', url: '/auth/login', data });
}

/**
 * @param {Schemas['RefreshRequest']} data
 * @returns {Promise<Schemas['TokenResponse']>}
 */
export function refreshTokens(request, data) {
  return request({ method: 'post', url: '/auth/refresh', data });
}

/** @param {Schemas['LogoutRequest']} data */
export function logOut(request, data) {
  return request({ method: 'post', url: '/auth/logout', data });
}

/** @param {Schemas['PasswordChangeRequest']} data */
export function changePassword(request, data) {
  return request({ method: 'post', url: '/auth/password', data });
}

/**
 * @param {Schemas['ProfileUpdate']} data
 * @returns {Promise<Schemas['UserResponse']>}
 */
export function updateProfile(request, data) {
  return request({ method: 'patch', url: '/me', data });
}
