export {
  default as FormattersProvider,
  useFormatters,
} from './FormattersProvider';
export {
  default as TranslationProvider,
  useTranslation,
} from './TranslationProvider';
export { default as i18n } from './i18n';
export { LANGUAGE_OPTIONS, LANGUAGES } from './languages';
