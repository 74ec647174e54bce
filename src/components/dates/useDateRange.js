import { useMemo, useState } from 'react';
import { getRangeEndingOn } from '../../domain/calendar';
import { useToday } from '../../store/syncStore';

export const PRESET_DAY_COUNTS = [1, 7, 30];

/**
 * The state of `DateRangeChips`. A period is a count of days that ends today, and so follows
 * midnight, or a fixed `{from, to}`.
 */
export default function useDateRange(initialPeriod = 1) {
  const today = useToday();
  const [period, setPeriod] = useState(initialPeriod);
  const range = useMemo(
    () =>
      typeof period === 'number' ? getRangeEndingOn(today, period) : period,
    [period, today],
  );
  return { range, period, setPeriod };
}
