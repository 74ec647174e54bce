export const LANGUAGES = {
  en: { nativeName: 'English', isRtl: false },
  'fa-AF': { nativeName: 'دری', isRtl: true },
  ps: { nativeName: 'پښتو', isRtl: true },
};

export const LANGUAGE_OPTIONS = Object.entries(LANGUAGES).map(
  ([value, { nativeName }]) => ({ value, label: nativeName }),
);

/** Returns the app language that is closest to a BCP 47 `locale`. */
export function matchLanguage(locale) {
  const [primaryTag] = locale.split('-');
  return { fa: 'fa-AF', prs: 'fa-AF', ps: 'ps' }[primaryTag] ?? 'en';
}

export function getDefaultCalendar(language) {
  return LANGUAGES[language].isRtl ? 'solar' : 'gregorian';
}
