import Bell from 'lucide-react-native/icons/bell';
import { useTranslation } from '../../i18n';
import { useServices } from '../../services/ServicesProvider';
import {
  updatePreferences,
  usePreferencesStore,
} from '../../store/preferencesStore';
import useAction from '../feedback/useAction';
import SwitchRow from '../forms/SwitchRow';
import { requestConfirmation } from '../sheets/ConfirmSheet';

export default function NotificationsSwitch() {
  const { t } = useTranslation();
  const { permissions } = useServices();
  const { run } = useAction();
  const isOn = usePreferencesStore(state => state.areNotificationsEnabled);

  async function setEnabled(isEnabled) {
    await updatePreferences({ areNotificationsEnabled: isEnabled });
    if (
      !isEnabled ||
      (await permissions.request('notifications')) === 'granted'
    ) {
      return;
    }
    const shouldOpenSettings = await requestConfirmation({
      title: t('menu.routes.Notifications'),
      message: t('settings.notificationsBlocked'),
      confirmLabel: t('common.openSettings'),
    });
    if (shouldOpenSettings) {
      await permissions.openSettings();
    }
  }

  return (
    <SwitchRow
      icon={Bell}
      title={t('menu.routes.Notifications')}
      subtitle={t('settings.notificationsHint')}
      isOn={isOn}
      onChange={isEnabled => run(() => setEnabled(isEnabled))}
    />
  );
}
