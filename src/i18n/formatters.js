import { parsePhoneNumberFromString } from 'libphonenumber-js/max';
import moment from 'moment';
import { addDays, getKabulDay } from '../domain/calendar';
import { isolateText, markLineDirection } from './bidi';
import { CALENDARS, getWeekdayIndex } from './calendars';
import { LANGUAGES } from './languages';
import { addSign, formatDecimal, localizeDigits } from './numbers';

const KABUL_UTC_OFFSET = '+04:30';

/** Returns `070 123 4567` for an Afghan E.164 number and the international form for any other. */
export function formatPhoneDigits(phone) {
  const parsed = parsePhoneNumberFromString(phone);
  if (!parsed) {
    return phone;
  }
  return parsed.country === 'AF'
    ? parsed.formatNational()
    : parsed.formatInternational();
}

function createNumberFormatters({ t, language }) {
  const formatNumber = (value, maxFractionDigits) =>
    formatDecimal(value, language, maxFractionDigits);
  return {
    formatNumber,
    /** For a text field: ungrouped, because deleting a digit of `1,000` would leave a fraction. */
    formatInputNumber: value => localizeDigits(value, language),
    formatSignedNumber: value =>
      value > 0
        ? addSign('+', formatNumber(value), language)
        : formatNumber(value),
    formatMoney: amount => t('common.money', { amount }),
    formatWeight: weight => t('common.weight', { weight }),
    /** `ratio` is 0 to 1, or null when its denominator is zero. */
    formatPercent: ratio =>
      ratio == null
        ? '–'
        : localizeDigits(`${Math.round(ratio * 100)}%`, language),
  };
}

function createDateFormatters({ t, language, calendar, getNow }) {
  const { toParts } = CALENDARS[calendar];
  const toDigits = value => localizeDigits(value, language);
  const getMonthName = (month, width = 'months') =>
    t(`calendar.${calendar}.${width}.${month - 1}`);

  function formatShortDay(isoDay) {
    const { month, day } = toParts(isoDay);
    return `${toDigits(day)} ${getMonthName(month, 'shortMonths')}`;
  }

  function formatDay(isoDay) {
    return `${formatShortDay(isoDay)} ${toDigits(toParts(isoDay).year)}`;
  }

  function formatRelativeDay(isoDay) {
    const today = getKabulDay(getNow());
    if (isoDay === today) {
      return t('calendar.today');
    }
    if (isoDay === addDays(today, -1)) {
      return t('calendar.yesterday');
    }
    return toParts(isoDay).year === toParts(today).year
      ? formatShortDay(isoDay)
      : formatDay(isoDay);
  }

  function formatTime(timestamp) {
    return toDigits(
      moment.utc(timestamp).utcOffset(KABUL_UTC_OFFSET).format('HH:mm'),
    );
  }

  function formatTimeAgo(timestamp) {
    const minutes = moment(getNow()).diff(timestamp, 'minutes');
    if (minutes < 1) {
      return t('calendar.justNow');
    }
    if (minutes < 60) {
      return t('calendar.minutesAgo', { count: minutes });
    }
    const hours = Math.floor(minutes / 60);
    return hours < 48
      ? t('calendar.hoursAgo', { count: hours })
      : t('calendar.daysAgo', { count: Math.floor(hours / 24) });
  }

  return {
    formatDay,
    formatShortDay,
    formatRelativeDay,
    formatTime,
    formatTimeAgo,
    formatMonth: ({ year, month }) =>
      `${getMonthName(month)} ${toDigits(year)}`,
    formatWeekdayAndDay(isoDay) {
      const { month, day } = toParts(isoDay);
      const weekday = t(`calendar.weekdays.${getWeekdayIndex(isoDay)}`);
      return `${weekday} ${toDigits(day)} ${getMonthName(month)}`;
    },
    /** "Today 09:40": for the screen. */
    formatDateTime: timestamp =>
      `${formatRelativeDay(getKabulDay(timestamp))} ${formatTime(timestamp)}`,
    /** "10 Jan 2027, 09:40": for paper, which is read on a later day. */
    formatFullDateTime: timestamp =>
      t('calendar.dateAndTime', {
        date: formatDay(getKabulDay(timestamp)),
        time: formatTime(timestamp),
      }),
    formatDateRange({ from, to }) {
      if (from === to) {
        return formatDay(from);
      }
      const isLongRange = moment.utc(to).diff(from, 'days') > 300;
      const formatEnd = isLongRange ? formatDay : formatShortDay;
      return `${formatEnd(from)} – ${formatEnd(to)}`;
    },
  };
}

export function createTextFormatters({ t, language }) {
  const { isRtl } = LANGUAGES[language];
  const formatBranchField = field => branch =>
    branch?.translations[language]?.[field] ?? branch?.[field] ?? '';
  return {
    formatCode: code => isolateText(code, isRtl),
    /** Keeps the punctuation of a note in place when its script differs from the language's. */
    formatNote: note => isolateText(note, isRtl),
    formatPhone: phone => isolateText(formatPhoneDigits(phone), isRtl),
    formatBranchName: formatBranchField('name'),
    formatBranchCity: formatBranchField('city'),
    /** Joins the non-empty parts with the language's separator. */
    joinParts: (...parts) =>
      markLineDirection(
        parts
          .filter(Boolean)
          .map(part => isolateText(part, isRtl))
          .join(t('common.separator')),
        isRtl,
      ),
    /** Takes an API or rule error with a `code`; never shows the server's own text. */
    formatError: error => t([`errors.${error?.code}`, 'errors.unknown']),
    /** Takes a field error `{code, limit}` from `domain/validation` or the API. */
    formatFieldError: ({ code, limit }) =>
      t([`fieldErrors.${code}`, `errors.${code}`, 'fieldErrors.invalid'], {
        limit,
      }),
  };
}

/** `options` is `{t, language, calendar, getNow}`. */
export function createFormatters(options) {
  return {
    ...createNumberFormatters(options),
    ...createDateFormatters(options),
    ...createTextFormatters(options),
  };
}
