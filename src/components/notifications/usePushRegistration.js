import { useEffect, useState } from 'react';
import { Platform } from 'react-native';
import { useServices } from '../../services/ServicesProvider';
import { registerDevice } from '../../store/notifications';
import {
  updatePreferences,
  usePreferencesStore,
} from '../../store/preferencesStore';
import { useSyncStore } from '../../store/syncStore';

const PLATFORM = Platform.OS === 'ios' ? 'ios' : 'android';

/** Registers once a session. A failed request is repeated after the next successful pull. */
function useDeviceRegistration() {
  const { push, crashReporter } = useServices();
  const [isRegistered, setIsRegistered] = useState(false);
  const attemptTime = useSyncStore(state =>
    state.isOnline && !isRegistered ? state.lastSyncedAt : null,
  );

  useEffect(() => {
    if (!attemptTime) {
      return;
    }
    push
      .register()
      .then(token => registerDevice({ token, platform: PLATFORM }))
      .then(() => setIsRegistered(true))
      .catch(error => {
        if (!error.code) {
          crashReporter.recordError(error);
        }
      });
  }, [attemptTime, push, crashReporter]);
}

function usePermissionPrompt(isEnabled) {
  const { permissions, crashReporter } = useServices();
  const hasAsked = usePreferencesStore(state => state.hasAskedForNotifications);
  useEffect(() => {
    if (isEnabled && !hasAsked) {
      updatePreferences({ hasAskedForNotifications: true })
        .then(() => permissions.request('notifications'))
        .catch(crashReporter.recordError);
    }
  }, [isEnabled, hasAsked, permissions, crashReporter]);
}

/** Prepares this phone for the signed-in user's notifications, and follows the Settings switch. */
export default function usePushRegistration() {
  const { push, crashReporter } = useServices();
  const isEnabled = usePreferencesStore(state => state.areNotificationsEnabled);
  useDeviceRegistration();
  usePermissionPrompt(isEnabled);

  useEffect(() => {
    push.setEnabled(isEnabled).catch(crashReporter.recordError);
    // Disabling clears the tray, so the next user cannot read this one's notifications.
    return () => {
      push.setEnabled(false).catch(crashReporter.recordError);
    };
  }, [isEnabled, push, crashReporter]);
}
