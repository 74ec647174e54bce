import { PAYMENT_KINDS, PAYMENT_METHODS } from '../../domain/rules';
import { useTranslation } from '../../i18n';
import Chip from '../Chip';
import ChipRow from '../ChipRow';
import { METHOD_ICONS } from './PaymentMethodFields';

/** Toggles the `kind` and the `method` of `filter`. */
export default function PaymentFilters({ filter, onChange }) {
  const { t } = useTranslation();
  const getToggleProps = (field, value) => ({
    isSelected: filter[field] === value,
    onPress: () =>
      onChange({
        ...filter,
        [field]: filter[field] === value ? undefined : value,
      }),
  });
  return (
    <ChipRow>
      {PAYMENT_METHODS.map(method => (
        <Chip
          key={method}
          icon={METHOD_ICONS[method]}
          label={t(`common.paymentMethods.${method}`)}
          {...getToggleProps('method', method)}
        />
      ))}
      {PAYMENT_KINDS.map(kind => (
        <Chip
          key={kind}
          label={t(`common.paymentKinds.${kind}`)}
          {...getToggleProps('kind', kind)}
        />
      ))}
    </ChipRow>
  );
}
