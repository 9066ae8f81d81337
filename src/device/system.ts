import { noop, compact } from 'es-toolkit';
import uniqueId from 'es-toolkit/compat/uniqueId';
import Constants from 'expo-constants';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { getLocales, type Locale } from 'expo-localization';
import { AppState, Linking, Platform, Share } from 'react-native';

import type { System } from '../services/system';

/** `languageTag` is not always a plain tag: it can be "en_US" or "en-US-u-mu-celsius". */
function formatLocale(
  { languageTag, languageCode, languageScriptCode, languageRegionCode }: Locale,
  regionCode: string | null,
): string {
  // iOS also reports an implied script, and Hermes would resolve "es-Latn-US" to "es".
  const scriptCode = languageTag.split(/[-_]/).find((subtag) => subtag === languageScriptCode);
  return compact([languageCode ?? 'en', scriptCode, languageRegionCode ?? regionCode]).join('-');
}

export const system: System = {
  getLocaleInfo() {
    const locales = getLocales();
    const [preferredLocale] = locales;
    // A language that is chosen for this app alone can have no region. The phone's languages follow it.
    const regionCode = locales.find((locale) => locale.regionCode)?.regionCode ?? null;
    return {
      locale: formatLocale(preferredLocale, regionCode),
      regionCode,
      tempUnit: preferredLocale.temperatureUnit === 'fahrenheit' ? 'F' : 'C',
    };
  },

  getVersionText() {
    const osText =
      Platform.OS === 'android'
        ? `Android ${Platform.constants.Release}, ${Platform.constants.Model}`
        : `iOS ${Platform.Version}`;
    return `${Constants.expoConfig?.version ?? 'unknown'} (${osText})`;
  },

  getBuildTimeMs: () => Number(Constants.expoConfig?.extra?.builtAtMs ?? 0),

  async shareText(text) {
    await Share.share({ message: text });
  },

  keepScreenAwake() {
    // Android rejects both calls while no activity is attached, and no wake lock is needed then.
    const tag = uniqueId('task');
    activateKeepAwakeAsync(tag).catch(noop);
    return () => void deactivateKeepAwake(tag).catch(noop);
  },

  openSettings: () => Linking.openSettings(),

  watchForeground(onChange) {
    let wasForeground = AppState.currentState !== 'background';
    const subscription = AppState.addEventListener('change', (state) => {
      // iOS reports "inactive" under a system prompt, then "active" again.
      const isForeground = state !== 'background';
      if (isForeground === wasForeground) return;
      wasForeground = isForeground;
      onChange(isForeground);
    });
    return () => subscription.remove();
  },
};
