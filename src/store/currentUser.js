import { create } from 'zustand';

import { hasPermission } from '../domain/permissions';

// Apart from sessionStore.js, which imports the stores that read the user.
export const useSessionStore = create(() => ({
  /** @type {'loading'|'signedOut'|'signedIn'} */
  status: 'loading',
  user: null,
  hasExpired: false,
}));

export function useUser() {
  return useSessionStore(state => state.user);
}

export function usePermission(permission) {
  return useSessionStore(state => hasPermission(state.user, permission));
}

export function useBranchId() {
  return useSessionStore(state => state.user?.branchId ?? null);
}
