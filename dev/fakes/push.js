import { useDevice } from '../device';
import { STORAGE_NAME } from '../settings';

const handlers = new Set();
let isEnabled = true;

/** Delivers `{title, body, data, isOpened}` as a push vendor or a tapped notification would. */
export function emitPushMessage(message) {
  if (isEnabled) {
    handlers.forEach(handler => handler(message));
  }
}

function updateTray(update) {
  useDevice.setState(state => ({
    displayedNotifications: update(state.displayedNotifications),
  }));
}

const omitNotification = (tray, id) => tray.filter(other => other.id !== id);

/** Taps a displayed notification, which also removes it from the tray. */
export function openNotification({ id, title, body, data }) {
  updateTray(tray => omitNotification(tray, id));
  emitPushMessage({ title, body, data, isOpened: true });
}

export const push = {
  register: async () => STORAGE_NAME,
  onMessage(handler) {
    handlers.add(handler);
    return () => handlers.delete(handler);
  },
  async setEnabled(shouldEnable) {
    isEnabled = shouldEnable;
    if (!isEnabled) {
      updateTray(() => []);
    }
  },
  async display(notification) {
    if (isEnabled) {
      updateTray(tray => [
        ...omitNotification(tray, notification.id),
        notification,
      ]);
    }
  },
};
