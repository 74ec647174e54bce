import { I18nManager } from 'react-native';
import RNRestart from 'react-native-restart';

import { waitForDelay } from './timing';

// Android saves the direction asynchronously, and a restart kills the process.
const SAVE_DELAY_MS = 500;

/** Restarts the app when `isRtl` differs from the direction it started with. */
async function applyDirection(isRtl) {
  I18nManager.allowRTL(isRtl);
  I18nManager.forceRTL(isRtl);
  if (I18nManager.isRTL === isRtl) {
    return;
  }

  // If the previous restart had this reason and no effect, another would loop.
  const reason = isRtl ? 'layout-rtl' : 'layout-ltr';
  if ((await RNRestart.getReason()) !== reason) {
    await waitForDelay(SAVE_DELAY_MS);
    RNRestart.restart(reason);
  }
}

// I18nManager mirrors the whole app, so no view has to set a direction.
function Root({ children }) {
  return children;
}

export const layoutDirection = { apply: applyDirection, Root };
