import { LIVE_POLL_INTERVAL_MS, POLL_INTERVAL_MS } from '../config/network';
import { AppError } from '../domain/errors';
import { getRetryDelay } from './backoff';
import { createLiveSocket } from './liveSocket';
import { createReplica } from './replica';
import { pullChanges, pushItems } from './transfer';
import { createUserStorage } from './userStorage';

export const INITIAL_STATUS = {
  isOnline: true,
  isLive: false,
  isSyncing: false,
  hasSnapshot: false,
  lastSyncedAt: null,
  lastPullError: null,
  queuedCount: 0,
  failedCount: 0,
  items: [],
};

/**
 * Keeps one user's replica in step with the server. One loop sends the outbox
 * and then pulls; it runs after each write, on each announced change, on
 * reconnect and on a timer.
 *
 * @param options.client An API client bound to `user`.
 * @param options.files Reads and deletes the photos of queued receipts.
 * @param options.listeners Any of onRecords(records), onStatus(status),
 * onNotice(item), onNotification(notification), onPulledChanges(), onError(error).
 */
export function createSyncEngine({
  user,
  storage: deviceStorage,
  client,
  network,
  WebSocket,
  files,
  listeners: subscribers = {},
}) {
  let status = INITIAL_STATUS;
  let isStopped = false;
  let isConnected = true;
  let isSyncRequested = false;
  let runningLoop = null;
  let failureCount = 0;
  let timer = null;
  let unsubscribeFromNetwork = null;

  const forwardTo = name => value => {
    if (!isStopped) {
      subscribers[name]?.(value);
    }
  };
  const listeners = {
    onRecords: forwardTo('onRecords'),
    onStatus: updateStatus,
    onNotice: forwardTo('onNotice'),
    onNotification: forwardTo('onNotification'),
    onPulledChanges: forwardTo('onPulledChanges'),
    onError: forwardTo('onError'),
  };
  const storage = createUserStorage(deviceStorage, user.id);
  const replica = createReplica({ storage, user, files, listeners });
  const context = { replica, client, files, listeners };
  const liveSocket = createLiveSocket({
    client,
    WebSocket,
    onLiveChange: handleLiveChange,
    onChange: syncNow,
  });

  function updateStatus(changes) {
    status = { ...status, ...changes };
    forwardTo('onStatus')(status);
  }

  function toAppError(error) {
    if (error instanceof AppError) {
      return error;
    }
    listeners.onError(error);
    return new AppError('unknown', { cause: error });
  }

  async function runRound() {
    let needsRetry = false;
    let pullError = null;
    try {
      needsRetry = await pushItems(context).catch(error => {
        // Pulling is still useful when the server merely fails on one item.
        if (toAppError(error).code === 'network') {
          throw error;
        }
        return true;
      });
      await pullChanges(context);
    } catch (error) {
      pullError = toAppError(error);
    }
    failureCount = needsRetry || pullError ? failureCount + 1 : 0;
    updateStatus({
      isOnline: isConnected && pullError?.code !== 'network',
      lastPullError: pullError,
    });
  }

  function canSync() {
    return isConnected && !isStopped;
  }

  function scheduleSync() {
    clearTimeout(timer);
    if (canSync()) {
      const interval = status.isLive ? LIVE_POLL_INTERVAL_MS : POLL_INTERVAL_MS;
      const delay = failureCount > 0 ? getRetryDelay(failureCount) : interval;
      timer = setTimeout(syncNow, delay);
    }
  }

  async function runLoop() {
    updateStatus({ isSyncing: true });
    do {
      isSyncRequested = false;
      await runRound();
    } while (isSyncRequested && canSync());
    runningLoop = null;
    updateStatus({ isSyncing: false });
    scheduleSync();
  }

  /** Resolves after a round that began after the call. Never rejects. */
  function syncNow() {
    if (canSync()) {
      isSyncRequested = true;
      runningLoop ??= Promise.resolve().then(runLoop);
    }
    return runningLoop ?? Promise.resolve();
  }

  /** Reconnects and syncs without waiting for a backoff to end. */
  function resume() {
    if (canSync()) {
      liveSocket.open();
      syncNow();
    }
  }

  function handleLiveChange(isLive) {
    if (isLive !== status.isLive) {
      updateStatus({ isLive });
      scheduleSync();
    }
  }

  function handleConnectionChange(isNowConnected) {
    isConnected = isNowConnected;
    failureCount = 0;
    if (isConnected) {
      updateStatus({ isOnline: true, lastPullError: null });
      resume();
    } else {
      updateStatus({ isOnline: false, lastPullError: new AppError('offline') });
      liveSocket.close();
      clearTimeout(timer);
    }
  }

  function syncAfter(change) {
    return async (...args) => {
      const result = await change(...args);
      syncNow();
      return result;
    };
  }

  return {
    storage,
    syncNow,
    resume,
    enqueue: syncAfter(replica.enqueue),
    retryItem: syncAfter(replica.retryItem),
    discardItem: syncAfter(replica.discardItem),
    readEvents: replica.readEvents,
    getRecords: replica.getRecords,
    getNow: replica.getNow,
    getStatus: () => status,
    isConnected: () => isConnected,

    /** Resolves once the stored data is loaded, without waiting for the network. */
    async start() {
      await replica.load();
      if (!isStopped) {
        unsubscribeFromNetwork = network.subscribe(handleConnectionChange);
        resume();
      }
    },

    /** Resolves once nothing more can be written to storage. */
    stop() {
      isStopped = true;
      unsubscribeFromNetwork?.();
      liveSocket.close();
      clearTimeout(timer);
      return replica.close();
    },
  };
}
