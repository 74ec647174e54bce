// Hermes has no Intl.PluralRules, and Dari counts zero as singular.
import 'intl-pluralrules';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { isolateText, markLineDirection } from './bidi';
import { LANGUAGES } from './languages';
import en from './locales/en';
import dari from './locales/fa-AF';
import pashto from './locales/ps';
import { formatDecimal } from './numbers';

/** Gives every interpolated number the language's digits, and every string its own direction. */
const valueFormatter = {
  type: 'formatter',
  init() {},
  format: (value, _format, language) =>
    typeof value === 'number'
      ? formatDecimal(value, language)
      : isolateText(value ?? '', LANGUAGES[language].isRtl),
};

const directionMarker = {
  type: 'postProcessor',
  name: 'direction',
  process: (line, _keys, options, translator) =>
    markLineDirection(
      line,
      LANGUAGES[options.lng ?? translator.language].isRtl,
    ),
};

const i18n = createInstance();

i18n
  .use(valueFormatter)
  .use(directionMarker)
  .use(initReactI18next)
  .init({
    resources: {
      en: { translation: en },
      'fa-AF': { translation: dari },
      ps: { translation: pashto },
    },
    lng: 'en',
    fallbackLng: 'en',
    initAsync: false,
    postProcess: directionMarker.name,
    interpolation: { alwaysFormat: true, escapeValue: false },
  });

export default i18n;
