import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import { withIdempotencyKey } from '../api/client';
import * as walletApi from '../api/wallet';
import { createId } from '../domain/identifiers';
import { CACHE_PREFIX } from '../sync/userStorage';
import { useSelectedBranchId } from './branches';
import { request } from './connection';
import { queryClient, usePagedQuery } from './queryClient';
import useStoredValue from './useStoredValue';

export function useWallet() {
  return useQuery({
    queryKey: ['wallet'],
    queryFn: () => walletApi.getWallet(request),
  });
}

/**
 * Stores `amount`, the balance that the server reported at `updatedAt`, unless a newer one is
 * stored. Returns the stored `{amount, updatedAt}`, if any.
 */
export function useLastWalletBalance(amount, updatedAt) {
  const branchId = useSelectedBranchId();
  const [lastBalance, setLastBalance] = useStoredValue(
    `${CACHE_PREFIX}walletBalance:${branchId ?? 'default'}`,
  );
  const isNewer = lastBalance === null || updatedAt > lastBalance?.updatedAt;
  useEffect(() => {
    if (amount !== undefined && isNewer) {
      setLastBalance({ amount, updatedAt });
    }
  }, [amount, updatedAt, isNewer, setLastBalance]);
  return lastBalance;
}

export function useWalletEntries() {
  return usePagedQuery('walletEntries', walletApi.listWalletEntries, {});
}

export function usePayouts({ state } = {}) {
  const branchId = useSelectedBranchId();
  return usePagedQuery('payouts', walletApi.listPayouts, { state, branchId });
}

/** A refusal, too, means that the figures on screen are stale. */
async function refetchAfter(write) {
  try {
    return await write;
  } finally {
    queryClient.invalidateQueries();
  }
}

/** @param payout.id The same for each attempt of one form: it has one effect. */
export function requestPayout({ id = createId(), amount, note = '' }) {
  return refetchAfter(
    walletApi.requestPayout(withIdempotencyKey(request, id), {
      id,
      amount,
      note,
    }),
  );
}

export function changePayoutState(id, to, note) {
  return refetchAfter(
    walletApi.changePayoutState(request, { id, to, note: note || null }),
  );
}
