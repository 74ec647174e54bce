import { getRangeEndingOn } from '../domain/calendar';
import { LIMITS } from '../domain/rules';
import { getToday } from './syncStore';
import useStoredValue from './useStoredValue';

/** The drawer count typed for `day`, and its setter. It persists while Day close can show `day`. */
export function useDrawerCountText(day) {
  const [textsByDay, setTextsByDay] = useStoredValue('drawerCounts');

  function setText(text) {
    const oldestDay = getRangeEndingOn(getToday(), LIMITS.cacheDays).from;
    const retainedEntries = Object.entries(textsByDay ?? {}).filter(
      ([countedDay]) => countedDay >= oldestDay,
    );
    setTextsByDay({ ...Object.fromEntries(retainedEntries), [day]: text });
  }

  return [textsByDay?.[day] ?? '', setText];
}
