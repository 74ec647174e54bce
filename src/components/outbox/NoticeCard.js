import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useFormatters, useTranslation } from '../../i18n';
import { useShipmentsById } from '../../store/shipments';
import AppText from '../AppText';
import Button from '../Button';
import ListRow from '../ListRow';
import StatusBadge from '../StatusBadge';
import DividedRows from '../layout/DividedRows';
import Row from '../layout/Row';
import DecisionCard from './DecisionCard';
import useItemActions from './useItemActions';
import useItemDescription from './useItemDescription';

const SKIPPED_PAGE_SIZE = 5;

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

function SkippedRow({ entry: { id, code, reason } }) {
  const { t } = useTranslation();
  const { formatCode, formatError } = useFormatters();
  const navigation = useNavigation();
  const [shipment] = useShipmentsById([id]);
  const knownCode = shipment?.code ?? code;
  const openShipment = () =>
    navigation.navigate('ShipmentDetail', { shipmentId: id });
  return (
    <ListRow
      title={knownCode ? formatCode(knownCode) : t('sync.unknownShipment')}
      subtitle={formatError({ code: reason })}
      trailing={shipment && <StatusBadge status={shipment.status} />}
      onPress={shipment && openShipment}
    />
  );
}

function SkippedList({ entries }) {
  const { t } = useTranslation();
  const [visibleCount, setVisibleCount] = useState(SKIPPED_PAGE_SIZE);
  const hiddenCount = entries.length - visibleCount;
  return (
    <DividedRows>
      {entries.slice(0, visibleCount).map(entry => (
        <SkippedRow key={entry.id} entry={entry} />
      ))}
      {hiddenCount > 0 && (
        <Button
          variant="text"
          label={t('sync.showMore', { hiddenCount })}
          onPress={() => setVisibleCount(visibleCount * 2)}
        />
      )}
    </DividedRows>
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
      secondaryAction={createDiscardAction(t('sync.dismiss'))}
    >
      {isDropped ? (
        <CurrentStatus item={item} />
      ) : (
        <SkippedList key={item.id} entries={item.skipped} />
      )}
    </DecisionCard>
  );
}
