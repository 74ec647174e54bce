import { useFormatters, useTranslation } from '../../i18n';
import { useLastWalletBalance } from '../../store/wallet';
import AppText from '../AppText';
import Column from '../layout/Column';
import HeaderAmount from '../layout/HeaderAmount';

/** The header's figures. Until the wallet's `query` has data, it shows the last known balance. */
export default function WalletBalance({ query }) {
  const { t } = useTranslation();
  const { formatDateTime, joinParts } = useFormatters();
  const wallet = query.data;
  const lastBalance = useLastWalletBalance(
    wallet?.balance,
    query.dataUpdatedAt,
  );

  function getCaption() {
    if (wallet) {
      const requested = wallet.balance - wallet.available;
      return joinParts(
        t('wallet.available', { amount: wallet.available }),
        requested > 0 && t('wallet.requested', { amount: requested }),
      );
    }
    if (lastBalance) {
      return t('wallet.balanceAsOf', {
        time: formatDateTime(lastBalance.updatedAt),
      });
    }
    return t(query.error ? 'common.loadFailed' : 'common.loading');
  }

  return (
    <Column>
      <HeaderAmount
        label={t('wallet.balance')}
        amount={wallet?.balance ?? lastBalance?.amount}
      />
      <AppText variant="small" color="onHeaderSecondary">
        {getCaption()}
      </AppText>
    </Column>
  );
}
