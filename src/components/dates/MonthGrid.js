import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState } from 'react';
import { View } from 'react-native';
import { addDays } from '../../domain/calendar';
import { useFormatters, useTranslation } from '../../i18n';
import { CALENDARS, getWeekdayIndex } from '../../i18n/calendars';
import {
  selectCalendar,
  usePreferencesStore,
} from '../../store/preferencesStore';
import { TOUCH_TARGET, createThemedStyles, radius, spacing } from '../../theme';
import AppText from '../AppText';
import IconButton from '../IconButton';
import Touchable from '../Touchable';
import Row from '../layout/Row';

const WEEK_LENGTH = 7;
const WEEK_COUNT = 6;

function DayCell({ day, dayNumber, selection, isDisabled, onPress }) {
  const styles = useStyles();
  const { formatDay, formatNumber } = useFormatters();
  const isEndpoint = day === selection?.from || day === selection?.to;
  const isInRange = day >= selection?.from && day <= selection?.to;
  return (
    <Touchable
      aria-label={formatDay(day)}
      aria-selected={isInRange}
      isDisabled={isDisabled}
      onPress={onPress}
      style={styles.cell}
    >
      <View
        style={[
          styles.day,
          isInRange && styles.dayInRange,
          isEndpoint && styles.endpoint,
        ]}
      >
        <AppText variant="medium" color={isEndpoint ? 'onPrimary' : 'text'}>
          {formatNumber(dayNumber)}
        </AppText>
      </View>
    </Touchable>
  );
}

/** One month in the user's calendar. `selection` is `{from, to}`; all days are `YYYY-MM-DD`. */
export default function MonthGrid({
  selection,
  minimumDay,
  maximumDay,
  onSelect,
}) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { formatMonth } = useFormatters();
  const calendar = CALENDARS[usePreferencesStore(selectCalendar)];
  const [visibleDay, setVisibleDay] = useState(selection?.to ?? maximumDay);
  const month = calendar.toParts(visibleDay);
  const monthLength = calendar.getMonthLength(month);
  const firstDay = calendar.toIsoDay({ ...month, day: 1 });
  const previousMonthEnd = addDays(firstDay, -1);
  const nextMonthStart = addDays(firstDay, monthLength);
  const leadingCellCount = getWeekdayIndex(firstDay);

  function renderCell(cellIndex) {
    const dayNumber = cellIndex - leadingCellCount + 1;
    if (dayNumber < 1 || dayNumber > monthLength) {
      return <View key={cellIndex} style={styles.cell} />;
    }
    const day = addDays(firstDay, dayNumber - 1);
    return (
      <DayCell
        key={cellIndex}
        day={day}
        dayNumber={dayNumber}
        selection={selection}
        isDisabled={day > maximumDay || day < minimumDay}
        onPress={() => onSelect(day)}
      />
    );
  }

  return (
    <View style={styles.calendar}>
      <Row isSpread>
        <IconButton
          icon={ChevronLeft}
          label={t('calendar.previousMonth')}
          isDisabled={previousMonthEnd < minimumDay}
          onPress={() => setVisibleDay(previousMonthEnd)}
        />
        <AppText variant="strong">{formatMonth(month)}</AppText>
        <IconButton
          icon={ChevronRight}
          label={t('calendar.nextMonth')}
          isDisabled={nextMonthStart > maximumDay}
          onPress={() => setVisibleDay(nextMonthStart)}
        />
      </Row>
      <View aria-hidden style={styles.grid}>
        {Array.from({ length: WEEK_LENGTH }, (_, weekdayIndex) => (
          <AppText
            key={weekdayIndex}
            variant="label"
            color="textSecondary"
            isCentered
            style={styles.weekday}
          >
            {t(`calendar.shortWeekdays.${weekdayIndex}`)}
          </AppText>
        ))}
      </View>
      <View style={styles.grid}>
        {Array.from({ length: WEEK_LENGTH * WEEK_COUNT }, (_, cellIndex) =>
          renderCell(cellIndex),
        )}
      </View>
    </View>
  );
}

const CELL_WIDTH = '14.28%';

const useStyles = createThemedStyles(({ colors }) => ({
  // Seven touch targets need the sheet's side padding too.
  calendar: { marginHorizontal: -spacing.lg },
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  weekday: { width: CELL_WIDTH, paddingVertical: spacing.xs },
  cell: {
    width: CELL_WIDTH,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
  },
  day: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  dayInRange: { backgroundColor: colors.tint },
  endpoint: { backgroundColor: colors.primary },
}));
