import { FILE_TIMEOUT_MS } from '../config/network';

export function getDashboard(request, params) {
  return request({ url: '/dashboard', params });
}

export function getReport(request, params) {
  return request({ url: '/reports', params });
}

export function getBranchComparison(request, params) {
  return request({ url: '/reports/branches', params });
}

export function getReportCsv(request, name, params) {
  return request({
    url: `/reports/${name}.csv`,
    params,
    responseType: 'text',
    timeout: FILE_TIMEOUT_MS,
  });
}
