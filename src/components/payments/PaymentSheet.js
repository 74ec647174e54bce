import Ban from 'lucide-react-native/icons/ban';
import { getVoidBlocker } from '../../domain/money';
import { useFormatters, useTranslation } from '../../i18n';
import { useBranch } from '../../store/branches';
import { voidPayment } from '../../store/payments';
import { usePermission, useUser } from '../../store/sessionStore';
import { useShipment } from '../../store/shipments';
import { useSyncStore } from '../../store/syncStore';
import Amount from '../Amount';
import SyncBadge from '../SyncBadge';
import ValueRow from '../ValueRow';
import Banner from '../feedback/Banner';
import { showToast } from '../feedback/Toaster';
import { requestNote } from '../sheets/NoteSheet';
import Sheet from '../sheets/Sheet';

const VOID_SUGGESTIONS = ['wrongAmount', 'enteredTwice', 'refunded'];

/** Returns the message key that says why a manager cannot void `payment` now, or null. */
function getDisabledReasonKey(blocker, payment, isOnline) {
  if (blocker === 'forbidden') {
    return 'payments.voidOtherBranch';
  }
  if (payment.state === 'pending_sync') {
    return 'payments.voidAfterSync';
  }
  if (blocker) {
    return `errors.${blocker}`;
  }
  return isOnline ? null : 'payments.voidNeedsConnection';
}

/** One payment in full, with voiding for a manager. */
export default function PaymentSheet({ payment: openedPayment, onClose }) {
  const { t } = useTranslation();
  const {
    formatBranchName,
    formatCode,
    formatDateTime,
    formatMoney,
    formatNote,
    joinParts,
  } = useFormatters();
  const user = useUser();
  const isOnline = useSyncStore(state => state.isOnline);
  const { shipment } = useShipment(openedPayment.shipmentId);
  const payment =
    shipment?.payments.find(({ id }) => id === openedPayment.id) ??
    openedPayment;
  const branch = useBranch(payment.branchId);
  const hasVoidAction =
    usePermission('void_payments') && shipment && payment.state !== 'voided';
  const disabledReasonKey =
    hasVoidAction &&
    getDisabledReasonKey(
      getVoidBlocker(payment, shipment, user),
      payment,
      isOnline,
    );

  async function requestVoid() {
    onClose();
    const isVoided = await requestNote({
      title: t('payments.voidTitle', { amount: formatMoney(payment.amount) }),
      subtitle: t('payments.voidMessage'),
      fieldLabel: t('common.reason'),
      suggestions: VOID_SUGGESTIONS.map(name =>
        t(`payments.voidReasons.${name}`),
      ),
      confirmLabel: t('payments.void'),
      isDestructive: true,
      onSubmit: reason => voidPayment(payment, reason),
    });
    if (isVoided) {
      showToast(t('payments.voidDone'));
    }
  }

  return (
    <Sheet
      title={t(`payments.titles.${payment.kind}`)}
      subtitle={joinParts(shipment?.code, formatDateTime(payment.at))}
      secondaryAction={
        hasVoidAction && {
          label: t('payments.void'),
          icon: Ban,
          isDisabled: Boolean(disabledReasonKey),
          onPress: requestVoid,
        }
      }
    >
      <Amount amount={payment.amount} />
      <SyncBadge record={payment} />
      <ValueRow
        label={t('payments.method')}
        value={t(`common.paymentMethods.${payment.method}`)}
      />
      {payment.reference && (
        <ValueRow
          label={t('payments.reference')}
          value={formatCode(payment.reference)}
        />
      )}
      <ValueRow
        label={t('payments.collectedBy')}
        value={joinParts(payment.collectedByName, formatBranchName(branch))}
      />
      {payment.state === 'voided' && (
        <ValueRow
          label={t('payments.voided')}
          value={formatNote(payment.voidReason)}
          tone="danger"
        />
      )}
      {disabledReasonKey && (
        <Banner tone="neutral" message={t(disabledReasonKey)} />
      )}
    </Sheet>
  );
}
