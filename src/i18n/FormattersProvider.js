import { createContext, useContext, useMemo } from 'react';
import { createFormatters } from './formatters';
import { useTranslation } from './TranslationProvider';

const FormattersContext = createContext(null);

export default function FormattersProvider({
  language,
  calendar,
  getNow,
  children,
}) {
  const { t } = useTranslation();
  const formatters = useMemo(
    () => createFormatters({ t, language, calendar, getNow }),
    [t, language, calendar, getNow],
  );
  return <FormattersContext value={formatters}>{children}</FormattersContext>;
}

/** Returns the functions of `createFormatters` for the current language and calendar. */
export function useFormatters() {
  return useContext(FormattersContext);
}
