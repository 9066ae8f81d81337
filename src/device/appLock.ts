import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';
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

function convertAppState(status: AppStateStatus): AppState {
  if (status === 'active') return 'active';
  if (status !== 'background') return 'inactive';
  // Android reports "background" for every pause of the activity, also under the app's own picker.
  return Platform.OS === 'android' && consumeExpectedPause() ? 'inactive' : 'background';
}

export const appLock: AppLock = {
  hasPasscode: async () => (await getEnrolledLevelAsync()) !== SecurityLevel.NONE,

  async authenticate(promptMessage) {
    const { success } = await trackSystemScreen(authenticateAsync({ promptMessage }));
    return success;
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
