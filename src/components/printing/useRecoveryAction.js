import { useEffect } from 'react';
import { useTranslation } from '../../i18n';
import { useServices } from '../../services/ServicesProvider';
import useAction from '../feedback/useAction';

const POLL_INTERVAL_MS = 700;

const hasPermission = async ({ permissions }) =>
  (await permissions.check('bluetooth')) === 'granted';

const RECOVERY_CHECKS = {
  bluetooth_off: ({ printer }) => printer.isBluetoothOn(),
  permission_denied: hasPermission,
  permission_blocked: hasPermission,
};

/** Polls, because turning Bluetooth on from the quick settings raises no app state event. */
function useAutomaticRetry(errorCode, retry) {
  const services = useServices();
  useEffect(() => {
    const isRecovered = RECOVERY_CHECKS[errorCode];
    if (!isRecovered) {
      return undefined;
    }
    const timer = setInterval(async () => {
      if (await isRecovered(services)) {
        retry();
      }
    }, POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [errorCode, retry, services]);
}

/**
 * Returns the `Button` props that resolve `error`, or undefined without one. A failure that the
 * user resolves in the system's settings calls `retry` by itself.
 */
export default function useRecoveryAction(error, retry) {
  const { t } = useTranslation();
  const { permissions, printer } = useServices();
  // A refused system dialog leaves the prompt as it is.
  const { run } = useAction(() => {});
  useAutomaticRetry(error?.code, retry);

  if (!error) {
    return undefined;
  }
  switch (error.code) {
    case 'bluetooth_off':
      return {
        label: t('printing.turnOn'),
        onPress: () => run(printer.enableBluetooth),
      };
    case 'permission_denied':
      return { label: t('printing.allow'), onPress: retry };
    case 'permission_blocked':
      return {
        label: t('common.openSettings'),
        onPress: () => run(permissions.openSettings),
      };
    default:
      return { label: t('common.retry'), onPress: retry };
  }
}
