import Printer from 'lucide-react-native/icons/printer';
import { useMemo } from 'react';
import { useTranslation } from '../../i18n';
import { useShipmentsById } from '../../store/shipments';
import Footer from '../layout/Footer';
import { printLabels } from '../printing/print';
import { pickBulkStatus } from './BulkStatusSheet';
import useStatusChange from './useStatusChange';

export default function SelectionFooter({ selectedIds, onStatusChanged }) {
  const { t } = useTranslation();
  const requestStatusChange = useStatusChange();
  const shipmentIds = useMemo(() => [...selectedIds], [selectedIds]);
  const shipments = useShipmentsById(shipmentIds);
  const isDisabled = shipments.length === 0;

  async function changeStatus() {
    const to = await pickBulkStatus(shipments);
    if (to && (await requestStatusChange(shipments, to))) {
      onStatusChanged();
    }
  }

  return (
    <Footer
      secondaryAction={{
        label: t('bulk.printLabels'),
        icon: Printer,
        isDisabled,
        onPress: () => printLabels(shipments.map(({ id }) => id)),
      }}
      primaryAction={{
        label: t('bulk.changeStatus'),
        isDisabled,
        onPress: changeStatus,
      }}
    />
  );
}
