import { useMemo } from 'react';
import { useTranslation } from '../../i18n';
import { useShipmentsById } from '../../store/shipments';
import Footer from '../layout/Footer';
import { pickBulkStatus } from './BulkStatusSheet';
import useStatusChange from './useStatusChange';

export default function SelectionFooter({ selectedIds, onStatusChanged }) {
  const { t } = useTranslation();
  const requestStatusChange = useStatusChange();
  const shipmentIds = useMemo(() => [...selectedIds], [selectedIds]);
  const shipments = useShipmentsById(shipmentIds);

  async function changeStatus() {
    const to = await pickBulkStatus(shipments);
    if (to && (await requestStatusChange(shipments, to))) {
      onStatusChanged();
    }
  }

  return (
    <Footer
      primaryAction={{ label: t('bulk.changeStatus'), onPress: changeStatus }}
    />
  );
}
