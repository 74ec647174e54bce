import { Platform, Vibration } from 'react-native';

import { vibrate } from './vibrate';

test.each([
  ['android', 'success', 1],
  ['android', 'error', 2],
  ['ios', 'success', 1],
  ['ios', 'error', 2],
])('on %s, %s has a pulse count of %i', (platform, kind, expected) => {
  jest.replaceProperty(Platform, 'OS', platform);
  vibrate(kind);

  const [pattern] = Vibration.vibrate.mock.lastCall;
  const entriesPerPulse = platform === 'android' ? 2 : 1;
  expect(pattern.length / entriesPerPulse).toBe(expected);
});
