import { NativeModules } from 'react-native';

import { resolveServerUrl } from './serverUrl';

test('uses the configured URL without its trailing slash', () => {
  expect(resolveServerUrl('https://karwan.example.com/')).toBe(
    'https://karwan.example.com',
  );
});

test.each([
  ['http://10.0.2.2:8081/index.bundle?platform=android', '10.0.2.2'],
  ['http://192.168.1.20:8081/index.bundle?platform=ios', '192.168.1.20'],
  ['file:///var/containers/Karwan.app/main.jsbundle', 'localhost'],
])('derives the development host from %s', (scriptURL, host) => {
  jest
    .spyOn(NativeModules.SourceCode, 'getConstants')
    .mockReturnValue({ scriptURL });
  expect(resolveServerUrl(undefined)).toBe(`http://${host}:8000`);
});
