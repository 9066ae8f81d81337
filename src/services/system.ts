import type { TempUnit } from '../domain/reading/temperature';
import type { Unsubscribe } from './sensors';

export interface CurrentTime {
  timeMs: number;
  /** `timeMs` in ISO 8601. */
  timeUtc: string;
  /** Positive east of Greenwich. */
  utcOffsetMinutes: number;
}

export interface Clock {
  getCurrentTime: () => CurrentTime;
  /** The offset at `timeMs`, which daylight saving can make differ from the current one. */
  getUtcOffsetMinutes: (timeMs: number) => number;
}

export interface LocaleInfo {
  /** A BCP 47 language tag that `Intl` accepts. */
  locale: string;
  regionCode: string | null;
  tempUnit: TempUnit;
}

export interface System {
  getLocaleInfo: () => LocaleInfo;
  /** The versions of the app and the OS, and on Android the phone's model. */
  getVersionText: () => string;
  /** When this build of the app was made, in ms since the epoch. 0 when that is unknown. */
  getBuildTimeMs: () => number;
  /** Opens the share sheet with plain text. It needs no file. */
  shareText: (text: string) => Promise<void>;
  /** Prevents the screen from locking, which would suspend the app. Returns the release function. */
  keepScreenAwake: () => () => void;
  /** Opens this app's page in system settings. */
  openSettings: () => Promise<void>;
  /** Reports each move to or from the background. A system prompt over the app is not one on iOS. */
  watchForeground: (onChange: (isForeground: boolean) => void) => Unsubscribe;
}
