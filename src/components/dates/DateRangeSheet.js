import { useState } from 'react';
import { addDays } from '../../domain/calendar';
import { LIMITS } from '../../domain/rules';
import { useFormatters, useTranslation } from '../../i18n';
import { showSheet } from '../../store/overlayStore';
import { useToday } from '../../store/syncStore';
import Sheet from '../sheets/Sheet';
import MonthGrid from './MonthGrid';

function DateRangeSheet({ range, onClose }) {
  const { t } = useTranslation();
  const { formatDateRange, joinParts } = useFormatters();
  const today = useToday();
  const [selection, setSelection] = useState(range);
  const [firstDay, setFirstDay] = useState(null);

  function selectDay(day) {
    const [from, to] = [firstDay ?? day, day].sort();
    setSelection({ from, to });
    setFirstDay(firstDay ? null : day);
  }

  // Once one end is chosen, the days beyond the longest report range are disabled.
  const maxOffset = LIMITS.reportDays - 1;
  const [maximumDay] = [today, addDays(firstDay ?? today, maxOffset)].sort();

  return (
    <Sheet
      title={t('calendar.chooseDates')}
      subtitle={joinParts(
        selection && formatDateRange(selection),
        t(firstDay ? 'calendar.tapLastDay' : 'calendar.tapFirstDay'),
      )}
      primaryAction={{
        label: t('common.apply'),
        isDisabled: !selection,
        onPress: () => onClose(selection),
      }}
    >
      <MonthGrid
        selection={selection}
        minimumDay={firstDay ? addDays(firstDay, -maxOffset) : undefined}
        maximumDay={maximumDay}
        onSelect={selectDay}
      />
    </Sheet>
  );
}

/** Resolves with the `{from, to}` that the user picks, or undefined. `range` may be undefined. */
export function pickDateRange(range) {
  return showSheet(DateRangeSheet, { range });
}
