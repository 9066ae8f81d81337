import { AndroidHaptics, impactAsync, performAndroidHapticsAsync } from 'expo-haptics';
import { Platform } from 'react-native';

import { haptics } from './haptics';

jest.mock('expo-haptics');

beforeEach(() => {
  jest.mocked(impactAsync).mockReset().mockResolvedValue();
  jest.mocked(performAndroidHapticsAsync).mockReset().mockResolvedValue();
});

it('avoids the vibrator service on Android, and uses an impact on iOS', async () => {
  await haptics.playTick();

  expect({
    impactCalls: jest.mocked(impactAsync).mock.calls,
    androidCalls: jest.mocked(performAndroidHapticsAsync).mock.calls,
  }).toEqual(
    Platform.select<object>({
      android: { impactCalls: [], androidCalls: [[AndroidHaptics.Context_Click]] },
      ios: { impactCalls: [[]], androidCalls: [] },
    }),
  );
});
