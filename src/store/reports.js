import { useQuery } from '@tanstack/react-query';

import * as reportsApi from '../api/reports';
import { getSelectedBranchId } from './branches';
import { request } from './connection';
import { selectItems, useFigures } from './figures';

const BYTE_ORDER_MARK = '\uFEFF';

export function useReport(range) {
  return useFigures('report', reportsApi.getReport, range);
}

export function useBranchComparison({ from, to }) {
  return useQuery({
    queryKey: ['branchComparison', { from, to }],
    queryFn: () => reportsApi.getBranchComparison(request, { from, to }),
    select: selectItems,
  });
}

/** Decoding a response can drop the mark, without which Excel misreads UTF-8. */
function restoreByteOrderMark(text) {
  return text.startsWith(BYTE_ORDER_MARK) ? text : BYTE_ORDER_MARK + text;
}

/** @param {'summary'|'payments'} name */
export async function downloadReportCsv(name, { range, language }) {
  const { from, to } = range;
  const text = await reportsApi.getReportCsv(request, name, {
    from,
    to,
    language,
    branchId: getSelectedBranchId(),
  });
  return {
    fileName: `karwan-${name}-${from}-${to}.csv`,
    text: restoreByteOrderMark(text),
  };
}
