import { useCallback, useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { useServices } from '../../services/ServicesProvider';

/** Requests the camera on mount. `status` is null until it is 'granted', 'denied' or 'blocked'. */
export default function useCameraPermission() {
  const { permissions, crashReporter } = useServices();
  const [status, setStatus] = useState(null);

  const requestPermission = useCallback(async () => {
    try {
      setStatus(await permissions.request('camera'));
    } catch (error) {
      // Android rejects a request while no activity is attached. 'denied' offers a retry and manual entry.
      crashReporter.recordError(error);
      setStatus('denied');
    }
  }, [permissions, crashReporter]);

  useEffect(() => {
    requestPermission();
  }, [requestPermission]);

  // Android's check reports a blocked permission as denied, so only a grant is taken from it.
  useEffect(() => {
    const listener = AppState.addEventListener('change', async appState => {
      if (
        appState === 'active' &&
        (await permissions.check('camera')) === 'granted'
      ) {
        setStatus('granted');
      }
    });
    return () => listener.remove();
  }, [permissions]);

  return { status, requestPermission };
}
