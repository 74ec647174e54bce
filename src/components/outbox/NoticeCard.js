import { useTranslation } from '../../i18n';
import { useShipmentsById } from '../../store/shipments';
import AppText from '../AppText';
import StatusBadge from '../StatusBadge';
import Row from '../layout/Row';
import SkippedList from '../shipments/SkippedList';
import DecisionCard from './DecisionCard';
import useItemActions from './useItemActions';
import useItemDescription from './useItemDescription';

const INITIAL_SKIPPED_COUNT = 5;

function CurrentStatus({ item }) {
  const { t } = useTranslation();
  const [shipment] = useShipmentsById([item.summary.shipmentId]);
  const status = shipment?.status ?? item.currentStatus;
  if (!status) {
    return null;
  }
  return (
    <Row>
      <AppText variant="smallStrong">{t('sync.currentStatus')}</AppText>
      <StatusBadge status={status} />
    </Row>
  );
}

/** An item that lost a version conflict, or a bulk or batch item that the server applied in part. */
export default function NoticeCard({ item }) {
  const { t } = useTranslation();
  const { title, subject } = useItemDescription()(item);
  const { openAction, createDiscardAction } = useItemActions(item);
  const isDropped = item.state === 'dropped';
  return (
    <DecisionCard
      item={item}
      label={t(isDropped ? 'sync.dropped.label' : 'sync.skipped.label')}
      title={title}
      subject={subject}
      message={
        isDropped
          ? t('sync.dropped.message')
          : t('sync.skipped.message', { count: item.skipped.length })
      }
      primaryAction={openAction}
      secondaryAction={createDiscardAction(t('common.dismiss'))}
    >
      {isDropped ? (
        <CurrentStatus item={item} />
      ) : (
        <SkippedList
          key={item.id}
          entries={item.skipped}
          initialCount={INITIAL_SKIPPED_COUNT}
        />
      )}
    </DecisionCard>
  );
}
