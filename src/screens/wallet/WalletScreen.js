import Send from 'lucide-react-native/icons/send';
import Wallet from 'lucide-react-native/icons/wallet';
import { useState } from 'react';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import Tabs from '../../components/Tabs';
import EmptyState from '../../components/feedback/EmptyState';
import QueryPlaceholder from '../../components/feedback/QueryPlaceholder';
import StaleDataNote from '../../components/feedback/StaleDataNote';
import SyncBanner from '../../components/feedback/SyncBanner';
import DayGroupedList from '../../components/layout/DayGroupedList';
import DividedRows from '../../components/layout/DividedRows';
import Footer from '../../components/layout/Footer';
import Header from '../../components/layout/Header';
import Screen from '../../components/layout/Screen';
import LedgerRow from '../../components/wallet/LedgerRow';
import PayoutRequestSheet from '../../components/wallet/PayoutRequestSheet';
import PayoutRow from '../../components/wallet/PayoutRow';
import WalletBalance from '../../components/wallet/WalletBalance';
import { getKabulDay } from '../../domain/calendar';
import { useFormatters, useTranslation } from '../../i18n';
import { showSheet } from '../../store/overlayStore';
import { useUnsyncedPaymentTotal } from '../../store/payments';
import { useSyncStore } from '../../store/syncStore';
import { usePayouts, useWallet, useWalletEntries } from '../../store/wallet';

const TABS = {
  ledger: {
    icon: Wallet,
    getDay: entry => getKabulDay(entry.at),
    renderRow: entry => <LedgerRow entry={entry} />,
  },
  payouts: {
    icon: Send,
    getDay: payout => getKabulDay(payout.requestedAt),
    renderRow: payout => <PayoutRow payout={payout} subtitle={payout.note} />,
  },
};

function OpenRequests() {
  const { t } = useTranslation();
  const { formatTimeAgo, joinParts } = useFormatters();
  const { items } = usePayouts({ state: 'requested' });
  if (items.length === 0) {
    return null;
  }
  return (
    <Card padding="rows">
      <DividedRows>
        {items.map(payout => (
          <PayoutRow
            key={payout.id}
            payout={payout}
            title={t('wallet.payoutOf', { amount: payout.amount })}
            subtitle={joinParts(payout.note, formatTimeAgo(payout.requestedAt))}
          />
        ))}
      </DividedRows>
    </Card>
  );
}

function UnsyncedNote() {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const total = useUnsyncedPaymentTotal();
  if (total === 0) {
    return null;
  }
  return (
    <AppText variant="label" color="warning" isCentered>
      {t('common.unsyncedAmount', { amount: formatMoney(total) })}
    </AppText>
  );
}

function RequestFooter({ wallet }) {
  const { t } = useTranslation();
  const isOnline = useSyncStore(state => state.isOnline);
  const disabledReason =
    (!isOnline && t('payouts.needsConnection')) ||
    (wallet?.available <= 0 && t('wallet.nothingAvailable'));
  return (
    <Footer
      primaryAction={{
        label: t('wallet.requestPayout'),
        isDisabled: !wallet || Boolean(disabledReason),
        onPress: () =>
          showSheet(PayoutRequestSheet, { available: wallet.available }),
      }}
    >
      {disabledReason && (
        <AppText variant="caption" color="textSecondary" isCentered>
          {disabledReason}
        </AppText>
      )}
    </Footer>
  );
}

export default function WalletScreen() {
  const { t } = useTranslation();
  const [tab, setTab] = useState('ledger');
  const walletQuery = useWallet();
  const entries = useWalletEntries();
  const payouts = usePayouts();
  const paged = tab === 'ledger' ? entries : payouts;
  const { icon, getDay, renderRow } = TABS[tab];
  return (
    <Screen>
      <Header title={t('menu.routes.Wallet')}>
        <WalletBalance query={walletQuery} />
      </Header>
      <DayGroupedList
        paged={paged}
        getDay={getDay}
        renderRow={renderRow}
        header={
          <>
            <SyncBanner />
            <UnsyncedNote />
            <StaleDataNote query={walletQuery} />
            <OpenRequests />
          </>
        }
        tabs={
          <Tabs
            tabs={Object.keys(TABS).map(value => ({
              value,
              label: t(`wallet.tabs.${value}`),
            }))}
            value={tab}
            onChange={setTab}
          />
        }
        placeholder={
          <QueryPlaceholder query={paged} count={4} isCompact>
            <EmptyState
              icon={icon}
              title={t(`wallet.empty.${tab}`)}
              isCompact
            />
          </QueryPlaceholder>
        }
      />
      <RequestFooter wallet={walletQuery.data} />
    </Screen>
  );
}
