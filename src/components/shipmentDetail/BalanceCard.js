import { StyleSheet } from 'react-native';

import {
  getAmountsDue,
  getCollectBlocker,
  getRefundDue,
} from '../../domain/money';
import { useFormatters, useTranslation } from '../../i18n';
import Amount from '../Amount';
import AppText from '../AppText';
import Card from '../Card';
import ProgressBar from '../ProgressBar';
import Column from '../layout/Column';
import Row from '../layout/Row';

function LabeledAmount({ label, amount, tone }) {
  return (
    <Column>
      <AppText variant="caption" color="textSecondary" tone={tone}>
        {label}
      </AppText>
      <Amount amount={amount} tone={tone} />
    </Column>
  );
}

function ChargeLine({ kind, charge, due, isSenderPaying }) {
  const { t } = useTranslation();
  const { formatNumber, joinParts } = useFormatters();
  if (charge === 0) {
    return null;
  }

  function getPaymentState() {
    if (due === 0) {
      return t('shipmentDetail.balance.paid');
    }
    if (isSenderPaying) {
      return t('shipmentDetail.balance.senderOwesPart', { amount: due });
    }
    return due === charge
      ? t('shipmentDetail.balance.unpaid')
      : t('shipmentDetail.balance.paidPart', { amount: charge - due });
  }

  return (
    <AppText variant="caption" color="textSecondary">
      {joinParts(
        `${t(`common.paymentKinds.${kind}`)} ${formatNumber(charge)}`,
        getPaymentState(),
      )}
    </AppText>
  );
}

function getHeadline({ receiver, sender, paid }) {
  if (receiver > 0) {
    return {
      labelKey: 'shipmentDetail.balance.receiverOwes',
      amount: receiver,
    };
  }
  if (sender > 0) {
    return { labelKey: 'shipmentDetail.balance.senderOwes', amount: sender };
  }
  return paid > 0
    ? {
        labelKey: 'shipmentDetail.balance.paidInFull',
        amount: paid,
        tone: 'success',
      }
    : { labelKey: 'shipments.nothingToCollect', amount: 0 };
}

/** What is owed or, for a cancelled or returned shipment, what must be paid back. */
export default function BalanceCard({ shipment }) {
  const { t } = useTranslation();
  const refund = getRefundDue(shipment);
  if (refund > 0) {
    return (
      <Card>
        <LabeledAmount
          label={t('shipments.refundDue')}
          amount={refund}
          tone="danger"
        />
        <AppText variant="caption" color="textSecondary">
          {t('shipmentDetail.balance.refundHint')}
        </AppText>
      </Card>
    );
  }
  if (getCollectBlocker(shipment)) {
    return null;
  }

  const due = getAmountsDue(shipment);
  const { labelKey, amount, tone } = getHeadline(due);
  return (
    <Card>
      <Row isSpread style={styles.figures}>
        <LabeledAmount label={t(labelKey)} amount={amount} tone={tone} />
        <Column gap="xs" style={styles.charges}>
          <ChargeLine kind="item" charge={shipment.itemValue} due={due.item} />
          <ChargeLine
            kind="shipping"
            charge={shipment.shippingCharge}
            due={due.shipping}
            isSenderPaying={due.sender > 0 && due.receiver > 0}
          />
        </Column>
      </Row>
      {due.paid > 0 && (
        <ProgressBar ratio={due.paid / (due.paid + due.total)} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  figures: { flexWrap: 'wrap' },
  charges: { flexShrink: 1 },
});
