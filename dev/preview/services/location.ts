import type { PositionFix } from '../../../src/domain/pose/sensorSamples';
import type { PermissionStatus } from '../../../src/services/permission';
import type { Location } from '../../../src/services/sensors';
import { getDeviceState, type LocationState, watchDeviceState } from '../deviceState';

const FIX_INTERVAL_MS = 1000;
const SITE_POSITION = { lat: 39.761842, lng: -105.011237 };

const FIX_QUALITIES: Record<LocationState, Pick<PositionFix, 'accuracyM' | 'isMocked'> | null> = {
  good: { accuracyM: 5, isMocked: false },
  'low accuracy': { accuracyM: 120, isMocked: false },
  mocked: { accuracyM: 5, isMocked: true },
  'no fix': null,
  denied: null,
  blocked: null,
};

function getPermission(): Promise<PermissionStatus> {
  const { locationState } = getDeviceState();
  const isRefused = locationState === 'denied' || locationState === 'blocked';
  return Promise.resolve(isRefused ? locationState : 'granted');
}

export const location: Location = {
  getPermission,
  requestPermission: getPermission,
  watchPosition(onFix) {
    function reportFix(): void {
      const quality = FIX_QUALITIES[getDeviceState().locationState];
      if (quality) onFix({ ...SITE_POSITION, ...quality, fixedAtMs: Date.now() });
    }

    reportFix();
    const timer = setInterval(reportFix, FIX_INTERVAL_MS);
    const unsubscribe = watchDeviceState('locationState', reportFix);
    return () => {
      clearInterval(timer);
      unsubscribe();
    };
  },
};
