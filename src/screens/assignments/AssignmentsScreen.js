import { usePreventRemove } from '@react-navigation/native';
import UserCheck from 'lucide-react-native/icons/user-check';
import DriverList from '../../components/assignments/DriverList';
import EmptyState from '../../components/feedback/EmptyState';
import SearchField from '../../components/forms/SearchField';
import SegmentedControl from '../../components/forms/SegmentedControl';
import Footer from '../../components/layout/Footer';
import Header from '../../components/layout/Header';
import MenuButton from '../../components/layout/MenuButton';
import Screen from '../../components/layout/Screen';
import ShipmentChecklist from '../../components/shipments/ShipmentChecklist';
import useSearchableSelection from '../../components/shipments/useSearchableSelection';
import useStatusChange from '../../components/shipments/useStatusChange';
import { useTranslation } from '../../i18n';
import { useDriverLoads } from '../../store/employees';
import { useShipmentList } from '../../store/shipments';

export default function AssignmentsScreen({ route, navigation }) {
  const { t } = useTranslation();
  const tab = route.params?.tab ?? 'arrived';
  const setTab = value => navigation.setParams({ tab: value });
  const arrivedShipments = useShipmentList({ attention: 'unassigned' });
  const loads = useDriverLoads();
  const selection = useSearchableSelection(arrivedShipments);
  const requestStatusChange = useStatusChange();
  const isArrivedTab = tab === 'arrived';
  const selectedCount = isArrivedTab ? selection.selectedShipments.length : 0;

  usePreventRemove(selectedCount > 0, selection.clearSelection);

  async function assignSelection() {
    if (await requestStatusChange(selection.selectedShipments, 'assigned')) {
      selection.clearSelection();
      selection.setSearch('');
    }
  }

  const tabs = (
    <SegmentedControl
      label={t('menu.routes.Assignments')}
      value={tab}
      onChange={setTab}
      options={[
        {
          value: 'arrived',
          label: t('assignments.toAssign'),
          count: arrivedShipments.length,
        },
        { value: 'drivers', label: t('assignments.drivers') },
      ]}
    />
  );

  return (
    <Screen>
      <Header
        title={t('menu.routes.Assignments')}
        hasCloseIcon={selectedCount > 0}
        actions={selectedCount > 0 ? null : <MenuButton />}
      >
        <SearchField
          value={selection.search}
          placeholder={t('shipments.searchPlaceholder')}
          onChange={search => {
            selection.setSearch(search);
            setTab('arrived');
          }}
        />
      </Header>
      {isArrivedTab ? (
        <ShipmentChecklist
          selection={selection}
          header={tabs}
          emptyState={
            <EmptyState
              icon={UserCheck}
              title={t('assignments.noneToAssign')}
              message={t('assignments.noneToAssignHint')}
              action={{
                label: t('batches.showAll'),
                variant: 'outlined',
                onPress: () =>
                  navigation.navigate('Batches', { direction: 'incoming' }),
              }}
            />
          }
        />
      ) : (
        <DriverList loads={loads} header={tabs} />
      )}
      {isArrivedTab && arrivedShipments.length > 0 && (
        <Footer
          primaryAction={{
            label:
              selectedCount > 0
                ? t('assignments.assignCount', { number: selectedCount })
                : t('common.selectShipments'),
            isDisabled: selectedCount === 0,
            onPress: assignSelection,
          }}
        />
      )}
    </Screen>
  );
}
