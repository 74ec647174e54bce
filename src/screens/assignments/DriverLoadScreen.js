import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Bike from 'lucide-react-native/icons/bike';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import Phone from 'lucide-react-native/icons/phone';
import Printer from 'lucide-react-native/icons/printer';
import UserMinus from 'lucide-react-native/icons/user-minus';
import Card from '../../components/Card';
import IconButton from '../../components/IconButton';
import AssignmentCard from '../../components/assignments/AssignmentCard';
import DriverLoadSummary from '../../components/assignments/DriverLoadSummary';
import useChangeDriver from '../../components/assignments/useChangeDriver';
import EmptyState from '../../components/feedback/EmptyState';
import SyncBanner from '../../components/feedback/SyncBanner';
import SyncedPlaceholder from '../../components/feedback/SyncedPlaceholder';
import Footer from '../../components/layout/Footer';
import Header from '../../components/layout/Header';
import HeaderButton from '../../components/layout/HeaderButton';
import List from '../../components/layout/List';
import MenuButton from '../../components/layout/MenuButton';
import Screen from '../../components/layout/Screen';
import { printRunSheet } from '../../components/printing/print';
import { requestConfirmation } from '../../components/sheets/ConfirmSheet';
import { pickOption } from '../../components/sheets/OptionSheet';
import useStatusChange from '../../components/shipments/useStatusChange';
import useOpenLink from '../../components/useOpenLink';
import { buildCallUrl } from '../../domain/contactUrls';
import { useTranslation } from '../../i18n';
import { useDriverLoads } from '../../store/employees';
import { syncNow } from '../../store/syncStore';

const renderAssignment = ({ item }) => <AssignmentCard shipment={item} />;

export default function DriverLoadScreen({ route, navigation }) {
  const { driverId } = route.params;
  const { t } = useTranslation();
  const openLink = useOpenLink();
  const requestStatusChange = useStatusChange();
  const changeDriver = useChangeDriver();
  const load = useDriverLoads().find(({ driver }) => driver.id === driverId);
  const shipments = load?.shipments ?? [];
  const assignedShipments = shipments.filter(
    ({ status }) => status === 'assigned',
  );
  const assignedCount = assignedShipments.length;

  async function pickLoadAction() {
    const action = await pickOption({
      title: t('common.more'),
      subtitle: t('assignments.loadActionsHint', { count: assignedCount }),
      options: [
        {
          value: 'changeDriver',
          label: t('assignments.changeDriver'),
          icon: ArrowLeftRight,
        },
        {
          value: 'unassign',
          label: t('assignments.unassign'),
          icon: UserMinus,
        },
      ],
    });
    if (action === 'changeDriver') {
      await changeDriver(assignedShipments);
    } else if (action === 'unassign') {
      await requestStatusChange(assignedShipments, 'arrived');
    }
  }

  // Out for Delivery cannot be undone, and it ends the choice of driver.
  async function sendLoad() {
    const isConfirmed = await requestConfirmation({
      title: t('assignments.sendQuestion', {
        count: assignedCount,
        name: load.driver.name,
      }),
      message: t('assignments.sendDetail'),
      confirmLabel: t('assignments.send'),
    });
    if (isConfirmed) {
      await requestStatusChange(assignedShipments, 'out_for_delivery');
    }
  }

  return (
    <Screen>
      <Header
        title={t('assignments.driverLoad')}
        actions={
          <>
            {shipments.length > 0 && (
              <HeaderButton
                icon={Printer}
                label={t('assignments.printRunSheet')}
                onPress={() => printRunSheet(driverId)}
              />
            )}
            {assignedCount > 0 ? (
              <HeaderButton
                icon={EllipsisVertical}
                label={t('common.more')}
                onPress={pickLoadAction}
              />
            ) : (
              <MenuButton />
            )}
          </>
        }
      />
      <List
        data={shipments}
        renderItem={renderAssignment}
        onRefresh={syncNow}
        header={
          <>
            <SyncBanner />
            {load && (
              <Card>
                <DriverLoadSummary
                  load={load}
                  trailing={
                    <IconButton
                      icon={Phone}
                      hasTile
                      label={t('common.call', { name: load.driver.name })}
                      onPress={() => openLink(buildCallUrl(load.driver.phone))}
                    />
                  }
                />
              </Card>
            )}
          </>
        }
        placeholder={
          <SyncedPlaceholder>
            <EmptyState
              icon={Bike}
              title={t('assignments.emptyLoad')}
              action={{
                label: t('assignments.assignShipments'),
                onPress: () =>
                  navigation.popTo('Assignments', { tab: 'arrived' }),
              }}
            />
          </SyncedPlaceholder>
        }
      />
      {assignedCount > 0 && (
        <Footer
          primaryAction={{
            label: t('assignments.sendCount', { number: assignedCount }),
            icon: Bike,
            onPress: sendLoad,
          }}
        />
      )}
    </Screen>
  );
}
