import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import { useTranslation } from '../i18n';
import Badge from './Badge';
import Row from './layout/Row';

/** Marks a `record` whose change is still in the outbox, or was refused. Otherwise it renders nothing. */
export default function SyncBadge({ record }) {
  const { t } = useTranslation();
  if (!record.isQueued && !record.hasSyncFailure) {
    return null;
  }
  return (
    <Row>
      {record.hasSyncFailure ? (
        <Badge
          label={t('common.notSaved')}
          icon={CloudAlert}
          tone="danger"
          numberOfLines={2}
        />
      ) : (
        <Badge
          label={t('common.waitingToSync')}
          icon={CloudUpload}
          tone="warning"
          numberOfLines={2}
        />
      )}
    </Row>
  );
}
