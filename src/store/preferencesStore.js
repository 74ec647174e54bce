import { create } from 'zustand';
import i18n from '../i18n/i18n';
import { getDefaultCalendar, matchLanguage } from '../i18n/languages';

const STORAGE_KEY = 'preferences';

let preferencesStorage;

/** Settings of this phone. They outlive the session. */
export const usePreferencesStore = create(() => ({
  language: 'en',
  /** 'system', 'light' or 'dark'. */
  theme: 'system',
  /** 'solar', 'gregorian', or null to follow the language. */
  calendar: null,
  areNotificationsEnabled: true,
  hasAskedForNotifications: false,
  /** `{deviceId, name}` of the paired printer, or null. */
  printer: null,
  paperMm: 58,
}));

export const selectCalendar = state =>
  state.calendar ?? getDefaultCalendar(state.language);

function applyPreferences(preferences) {
  usePreferencesStore.setState(preferences);
  const { language } = usePreferencesStore.getState();
  if (language !== i18n.language) {
    i18n.changeLanguage(language);
  }
}

export async function loadPreferences(storage) {
  preferencesStorage = storage;
  const { locale } = Intl.DateTimeFormat().resolvedOptions();
  applyPreferences({
    ...usePreferencesStore.getInitialState(),
    language: matchLanguage(locale),
    ...JSON.parse(await storage.getItem(STORAGE_KEY)),
  });
}

/** Persists before it applies: a change of layout direction restarts the app. */
export async function updatePreferences(changes) {
  await preferencesStorage.setItem(
    STORAGE_KEY,
    JSON.stringify({ ...usePreferencesStore.getState(), ...changes }),
  );
  applyPreferences(changes);
}
