import { useDeferredValue, useMemo, useState } from 'react';
import { searchShipments } from '../../domain/search';
import useSelection from './useSelection';

/**
 * A selection among `shipments` that a search does not reset. A selected shipment that leaves
 * `shipments` leaves `selectedShipments` too.
 */
export default function useSearchableSelection(
  shipments,
  initialShipments = [],
) {
  const [search, setSearch] = useState('');
  const { selectedIds, toggleRecord, selectRecords, clearSelection } =
    useSelection(initialShipments);
  const deferredSearch = useDeferredValue(search);
  const matches = useMemo(
    () => searchShipments(shipments, deferredSearch),
    [shipments, deferredSearch],
  );
  const selectedShipments = shipments.filter(({ id }) => selectedIds.has(id));
  const isAllSelected = matches.every(({ id }) => selectedIds.has(id));

  function toggleMatches() {
    const matchIds = new Set(matches.map(({ id }) => id));
    const otherShipments = selectedShipments.filter(
      ({ id }) => !matchIds.has(id),
    );
    selectRecords(
      isAllSelected ? otherShipments : [...otherShipments, ...matches],
    );
  }

  return {
    search,
    setSearch,
    matches,
    hasNoMatches: shipments.length > 0 && matches.length === 0,
    selectedIds,
    selectedShipments,
    isAllSelected,
    toggleRecord,
    toggleMatches,
    clearSelection,
  };
}
