import { useCallback, useState } from 'react';

const toIdSet = records => new Set(records.map(({ id }) => id));

/** A set of selected record ids. Its functions are stable, for memoized rows. */
export default function useSelection(initialRecords = []) {
  const [selectedIds, setSelectedIds] = useState(() => toIdSet(initialRecords));

  const toggleRecord = useCallback(({ id }) => {
    setSelectedIds(currentIds => {
      const nextIds = new Set(currentIds);
      if (!nextIds.delete(id)) {
        nextIds.add(id);
      }
      return nextIds;
    });
  }, []);
  const selectRecords = useCallback(
    records => setSelectedIds(toIdSet(records)),
    [],
  );
  const clearSelection = useCallback(() => setSelectedIds(new Set()), []);

  return { selectedIds, toggleRecord, selectRecords, clearSelection };
}
