import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useTranslation } from '../../i18n';
import { useSyncStore } from '../../store/syncStore';
import Banner from './Banner';

/** While offline, says why an action that cannot be queued is disabled. */
export default function ConnectionRequired({ message }) {
  const { t } = useTranslation();
  const isOnline = useSyncStore(state => state.isOnline);
  if (isOnline) {
    return null;
  }
  return <Banner icon={CloudOff} message={message ?? t('errors.offline')} />;
}
