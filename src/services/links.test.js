import { Linking } from 'react-native';

import { links } from './links';

test('rejects when no app handles the URL', async () => {
  Linking.openURL.mockImplementation(url =>
    Promise.reject(new Error(`Unable to open URL: ${url}`)),
  );
  await expect(links.open('tel:+93701234567')).rejects.toThrow(
    'tel:+93701234567',
  );
});
