export function createEmployee(request, data) {
  return request({ method: 'post', url: '/employees', data });
}

export function updateEmployee(request, { id, ...data }) {
  return request({ method: 'put', url: `/employees/${id}`, data });
}

export function getPerformance(request, params) {
  return request({ url: '/employees/performance', params });
}
