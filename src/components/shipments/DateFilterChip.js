import Calendar from 'lucide-react-native/icons/calendar';
import { getRangeEndingOn } from '../../domain/calendar';
import { useFormatters, useTranslation } from '../../i18n';
import { useToday } from '../../store/syncStore';
import Chip from '../Chip';
import { pickDateRange } from '../dates/DateRangeSheet';
import { findPresetDayCount, PRESET_DAY_COUNTS } from '../dates/useDateRange';
import { pickOption } from '../sheets/OptionSheet';

const PERIODS = ['any', ...PRESET_DAY_COUNTS, 'custom'];

/** Shows and picks an optional `range`: any date, a number of days up to today, or two dates. */
export default function DateFilterChip({ range, onChange }) {
  const { t } = useTranslation();
  const { formatDateRange } = useFormatters();
  const today = useToday();
  const period = range ? (findPresetDayCount(range, today) ?? 'custom') : 'any';

  function formatPeriod(value) {
    const labels = {
      any: t('shipments.anyDate'),
      1: t('calendar.today'),
      custom: t('calendar.chooseDates'),
    };
    return labels[value] ?? t('shipments.lastDays', { dayCount: value });
  }

  async function pickRange() {
    const nextPeriod = await pickOption({
      title: t('shipments.filterByDate'),
      subtitle: t('shipments.dateHint'),
      options: PERIODS.map(value => ({ value, label: formatPeriod(value) })),
      selectedValue: period,
    });
    if (nextPeriod === 'any') {
      onChange(undefined);
    } else if (nextPeriod === 'custom') {
      onChange((await pickDateRange(range)) ?? range);
    } else if (nextPeriod) {
      onChange(getRangeEndingOn(today, nextPeriod));
    }
  }

  return (
    <Chip
      icon={Calendar}
      label={
        period === 'custom' ? formatDateRange(range) : formatPeriod(period)
      }
      isSelected={Boolean(range)}
      onPress={pickRange}
    />
  );
}
