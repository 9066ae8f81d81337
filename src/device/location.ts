import {
  Accuracy,
  getForegroundPermissionsAsync,
  type LocationOptions,
  requestForegroundPermissionsAsync,
  watchPositionAsync,
} from 'expo-location';

import type { PositionFix } from '../domain/pose/sensorSamples';
import type { Location } from '../services/sensors';
import { getPermissionStatus } from './permission';
import { trackSystemScreen } from './systemScreens';
import { type Listener, type Subscription, watchSensor } from './watchSensor';

const WATCH_OPTIONS: LocationOptions = {
  // The default accuracy relies on Wi-Fi and cell towers, which give no fix offline.
  accuracy: Accuracy.Highest,
  // With Android's default distance filter, a stationary phone keeps its first, least accurate fix.
  distanceInterval: 0,
  timeInterval: 1000,
  mayShowUserSettingsDialog: false,
};

/** Rejects without permission. */
function subscribeToPosition(onFix: Listener<PositionFix>): Promise<Subscription> {
  return watchPositionAsync(WATCH_OPTIONS, ({ coords, timestamp, mocked }) => {
    // iOS marks invalid coordinates with a negative accuracy.
    if (coords.accuracy === null || coords.accuracy < 0) return;
    onFix({
      lat: coords.latitude,
      lng: coords.longitude,
      accuracyM: coords.accuracy,
      fixedAtMs: Math.floor(timestamp),
      isMocked: mocked ?? null,
    });
  });
}

export const location: Location = {
  getPermission: () => getForegroundPermissionsAsync().then(getPermissionStatus),
  requestPermission: () =>
    trackSystemScreen(requestForegroundPermissionsAsync()).then(getPermissionStatus),
  watchPosition: (onFix) => watchSensor(subscribeToPosition, onFix),
};
