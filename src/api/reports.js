import { FILE_TIMEOUT_MS } from '../config/network';

/** @typedef {import('./schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['DashboardResponse']>} */
export function getDashboard(request, params) {
  return request({ url: '/dashboard', params });
}

/** @returns {Promise<Schemas['ReportResponse']>} */
export function getReport(request, params) {
  return request({ url: '/reports', params });
}

/** @returns {Promise<Schemas['BranchComparisonResponse']>} */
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
