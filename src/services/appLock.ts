import type { Unsubscribe } from './sensors';

/** "inactive" is behind the app switcher, or behind a prompt, picker or composer of the system. */
export type AppState = 'active' | 'inactive' | 'background';

export interface AppLock {
  /** Whether the phone has a screen lock. Biometrics cannot be enrolled without one. */
  hasPasscode: () => Promise<boolean>;
  /** Asks for biometrics or the passcode. Resolves false on cancel, failure or no passcode. */
  authenticate: (promptMessage: string) => Promise<boolean>;
  /** Hides the app's content in the app switcher. On Android it also blocks screenshots. */
  setAppSwitcherProtection: (isEnabled: boolean) => Promise<void>;
  watchAppState: (onChange: (appState: AppState) => void) => Unsubscribe;
  /** Reports each picker, composer or prompt that closes. On iOS the app is "active" under most. */
  watchSystemScreenClose: (onClose: (openDurationMs: number) => void) => Unsubscribe;
}
