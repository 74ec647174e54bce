import ListChecks from 'lucide-react-native/icons/list-checks';
import { useCallback, useDeferredValue, useMemo, useState } from 'react';
import { showToast } from '../../components/feedback/Toaster';
import SearchField from '../../components/forms/SearchField';
import Header from '../../components/layout/Header';
import HeaderButton from '../../components/layout/HeaderButton';
import MenuButton from '../../components/layout/MenuButton';
import Screen from '../../components/layout/Screen';
import SelectionFooter from '../../components/shipments/SelectionFooter';
import ShipmentList from '../../components/shipments/ShipmentList';
import useSelectionMode from '../../components/shipments/useSelectionMode';
import { LIMITS } from '../../domain/rules';
import { useTranslation } from '../../i18n';
import { useShipmentList } from '../../store/shipments';

export default function ShipmentsScreen({ navigation, route }) {
  const { t } = useTranslation();
  const criteria = route.params?.filter;
  const [searchText, setSearchText] = useState('');
  // A keystroke renders the field first. The memoized list follows when the thread is free.
  const search = useDeferredValue(searchText.trim());
  const filter = useMemo(() => ({ ...criteria, search }), [criteria, search]);
  const shipments = useShipmentList(filter);
  const selection = useSelectionMode();
  const { isSelecting, selectedIds } = selection;

  const changeFilter = useCallback(
    changes => navigation.setParams({ filter: { ...criteria, ...changes } }),
    [navigation, criteria],
  );
  const clearFilter = useCallback(() => {
    setSearchText('');
    navigation.setParams({ filter: undefined });
  }, [navigation]);

  function selectAll() {
    const limit = LIMITS.bulkSize;
    selection.selectRecords(shipments.slice(0, limit));
    if (shipments.length > limit) {
      showToast(t('bulk.selectedUpToLimit', { limit }), 'info');
    }
  }

  const selectionHeaderProps = {
    title: t('common.selectedCount', { count: selectedIds.size }),
    hasCloseIcon: true,
    onBack: selection.endSelection,
    actions: (
      <HeaderButton
        label={t('common.selectAll')}
        isDisabled={shipments.length === 0}
        onPress={selectAll}
      />
    ),
  };
  const listHeaderProps = {
    title: t('menu.routes.Shipments'),
    actions: (
      <>
        {shipments.length > 0 && (
          <HeaderButton
            icon={ListChecks}
            label={t('common.selectShipments')}
            onPress={selection.startSelection}
          />
        )}
        <MenuButton />
      </>
    ),
  };

  return (
    <Screen>
      <Header {...(isSelecting ? selectionHeaderProps : listHeaderProps)}>
        <SearchField
          value={searchText}
          placeholder={t('shipments.searchPlaceholder')}
          onChange={setSearchText}
          onScan={() => navigation.navigate('Scan')}
        />
      </Header>
      <ShipmentList
        shipments={shipments}
        filter={filter}
        isSelecting={isSelecting}
        selectedIds={selectedIds}
        onToggle={selection.toggleRecord}
        onFilterChange={changeFilter}
        onFilterClear={clearFilter}
      />
      {isSelecting && (
        <SelectionFooter
          selectedIds={selectedIds}
          onStatusChanged={selection.endSelection}
        />
      )}
    </Screen>
  );
}
