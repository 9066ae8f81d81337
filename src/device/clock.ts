import { attempt } from 'es-toolkit';
import { getCalendars } from 'expo-localization';
import { AppState } from 'react-native';

import { createUtcOffsetReader } from '../domain/timeZone';
import type { Clock } from '../services/system';
import { createSystemClock, systemClock } from '../services/systemClock';

/** Reads the phone's present time zone. */
export function loadUtcOffsetReader(): Clock['getUtcOffsetMinutes'] {
  const [{ timeZone }] = getCalendars();
  // `Intl` throws for a `timeZone` that it does not list, such as Android's "GMT+05:30".
  const [, readUtcOffset] = attempt(() => (timeZone ? createUtcOffsetReader(timeZone) : null));
  return readUtcOffset ?? systemClock.getUtcOffsetMinutes;
}

/** Follows the phone's time zone. `Date` cannot: Hermes caches its offsets until the app restarts. */
export function createClock(): Clock {
  let readUtcOffset = loadUtcOffsetReader();
  AppState.addEventListener('change', (status) => {
    if (status === 'active') readUtcOffset = loadUtcOffsetReader();
  });
  return createSystemClock((timeMs) => readUtcOffset(timeMs));
}
