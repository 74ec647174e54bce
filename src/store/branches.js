import { useMemo } from 'react';
import { create } from 'zustand';

import { sortByText } from '../domain/ordering';
import { useBranchId } from './currentUser';
import { useRecordStore } from './recordStore';

const useBranchSelectionStore = create(() => ({ branchId: null }));

export function useBranches() {
  const branches = useRecordStore(state => state.branches);
  return useMemo(() => sortByText(branches.values(), 'code'), [branches]);
}

export function useBranch(id) {
  return useRecordStore(state => state.branches.get(id));
}

export function useOwnBranch() {
  return useBranch(useBranchId());
}

/** The branch whose figures an administrator views; null for all branches. */
export function useSelectedBranchId() {
  return useBranchSelectionStore(state => state.branchId);
}

export function selectBranch(branchId) {
  useBranchSelectionStore.setState({ branchId });
}

export function getSelectedBranchId() {
  return useBranchSelectionStore.getState().branchId;
}
