import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useDeferredValue, useMemo, useState } from 'react';
import { showToast } from '../../components/feedback/Toaster';
import SearchField from '../../components/forms/SearchField';
import Header from '../../components/layout/Header';
import HeaderButton from '../../components/layout/HeaderButton';
import Screen from '../../components/layout/Screen';
import SelectionFooter from '../../components/shipments/SelectionFooter';
import ShipmentList from '../../components/shipments/ShipmentList';
import useSelection from '../../components/shipments/useSelection';
import { LIMITS } from '../../domain/rules';
import { useTranslation } from '../../i18n';
import { useServices } from '../../services/ServicesProvider';
import { useShipmentList } from '../../store/shipments';

/** While `isEnabled`, Android's back button calls `onBack` instead of leaving the screen. */
function useBackOverride(isEnabled, onBack) {
  const { backHandler } = useServices();
  useFocusEffect(
    useCallback(() => {
      if (isEnabled) {
        const listener = backHandler.addEventListener(
          'hardwareBackPress',
          () => {
            onBack();
            return true;
          },
        );
        return () => listener.remove();
      }
    }, [backHandler, isEnabled, onBack]),
  );
}

export default function ShipmentsScreen({ navigation, route }) {
  const { t } = useTranslation();
  const criteria = route.params?.filter;
  const [searchText, setSearchText] = useState('');
  // A keystroke renders the field first. The memoized list follows when the thread is free.
  const search = useDeferredValue(searchText.trim());
  const filter = useMemo(() => ({ ...criteria, search }), [criteria, search]);
  const shipments = useShipmentList(filter);
  const { selectedIds, toggleRecord, selectRecords, clearSelection } =
    useSelection();
  const isSelecting = selectedIds.size > 0;

  useBackOverride(isSelecting, clearSelection);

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
    selectRecords(shipments.slice(0, limit));
    if (shipments.length > limit) {
      showToast(t('bulk.selectedUpToLimit', { limit }), 'info');
    }
  }

  const selectionHeaderProps = isSelecting && {
    title: t('common.selectedCount', { count: selectedIds.size }),
    hasCloseIcon: true,
    onBack: clearSelection,
    actions: (
      <HeaderButton
        label={t('common.selectAll')}
        isDisabled={shipments.length === 0}
        onPress={selectAll}
      />
    ),
  };

  return (
    <Screen>
      <Header title={t('menu.routes.Shipments')} {...selectionHeaderProps}>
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
        selectedIds={selectedIds}
        onToggle={toggleRecord}
        onFilterChange={changeFilter}
        onFilterClear={clearFilter}
      />
      {isSelecting && (
        <SelectionFooter
          selectedIds={selectedIds}
          onStatusChanged={clearSelection}
        />
      )}
    </Screen>
  );
}
