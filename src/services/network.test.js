import NetInfo from '@react-native-community/netinfo';

import { network } from './network';

jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);

test.each([
  [{ type: 'cellular', isConnected: true, isInternetReachable: true }, true],
  [{ type: 'wifi', isConnected: true, isInternetReachable: false }, true],
  [{ type: 'unknown', isConnected: null, isInternetReachable: null }, true],
  [{ type: 'none', isConnected: false, isInternetReachable: false }, false],
])('reports %j as %s', (state, expected) => {
  const listener = jest.fn();
  NetInfo.addEventListener.mockImplementation(handler => handler(state));
  network.subscribe(listener);
  expect(listener).toHaveBeenCalledWith(expected);
});

test("returns NetInfo's unsubscribe function", () => {
  const unsubscribe = jest.fn();
  NetInfo.addEventListener.mockReturnValue(unsubscribe);
  expect(network.subscribe(jest.fn())).toBe(unsubscribe);
});

test('turns off the reachability requests', () => {
  const [configuration] = NetInfo.configure.mock.lastCall;
  expect(configuration.reachabilityShouldRun()).toBe(false);
});
