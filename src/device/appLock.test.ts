import { delay, noop } from 'es-toolkit';
import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';
import * as ScreenCapture from 'expo-screen-capture';
import { AppState, Platform } from 'react-native';

import { mockAppState } from '../../test/mockAppState';
import { appLock } from './appLock';
import { trackSystemScreen } from './systemScreens';

jest.mock('expo-local-authentication', () => ({
  ...jest.requireActual<object>('expo-local-authentication'),
  authenticateAsync: jest.fn(),
  getEnrolledLevelAsync: jest.fn(),
}));
jest.mock('expo-screen-capture');

beforeEach(() => {
  AppState.currentState = 'active';
});

function watchAppStates() {
  const { emitState } = mockAppState();
  const onChange = jest.fn();
  appLock.watchAppState(onChange);
  return { emitState, onChange };
}

it.each([
  [SecurityLevel.NONE, false],
  [SecurityLevel.SECRET, true],
  [SecurityLevel.BIOMETRIC_STRONG, true],
])('resolves hasPasscode for security level %i to %s', async (level, expected) => {
  jest.mocked(getEnrolledLevelAsync).mockResolvedValue(level);

  await expect(appLock.hasPasscode()).resolves.toBe(expected);
});

it('resolves false for a cancelled prompt', async () => {
  jest.mocked(authenticateAsync).mockResolvedValue({ success: false, error: 'user_cancel' });

  await expect(appLock.authenticate('Unlock')).resolves.toBe(false);
});

it('rejects when the phone cannot show the prompt', async () => {
  jest.mocked(authenticateAsync).mockResolvedValue({ success: false, error: 'not_available' });

  await expect(appLock.authenticate('Unlock')).rejects.toThrow('not_available');
});

it('shows no prompt while the app is in the background', async () => {
  mockAppState();
  jest.mocked(authenticateAsync).mockClear();
  AppState.currentState = 'background';

  void appLock.authenticate('Unlock');
  await delay(0);

  expect(authenticateAsync).not.toHaveBeenCalled();
});

it.each([
  ['ios', true, 'enableAppSwitcherProtectionAsync'],
  ['ios', false, 'disableAppSwitcherProtectionAsync'],
  ['android', true, 'preventScreenCaptureAsync'],
  ['android', false, 'allowScreenCaptureAsync'],
] as const)(
  'on %s sets the protection to %s with %s',
  async (platform, isEnabled, functionName) => {
    jest.replaceProperty(Platform, 'OS', platform);

    await appLock.setAppSwitcherProtection(isEnabled);

    expect(jest.mocked(ScreenCapture)[functionName]).toHaveBeenCalledTimes(1);
  },
);

it.each([
  ['android', 'inactive'],
  ['ios', 'background'],
] as const)('on %s reports "background" under a picker as %s', async (platform, expectedState) => {
  jest.replaceProperty(Platform, 'OS', platform);
  const { emitState, onChange } = watchAppStates();

  const pickerResult = trackSystemScreen(Promise.resolve());
  emitState('background');
  await pickerResult;

  expect(onChange).toHaveBeenCalledWith(expectedState);
});

it('reports "background" after a picker has failed', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const { emitState, onChange } = watchAppStates();
  await Promise.allSettled([trackSystemScreen(Promise.reject(new Error('No activity')))]);

  emitState('background');

  expect(onChange).toHaveBeenCalledWith('background');
});

it('reports "background" for the second pause when a picker never settles', () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const { emitState, onChange } = watchAppStates();
  void trackSystemScreen(new Promise(noop));

  emitState('background');
  emitState('active');
  emitState('background');

  expect(onChange.mock.calls).toEqual([['inactive'], ['active'], ['background']]);
});

it('reports how long a system screen was open', async () => {
  jest.useFakeTimers();
  const onClose = jest.fn();
  appLock.watchSystemScreenClose(onClose);

  void trackSystemScreen(delay(90_000));
  await jest.runAllTimersAsync();

  expect(onClose).toHaveBeenCalledWith(90_000);
});
