import { useQuery } from '@tanstack/react-query';
import { use } from 'react';

import { useSelectedBranchId } from './branches';
import { request } from './connection';
import { ScreenFocusContext } from './screenFocus';

/** Reads figures of `range`, for the branch that an administrator selected. */
export function useFigures(name, getFigures, { from, to }, options) {
  const params = { from, to, branchId: useSelectedBranchId() };
  return useQuery({
    queryKey: [name, params],
    queryFn: () => getFigures(request, params),
    subscribed: use(ScreenFocusContext),
    ...options,
  });
}

export function selectItems({ items }) {
  return items;
}
