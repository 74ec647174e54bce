import { useNavigation } from '@react-navigation/native';
import KeyRound from 'lucide-react-native/icons/key-round';
import UserX from 'lucide-react-native/icons/user-x';
import { useTranslation } from '../../i18n';
import { updateEmployee } from '../../store/employees';
import { showSheet } from '../../store/overlayStore';
import { useSyncStore } from '../../store/syncStore';
import Card from '../Card';
import ListRow from '../ListRow';
import Banner from '../feedback/Banner';
import { showToast } from '../feedback/Toaster';
import useAction from '../feedback/useAction';
import DividedRows from '../layout/DividedRows';
import { requestConfirmation } from '../sheets/ConfirmSheet';
import ResetPasswordSheet from './ResetPasswordSheet';
import useHoldings from './useHoldings';

/** What a manager can do to an active `employee`'s account. */
export default function AccountCard({ employee }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { run } = useAction();
  const isOnline = useSyncStore(state => state.isOnline);
  const { shipmentCount, cashAmount } = useHoldings(employee.id);
  const { id, name } = employee;

  async function offerReassignment() {
    const shouldOpenLoad = await requestConfirmation({
      title: t('employees.deactivateBlocked', { name }),
      message: t('errors.driver_has_assignments'),
      confirmLabel: t('employees.openLoad'),
    });
    if (shouldOpenLoad) {
      navigation.navigate('DriverLoad', { driverId: id });
    }
  }

  async function deactivateEmployee() {
    const isConfirmed = await requestConfirmation({
      title: t('employees.deactivateTitle', { name }),
      message: t('employees.deactivateMessage'),
      content: cashAmount > 0 && (
        <Banner message={t('employees.cashWarning', { amount: cashAmount })} />
      ),
      confirmLabel: t('employees.deactivate'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await updateEmployee(id, { ...employee, active: false });
      showToast(t('employees.deactivated', { name }));
    }
  }

  return (
    <Card padding="rows">
      <DividedRows>
        <ListRow
          icon={KeyRound}
          title={t('employees.resetPassword')}
          isDisabled={!isOnline}
          onPress={() => showSheet(ResetPasswordSheet, { employee })}
        />
        <ListRow
          icon={UserX}
          tone="danger"
          title={t('employees.deactivate')}
          isDisabled={!isOnline}
          onPress={() =>
            run(shipmentCount > 0 ? offerReassignment : deactivateEmployee)
          }
        />
      </DividedRows>
    </Card>
  );
}
