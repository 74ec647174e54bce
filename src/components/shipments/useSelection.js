import { useCallback, useState } from 'react';

/** A set of selected record ids. Its functions are stable, for memoized rows. */
export default function useSelection() {
  const [selectedIds, setSelectedIds] = useState(() => new Set());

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
    records => setSelectedIds(new Set(records.map(({ id }) => id))),
    [],
  );
  const clearSelection = useCallback(() => setSelectedIds(new Set()), []);

  return { selectedIds, toggleRecord, selectRecords, clearSelection };
}
