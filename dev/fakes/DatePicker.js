import moment from 'moment';
import { useEffect, useEffectEvent } from 'react';
import { pickDay } from '../../src/components/dates/DaySheet';

const toDay = date => date && moment(date).format('YYYY-MM-DD');

/** Stands in for the system date picker with the app's own month grid. */
export default function DatePicker({
  isVisible,
  date,
  minimumDate,
  maximumDate,
  onConfirm,
  onCancel,
}) {
  const openPicker = useEffectEvent(async () => {
    const day = await pickDay({
      day: toDay(date),
      minimumDay: toDay(minimumDate),
      maximumDay: toDay(maximumDate),
    });
    return day ? onConfirm(moment(day).toDate()) : onCancel();
  });

  useEffect(() => {
    if (isVisible) {
      openPicker();
    }
  }, [isVisible]);

  return null;
}
