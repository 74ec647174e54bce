import { useQuery } from '@tanstack/react-query';

import { useSelectedBranchId } from './branches';
import { request } from './connection';

/** Reads figures of `range`, for the branch that an administrator selected. */
export function useFigures(name, getFigures, { from, to }, options) {
  const params = { from, to, branchId: useSelectedBranchId() };
  return useQuery({
    queryKey: [name, params],
    queryFn: () => getFigures(request, params),
    ...options,
  });
}

export function selectItems({ items }) {
  return items;
}
