import { i18n, LANGUAGE_OPTIONS } from '../../i18n';
import { pickOption } from '../sheets/OptionSheet';

/** Resolves with the language code that the user picks, or undefined. */
export default function pickLanguage() {
  return pickOption({
    title: i18n.t('settings.language'),
    selectedValue: i18n.language,
    options: LANGUAGE_OPTIONS,
  });
}
