import { useFormatters, useTranslation } from '../i18n';
import Amount from './Amount';
import AppText from './AppText';
import Card from './Card';
import StaleDataNote from './feedback/StaleDataNote';
import Column from './layout/Column';

/** The sum of a `paged` range list, with `children` as its breakdown. */
export default function TotalsCard({
  paged,
  label,
  caption,
  unsyncedKey,
  children,
}) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const { totals } = paged;
  if (!totals) {
    return null;
  }
  return (
    <Card>
      <Column>
        <AppText variant="caption" color="textSecondary">
          {label}
        </AppText>
        <Amount amount={totals.total} />
        {caption && (
          <AppText variant="caption" color="textSecondary">
            {caption}
          </AppText>
        )}
        {totals.unsynced > 0 && (
          <AppText variant="label" color="warning">
            {t(unsyncedKey, { amount: formatMoney(totals.unsynced) })}
          </AppText>
        )}
      </Column>
      {children}
      <StaleDataNote query={paged} />
    </Card>
  );
}
