import { I18nManager } from 'react-native';
import RNRestart from 'react-native-restart';

import { layoutDirection } from './layoutDirection';

jest.mock('react-native-restart', () => ({
  getReason: jest.fn(),
  restart: jest.fn(),
}));

async function applyDirection(isRtl) {
  const result = layoutDirection.apply(isRtl);
  await jest.runAllTimersAsync();
  await result;
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.resetAllMocks();
  jest.spyOn(I18nManager, 'allowRTL');
  jest.spyOn(I18nManager, 'forceRTL');
  jest.replaceProperty(I18nManager, 'isRTL', true);
  RNRestart.getReason.mockResolvedValue(null);
});

test("disallows RTL for English, whatever the phone's language", async () => {
  await applyDirection(false);
  expect(I18nManager.allowRTL).toHaveBeenCalledWith(false);
  expect(I18nManager.forceRTL).toHaveBeenCalledWith(false);
});

test('restarts when the direction changes', async () => {
  RNRestart.getReason.mockResolvedValue('layout-rtl');
  await applyDirection(false);
  expect(RNRestart.restart).toHaveBeenCalledWith('layout-ltr');
});

test('does not restart when the direction is unchanged', async () => {
  await applyDirection(true);
  expect(RNRestart.restart).not.toHaveBeenCalled();
});

test('does not repeat a restart that had no effect', async () => {
  RNRestart.getReason.mockResolvedValue('layout-ltr');
  await applyDirection(false);
  expect(RNRestart.restart).not.toHaveBeenCalled();
});
