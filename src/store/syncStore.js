import { useEffect, useReducer } from 'react';
import { create } from 'zustand';

import { getDayBounds, getKabulDay } from '../domain/calendar';
import { throwIfBlocked } from '../domain/errors';
import { getReferenceBlocker } from '../domain/money';
import { INITIAL_STATUS } from '../sync/engine';
import { findConnection, getConnection } from './connection';
import { createListeners } from './listeners';
import { queryClient } from './queryClient';

export const useSyncStore = create(() => INITIAL_STATUS);

const noticeListeners = createListeners();

/** Reports each outbox item as it becomes failed, dropped or skipped. */
export const subscribeToNotices = noticeListeners.subscribe;
export const publishNotice = noticeListeners.notify;

/** Sends the outbox, pulls, and refetches the queries on screen. */
export async function syncNow() {
  await Promise.all([
    findConnection()?.engine.syncNow(),
    queryClient.invalidateQueries(),
  ]);
}

export async function retryItem(id) {
  await getConnection().engine.retryItem(id);
}

export async function discardItem(id) {
  await getConnection().engine.discardItem(id);
}

/** Changes the amount, method or reference of a failed payment, and resends it. */
export async function correctItem(id, changes) {
  const { engine } = getConnection();
  const item = engine.getStatus().items.find(other => other.id === id);
  const payload = { ...item?.payload, ...changes };
  throwIfBlocked(getReferenceBlocker(payload));
  await engine.retryItem(id, { payload, summary: { amount: payload.amount } });
}

/** Returns epoch milliseconds on the server's clock, as of the last pull. */
export function getNow() {
  return findConnection()?.engine.getNow() ?? Date.now();
}

export function getToday() {
  return getKabulDay(getNow());
}

/** Returns the day in Kabul, and renders again at its midnight. */
export function useToday() {
  const [renderCount, forceRender] = useReducer(count => count + 1, 0);
  const today = getToday();
  useEffect(() => {
    const { end } = getDayBounds({ from: today, to: today });
    const timer = setTimeout(forceRender, Date.parse(end) - getNow());
    return () => clearTimeout(timer);
  }, [today, renderCount]);
  return today;
}
