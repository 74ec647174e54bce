import { buildSmsUrl, buildWhatsAppUrl } from './contactUrls';

const PHONE = '+93701234567';

test.each([
  ['android', 'sms:+93701234567?body=Hello'],
  ['ios', 'sms:+93701234567&body=Hello'],
])('an SMS URL on %s is %s', (platform, expectedUrl) => {
  expect(buildSmsUrl(PHONE, { text: 'Hello', platform })).toBe(expectedUrl);
});

test('URL syntax in a message stays part of its text', () => {
  const text = 'Noori & Sons #2\nhttps://karwan.example/track/1?lang=ps';

  const url = new URL(buildWhatsAppUrl(PHONE, text));

  expect(url.searchParams.get('text')).toBe(text);
});
