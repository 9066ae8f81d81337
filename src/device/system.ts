import { noop, compact } from 'es-toolkit';
import uniqueId from 'es-toolkit/compat/uniqueId';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { getLocales } from 'expo-localization';
import { AppState, Linking } from 'react-native';

import type { System } from '../services/system';

export const system: System = {
  getLocaleInfo() {
    const [{ languageCode, languageScriptCode, languageRegionCode, regionCode, temperatureUnit }] =
      getLocales();
    return {
      // `languageTag` is not always a plain tag: it can be "en_US" or "en-US-u-mu-celsius".
      locale: compact([languageCode ?? 'en', languageScriptCode, languageRegionCode]).join('-'),
      regionCode,
      tempUnit: temperatureUnit === 'fahrenheit' ? 'F' : 'C',
    };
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
