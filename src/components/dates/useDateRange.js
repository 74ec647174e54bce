import { useMemo, useState } from 'react';
import { countDays, getRangeEndingOn } from '../../domain/calendar';
import { useToday } from '../../store/syncStore';

export const PRESET_DAY_COUNTS = [1, 7, 30];

/** A range that equals a preset becomes that preset, so that its chip is selected. */
function normalizePeriod(period, today) {
  const dayCount = period.to === today && countDays(period);
  return PRESET_DAY_COUNTS.includes(dayCount) ? dayCount : period;
}

/**
 * The state of `DateRangeChips`. A period is a count of days that ends today, and so follows
 * midnight, or a fixed `{from, to}`.
 */
export default function useDateRange(initialPeriod = 1) {
  const today = useToday();
  const [period, setPeriod] = useState(() =>
    normalizePeriod(initialPeriod, today),
  );
  const range = useMemo(
    () =>
      typeof period === 'number' ? getRangeEndingOn(today, period) : period,
    [period, today],
  );
  return { range, period, setPeriod };
}
