import { showSheet } from '../../store/overlayStore';
import Sheet from '../sheets/Sheet';
import MonthGrid from './MonthGrid';

function DaySheet({ title, day, minimumDay, maximumDay, onClose }) {
  return (
    <Sheet title={title}>
      <MonthGrid
        selection={{ from: day, to: day }}
        minimumDay={minimumDay}
        maximumDay={maximumDay}
        onSelect={onClose}
      />
    </Sheet>
  );
}

/** Resolves with the day that the user taps in a month grid, or undefined. */
export function pickDay({ title, day, minimumDay, maximumDay }) {
  return showSheet(DaySheet, { title, day, minimumDay, maximumDay });
}
