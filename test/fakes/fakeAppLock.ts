import type { AppState } from '../../src/services/appLock';
import { FakeEventSource } from './FakeEventSource';

/** A phone with a passcode, whose owner passes every prompt. */
export function createFakeAppLock() {
  const appStates = new FakeEventSource<AppState>();
  const systemScreenCloses = new FakeEventSource<number>();
  return {
    hasPasscode: jest.fn(() => Promise.resolve(true)),
    authenticate: jest.fn<Promise<boolean>, [string]>(() => Promise.resolve(true)),
    setAppSwitcherProtection: jest.fn<Promise<void>, [boolean]>(() => Promise.resolve()),
    watchAppState: appStates.addListener,
    watchSystemScreenClose: systemScreenCloses.addListener,
    appStates,
    systemScreenCloses,
  };
}
