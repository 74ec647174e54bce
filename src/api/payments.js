export function listPayments(request, params) {
  return request({ url: '/payments', params });
}

export function recordPayment(request, data) {
  return request({ method: 'post', url: '/payments', data });
}

export function voidPayment(request, { id, ...data }) {
  return request({ method: 'post', url: `/payments/${id}/void`, data });
}

export function recordHandover(request, data) {
  return request({ method: 'post', url: '/handovers', data });
}
