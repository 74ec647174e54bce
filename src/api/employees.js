/** @typedef {import('./schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['EmployeeList']>} */
export function listEmployees(request, params) {
  return request({ url: '/employees', params });
}

/**
 * @param {Schemas['EmployeeCreate']} data
 * @returns {Promise<Schemas['UserResponse']>}
 */
export function createEmployee(request, data) {
  return request({ method: 'post', url: '/employees', data });
}

/**
 * @param {Schemas['EmployeeUpdate'] & {id: string}} data
 * @returns {Promise<Schemas['UserResponse']>}
 */
export function updateEmployee(request, { id, ...data }) {
  return request({ method: 'put', url: `/employees/${id}`, data });
}

/** @returns {Promise<Schemas['PerformanceResponse']>} */
export function getPerformance(request, params) {
  return request({ url: '/employees/performance', params });
}
