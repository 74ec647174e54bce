import { useIsFocused } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import useBackButton from '../useBackButton';
import useSelection from './useSelection';

/**
 * A `useSelection` for a list that also browses. `startSelection` or a first selected record starts
 * the mode. Android's back button ends it before it leaves the screen.
 */
export default function useSelectionMode() {
  const isFocused = useIsFocused();
  const { clearSelection, ...selection } = useSelection();
  const [isStarted, setIsStarted] = useState(false);
  const isSelecting = isStarted || selection.selectedIds.size > 0;

  const endSelection = useCallback(() => {
    setIsStarted(false);
    clearSelection();
  }, [clearSelection]);

  useBackButton(isSelecting && isFocused, endSelection);

  return {
    ...selection,
    isSelecting,
    startSelection: () => setIsStarted(true),
    endSelection,
  };
}
