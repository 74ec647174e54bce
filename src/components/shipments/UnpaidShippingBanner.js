import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from '../../i18n';
import Banner from '../feedback/Banner';

/** The warning before a dispatch. `totals` is the result of `summarizeShipments`. */
export default function UnpaidShippingBanner({ totals }) {
  const { t } = useTranslation();
  if (totals.senderUnpaidCount === 0) {
    return null;
  }
  return (
    <Banner
      icon={TriangleAlert}
      message={t('batches.unpaidWarning', {
        count: totals.senderUnpaidCount,
        amount: totals.senderDue,
      })}
    />
  );
}
