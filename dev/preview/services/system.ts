import { noop } from 'es-toolkit';
import Constants from 'expo-constants';

import type { System } from '../../../src/services/system';
import { getDeviceState, watchDeviceState } from '../deviceState';

export const system: System = {
  getLocaleInfo() {
    const { locale } = new Intl.NumberFormat().resolvedOptions();
    const regionCode = new Intl.Locale(locale).region ?? null;
    return { locale, regionCode, tempUnit: regionCode === 'US' ? 'F' : 'C' };
  },
  getBuildTimeMs: () => Number(Constants.expoConfig?.extra?.builtAtMs ?? 0),
  getVersionText: () => '(browser preview)',
  shareText(text) {
    window.alert(text);
    return Promise.resolve();
  },
  keepScreenAwake: () => noop,
  openSettings() {
    window.alert('A phone opens its system settings here. Use the preview controls instead.');
    return Promise.resolve();
  },
  watchForeground: (onChange) =>
    watchDeviceState('appState', () => onChange(getDeviceState().appState !== 'background')),
};
