import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';

import { clearCache } from '../sync/cache';
import { createSyncEngine, INITIAL_STATUS } from '../sync/engine';
import { selectBranch } from './branches';
import { findConnection, setConnection } from './connection';
import { publishNotification } from './notifications';
import { clearQueries, persistQueries, queryClient } from './queryClient';
import { clearRecords, setRecords } from './recordStore';
import { publishNotice, useSyncStore } from './syncStore';

/** Loads the user's stored data into the stores, and starts syncing it. */
export async function openUserData({ user, client, services }) {
  const reportError = error => services.crashReporter.recordError(error);
  const engine = createSyncEngine({
    user,
    client,
    storage: services.storage,
    network: services.network,
    files: services.imagePicker,
    WebSocket,
    listeners: {
      onRecords: setRecords,
      onStatus(status) {
        useSyncStore.setState(status);
        onlineManager.setOnline(status.isOnline);
      },
      onNotice: publishNotice,
      onNotification: publishNotification,
      onPulledChanges: () => queryClient.invalidateQueries(),
      onError: reportError,
    },
  });
  await engine.start();

  const appStateSubscription = AppState.addEventListener('change', state => {
    focusManager.setFocused(state === 'active');
    if (state === 'active') {
      engine.resume();
    }
  });
  setConnection({ user, engine, client, appStateSubscription });
  persistQueries(engine.storage).catch(reportError);
}

/**
 * Stops syncing and empties the stores.
 *
 * @param [storage] When given, the user's cache is removed from it. The outbox
 * always stays.
 */
export async function closeUserData(storage) {
  const connection = findConnection();
  if (!connection) {
    return;
  }
  setConnection(null);
  connection.appStateSubscription.remove();
  await connection.engine.stop();
  clearQueries();
  clearRecords();
  selectBranch(null);
  useSyncStore.setState(INITIAL_STATUS);
  if (storage) {
    await clearCache(storage, connection.user.id);
  }
}
