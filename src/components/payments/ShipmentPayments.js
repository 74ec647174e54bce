import Banknote from 'lucide-react-native/icons/banknote';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { getRefundDue } from '../../domain/money';
import { sortNewestFirst } from '../../domain/ordering';
import { useFormatters, useTranslation } from '../../i18n';
import { showSheet } from '../../store/overlayStore';
import Banner from '../feedback/Banner';
import EmptyState from '../feedback/EmptyState';
import Column from '../layout/Column';
import DividedRows from '../layout/DividedRows';
import PaymentRow from './PaymentRow';
import PaymentSheet from './PaymentSheet';

/** The Payments tab of a shipment. A row opens the payment, where a manager can void it. */
export default function ShipmentPayments({ shipment }) {
  const { t } = useTranslation();
  const { formatDateTime, formatMoney, joinParts } = useFormatters();
  const refundDue = getRefundDue(shipment);

  if (shipment.payments.length === 0) {
    return (
      <EmptyState
        icon={Banknote}
        title={t('payments.noneForShipment')}
        isCompact
      />
    );
  }
  return (
    <Column gap="xs">
      {refundDue > 0 && (
        <Banner
          icon={Undo2}
          tone="danger"
          message={t('payments.refundDue', { amount: formatMoney(refundDue) })}
        />
      )}
      <DividedRows>
        {sortNewestFirst(shipment.payments, 'at').map(payment => (
          <PaymentRow
            key={payment.id}
            payment={payment}
            title={joinParts(
              t(`common.paymentKinds.${payment.kind}`),
              t(`common.paymentMethods.${payment.method}`),
            )}
            subtitle={joinParts(
              formatDateTime(payment.at),
              payment.collectedByName,
            )}
            onPress={() => showSheet(PaymentSheet, { payment })}
          />
        ))}
      </DividedRows>
    </Column>
  );
}
