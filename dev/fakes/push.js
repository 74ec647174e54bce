import { appendToDevice } from '../device';
import { STORAGE_NAME } from '../settings';

const handlers = new Set();
let isEnabled = true;

/** Delivers `{title, body, data, isOpened}` as a push vendor or a tapped notification would. */
export function emitPushMessage(message) {
  if (isEnabled) {
    handlers.forEach(handler => handler(message));
  }
}

export const push = {
  register: async () => STORAGE_NAME,
  onMessage(handler) {
    handlers.add(handler);
    return () => handlers.delete(handler);
  },
  async setEnabled(shouldEnable) {
    isEnabled = shouldEnable;
  },
  async display(notification) {
    if (isEnabled) {
      appendToDevice('displayedNotifications', notification);
    }
  },
};
