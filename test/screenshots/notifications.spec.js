import captureScreen from '../support/captureScreen';
import { test } from '../support/fixtures';

for (const [username, name] of [
  ['kabul.manager', 'notifications'],
  ['admin', 'notifications-administrator'],
  ['jalalabad.manager', 'notifications-empty'],
]) {
  test(name, async ({ openPhone }) => {
    const phone = await openPhone(username);
    await phone.openRoute('Notifications');
    await captureScreen(phone, name);
  });
}
