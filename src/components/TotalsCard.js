import { useEffect, useState } from 'react';
import { useFormatters, useTranslation } from '../i18n';
import Amount from './Amount';
import AppText from './AppText';
import Button from './Button';
import Card from './Card';
import StaleDataNote from './feedback/StaleDataNote';
import Column from './layout/Column';

function LoadAllButton({ paged }) {
  const { t } = useTranslation();
  const [isRequested, setIsRequested] = useState(false);
  const { error, loadMore } = paged;
  const isLoading = isRequested && !error;

  useEffect(() => {
    if (isLoading) {
      loadMore();
    }
  }, [isLoading, loadMore]);

  return (
    <Button
      variant="outlined"
      label={t('payments.loadAllForTotals')}
      isLoading={isLoading}
      onPress={() => {
        setIsRequested(true);
        loadMore();
      }}
    />
  );
}

/**
 * The sum of a `paged` range list, with `children` as its breakdown.
 * While pages are missing there is no sum, so it offers to load them.
 */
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
    return paged.hasMore ? <LoadAllButton paged={paged} /> : null;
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
