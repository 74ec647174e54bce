import {
  PAYMENT_METHOD_FIELDS,
  createAmountRule,
} from '../../domain/validation';
import { useFormatters, useTranslation } from '../../i18n';
import { correctItem } from '../../store/syncStore';
import FormError from '../forms/FormError';
import FormField from '../forms/FormField';
import useValidatedForm from '../forms/useValidatedForm';
import PaymentMethodFields from '../payments/PaymentMethodFields';
import Sheet from '../sheets/Sheet';

/** Edits the refused payment of outbox `item`, up to `amountDue`, and sends it again. */
export default function CorrectPaymentSheet({ item, amountDue, onClose }) {
  const { t } = useTranslation();
  const { formatInputNumber } = useFormatters();
  const { amount, method, reference } = item.payload;
  const form = useValidatedForm(
    { amount: createAmountRule(amountDue), ...PAYMENT_METHOD_FIELDS },
    {
      amount: formatInputNumber(Math.min(amount, amountDue)),
      method,
      reference: reference ?? '',
    },
  );
  const submit = form.createSubmitHandler(async changes => {
    await correctItem(item.id, changes);
    onClose();
  });
  return (
    <Sheet
      title={t('sync.payment.correctTitle')}
      subtitle={t('sync.payment.correctHint', { amount, amountDue })}
      primaryAction={{
        label: t('sync.payment.resend'),
        isLoading: form.isSubmitting,
        onPress: submit,
      }}
    >
      <FormField
        form={form}
        name="amount"
        label={t('common.amount')}
        kind="amount"
      />
      <PaymentMethodFields form={form} />
      <FormError form={form} />
    </Sheet>
  );
}
