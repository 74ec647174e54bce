import Lock from 'lucide-react-native/icons/lock';

import { useTranslation } from '../../i18n';
import AppText from '../AppText';
import Card from '../Card';
import Banner from '../feedback/Banner';
import FormField from '../forms/FormField';
import SegmentedControl from '../forms/SegmentedControl';
import useFormField from '../forms/useFormField';
import Column from '../layout/Column';

const PAYERS = ['sender', 'receiver'];

function PayerField({ form }) {
  const { t } = useTranslation();
  const field = useFormField(form, 'payer');
  const label = t('shipmentForm.fields.payer');
  return (
    <Column gap="xs">
      <AppText variant="label" color="textSecondary" aria-hidden>
        {label}
      </AppText>
      <SegmentedControl
        label={label}
        options={PAYERS.map(value => ({
          value,
          label: t(`shipmentForm.${value}`),
        }))}
        value={field.value}
        isDisabled={Boolean(form.lockedFields.payer)}
        onChange={field.onChange}
      />
    </Column>
  );
}

export default function ChargesCard({ form }) {
  const { t } = useTranslation();
  return (
    <Card title={t('shipmentForm.charges')}>
      {form.lockedFields.payer === 'charges_locked' && (
        <Banner icon={Lock} tone="muted" message={t('errors.charges_locked')} />
      )}
      <FormField {...form.getTextFieldProps('shippingCharge')} kind="amount" />
      <PayerField form={form} />
      <FormField
        {...form.getTextFieldProps('itemValue')}
        kind="amount"
        hint={t('shipmentForm.itemValueHint')}
      />
    </Card>
  );
}
