import Calendar from 'lucide-react-native/icons/calendar';
import { addDays, getRangeEndingOn } from '../../domain/calendar';
import { LIMITS } from '../../domain/rules';
import { useFormatters, useTranslation } from '../../i18n';
import { useToday } from '../../store/syncStore';
import Chip from '../Chip';
import ChipRow from '../ChipRow';
import { pickDay } from '../dates/DaySheet';

/** Today, yesterday, or an earlier day whose records are all in the cache. */
export default function DayChips({ day, onChange }) {
  const { t } = useTranslation();
  const { formatRelativeDay } = useFormatters();
  const today = useToday();
  const presetDays = [today, addDays(today, -1)];
  const isOtherDay = !presetDays.includes(day);

  async function pickOtherDay() {
    const pickedDay = await pickDay({
      title: t('dayClose.otherDay'),
      day,
      minimumDay: getRangeEndingOn(today, LIMITS.cacheDays).from,
      maximumDay: today,
    });
    if (pickedDay) {
      onChange(pickedDay);
    }
  }

  return (
    <ChipRow>
      {presetDays.map(presetDay => (
        <Chip
          key={presetDay}
          label={formatRelativeDay(presetDay)}
          isSelected={presetDay === day}
          onPress={() => onChange(presetDay)}
        />
      ))}
      <Chip
        icon={Calendar}
        label={isOtherDay ? formatRelativeDay(day) : t('dayClose.otherDay')}
        isSelected={isOtherDay}
        onPress={pickOtherDay}
      />
    </ChipRow>
  );
}
