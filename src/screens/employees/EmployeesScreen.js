import Users from 'lucide-react-native/icons/users';
import AppText from '../../components/AppText';
import BranchSwitcher from '../../components/BranchSwitcher';
import Fab from '../../components/Fab';
import DateRangeChips from '../../components/dates/DateRangeChips';
import useDateRange from '../../components/dates/useDateRange';
import DriverCard from '../../components/employees/DriverCard';
import StaffCard from '../../components/employees/StaffCard';
import Banner from '../../components/feedback/Banner';
import EmptyState from '../../components/feedback/EmptyState';
import QueryPlaceholder from '../../components/feedback/QueryPlaceholder';
import StaleDataNote from '../../components/feedback/StaleDataNote';
import SyncBanner from '../../components/feedback/SyncBanner';
import SyncedPlaceholder from '../../components/feedback/SyncedPlaceholder';
import Header from '../../components/layout/Header';
import List from '../../components/layout/List';
import Screen from '../../components/layout/Screen';
import { groupEmployees } from '../../domain/employees';
import { useTranslation } from '../../i18n';
import {
  useEmployeePerformance,
  useOverseenEmployees,
} from '../../store/employees';
import { usePermission } from '../../store/sessionStore';
import { syncNow, useSyncStore } from '../../store/syncStore';

const INITIAL_DAY_COUNT = 7;

const getDriverId = ({ employee }) => employee.id;

/** The names come from the cache, so the list stays when its figures cannot be read. */
function FiguresNote({ query }) {
  const { t } = useTranslation();
  const isOnline = useSyncStore(state => state.isOnline);
  if (query.data || !query.error) {
    return <StaleDataNote query={query} />;
  }
  return isOnline ? (
    <Banner message={t('employees.figuresFailed')} onPress={query.refetch} />
  ) : (
    <AppText variant="caption" color="textSecondary" isCentered>
      {t('employees.figuresOffline')}
    </AppText>
  );
}

export default function EmployeesScreen({ navigation }) {
  const { t } = useTranslation();
  const canManage = usePermission('manage_employees');
  const canSwitchBranch = usePermission('view_all_branches');
  const dateRange = useDateRange(INITIAL_DAY_COUNT);
  const performanceQuery = useEmployeePerformance(dateRange.range);
  const { employees, query: employeesQuery } = useOverseenEmployees();
  const isLoading = performanceQuery.isPending;
  const { drivers, officeStaff, inactiveStaff } = groupEmployees(
    isLoading ? [] : employees,
    performanceQuery.data,
  );
  const openForm = () => navigation.navigate('EmployeeForm');
  const openEmployee = ({ id }) =>
    navigation.navigate('EmployeeDetail', {
      employeeId: id,
      period: dateRange.period,
    });
  const pendingQuery = isLoading ? performanceQuery : employeesQuery;

  return (
    <Screen>
      <Header title={t('menu.routes.Employees')}>
        {canSwitchBranch && <BranchSwitcher />}
      </Header>
      <List
        data={drivers}
        keyExtractor={getDriverId}
        renderItem={({ item }) => (
          <DriverCard {...item} onPress={openEmployee} />
        )}
        hasFab={canManage}
        onRefresh={syncNow}
        header={
          <>
            <SyncBanner />
            <DateRangeChips dateRange={dateRange} />
            {drivers.length > 0 && <FiguresNote query={performanceQuery} />}
          </>
        }
        placeholder={
          pendingQuery && !pendingQuery.data ? (
            <QueryPlaceholder query={pendingQuery} shape="card" count={4} />
          ) : (
            <SyncedPlaceholder shape="card" count={4}>
              <EmptyState
                icon={Users}
                title={t('employees.emptyTitle')}
                message={t('employees.emptyMessage')}
                action={
                  canManage && {
                    label: t('employees.addDriver'),
                    onPress: openForm,
                  }
                }
                isCompact
              />
            </SyncedPlaceholder>
          )
        }
        footer={
          <>
            <StaffCard
              title={t('employees.officeStaff')}
              employees={officeStaff}
              onPress={openEmployee}
            />
            <StaffCard
              title={t('employees.inactiveStaff')}
              employees={inactiveStaff}
              onPress={openEmployee}
            />
          </>
        }
      />
      {canManage && <Fab label={t('employees.add')} onPress={openForm} />}
    </Screen>
  );
}
