import { useEffect, useEffectEvent } from 'react';
import { createId } from '../../domain/identifiers';
import { useTranslation } from '../../i18n';
import { useServices } from '../../services/ServicesProvider';
import { subscribeToNewNotifications } from '../../store/notifications';
import { syncNow } from '../../store/syncStore';
import useNotificationDescription from './useNotificationDescription';
import useOpenNotification from './useOpenNotification';
import usePushRegistration from './usePushRegistration';

const GROUPING_DELAY_MS = 300;
const MAX_SEPARATE_COUNT = 3;
const SUMMARY_ID = 'summary';

/** Passes `listener` the notifications that arrive together, as one list. Returns the unsubscribe function. */
function subscribeToNotificationGroups(listener) {
  const group = [];
  let timer;
  const unsubscribe = subscribeToNewNotifications(notification => {
    group.push(notification);
    clearTimeout(timer);
    timer = setTimeout(() => listener(group.splice(0)), GROUPING_DELAY_MS);
  });
  return () => {
    clearTimeout(timer);
    unsubscribe();
  };
}

/**
 * Connects the push service to the session. A message's `data` holds the
 * `{id, kind, params, target}` of its notification.
 */
export default function PushListener() {
  const { t } = useTranslation();
  const { push, permissions, crashReporter } = useServices();
  const describeNotification = useNotificationDescription();
  const openNotification = useOpenNotification();
  usePushRegistration();

  async function displayMessage(message) {
    try {
      if ((await permissions.check('notifications')) === 'granted') {
        await push.display(message, {
          channelName: t('notifications.channelName'),
        });
      }
    } catch (error) {
      crashReporter.recordError(error);
    }
  }

  function buildMessage(notification) {
    const { id, kind, params, target } = notification;
    const { title, body } = describeNotification(notification);
    return { id, title, body, data: { id, kind, params, target } };
  }

  const displayGroup = useEffectEvent(notifications => {
    if (notifications.length <= MAX_SEPARATE_COUNT) {
      notifications.map(buildMessage).forEach(displayMessage);
      return;
    }
    displayMessage({
      id: SUMMARY_ID,
      title: t('notifications.summaryTitle', { count: notifications.length }),
      body: t('notifications.summaryBody'),
      data: {},
    });
  });

  const handleMessage = useEffectEvent(
    ({ title, body, data = {}, isOpened }) => {
      if (isOpened) {
        openNotification(data);
        return;
      }
      // With the same id, the pulled notification replaces this message in the tray.
      displayMessage({ id: data.id ?? createId(), title, body, data });
      syncNow();
    },
  );

  useEffect(() => subscribeToNotificationGroups(displayGroup), []);
  useEffect(() => push.onMessage(handleMessage), [push]);
  return null;
}
