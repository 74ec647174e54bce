import { useNavigation } from '@react-navigation/native';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useFormatters, useTranslation } from '../../i18n';
import { useDriverLoads, useEmployees } from '../../store/employees';
import { showSheet } from '../../store/overlayStore';
import { usePermission } from '../../store/sessionStore';
import Avatar from '../Avatar';
import Badge from '../Badge';
import ListRow from '../ListRow';
import EmptyState from '../feedback/EmptyState';
import DividedRows from '../layout/DividedRows';
import SectionTitle from '../layout/SectionTitle';
import Sheet from '../sheets/Sheet';

function DriverOption({ load, onPress }) {
  const { t } = useTranslation();
  const { joinParts } = useFormatters();
  const { driver, shipments, amountDue, overdueCount } = load;
  const loadSummary = joinParts(
    t('common.shipmentCount', { count: shipments.length }),
    amountDue > 0 && t('shipments.due', { amount: amountDue }),
  );
  return (
    <ListRow
      leading={<Avatar name={driver.name} />}
      title={driver.name}
      subtitle={shipments.length > 0 ? loadSummary : t('bulk.driver.noLoad')}
      trailing={
        overdueCount > 0 ? (
          <Badge
            tone="danger"
            label={t('bulk.driver.overdue', { overdueCount })}
          />
        ) : undefined
      }
      onPress={onPress}
    />
  );
}

function NoDrivers({ hasExcludedDriver, onClose }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const canAddDriver = usePermission('manage_employees');

  function addDriver() {
    onClose();
    navigation.navigate('EmployeeForm');
  }

  return (
    <EmptyState
      isCompact
      icon={UserPlus}
      title={t(hasExcludedDriver ? 'bulk.driver.noOther' : 'bulk.driver.none')}
      message={canAddDriver ? undefined : t('bulk.driver.askManager')}
      action={
        canAddDriver && { label: t('employees.addDriver'), onPress: addDriver }
      }
    />
  );
}

/** The active employees who are not in `listedIds`: a manager or supervisor can deliver too. */
function StaffOptions({ listedIds, onSelect }) {
  const { t } = useTranslation();
  const staff = useEmployees().filter(
    ({ id, active }) => active && !listedIds.includes(id),
  );
  if (staff.length === 0) {
    return null;
  }
  return (
    <>
      <SectionTitle>{t('employees.officeStaff')}</SectionTitle>
      <DividedRows>
        {staff.map(({ id, name, role }) => (
          <ListRow
            key={id}
            leading={<Avatar name={name} />}
            title={name}
            subtitle={t(`common.roles.${role}`)}
            onPress={() => onSelect(id)}
          />
        ))}
      </DividedRows>
    </>
  );
}

function DriverSheet({ subtitle, excludedId, onClose }) {
  const { t } = useTranslation();
  const loads = useDriverLoads().filter(
    ({ driver }) => driver.active && driver.id !== excludedId,
  );
  return (
    <Sheet title={t('bulk.driver.title')} subtitle={subtitle}>
      {loads.length === 0 && (
        <NoDrivers hasExcludedDriver={Boolean(excludedId)} onClose={onClose} />
      )}
      <DividedRows>
        {loads.map(load => (
          <DriverOption
            key={load.driver.id}
            load={load}
            onPress={() => onClose(load.driver.id)}
          />
        ))}
      </DividedRows>
      <StaffOptions
        listedIds={[excludedId, ...loads.map(({ driver }) => driver.id)]}
        onSelect={onClose}
      />
    </Sheet>
  );
}

/** Resolves with the id of the driver that the user taps, or undefined. */
export function pickDriver({ subtitle, excludedId } = {}) {
  return showSheet(DriverSheet, { subtitle, excludedId });
}
