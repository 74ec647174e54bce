import { useCallback, useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { useServices } from '../../services/ServicesProvider';

/** Requests the camera on mount. `status` is null until it is 'granted', 'denied' or 'blocked'. */
export default function useCameraPermission() {
  const { permissions } = useServices();
  const [status, setStatus] = useState(null);

  const requestPermission = useCallback(
    () => permissions.request('camera').then(setStatus),
    [permissions],
  );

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
