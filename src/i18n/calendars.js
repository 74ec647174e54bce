import { jalaaliMonthLength, toGregorian, toJalaali } from 'jalaali-js';
import moment from 'moment';

const formatIsoDay = (year, month, day) =>
  moment.utc([year, month - 1, day]).format('YYYY-MM-DD');

const splitIsoDay = isoDay => isoDay.split('-').map(Number);

/** Converts between stored days (`YYYY-MM-DD`, Gregorian) and the parts that a user reads. */
export const CALENDARS = {
  gregorian: {
    toParts(isoDay) {
      const [year, month, day] = splitIsoDay(isoDay);
      return { year, month, day };
    },
    toIsoDay: ({ year, month, day }) => formatIsoDay(year, month, day),
    getMonthLength: ({ year, month }) =>
      moment.utc([year, month - 1]).daysInMonth(),
  },
  solar: {
    toParts(isoDay) {
      const { jy, jm, jd } = toJalaali(...splitIsoDay(isoDay));
      return { year: jy, month: jm, day: jd };
    },
    toIsoDay({ year, month, day }) {
      const { gy, gm, gd } = toGregorian(year, month, day);
      return formatIsoDay(gy, gm, gd);
    },
    getMonthLength: ({ year, month }) => jalaaliMonthLength(year, month),
  },
};

/** Returns 0 for Saturday, the first day of the Afghan week. */
export function getWeekdayIndex(isoDay) {
  return (moment.utc(isoDay).day() + 1) % 7;
}
