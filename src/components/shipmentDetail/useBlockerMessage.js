import { getAmountsDue } from '../../domain/money';
import { useFormatters, useTranslation } from '../../i18n';
import { useBranch } from '../../store/branches';

/** Returns a function that explains a blocker of `shipment` with its branch or amount. */
export default function useBlockerMessage(shipment) {
  const { t } = useTranslation();
  const { formatBranchCity, formatError } = useFormatters();
  const origin = formatBranchCity(useBranch(shipment?.originBranchId));
  const destination = formatBranchCity(useBranch(shipment?.destBranchId));

  return code => {
    switch (code) {
      case 'origin_only':
        return t('shipmentDetail.blockers.originOnly', { city: origin });
      case 'destination_only':
        return t('shipmentDetail.blockers.destinationOnly', {
          city: destination,
        });
      case 'payment_due':
        return t('shipmentDetail.blockers.paymentDue', {
          amount: getAmountsDue(shipment).receiver,
        });
      default:
        return formatError({ code });
    }
  };
}
