import { LANGUAGES, i18n } from '../../i18n';
import { pickOption } from '../sheets/OptionSheet';

/** Resolves with the language code that the user picks, or undefined. */
export default function pickLanguage() {
  return pickOption({
    title: i18n.t('settings.language'),
    selectedValue: i18n.language,
    options: Object.entries(LANGUAGES).map(([value, { nativeName }]) => ({
      value,
      label: nativeName,
    })),
  });
}
