import { assessRefusedPayment } from '../../domain/money';
import { useFormatters, useTranslation } from '../../i18n';
import { showSheet } from '../../store/overlayStore';
import { useShipment } from '../../store/shipments';
import CorrectPaymentSheet from './CorrectPaymentSheet';
import DecisionCard from './DecisionCard';
import useItemActions from './useItemActions';

/** Says why the payment was refused, and what to do with the money. */
function useAdvice({ payload: { amount }, lastError }, assessment) {
  const { t } = useTranslation();
  const { formatDateTime, formatError } = useFormatters();
  const { amountDue, excess, lastPayment } = assessment;
  if (excess === 0) {
    return `${formatError(lastError)} ${t('sync.payment.keep', { amount })}`;
  }
  if (amountDue > 0) {
    return t('sync.payment.partlyDue', { amountDue, excess });
  }
  const cause =
    lastPayment && lastError.code === 'payment_exceeds_due'
      ? t('sync.payment.alreadyCollected', {
          name: lastPayment.collectedByName,
          time: formatDateTime(lastPayment.at),
        })
      : formatError(lastError);
  return `${cause} ${t('sync.payment.giveBack', { amount })}`;
}

export default function RefusedPaymentCard({ item }) {
  const { t } = useTranslation();
  const { openAction, retryAction, createDiscardAction } = useItemActions(item);
  const { payload, summary } = item;
  const { amount } = payload;
  const { shipment } = useShipment(payload.shipmentId);
  const assessment = shipment
    ? assessRefusedPayment(shipment, payload)
    : { amountDue: amount, excess: 0 };
  const { amountDue, excess } = assessment;
  const advice = useAdvice(item, assessment);
  const correctAction = {
    label: t('common.correct'),
    onPress: () => showSheet(CorrectPaymentSheet, { item, amountDue }),
  };
  return (
    <DecisionCard
      item={item}
      label={t('sync.needsDecision')}
      title={t('sync.payment.title', {
        amount,
        code: shipment?.code ?? summary.code,
      })}
      message={advice}
      primaryAction={amountDue > 0 ? correctAction : openAction}
      secondaryAction={createDiscardAction(t('common.dismiss'), {
        title: t('sync.payment.dismissTitle', { amount }),
        message: t('sync.payment.dismissMessage'),
        confirmLabel: t('sync.payment.dismissConfirm'),
      })}
      retryAction={excess === 0 && retryAction}
    />
  );
}
