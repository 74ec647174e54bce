import { useRef, useState } from 'react';
import { useWatch } from 'react-hook-form';
import {
  allocateAmount,
  getCollectBlocker,
  getDueParts,
  getPayingSide,
  sumAmounts,
} from '../../domain/money';
import { getDeliveryBlockerAfterPayment } from '../../domain/transitions';
import {
  PAYMENT_METHOD_FIELDS,
  createAmountRule,
} from '../../domain/validation';
import { i18n, useFormatters, useTranslation } from '../../i18n';
import { showSheet } from '../../store/overlayStore';
import { collectPayments } from '../../store/payments';
import { useUser } from '../../store/sessionStore';
import { getShipment, useShipment } from '../../store/shipments';
import AppText from '../AppText';
import Banner from '../feedback/Banner';
import { showToast } from '../feedback/Toaster';
import Checkbox from '../forms/Checkbox';
import FormError from '../forms/FormError';
import FormField from '../forms/FormField';
import SegmentedControl from '../forms/SegmentedControl';
import useValidatedForm from '../forms/useValidatedForm';
import Column from '../layout/Column';
import Sheet from '../sheets/Sheet';
import PaymentMethodFields, {
  DEFAULT_METHOD_TEXTS,
} from './PaymentMethodFields';

const ALL_KINDS = 'all';
const REOPEN = 'reopen';

function getCollectableAmount(shipment, side) {
  return getCollectBlocker(shipment)
    ? 0
    : sumAmounts(getDueParts(shipment, side));
}

function selectParts(dueParts, kind) {
  return dueParts.filter(part => kind === ALL_KINDS || part.kind === kind);
}

function listPayerNames(shipment, parts) {
  const names = parts.map(({ kind }) =>
    getPayingSide(shipment, kind) === 'sender'
      ? shipment.senderName
      : shipment.receiverName,
  );
  return [...new Set(names)];
}

function KindSelector({ dueParts, kind, onChange }) {
  const { t } = useTranslation();
  return (
    <SegmentedControl
      label={t('payments.kind')}
      options={[
        { value: ALL_KINDS, label: t('payments.everythingDue') },
        ...dueParts.map(part => ({
          value: part.kind,
          label: t(`common.paymentKinds.${part.kind}`),
        })),
      ]}
      value={kind}
      onChange={onChange}
    />
  );
}

/** Renders only when an unpaid amount is all that can stand in the way of delivery. */
function DeliveryCheckbox({ blocker, isChecked, onChange }) {
  const { t } = useTranslation();
  if (blocker && blocker !== 'payment_due') {
    return null;
  }
  return (
    <Column>
      <Checkbox
        label={t('payments.markDelivered')}
        isChecked={isChecked}
        isDisabled={Boolean(blocker)}
        onChange={onChange}
      />
      {blocker && (
        <AppText variant="caption" color="textSecondary">
          {t('payments.deliveryNeedsFullPayment')}
        </AppText>
      )}
    </Column>
  );
}

/** Replaces the form when a change from another phone makes its amount wrong. */
function ChangedAmountSheet({ amount, onClose }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const isDue = amount > 0;
  return (
    <Sheet
      title={t('payments.collectTitle')}
      primaryAction={{
        label: t(isDue ? 'payments.collectRemainder' : 'common.close'),
        onPress: () => onClose(isDue && REOPEN),
      }}
    >
      <Banner message={t('errors.version_conflict')} />
      <AppText variant="strong">
        {isDue
          ? t('payments.nowDue', { amount: formatMoney(amount) })
          : t('payments.nothingDue')}
      </AppText>
    </Sheet>
  );
}

function CollectSheet({ openedShipment, side, onClose }) {
  const { t } = useTranslation();
  const { formatMoney, formatInputNumber, joinParts } = useFormatters();
  const user = useUser();
  const { shipment = openedShipment } = useShipment(openedShipment.id);
  const dueParts = getDueParts(openedShipment, side);
  const [kind, setKind] = useState(ALL_KINDS);
  const [isDeliveryChecked, setIsDeliveryChecked] = useState(false);
  const isCollectedRef = useRef(false);

  const selectedParts = selectParts(dueParts, kind);
  const amountDue = sumAmounts(selectedParts);
  const validateAmount = createAmountRule(amountDue);
  const form = useValidatedForm(
    { amount: validateAmount, ...PAYMENT_METHOD_FIELDS },
    { amount: formatInputNumber(amountDue), ...DEFAULT_METHOD_TEXTS },
  );
  const amountText = useWatch({ control: form.control, name: 'amount' });
  const amount = validateAmount(amountText).value ?? 0;
  const parts = allocateAmount(selectedParts, amount);
  const deliveryBlocker = getDeliveryBlockerAfterPayment(shipment, parts, user);
  const markDelivered = isDeliveryChecked && !deliveryBlocker;

  function selectKind(nextKind) {
    setKind(nextKind);
    form.resetField('amount', {
      defaultValue: formatInputNumber(
        sumAmounts(selectParts(dueParts, nextKind)),
      ),
    });
  }

  function describeAmount() {
    const partTexts = parts.map(part => t(`payments.parts.${part.kind}`, part));
    return joinParts(
      ...partTexts,
      amount < amountDue &&
        t('payments.stillDue', { amount: amountDue - amount }),
    );
  }

  const submit = form.createSubmitHandler(async ({ method, reference }) => {
    await collectPayments(shipment.id, {
      parts,
      method,
      reference,
      markDelivered,
    });
    isCollectedRef.current = true;
    showToast(
      t(
        markDelivered ? 'payments.collectedAndDelivered' : 'payments.collected',
        {
          amount: formatMoney(amount),
        },
      ),
    );
    onClose(true);
  });

  const currentAmount = getCollectableAmount(shipment, side);
  const isOwnChange = form.isSavingRef.current || isCollectedRef.current;
  if (currentAmount !== sumAmounts(dueParts) && !isOwnChange) {
    return <ChangedAmountSheet amount={currentAmount} onClose={onClose} />;
  }

  return (
    <Sheet
      title={t('payments.collectTitle')}
      subtitle={joinParts(
        shipment.code,
        ...listPayerNames(shipment, selectedParts),
      )}
      primaryAction={{
        label: amount
          ? t('payments.collectAmount', { amount: formatMoney(amount) })
          : t('payments.collect'),
        isLoading: form.isSubmitting,
        onPress: submit,
      }}
    >
      {dueParts.length > 1 && (
        <KindSelector dueParts={dueParts} kind={kind} onChange={selectKind} />
      )}
      <FormField
        form={form}
        name="amount"
        label={t('common.amount')}
        hint={describeAmount()}
        kind="amount"
        variant="heading"
      />
      <PaymentMethodFields form={form} />
      <DeliveryCheckbox
        blocker={deliveryBlocker}
        isChecked={markDelivered}
        onChange={setIsDeliveryChecked}
      />
      <FormError form={form} />
    </Sheet>
  );
}

/**
 * Collects what `side` owes, or what both sides owe when it is omitted.
 * Resolves with whether a payment was queued.
 */
export async function openCollectSheet(shipmentId, { side } = {}) {
  const shipment = getShipment(shipmentId);
  const blocker = getCollectBlocker(shipment);
  if (getCollectableAmount(shipment, side) === 0) {
    showToast(
      i18n.t(blocker ? `errors.${blocker}` : 'payments.nothingDue'),
      'info',
    );
    return false;
  }
  const result = await showSheet(CollectSheet, {
    openedShipment: shipment,
    side,
  });
  return result === REOPEN
    ? openCollectSheet(shipmentId, { side })
    : Boolean(result);
}
