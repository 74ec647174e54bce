import Calendar from 'lucide-react-native/icons/calendar';
import { useFormatters, useTranslation } from '../../i18n';
import Chip from '../Chip';
import ChipRow from '../ChipRow';
import useIsNarrowWindow from '../layout/useIsNarrowWindow';
import { pickDateRange } from './DateRangeSheet';
import { PRESET_DAY_COUNTS } from './useDateRange';

/** Today, 7 days, 30 days and Custom. `dateRange` is the result of `useDateRange`. */
export default function DateRangeChips({ dateRange }) {
  const { t } = useTranslation();
  const { formatDateRange } = useFormatters();
  const isNarrow = useIsNarrowWindow();
  const { range, period, setPeriod } = dateRange;
  const isCustom = !PRESET_DAY_COUNTS.includes(period);
  const customChip = (
    <Chip
      icon={Calendar}
      label={isCustom ? formatDateRange(range) : t('calendar.custom')}
      isIconOnly={isNarrow && !isCustom}
      isSelected={isCustom}
      onPress={async () => setPeriod((await pickDateRange(range)) ?? period)}
    />
  );
  // A chosen range leads the row, where its long label is not cut off. The key resets the scroll offset.
  return (
    <ChipRow key={isCustom}>
      {isCustom && customChip}
      {PRESET_DAY_COUNTS.map(count => (
        <Chip
          key={count}
          label={
            count === 1
              ? t('calendar.today')
              : t('calendar.dayCount', { count })
          }
          isSelected={period === count}
          onPress={() => setPeriod(count)}
        />
      ))}
      {!isCustom && customChip}
    </ChipRow>
  );
}
