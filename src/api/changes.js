export function getChanges(request, cursor) {
  return request({ url: '/sync', params: { cursor } });
}
