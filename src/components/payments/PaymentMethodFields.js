import Banknote from 'lucide-react-native/icons/banknote';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { PAYMENT_METHODS } from '../../domain/rules';
import { useTranslation } from '../../i18n';
import FormField from '../forms/FormField';
import SegmentedControl from '../forms/SegmentedControl';
import useFormField from '../forms/useFormField';

export const METHOD_ICONS = { cash: Banknote, online: Smartphone };

export const DEFAULT_METHOD_TEXTS = { method: 'cash', reference: '' };

/** Cash, or online with a reference. The rules of `form` include `PAYMENT_METHOD_FIELDS`. */
export default function PaymentMethodFields({ form }) {
  const { t } = useTranslation();
  const method = useFormField(form, 'method');
  return (
    <>
      <SegmentedControl
        label={t('payments.method')}
        options={PAYMENT_METHODS.map(value => ({
          value,
          label: t(`common.paymentMethods.${value}`),
          icon: METHOD_ICONS[value],
        }))}
        value={method.value}
        onChange={method.onChange}
      />
      {method.value === 'online' && (
        <FormField
          form={form}
          name="reference"
          label={t('payments.reference')}
          hint={t('payments.referenceHint')}
          kind="code"
        />
      )}
    </>
  );
}
