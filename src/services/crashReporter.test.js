import { getApps } from '@react-native-firebase/app';
import {
  getCrashlytics,
  recordError,
  setUserId,
} from '@react-native-firebase/crashlytics';

import { createCrashReporter } from './crashReporter';

jest.mock('@react-native-firebase/app', () => ({ getApps: jest.fn() }));
jest.mock('@react-native-firebase/crashlytics', () => ({
  getCrashlytics: jest.fn(() => 'crashlytics'),
  recordError: jest.fn(),
  setUserId: jest.fn(),
}));

beforeEach(() => {
  jest.clearAllMocks();
  getApps.mockImplementation(() => [{ name: '[DEFAULT]' }]);
});

test('starts Crashlytics on creation', () => {
  createCrashReporter();
  expect(getCrashlytics).toHaveBeenCalled();
});

test.each([
  ['user-1', 'user-1'],
  [null, ''],
])('sets the user id %s as "%s"', (userId, expected) => {
  createCrashReporter().setUserId(userId);
  expect(setUserId).toHaveBeenCalledWith('crashlytics', expected);
});

test.each([
  ['an Error', new Error('Render failed')],
  ['a thrown string', 'Render failed'],
])('records %s as an Error', (_, thrown) => {
  createCrashReporter().recordError(thrown);
  expect(recordError).toHaveBeenCalledWith(
    'crashlytics',
    new Error('Render failed'),
  );
});

test.each([
  ['Android without google-services.json', () => []],
  [
    'iOS without the native module',
    () => {
      throw new Error('Native module not found');
    },
  ],
])('reports nothing on %s', (_, listApps) => {
  getApps.mockImplementation(listApps);
  createCrashReporter().recordError(new Error('Render failed'));
  expect(recordError).not.toHaveBeenCalled();
});
