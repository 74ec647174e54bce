import { useNavigation, useRoute } from '@react-navigation/native';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { memo } from 'react';
import { useFormatters, useTranslation } from '../../i18n';
import { useSyncStore } from '../../store/syncStore';
import Banner from './Banner';

/** Shows that the phone is offline or that a change needs a decision. It opens the Sync screen. */
function SyncBanner() {
  const { t } = useTranslation();
  const { joinParts } = useFormatters();
  const navigation = useNavigation();
  const isSyncScreen = useRoute().name === 'Sync';
  const isOnline = useSyncStore(state => state.isOnline);
  const queuedCount = useSyncStore(state =>
    state.isOnline ? 0 : state.queuedCount,
  );
  const failedCount = useSyncStore(state => state.failedCount);
  const openSync = isSyncScreen ? undefined : () => navigation.navigate('Sync');

  if (failedCount > 0 && !isSyncScreen) {
    return (
      <Banner
        icon={TriangleAlert}
        tone="danger"
        message={t('common.changesNeedDecision', { count: failedCount })}
        onPress={openSync}
      />
    );
  }
  if (isOnline) {
    return null;
  }
  return (
    <Banner
      icon={CloudOff}
      message={joinParts(
        t('common.offline'),
        queuedCount > 0 && t('common.changesWaiting', { count: queuedCount }),
      )}
      onPress={openSync}
    />
  );
}

export default memo(SyncBanner);
