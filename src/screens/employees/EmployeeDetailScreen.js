import Pencil from 'lucide-react-native/icons/pencil';
import UserCheck from 'lucide-react-native/icons/user-check';
import AccountCard from '../../components/employees/AccountCard';
import HoldingsCard from '../../components/employees/HoldingsCard';
import PerformanceSection from '../../components/employees/PerformanceSection';
import ProfileCard from '../../components/employees/ProfileCard';
import ConnectionRequired from '../../components/feedback/ConnectionRequired';
import ErrorState from '../../components/feedback/ErrorState';
import SyncBanner from '../../components/feedback/SyncBanner';
import { showToast } from '../../components/feedback/Toaster';
import useAction from '../../components/feedback/useAction';
import Footer from '../../components/layout/Footer';
import Header from '../../components/layout/Header';
import Screen from '../../components/layout/Screen';
import ScrollContent from '../../components/layout/ScrollContent';
import { canManageEmployee } from '../../domain/employees';
import { useTranslation } from '../../i18n';
import { updateEmployee, useOverseenEmployees } from '../../store/employees';
import { useUser } from '../../store/sessionStore';
import { syncNow, useSyncStore } from '../../store/syncStore';

function ManagerFooter({ employee, onEdit }) {
  const { t } = useTranslation();
  const { run, isRunning } = useAction();
  const isOnline = useSyncStore(state => state.isOnline);

  async function reactivateEmployee() {
    await updateEmployee(employee.id, { ...employee, active: true });
    showToast(t('employees.reactivated', { name: employee.name }));
  }

  const editAction = {
    label: t('common.edit'),
    icon: Pencil,
    isDisabled: !isOnline,
    onPress: onEdit,
  };
  const reactivateAction = {
    label: t('employees.reactivate'),
    icon: UserCheck,
    isDisabled: !isOnline,
    isLoading: isRunning,
    onPress: () => run(reactivateEmployee),
  };
  return (
    <Footer
      primaryAction={employee.active ? editAction : reactivateAction}
      secondaryAction={!employee.active && editAction}
    >
      <ConnectionRequired message={t('employees.needsConnection')} />
    </Footer>
  );
}

export default function EmployeeDetailScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { employeeId, period } = route.params;
  const user = useUser();
  const { employees } = useOverseenEmployees();
  const employee = employees.find(({ id }) => id === employeeId);

  if (!employee) {
    return (
      <Screen>
        <Header title={t('menu.routes.Employees')} />
        <ErrorState error={{ code: 'not_found' }} onRetry={syncNow} />
      </Screen>
    );
  }

  const canManage = canManageEmployee(user, employee);
  return (
    <Screen>
      <Header title={t(`common.roles.${employee.role}`)} />
      <ScrollContent onRefresh={syncNow}>
        <SyncBanner />
        <ProfileCard employee={employee} />
        {employee.role === 'driver' && (
          <PerformanceSection employee={employee} initialPeriod={period} />
        )}
        <HoldingsCard employee={employee} />
        {canManage && employee.active && <AccountCard employee={employee} />}
      </ScrollContent>
      {canManage && (
        <ManagerFooter
          employee={employee}
          onEdit={() => navigation.navigate('EmployeeForm', { employeeId })}
        />
      )}
    </Screen>
  );
}
