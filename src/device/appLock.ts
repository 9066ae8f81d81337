import {
  authenticateAsync,
  getEnrolledLevelAsync,
  type LocalAuthenticationError,
  SecurityLevel,
} from 'expo-local-authentication';
import {
  allowScreenCaptureAsync,
  disableAppSwitcherProtectionAsync,
  enableAppSwitcherProtectionAsync,
  preventScreenCaptureAsync,
} from 'expo-screen-capture';
import { type AppStateStatus, AppState as NativeAppState, Platform } from 'react-native';

import type { AppLock, AppState } from '../services/appLock';
import { consumeExpectedPause, trackSystemScreen, watchSystemScreenClose } from './systemScreens';

const MAX_BLUR_INTENSITY = 1;

/** The prompt was shown, and ended without the owner's confirmation. */
const REFUSAL_ERRORS: LocalAuthenticationError[] = [
  'user_cancel',
  'system_cancel',
  'user_fallback',
  'authentication_failed',
  'timeout',
];

/** On Android, a prompt that starts in the background never settles, and blocks each later one. */
function waitUntilForeground(): Promise<void> {
  if (NativeAppState.currentState !== 'background') return Promise.resolve();
  return new Promise((resolve) => {
    const subscription = NativeAppState.addEventListener('change', (status) => {
      if (status !== 'active') return;
      subscription.remove();
      resolve();
    });
  });
}

function convertAppState(status: AppStateStatus): AppState {
  if (status === 'active') return 'active';
  if (status !== 'background') return 'inactive';
  // Android reports "background" for every pause of the activity, also under the app's own picker.
  return Platform.OS === 'android' && consumeExpectedPause() ? 'inactive' : 'background';
}

export const appLock: AppLock = {
  hasPasscode: async () => (await getEnrolledLevelAsync()) !== SecurityLevel.NONE,

  async authenticate(promptMessage) {
    await waitUntilForeground();
    const result = await trackSystemScreen(authenticateAsync({ promptMessage }));
    if (result.success || REFUSAL_ERRORS.includes(result.error)) return result.success;
    throw new Error(`authenticateAsync failed with error ${result.error}`);
  },

  setAppSwitcherProtection(isEnabled) {
    if (Platform.OS === 'android') {
      return isEnabled ? preventScreenCaptureAsync() : allowScreenCaptureAsync();
    }
    return isEnabled
      ? enableAppSwitcherProtectionAsync(MAX_BLUR_INTENSITY)
      : disableAppSwitcherProtectionAsync();
  },

  watchAppState(onChange) {
    const subscription = NativeAppState.addEventListener('change', (status) =>
      onChange(convertAppState(status)),
    );
    return () => subscription.remove();
  },

  watchSystemScreenClose,
};
