import Calendar from 'lucide-react-native/icons/calendar';
import moment from 'moment';
import { useMemo, useState } from 'react';
import { useFormatters, useTranslation } from '../../i18n';
import { useServices } from '../../services/ServicesProvider';
import {
  selectCalendar,
  usePreferencesStore,
} from '../../store/preferencesStore';
import { useTheme } from '../../theme';
import PickerField from '../forms/PickerField';
import { pickDay } from './DaySheet';

/** The system picker takes dates in the phone's time zone, and resets when their identity changes. */
function useLocalDate(day) {
  return useMemo(() => day && moment(day).hour(12).toDate(), [day]);
}

/** Picks a day with the system picker, or with a month grid for Solar Hijri, which no system picker has. */
export default function DateField({
  day,
  minimumDay,
  maximumDay,
  onChange,
  ...fieldProps
}) {
  const { t } = useTranslation();
  const { formatDay } = useFormatters();
  const { isDark } = useTheme();
  const { DatePicker } = useServices();
  const calendar = usePreferencesStore(selectCalendar);
  const [isSystemPickerVisible, setIsSystemPickerVisible] = useState(false);

  async function openPicker() {
    if (calendar === 'gregorian') {
      setIsSystemPickerVisible(true);
      return;
    }
    const title = fieldProps.label;
    onChange((await pickDay({ title, day, minimumDay, maximumDay })) ?? day);
  }

  function confirmDate(date) {
    setIsSystemPickerVisible(false);
    onChange(moment(date).format('YYYY-MM-DD'));
  }

  return (
    <>
      <PickerField
        icon={Calendar}
        valueLabel={formatDay(day)}
        onPress={openPicker}
        {...fieldProps}
      />
      <DatePicker
        isVisible={isSystemPickerVisible}
        date={useLocalDate(day)}
        minimumDate={useLocalDate(minimumDay)}
        maximumDate={useLocalDate(maximumDay)}
        confirmText={t('common.done')}
        cancelText={t('common.cancel')}
        isDark={isDark}
        onConfirm={confirmDate}
        onCancel={() => setIsSystemPickerVisible(false)}
      />
    </>
  );
}
