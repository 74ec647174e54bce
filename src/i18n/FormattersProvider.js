import { createContext, useContext, useMemo } from 'react';
import { createFormatters } from './formatters';
import i18n from './i18n';

const FormattersContext = createContext(null);

export default function FormattersProvider({
  language,
  calendar,
  getNow,
  children,
}) {
  const formatters = useMemo(() => {
    const t = i18n.getFixedT(language);
    return createFormatters({ t, language, calendar, getNow });
  }, [language, calendar, getNow]);
  return <FormattersContext value={formatters}>{children}</FormattersContext>;
}

/** Returns the functions of `createFormatters` for the current language and calendar. */
export function useFormatters() {
  return useContext(FormattersContext);
}
