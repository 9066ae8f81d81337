import { isEqual } from 'es-toolkit';
import { type ReactNode, useEffect, useLayoutEffect, useState } from 'react';
import { setAppLocale } from '../../domain/text/appTranslation';
import { replaceLanguage } from '../../domain/text/language';
import { useServices } from '../../services/ServicesContext';
import type { LocaleInfo } from '../../services/system';
import { useAppSelector } from '../../store/hooks';
import { selectAppLanguage } from '../../store/sessionSlice';
import { LocaleContext } from '../../ui/LocaleContext';
import { LocaleInfoContext } from './LocaleInfoContext';

/** Android keeps the app running when the phone's language changes, so it is read on each return. */
function usePhoneLocaleInfo(): LocaleInfo {
  const { system } = useServices();
  const [localeInfo, setLocaleInfo] = useState(() => system.getLocaleInfo());
  useEffect(
    () =>
      system.watchForeground(() => {
        const currentInfo = system.getLocaleInfo();
        if (!isEqual(currentInfo, localeInfo)) setLocaleInfo(currentInfo);
      }),
    [system, localeInfo],
  );
  return localeInfo;
}

/** Provides the phone's locale, in the language that Settings names if there is one. */
export function AppLocaleProvider({ children }: { children: ReactNode }): ReactNode {
  const localeInfo = usePhoneLocaleInfo();
  const language = useAppSelector(selectAppLanguage);
  const locale = language ? replaceLanguage(localeInfo.locale, language) : localeInfo.locale;
  useLayoutEffect(() => setAppLocale(locale), [locale]);

  return (
    <LocaleInfoContext value={localeInfo}>
      <LocaleContext value={locale}>{children}</LocaleContext>
    </LocaleInfoContext>
  );
}
