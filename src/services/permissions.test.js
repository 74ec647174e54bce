import { Platform } from 'react-native';
import * as library from 'react-native-permissions';

import { permissions } from './permissions';

jest.mock('react-native-permissions', () =>
  require('react-native-permissions/mock'),
);

const SCAN = 'android.permission.BLUETOOTH_SCAN';
const CONNECT = 'android.permission.BLUETOOTH_CONNECT';

function setPlatform(os, version) {
  jest.replaceProperty(Platform, 'OS', os);
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);
}

beforeEach(() => jest.clearAllMocks());

test.each([
  ['camera', 'android', 34, ['android.permission.CAMERA']],
  ['camera', 'ios', '18.0', ['ios.permission.CAMERA']],
  ['bluetooth', 'android', 30, ['android.permission.ACCESS_FINE_LOCATION']],
  ['bluetooth', 'android', 31, [SCAN, CONNECT]],
  ['bluetooth', 'ios', '18.0', ['ios.permission.BLUETOOTH']],
])('requests %s on %s %s', async (name, os, version, expected) => {
  setPlatform(os, version);
  await permissions.request(name);
  expect(library.requestMultiple).toHaveBeenCalledWith(expected);
});

test.each([
  ['granted', 'granted', 'granted'],
  ['granted', 'denied', 'denied'],
  ['denied', 'blocked', 'blocked'],
])('combines %s and %s into %s', async (scan, connect, expected) => {
  setPlatform('android', 34);
  library.requestMultiple.mockResolvedValueOnce({
    [SCAN]: scan,
    [CONNECT]: connect,
  });
  expect(await permissions.request('bluetooth')).toBe(expected);
});

test('reports missing hardware as blocked', async () => {
  setPlatform('ios', '18.0');
  library.checkMultiple.mockResolvedValueOnce({
    'ios.permission.BLUETOOTH': 'unavailable',
  });
  expect(await permissions.check('bluetooth')).toBe('blocked');
});

test.each([
  ['check', 'checkNotifications', 'denied', 'denied'],
  ['check', 'checkNotifications', 'limited', 'granted'],
  ['request', 'requestNotifications', 'blocked', 'blocked'],
])('%s uses %s and maps %s to %s', async (method, call, status, expected) => {
  library[call].mockResolvedValueOnce({ status, settings: {} });
  expect(await permissions[method]('notifications')).toBe(expected);
});

test("opens the app's page in Settings", async () => {
  await permissions.openSettings();
  expect(library.openSettings).toHaveBeenCalledWith('application');
});
