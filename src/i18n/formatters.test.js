import { CALENDARS } from './calendars';
import { createFormatters } from './formatters';
import i18n from './i18n';

const NOW = Date.parse('2027-01-11T06:00:00Z');

function getFormatters(language, calendar = 'gregorian') {
  const t = i18n.getFixedT(language);
  return createFormatters({ t, language, calendar, getNow: () => NOW });
}

describe('numbers', () => {
  test.each([
    ['en', '1,234,568 AFN'],
    ['fa-AF', '۱٬۲۳۴٬۵۶۸ افغانی'],
    ['ps', '۱٬۲۳۴٬۵۶۸ افغانۍ'],
  ])('money in %s is %s', (language, expected) => {
    expect(getFormatters(language).formatMoney(1234568)).toBe(expected);
  });

  test('a Dari fraction has the Arabic decimal separator', () => {
    expect(getFormatters('fa-AF').formatNumber(2.5)).toBe('۲٫۵');
  });

  test('a negative amount has a minus sign', () => {
    expect(getFormatters('en').formatSignedNumber(-60000)).toBe('−60,000');
  });

  test('a rate with a zero denominator is a dash', () => {
    expect(getFormatters('en').formatPercent(null)).toBe('–');
  });
});

describe('dates', () => {
  test('Dari shows the Afghan month name, not the Iranian one', () => {
    expect(getFormatters('fa-AF', 'solar').formatDay('2027-01-11')).toBe(
      '۲۱ جدی ۱۴۰۵',
    );
  });

  test('a Solar Hijri day is stored as a Gregorian day in ASCII digits', () => {
    expect(CALENDARS.solar.toIsoDay({ year: 1405, month: 10, day: 21 })).toBe(
      '2027-01-11',
    );
  });

  test.each([
    ['2025-03-20', '30 Hut 1403'],
    ['2026-03-20', '29 Hut 1404'],
    ['2026-03-21', '1 Hamal 1405'],
    ['2028-03-20', '1 Hamal 1407'],
  ])('%s is %s', (isoDay, expected) => {
    expect(getFormatters('en', 'solar').formatDay(isoDay)).toBe(expected);
  });

  test.each([
    ['2027-01-10T19:29:59Z', 'Yesterday 23:59'],
    ['2027-01-10T19:30:00Z', 'Today 00:00'],
  ])('%s is %s in Kabul', (timestamp, expected) => {
    expect(getFormatters('en').formatDateTime(timestamp)).toBe(expected);
  });
});

describe('left-to-right text in Pashto', () => {
  const { formatCode, formatPhone } = getFormatters('ps');

  test('a phone number is isolated, in ASCII digits', () => {
    expect(formatPhone('+93701234567')).toBe('\u2066070 123 4567\u2069');
  });

  test('a code is isolated', () => {
    expect(formatCode('KBL-000123')).toBe('\u2066KBL-000123\u2069');
  });

  test('a value inside a sentence is isolated', () => {
    const sentence = i18n.t('common.call', {
      lng: 'ps',
      name: '+93 70 123 4567',
    });

    expect(sentence).toContain('\u2066+93 70 123 4567\u2069');
  });
});

test('a Pashto line of isolated parts starts with a right-to-left mark', () => {
  expect(getFormatters('ps').joinParts('KBL-000123', 'Zahra')).toBe(
    '\u200F\u2066KBL-000123\u2069، \u2066Zahra\u2069',
  );
});

test('an English note keeps its full stop at its end in Pashto', () => {
  expect(getFormatters('ps').formatNote('Call first.')).toBe(
    '\u2066Call first.\u2069',
  );
});

test('an unknown error code has the general message', () => {
  expect(getFormatters('en').formatError({ code: 'teapot' })).toBe(
    'Something went wrong. Try again.',
  );
});
