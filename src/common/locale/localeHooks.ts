import { useMemo } from 'react';

import type { DisplayFormat } from '../../domain/photo/stampText';
import { useServices } from '../../services/ServicesContext';
import type { LocaleInfo } from '../../services/system';
import { useAppSelector } from '../../store/hooks';
import { selectSession } from '../../store/sessionSlice';

export function useLocaleInfo(): LocaleInfo {
  const { system } = useServices();
  return useMemo(() => system.getLocaleInfo(), [system]);
}

export function useLocale(): string {
  return useLocaleInfo().locale;
}

/** Before Setup, the temperature unit is the phone's. */
export function useDisplayFormat(): DisplayFormat {
  const { locale, tempUnit: systemTempUnit } = useLocaleInfo();
  const session = useAppSelector(selectSession);
  const tempUnit = 'settings' in session ? session.settings.profile.tempUnit : systemTempUnit;
  return useMemo(() => ({ locale, tempUnit }), [locale, tempUnit]);
}
