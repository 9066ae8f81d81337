import { Accuracy, type LocationObject, watchPositionAsync } from 'expo-location';

import { location } from './location';

jest.mock('expo-location');
jest.useFakeTimers();

const COORDS = {
  latitude: 47.6,
  longitude: -122.3,
  accuracy: 8,
  altitude: null,
  altitudeAccuracy: null,
  heading: null,
  speed: null,
};

beforeEach(() => {
  jest.mocked(watchPositionAsync).mockReset().mockResolvedValue({ remove: jest.fn() });
});

function emitPosition(overrides: Partial<LocationObject>) {
  jest
    .mocked(watchPositionAsync)
    .mock.lastCall?.[1]({ coords: COORDS, timestamp: 0, ...overrides });
}

it('converts an iOS position, which has a fractional time and no mock flag', () => {
  const onFix = jest.fn();
  location.watchPosition(onFix);

  emitPosition({ timestamp: 1000.75 });

  expect(onFix).toHaveBeenCalledWith({
    lat: 47.6,
    lng: -122.3,
    accuracyM: 8,
    fixedAtMs: 1000,
    isMocked: null,
  });
});

it.each([true, false])('reports an Android mock flag of %s', (mocked) => {
  const onFix = jest.fn();
  location.watchPosition(onFix);

  emitPosition({ mocked });

  expect(onFix).toHaveBeenCalledWith(expect.objectContaining({ isMocked: mocked }));
});

it.each([-1, null])('discards a position whose accuracy is %s', (accuracy) => {
  const onFix = jest.fn();
  location.watchPosition(onFix);

  emitPosition({ coords: { ...COORDS, accuracy } });

  expect(onFix).not.toHaveBeenCalled();
});

it('requests every satellite fix, without a settings dialog', () => {
  location.watchPosition(jest.fn());

  expect(watchPositionAsync).toHaveBeenCalledWith(
    {
      accuracy: Accuracy.Highest,
      distanceInterval: 0,
      timeInterval: 1000,
      mayShowUserSettingsDialog: false,
    },
    expect.any(Function),
  );
});

it('can be unsubscribed after the watch failed to start', async () => {
  jest.mocked(watchPositionAsync).mockRejectedValue(new Error('Not authorized'));

  const unsubscribe = location.watchPosition(jest.fn());
  await jest.runAllTimersAsync();

  expect(unsubscribe).not.toThrow();
});
