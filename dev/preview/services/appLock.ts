import { noop } from 'es-toolkit';

import type { AppLock } from '../../../src/services/appLock';
import { getDeviceState, watchDeviceState } from '../deviceState';

export const appLock: AppLock = {
  hasPasscode: () => Promise.resolve(getDeviceState().passcodeState !== 'not set'),
  authenticate: () => Promise.resolve(getDeviceState().passcodeState === 'accepted'),
  // A browser has no app switcher.
  setAppSwitcherProtection: () => Promise.resolve(),
  watchAppState: (onChange) =>
    watchDeviceState('appState', () => onChange(getDeviceState().appState)),
  watchSystemScreenClose: () => noop,
};
