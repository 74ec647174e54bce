import { createContext, useContext, useMemo } from 'react';
import { useTranslation as useI18next } from 'react-i18next';

const TranslationContext = createContext(null);

/** Resolves each key that takes no `values` once. */
function cacheConstantTexts(translate) {
  const textsByKey = new Map();
  return (key, values) => {
    if (values || Array.isArray(key)) {
      return translate(key, values);
    }
    if (!textsByKey.has(key)) {
      textsByKey.set(key, translate(key));
    }
    return textsByKey.get(key);
  };
}

/** Calls react-i18next's hook once for all `children`, because each call copies the i18n instance. */
export default function TranslationProvider({ children }) {
  const { t, i18n } = useI18next();
  const translation = useMemo(
    () => ({ t: cacheConstantTexts(t), i18n }),
    [t, i18n],
  );
  return (
    <TranslationContext value={translation}>{children}</TranslationContext>
  );
}

/** Returns `{t, i18n}` for the current language. */
export function useTranslation() {
  return useContext(TranslationContext);
}
