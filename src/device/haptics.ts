import { AndroidHaptics, impactAsync, performAndroidHapticsAsync } from 'expo-haptics';
import { Platform } from 'react-native';
import type { Haptics } from '../services/haptics';

export const haptics: Haptics = {
  playTick() {
    // On Android only this call works without VIBRATE, and Context_Click exists in every version.
    // iOS may suppress haptics while the camera is active, so a tick is never the only feedback.
    return Platform.OS === 'android'
      ? performAndroidHapticsAsync(AndroidHaptics.Context_Click)
      : impactAsync();
  },
};
