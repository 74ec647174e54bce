import TabbedCard from '../../components/TabbedCard';
import ActionCards from '../../components/dashboard/ActionCards';
import ActivityCard from '../../components/dashboard/ActivityCard';
import BranchComparison from '../../components/dashboard/BranchComparison';
import DashboardHeader from '../../components/dashboard/DashboardHeader';
import StatusOverview from '../../components/dashboard/StatusOverview';
import SummaryCard from '../../components/dashboard/SummaryCard';
import TrendChart from '../../components/dashboard/TrendChart';
import DateRangeChips from '../../components/dates/DateRangeChips';
import useDateRange from '../../components/dates/useDateRange';
import QueryPlaceholder from '../../components/feedback/QueryPlaceholder';
import SyncBanner from '../../components/feedback/SyncBanner';
import SyncedPlaceholder from '../../components/feedback/SyncedPlaceholder';
import Screen from '../../components/layout/Screen';
import ScrollContent from '../../components/layout/ScrollContent';
import { useTranslation } from '../../i18n';
import { useSelectedBranchId } from '../../store/branches';
import { useDashboardFigures, useStatusCounts } from '../../store/dashboard';
import { usePermission } from '../../store/sessionStore';
import { syncNow } from '../../store/syncStore';

function OverviewCard({ range, query }) {
  const { t } = useTranslation();
  const counts = useStatusCounts(range);
  const placeholder = (
    <QueryPlaceholder query={query} shape="chart" count={1} isCompact />
  );
  if (!counts) {
    return placeholder;
  }
  return (
    <TabbedCard
      tabs={[
        {
          value: 'status',
          label: t('common.status'),
          content: (
            <StatusOverview
              counts={counts}
              figures={query.data}
              range={range}
            />
          ),
        },
        {
          value: 'trend',
          label: t('dashboard.lastDays'),
          content: query.data ? (
            <TrendChart days={query.data.days} />
          ) : (
            placeholder
          ),
        },
      ]}
    />
  );
}

export default function DashboardScreen() {
  const dateRange = useDateRange();
  const { range } = dateRange;
  const query = useDashboardFigures(range);
  const isAdministrator = usePermission('view_all_branches');
  const selectedBranchId = useSelectedBranchId();
  // The overview then shows the error, which the comparison would repeat.
  const hasFailed = Boolean(query.error) && !query.data;
  return (
    <Screen>
      <DashboardHeader />
      <ScrollContent onRefresh={syncNow}>
        <ActionCards />
        <SyncBanner />
        <DateRangeChips dateRange={dateRange} />
        <SyncedPlaceholder shape="chart" count={2}>
          <SummaryCard range={range} query={query} />
          <OverviewCard range={range} query={query} />
          {!isAdministrator && <ActivityCard />}
          {isAdministrator && !selectedBranchId && !hasFailed && (
            <BranchComparison range={range} />
          )}
        </SyncedPlaceholder>
      </ScrollContent>
    </Screen>
  );
}
