import { appendToDevice, useDevice } from '../device';
import { STORAGE_NAME } from '../settings';

const TOKEN_KEY = `${STORAGE_NAME}:tokens`;

export const tokenStorage = {
  load: async () => JSON.parse(localStorage.getItem(TOKEN_KEY)),
  save: async tokens => localStorage.setItem(TOKEN_KEY, JSON.stringify(tokens)),
  clear: async () => localStorage.removeItem(TOKEN_KEY),
};

const getPermission = async name => useDevice.getState().permissions[name];

export const permissions = {
  check: getPermission,
  request: getPermission,
  openSettings: async () => appendToDevice('openedUrls', 'app-settings:'),
};

export const links = {
  open: async url => appendToDevice('openedUrls', url),
};

export const fileSharing = {
  shareCsv: async file => appendToDevice('sharedFiles', file),
};

export const crashReporter = {
  setUserId() {},
  recordError: error => console.error(error),
};

export function vibrate(kind) {
  appendToDevice('vibrations', kind);
}
