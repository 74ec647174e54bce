import { getRefundDue } from '../../domain/money';
import { useFormatters, useTranslation } from '../../i18n';
import { changeReturnState } from '../../store/shipmentActions';
import { showToast } from '../feedback/Toaster';
import useAction from '../feedback/useAction';
import { requestConfirmation } from '../sheets/ConfirmSheet';

/** Returns `advanceReturn(shipment, to)`. No state of a return can be undone, so it asks first. */
export default function useAdvanceReturn() {
  const { t } = useTranslation();
  const { formatCode } = useFormatters();
  const { run } = useAction();

  return (shipment, to) =>
    run(async () => {
      const refundDue = getRefundDue(shipment);
      const isConfirmed = await requestConfirmation({
        title: t(`returns.next.${to}.question`, {
          code: formatCode(shipment.code),
        }),
        message:
          to === 'closed' && refundDue > 0
            ? t('returns.refundWarning', { amount: refundDue })
            : t(`returns.next.${to}.detail`),
        confirmLabel: t(`returns.next.${to}.action`),
      });
      if (isConfirmed) {
        await changeReturnState(shipment.id, to);
        showToast(t(`returns.next.${to}.done`));
      }
    });
}
