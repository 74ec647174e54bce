import { Platform } from 'react-native';
import notifee, { EventType } from 'react-native-notify-kit';

import { createMemoryStorage } from '../../test/memoryStorage';
import { createPush } from './push';

jest.mock('react-native-notify-kit', () =>
  require('react-native-notify-kit/jest-mock'),
);

const CHANNEL = { channelName: 'Branch updates' };
const CONTENT = {
  title: 'Batch dispatched',
  body: '24 shipments',
  data: { target: { type: 'shipments', id: null } },
};
const NOTIFICATION = { id: 'notification-1', ...CONTENT };
const OPENED_MESSAGE = { ...CONTENT, isOpened: true };

let storage;
let push;
let handler;

/** Displays NOTIFICATION, and returns it as the library's events carry it. */
async function displayNotification() {
  await push.display(NOTIFICATION, CHANNEL);
  return notifee.displayNotification.mock.lastCall[0];
}

function emitEvent(registration, type, notification) {
  const [observer] = notifee[registration].mock.lastCall;
  return observer({ type, detail: { notification } });
}

beforeEach(() => {
  jest.clearAllMocks();
  notifee.getInitialNotification.mockResolvedValue(null);
  storage = createMemoryStorage();
  push = createPush(storage);
  handler = jest.fn();
});

test('keeps its installation id across restarts', async () => {
  const installationId = await push.register();
  expect(installationId).toHaveLength(36);
  expect(await createPush(storage).register()).toBe(installationId);
});

test('displays in a channel that has the translated name', async () => {
  const { android } = await displayNotification();
  expect(notifee.createChannel).toHaveBeenCalledWith(
    expect.objectContaining({ id: android.channelId, name: 'Branch updates' }),
  );
});

test('displays nothing while disabled', async () => {
  await push.setEnabled(false);
  await push.display(NOTIFICATION, CHANNEL);
  expect(notifee.displayNotification).not.toHaveBeenCalled();
});

describe.each(['android', 'ios'])('on %s', platform => {
  let notification;

  beforeEach(async () => {
    jest.replaceProperty(Platform, 'OS', platform);
    notification = await displayNotification();
  });

  test.each(['onForegroundEvent', 'onBackgroundEvent'])(
    'reports a press from %s',
    async registration => {
      push.onMessage(handler);
      await emitEvent(registration, EventType.PRESS, notification);
      expect(handler).toHaveBeenCalledWith(OPENED_MESSAGE);
    },
  );

  test('ignores a dismissal', async () => {
    push.onMessage(handler);
    await emitEvent('onForegroundEvent', EventType.DISMISSED, notification);
    expect(handler).not.toHaveBeenCalled();
  });

  test('reports nothing after unsubscribing', async () => {
    const unsubscribe = push.onMessage(handler);
    unsubscribe();
    await emitEvent('onForegroundEvent', EventType.PRESS, notification);
    expect(handler).not.toHaveBeenCalled();
  });

  test('reports the press that launched the app once', async () => {
    notifee.getInitialNotification.mockResolvedValue({ notification });
    await emitEvent('onBackgroundEvent', EventType.PRESS, notification);
    push.onMessage(handler);
    await new Promise(setImmediate);
    expect(handler.mock.calls).toEqual([[OPENED_MESSAGE]]);
  });
});

test('reports an Android launch that produced no event', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const notification = await displayNotification();
  notifee.getInitialNotification.mockResolvedValue({ notification });
  push.onMessage(handler);
  await new Promise(setImmediate);
  expect(handler).toHaveBeenCalledWith(OPENED_MESSAGE);
});
