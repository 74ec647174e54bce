import { useFormatters, useTranslation } from '../../i18n';
import Amount from '../Amount';
import AppText from '../AppText';
import Column from '../layout/Column';

const UNKNOWN_AMOUNT = '–';

/** The header's figures. `wallet` is undefined until it has loaded. */
export default function WalletBalance({ wallet }) {
  const { t } = useTranslation();
  const { joinParts } = useFormatters();
  const requested = wallet ? wallet.balance - wallet.available : 0;
  return (
    <Column>
      <AppText variant="caption" color="onHeaderSecondary">
        {t('wallet.balance')}
      </AppText>
      {wallet ? (
        <Amount amount={wallet.balance} variant="display" isOnHeader />
      ) : (
        <AppText variant="display" color="onHeaderSecondary">
          {UNKNOWN_AMOUNT}
        </AppText>
      )}
      <AppText variant="small" color="onHeaderSecondary">
        {joinParts(
          t('wallet.available', {
            amount: wallet?.available ?? UNKNOWN_AMOUNT,
          }),
          requested > 0 && t('wallet.requested', { amount: requested }),
        )}
      </AppText>
    </Column>
  );
}
