import { useMemo, useState } from 'react';
import { countDays, getRangeEndingOn } from '../../domain/calendar';
import { useToday } from '../../store/syncStore';

export const PRESET_DAY_COUNTS = [1, 7, 30];

/** Returns the preset that `range` equals, or undefined. */
export function findPresetDayCount(range, today) {
  return PRESET_DAY_COUNTS.find(
    dayCount => range.to === today && countDays(range) === dayCount,
  );
}

/**
 * The state of `DateRangeChips`. A period is a count of days that ends today, and so follows
 * midnight, or a fixed `{from, to}`.
 */
export default function useDateRange(initialPeriod = 1) {
  const today = useToday();
  // A range that equals a preset becomes that preset, so that its chip is selected.
  const [period, setPeriod] = useState(
    () => findPresetDayCount(initialPeriod, today) ?? initialPeriod,
  );
  const range = useMemo(
    () =>
      typeof period === 'number' ? getRangeEndingOn(today, period) : period,
    [period, today],
  );
  return { range, period, setPeriod };
}
