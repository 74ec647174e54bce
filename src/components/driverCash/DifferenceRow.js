import { useFormatters, useTranslation } from '../../i18n';
import ValueRow from '../ValueRow';
import describeDifference from './describeDifference';

/** Compares a cash count as it is typed. `counted` is null until it is a valid amount. */
export default function DifferenceRow({ expected, counted }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const label = t('driverCash.difference');
  if (counted === null) {
    return <ValueRow isTotal label={label} value="–" tone="muted" />;
  }
  const difference = counted - expected;
  const { labelKey, tone } = describeDifference(difference);
  const value = t(labelKey, { amount: formatMoney(Math.abs(difference)) });
  return <ValueRow isTotal label={label} value={value} tone={tone} />;
}
