import { useFormatters, useTranslation } from '../../i18n';
import { useSyncStore } from '../../store/syncStore';
import AppText from '../AppText';

/** Says when the figures of a server `query` were read, while they cannot be renewed. */
export default function StaleDataNote({ query }) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const isOnline = useSyncStore(state => state.isOnline);
  const updatedAt = query.dataUpdatedAt ?? query.updatedAt;
  if (!updatedAt || (isOnline && !query.error)) {
    return null;
  }
  return (
    <AppText variant="caption" color="textSecondary" isCentered>
      {t('common.figuresAsOf', { time: formatDateTime(updatedAt) })}
    </AppText>
  );
}
