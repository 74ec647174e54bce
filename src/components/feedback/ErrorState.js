import CloudOff from 'lucide-react-native/icons/cloud-off';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useFormatters, useTranslation } from '../../i18n';
import EmptyState from './EmptyState';

export default function ErrorState({ error, onRetry, isCompact }) {
  const { t } = useTranslation();
  const { formatError } = useFormatters();
  const isConnectionError = ['network', 'offline'].includes(error?.code);
  return (
    <EmptyState
      icon={isConnectionError ? CloudOff : TriangleAlert}
      title={t('common.loadFailed')}
      message={formatError(error)}
      action={{ label: t('common.retry'), icon: RefreshCw, onPress: onRetry }}
      isCompact={isCompact}
    />
  );
}
