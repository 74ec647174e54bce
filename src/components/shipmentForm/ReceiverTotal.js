import { useWatch } from 'react-hook-form';

import { parseAmount } from '../../domain/input';
import { getReceiverTotal } from '../../domain/money';
import { useFormatters, useTranslation } from '../../i18n';
import ValueRow from '../ValueRow';

export default function ReceiverTotal({ form }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const [itemValue, shippingCharge, payer] = useWatch({
    control: form.control,
    name: ['itemValue', 'shippingCharge', 'payer'],
  });
  const total = getReceiverTotal({
    itemValue: parseAmount(itemValue) ?? 0,
    shippingCharge: parseAmount(shippingCharge) ?? 0,
    payer,
  });
  return (
    <ValueRow
      label={t('shipmentForm.receiverTotal')}
      value={formatMoney(total)}
    />
  );
}
