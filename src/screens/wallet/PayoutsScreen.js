import Send from 'lucide-react-native/icons/send';
import { useState } from 'react';
import BranchSwitcher from '../../components/BranchSwitcher';
import ConnectionRequired from '../../components/feedback/ConnectionRequired';
import EmptyState from '../../components/feedback/EmptyState';
import QueryPlaceholder from '../../components/feedback/QueryPlaceholder';
import StaleDataNote from '../../components/feedback/StaleDataNote';
import SegmentedControl from '../../components/forms/SegmentedControl';
import DayGroupedList from '../../components/layout/DayGroupedList';
import Header from '../../components/layout/Header';
import List from '../../components/layout/List';
import Screen from '../../components/layout/Screen';
import PayoutCard from '../../components/wallet/PayoutCard';
import PayoutRow from '../../components/wallet/PayoutRow';
import { getKabulDay } from '../../domain/calendar';
import { useFormatters, useTranslation } from '../../i18n';
import {
  selectBranch,
  useBranch,
  useSelectedBranchId,
} from '../../store/branches';
import { useBranchComparison } from '../../store/reports';
import { syncNow, useToday } from '../../store/syncStore';
import { usePayouts } from '../../store/wallet';

const HISTORY_TAB = 'history';
const TABS = ['requested', 'approved', HISTORY_TAB];

function HistoryRow({ payout }) {
  const { formatBranchName, joinParts } = useFormatters();
  const branchName = formatBranchName(useBranch(payout.branchId));
  return (
    <PayoutRow payout={payout} subtitle={joinParts(branchName, payout.note)} />
  );
}

function PayoutQueue({ paged, ...listProps }) {
  const today = useToday();
  const comparison = useBranchComparison({ from: today, to: today });
  const findBalance = branchId =>
    comparison.data?.find(row => row.branchId === branchId)?.walletBalance;
  return (
    <List
      data={paged.items}
      renderItem={({ item }) => (
        <PayoutCard
          key={item.id}
          payout={item}
          balance={findBalance(item.branchId)}
        />
      )}
      isLoadingMore={paged.isLoadingMore}
      onEndReached={paged.loadMore}
      onRefresh={syncNow}
      {...listProps}
    />
  );
}

export default function PayoutsScreen() {
  const { t } = useTranslation();
  const [tab, setTab] = useState(TABS[0]);
  const selectedBranchId = useSelectedBranchId();
  const isHistory = tab === HISTORY_TAB;
  const paged = usePayouts(isHistory ? {} : { state: tab });

  const listProps = {
    paged,
    header: (
      <>
        <ConnectionRequired message={t('payouts.needsConnection')} />
        <SegmentedControl
          label={t('menu.routes.Payouts')}
          options={TABS.map(value => ({
            value,
            label: t(`payouts.tabs.${value}`),
          }))}
          value={tab}
          onChange={setTab}
        />
        <StaleDataNote query={paged} />
      </>
    ),
    placeholder: (
      <QueryPlaceholder query={paged} shape="card" count={3}>
        <EmptyState
          icon={Send}
          title={t(`payouts.empty.${tab}`)}
          message={t('payouts.emptyHint')}
          action={
            selectedBranchId && {
              label: t('payouts.showAllBranches'),
              variant: 'outlined',
              onPress: () => selectBranch(null),
            }
          }
        />
      </QueryPlaceholder>
    ),
  };

  return (
    <Screen>
      <Header title={t('menu.routes.Payouts')}>
        <BranchSwitcher />
      </Header>
      {isHistory ? (
        <DayGroupedList
          getDay={payout => getKabulDay(payout.requestedAt)}
          renderRow={payout => <HistoryRow payout={payout} />}
          {...listProps}
        />
      ) : (
        <PayoutQueue {...listProps} />
      )}
    </Screen>
  );
}
