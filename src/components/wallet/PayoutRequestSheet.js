import { useState } from 'react';
import { createId } from '../../domain/identifiers';
import { PAYOUT_FIELDS, createAmountRule } from '../../domain/validation';
import { useFormatters, useTranslation } from '../../i18n';
import { useSyncStore } from '../../store/syncStore';
import { requestPayout } from '../../store/wallet';
import Chip from '../Chip';
import ChipRow from '../ChipRow';
import ConnectionRequired from '../feedback/ConnectionRequired';
import { showToast } from '../feedback/Toaster';
import FormError from '../forms/FormError';
import FormField from '../forms/FormField';
import useValidatedForm from '../forms/useValidatedForm';
import Sheet from '../sheets/Sheet';

export default function PayoutRequestSheet({ available, onClose }) {
  const { t } = useTranslation();
  const { formatMoney, formatInputNumber } = useFormatters();
  const isOnline = useSyncStore(state => state.isOnline);
  const [id] = useState(createId);
  const form = useValidatedForm(
    { ...PAYOUT_FIELDS, amount: createAmountRule(available) },
    { amount: '', note: '' },
  );

  const submit = form.createSubmitHandler(async values => {
    await requestPayout({ id, ...values });
    showToast(t('wallet.requestSent', { amount: formatMoney(values.amount) }));
    onClose();
  });

  return (
    <Sheet
      title={t('wallet.requestPayout')}
      subtitle={t('wallet.requestHint')}
      primaryAction={{
        label: t('wallet.sendRequest'),
        isDisabled: !isOnline,
        isLoading: form.isSubmitting,
        onPress: submit,
      }}
    >
      <FormField
        form={form}
        name="amount"
        nextField="note"
        label={t('common.amount')}
        kind="amount"
        variant="heading"
        autoFocus
      />
      <ChipRow>
        <Chip
          label={t('wallet.allAvailable', { amount: available })}
          onPress={() =>
            form.fillFields({ amount: formatInputNumber(available) })
          }
        />
      </ChipRow>
      <FormField form={form} name="note" label={t('common.optionalNote')} />
      <ConnectionRequired message={t('payouts.needsConnection')} />
      <FormError form={form} />
    </Sheet>
  );
}
