import { useFormatters, useTranslation } from '../../i18n';
import AppText from '../AppText';
import Column from '../layout/Column';
import HeaderAmount from '../layout/HeaderAmount';

const UNKNOWN_AMOUNT = '–';

/** The header's figures. `wallet` is undefined until it has loaded. */
export default function WalletBalance({ wallet }) {
  const { t } = useTranslation();
  const { joinParts } = useFormatters();
  const requested = wallet ? wallet.balance - wallet.available : 0;
  return (
    <Column>
      <HeaderAmount label={t('wallet.balance')} amount={wallet?.balance} />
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
