import { useWatch } from 'react-hook-form';
import { parseAmount } from '../../domain/input';
import { HANDOVER_FIELDS } from '../../domain/validation';
import { useFormatters, useTranslation } from '../../i18n';
import { recordHandover } from '../../store/handovers';
import { showSheet } from '../../store/overlayStore';
import Amount from '../Amount';
import Column from '../layout/Column';
import SectionTitle from '../layout/SectionTitle';
import { showToast } from '../feedback/Toaster';
import FormError from '../forms/FormError';
import FormField from '../forms/FormField';
import useValidatedForm from '../forms/useValidatedForm';
import Sheet from '../sheets/Sheet';
import DifferenceRow from './DifferenceRow';

function HandoverSheet({ driverId, driverName, amount, payments, onClose }) {
  const { t } = useTranslation();
  const { joinParts } = useFormatters();
  const form = useValidatedForm(HANDOVER_FIELDS, { counted: '', note: '' });
  const countedText = useWatch({ control: form.control, name: 'counted' });

  const submit = form.createSubmitHandler(async values => {
    const paymentIds = payments.map(payment => payment.id);
    await recordHandover({ driverId, paymentIds, ...values });
    showToast(t('driverCash.recorded'));
    onClose();
  });

  return (
    <Sheet
      title={t('driverCash.receive')}
      subtitle={joinParts(
        driverName,
        t('driverCash.paymentCount', { count: payments.length }),
      )}
      primaryAction={{
        label: t('driverCash.record'),
        isLoading: form.isSubmitting,
        onPress: submit,
      }}
    >
      <Column>
        <SectionTitle>{t('driverCash.expected')}</SectionTitle>
        <Amount amount={amount} />
      </Column>
      <FormField
        form={form}
        name="counted"
        nextField="note"
        label={t('driverCash.counted')}
        kind="amount"
        autoFocus
      />
      <DifferenceRow expected={amount} counted={parseAmount(countedText)} />
      <FormField
        form={form}
        name="note"
        label={t('common.optionalNote')}
        onSubmitEditing={submit}
      />
      <FormError form={form} />
    </Sheet>
  );
}

/** `driverCash` is a row of `useDriverCash`. A payment that arrives during the count stays with the driver. */
export function openHandoverSheet(driverCash) {
  return showSheet(HandoverSheet, driverCash);
}
