import { Platform } from 'react-native';
import {
  checkMultiple,
  checkNotifications,
  openSettings,
  PERMISSIONS,
  requestMultiple,
  requestNotifications,
} from 'react-native-permissions';

const ANDROID_12_API_LEVEL = 31;

function getNativePermissions(name) {
  const { ANDROID, IOS } = PERMISSIONS;
  if (Platform.OS === 'ios') {
    return name === 'camera' ? [IOS.CAMERA] : [IOS.BLUETOOTH];
  }
  if (name === 'camera') {
    return [ANDROID.CAMERA];
  }
  return Platform.Version >= ANDROID_12_API_LEVEL
    ? [ANDROID.BLUETOOTH_SCAN, ANDROID.BLUETOOTH_CONNECT]
    : [ANDROID.ACCESS_FINE_LOCATION];
}

/** 'denied' can be requested again; 'blocked' cannot. */
function combineStatuses(statuses) {
  if (statuses.some(status => ['blocked', 'unavailable'].includes(status))) {
    return 'blocked';
  }
  return statuses.includes('denied') ? 'denied' : 'granted';
}

/** Android reports 'blocked' only from a request, never from a check. */
async function checkPermission(name) {
  const statuses =
    name === 'notifications'
      ? [(await checkNotifications()).status]
      : Object.values(await checkMultiple(getNativePermissions(name)));
  return combineStatuses(statuses);
}

async function requestPermission(name) {
  const statuses =
    name === 'notifications'
      ? [(await requestNotifications(['alert', 'sound'])).status]
      : Object.values(await requestMultiple(getNativePermissions(name)));
  return combineStatuses(statuses);
}

export const permissions = {
  check: checkPermission,
  request: requestPermission,
  openSettings: () => openSettings('application'),
};
