import { Platform } from 'react-native';
import notifee, { AndroidImportance, EventType } from 'react-native-notify-kit';
import { v4 as createUuid } from 'uuid';

const INSTALLATION_ID_KEY = 'push:installationId';
const CHANNEL_ID = 'branch-updates';

async function displayNotification({ id, title, body, data }, channelName) {
  // Creating the channel again renames it in the current language.
  await notifee.createChannel({
    id: CHANNEL_ID,
    name: channelName,
    importance: AndroidImportance.HIGH,
  });
  await notifee.displayNotification({
    id,
    title,
    body,
    // The library rejects null and boolean values in `data`.
    data: { json: JSON.stringify(data ?? {}) },
    android: {
      channelId: CHANNEL_ID,
      smallIcon: 'ic_notification',
      pressAction: { id: 'default' },
    },
  });
}

/**
 * Push without a vendor: the app displays what it pulls as local notifications,
 * and `onMessage` reports the ones that the user opens. Call at startup, since
 * the background handler must exist before the first event.
 */
export function createPush(storage) {
  const handlers = new Set();
  const openedIds = new Set();
  let pendingMessage = null;
  let isEnabled = true;

  function reportOpened({ id, title, body, data }) {
    // A press that launches the app on Android arrives through two APIs.
    if (openedIds.has(id)) {
      return;
    }
    openedIds.add(id);
    const message = {
      title,
      body,
      data: JSON.parse(data.json),
      isOpened: true,
    };
    pendingMessage = handlers.size === 0 ? message : null;
    handlers.forEach(handler => handler(message));
  }

  async function handleEvent({ type, detail }) {
    if (type === EventType.PRESS) {
      reportOpened(detail.notification);
    }
  }

  async function reportLaunchNotification() {
    const launch = await notifee.getInitialNotification();
    if (launch) {
      reportOpened(launch.notification);
    }
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);

  return {
    async register() {
      const installationId =
        (await storage.getItem(INSTALLATION_ID_KEY)) ?? createUuid();
      await storage.setItem(INSTALLATION_ID_KEY, installationId);
      return installationId;
    },

    onMessage(handler) {
      handlers.add(handler);
      if (pendingMessage) {
        handler(pendingMessage);
        pendingMessage = null;
      }
      // iOS reports the press that launched the app as an event.
      if (Platform.OS === 'android') {
        reportLaunchNotification();
      }
      return () => handlers.delete(handler);
    },

    async setEnabled(shouldEnable) {
      isEnabled = shouldEnable;
      if (!isEnabled) {
        await notifee.cancelDisplayedNotifications();
      }
    },

    async display(notification, { channelName }) {
      if (isEnabled) {
        openedIds.delete(notification.id);
        await displayNotification(notification, channelName);
      }
    },
  };
}
