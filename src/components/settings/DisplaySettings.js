import Calendar from 'lucide-react-native/icons/calendar';
import Languages from 'lucide-react-native/icons/languages';
import SunMoon from 'lucide-react-native/icons/sun-moon';
import { LANGUAGES, useTranslation } from '../../i18n';
import {
  selectCalendar,
  updatePreferences,
  usePreferencesStore,
} from '../../store/preferencesStore';
import { saveLanguage } from '../../store/sessionStore';
import Card from '../Card';
import ListRow from '../ListRow';
import useAction from '../feedback/useAction';
import DividedRows from '../layout/DividedRows';
import { pickOption } from '../sheets/OptionSheet';
import pickLanguage from './pickLanguage';

/** A row that shows the preference `name` and picks one of its `values`. */
function PreferenceRow({ icon, name, value, values }) {
  const { t } = useTranslation();
  const { run } = useAction();
  const getLabel = option => t(`settings.${name}s.${option}`);

  async function changePreference() {
    const nextValue = await pickOption({
      title: t(`settings.${name}`),
      selectedValue: value,
      options: values.map(option => ({
        value: option,
        label: getLabel(option),
      })),
    });
    if (nextValue) {
      await updatePreferences({ [name]: nextValue });
    }
  }

  return (
    <ListRow
      icon={icon}
      title={t(`settings.${name}`)}
      subtitle={getLabel(value)}
      onPress={() => run(changePreference)}
    />
  );
}

export default function DisplaySettings() {
  const { t } = useTranslation();
  const { run } = useAction();
  const language = usePreferencesStore(state => state.language);
  const theme = usePreferencesStore(state => state.theme);
  const calendar = usePreferencesStore(selectCalendar);

  async function changeLanguage() {
    const nextLanguage = await pickLanguage();
    if (nextLanguage && nextLanguage !== language) {
      // The account's language, for mail, is queued first: the preference may restart the app.
      await saveLanguage(nextLanguage);
      await updatePreferences({ language: nextLanguage });
    }
  }

  return (
    <Card padding="rows">
      <DividedRows>
        <ListRow
          icon={Languages}
          title={t('settings.language')}
          subtitle={LANGUAGES[language].nativeName}
          onPress={() => run(changeLanguage)}
        />
        <PreferenceRow
          icon={SunMoon}
          name="theme"
          value={theme}
          values={['system', 'light', 'dark']}
        />
        <PreferenceRow
          icon={Calendar}
          name="calendar"
          value={calendar}
          values={['solar', 'gregorian']}
        />
      </DividedRows>
    </Card>
  );
}
