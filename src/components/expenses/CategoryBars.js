import { EXPENSE_CATEGORIES } from '../../domain/rules';
import { useFormatters, useTranslation } from '../../i18n';
import BarRow from '../BarRow';

/** Each category's share of `totals` (`{total, byCategory}`), largest first. */
export default function CategoryBars({ totals: { total, byCategory } }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  return EXPENSE_CATEGORIES.filter(category => byCategory[category] > 0)
    .sort((first, second) => byCategory[second] - byCategory[first])
    .map(category => (
      <BarRow
        key={category}
        label={t(`expenses.categories.${category}`)}
        value={formatNumber(byCategory[category])}
        ratio={byCategory[category] / total}
        tone="neutral"
      />
    ));
}
