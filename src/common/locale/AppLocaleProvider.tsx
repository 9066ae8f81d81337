import { type ReactNode, useLayoutEffect } from 'react';
import { setAppLocale } from '../../domain/text/appTranslation';
import { replaceLanguage } from '../../domain/text/language';
import { useAppSelector } from '../../store/hooks';
import { selectAppLanguage } from '../../store/sessionSlice';
import { LocaleContext } from '../../ui/LocaleContext';
import { useLocaleInfo } from './localeHooks';

/** Provides the phone's locale, in the language that Settings names if there is one. */
export function AppLocaleProvider({ children }: { children: ReactNode }): ReactNode {
  const { locale: phoneLocale } = useLocaleInfo();
  const language = useAppSelector(selectAppLanguage);
  const locale = language ? replaceLanguage(phoneLocale, language) : phoneLocale;
  useLayoutEffect(() => setAppLocale(locale), [locale]);

  return <LocaleContext value={locale}>{children}</LocaleContext>;
}
