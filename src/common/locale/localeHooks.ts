import { use, useMemo } from 'react';

import type { Job } from '../../domain/job/job';
import type { DisplayFormat } from '../../domain/photo/stampText';
import { replaceLanguage } from '../../domain/text/language';
import type { LocaleInfo } from '../../services/system';
import { useAppSelector } from '../../store/hooks';
import { selectSession } from '../../store/sessionSlice';
import { useLocale } from '../../ui/LocaleContext';
import { LocaleInfoContext } from './LocaleInfoContext';

export function useLocaleInfo(): LocaleInfo {
  const localeInfo = use(LocaleInfoContext);
  if (!localeInfo) throw new Error('useLocaleInfo must be called inside AppLocaleProvider');
  return localeInfo;
}

/** Before Setup, the temperature unit is the phone's. */
export function useDisplayFormat(): DisplayFormat {
  const locale = useLocale();
  const { tempUnit: systemTempUnit } = useLocaleInfo();
  const session = useAppSelector(selectSession);
  const tempUnit = 'settings' in session ? session.settings.profile.tempUnit : systemTempUnit;
  return useMemo(() => ({ locale, tempUnit }), [locale, tempUnit]);
}

/** Returns the locale of everything that the client of `job` reads. */
export function useClientLocale({ clientLanguage }: Pick<Job, 'clientLanguage'>): string {
  return replaceLanguage(useLocaleInfo().locale, clientLanguage);
}
