import { useNavigation } from '@react-navigation/native';
import Bike from 'lucide-react-native/icons/bike';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from '../../i18n';
import { usePermission } from '../../store/sessionStore';
import { syncNow } from '../../store/syncStore';
import Card from '../Card';
import Icon from '../Icon';
import EmptyState from '../feedback/EmptyState';
import SyncBanner from '../feedback/SyncBanner';
import SyncedPlaceholder from '../feedback/SyncedPlaceholder';
import List from '../layout/List';
import DriverLoadSummary from './DriverLoadSummary';

/** The branch's drivers with their `loads`, from `useDriverLoads`. */
export default function DriverList({ loads, header }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const canAddDriver = usePermission('manage_employees');
  return (
    <List
      data={loads}
      keyExtractor={load => load.driver.id}
      renderItem={({ item }) => (
        <Card
          onPress={() =>
            navigation.navigate('DriverLoad', { driverId: item.driver.id })
          }
        >
          <DriverLoadSummary
            load={item}
            trailing={
              <Icon icon={ChevronRight} size={18} color="textSecondary" />
            }
          />
        </Card>
      )}
      onRefresh={syncNow}
      header={
        <>
          <SyncBanner />
          {header}
        </>
      }
      placeholder={
        <SyncedPlaceholder>
          <EmptyState
            icon={Bike}
            title={t('bulk.driver.none')}
            message={!canAddDriver && t('bulk.driver.askManager')}
            action={
              canAddDriver && {
                label: t('employees.addDriver'),
                icon: Plus,
                onPress: () => navigation.navigate('EmployeeForm'),
              }
            }
          />
        </SyncedPlaceholder>
      }
    />
  );
}
