import BranchSwitcher from '../../components/BranchSwitcher';
import Card from '../../components/Card';
import DateRangeChips from '../../components/dates/DateRangeChips';
import useDateRange from '../../components/dates/useDateRange';
import CategoryBars from '../../components/expenses/CategoryBars';
import QueryPlaceholder from '../../components/feedback/QueryPlaceholder';
import StaleDataNote from '../../components/feedback/StaleDataNote';
import SyncBanner from '../../components/feedback/SyncBanner';
import Header from '../../components/layout/Header';
import Screen from '../../components/layout/Screen';
import ScrollContent from '../../components/layout/ScrollContent';
import NetCard from '../../components/reports/NetCard';
import ShareFooter from '../../components/reports/ShareFooter';
import StatusCard from '../../components/reports/StatusCard';
import { useFormatters, useTranslation } from '../../i18n';
import { useReport } from '../../store/reports';
import { usePermission } from '../../store/sessionStore';
import { syncNow } from '../../store/syncStore';

const DEFAULT_DAY_COUNT = 30;

export default function ReportsScreen() {
  const { t } = useTranslation();
  const { formatDateRange } = useFormatters();
  const canSwitchBranch = usePermission('view_all_branches');
  const dateRange = useDateRange(DEFAULT_DAY_COUNT);
  const query = useReport(dateRange.range);
  const report = query.data;
  return (
    <Screen>
      <Header
        title={t('menu.routes.Reports')}
        subtitle={formatDateRange(dateRange.range)}
      >
        {canSwitchBranch && <BranchSwitcher />}
      </Header>
      <ScrollContent onRefresh={syncNow}>
        <SyncBanner />
        <DateRangeChips dateRange={dateRange} />
        {report ? (
          <>
            <StaleDataNote query={query} />
            <NetCard report={report} />
            <StatusCard counts={report.statusCounts} />
            {report.expenses.total > 0 && (
              <Card title={t('reports.byCategory')}>
                <CategoryBars totals={report.expenses} />
              </Card>
            )}
          </>
        ) : (
          <QueryPlaceholder query={query} shape="chart" count={2} />
        )}
      </ScrollContent>
      <ShareFooter range={dateRange.range} />
    </Screen>
  );
}
