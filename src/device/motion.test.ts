import { Accelerometer, DeviceMotion, type DeviceSensor, Magnetometer } from 'expo-sensors';
import { Platform } from 'react-native';

import type { MotionSample } from '../domain/pose/sensorSamples';
import { motion } from './motion';

jest.mock('expo-sensors', () => {
  const createSensor = () => ({
    isAvailableAsync: jest.fn(),
    setUpdateInterval: jest.fn(),
    addListener: jest.fn(),
  });
  return {
    Accelerometer: createSensor(),
    DeviceMotion: createSensor(),
    Magnetometer: createSensor(),
  };
});
jest.useFakeTimers();

afterEach(() => jest.restoreAllMocks());

function mockSensor(sensor: DeviceSensor<object>, isAvailable: boolean) {
  const listeners = new Set<(measurement: object) => void>();
  jest.spyOn(sensor, 'isAvailableAsync').mockResolvedValue(isAvailable);
  jest.spyOn(sensor, 'addListener').mockImplementation((listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
  return {
    listeners,
    emit: (measurement: object) => listeners.forEach((listener) => listener(measurement)),
  };
}

async function startWatch({ hasGyroscope = true, hasMagnetometer = true } = {}) {
  const sensors = {
    accelerometer: mockSensor(Accelerometer, true),
    deviceMotion: mockSensor(DeviceMotion, hasGyroscope),
    magnetometer: mockSensor(Magnetometer, hasMagnetometer),
  };
  const samples: MotionSample[] = [];
  const unsubscribe = motion.watchMotion((sample) => samples.push(sample));
  await jest.runAllTimersAsync();
  return { ...sensors, samples, unsubscribe };
}

function buildMeasurement(alpha: number, timestamp: number) {
  return { rotation: { alpha, beta: 0.7854, gamma: 0, timestamp } };
}

describe('with a gyroscope', () => {
  it.each([
    { platform: 'android', alpha: -1.5708 },
    { platform: 'ios', alpha: -3.1416 },
  ] as const)('reports $platform alpha $alpha as -1.5708', async ({ platform, alpha }) => {
    jest.replaceProperty(Platform, 'OS', platform);
    const { deviceMotion, samples } = await startWatch();

    deviceMotion.emit(buildMeasurement(alpha, 1));
    deviceMotion.emit(buildMeasurement(alpha, 2));

    expect(samples).toEqual([
      {
        source: 'rotation',
        rotation: { alpha: expect.closeTo(-1.5708, 4), beta: 0.7854, gamma: 0 },
      },
    ]);
  });

  it('skips a measurement without rotation', async () => {
    const { deviceMotion, samples } = await startWatch();

    deviceMotion.emit({ interval: 100, orientation: 0 });

    expect(samples).toEqual([]);
  });

  it('skips a cached rotation, whose timestamp does not advance', async () => {
    const { deviceMotion, samples } = await startWatch();

    deviceMotion.emit(buildMeasurement(0.5, 1));
    deviceMotion.emit(buildMeasurement(0.5, 1));

    expect(samples).toEqual([]);
  });
});

describe('without a gyroscope', () => {
  it.each([
    { platform: 'android', acceleration: { x: 0.1, y: 0.9, z: 0.4 } },
    { platform: 'ios', acceleration: { x: -0.1, y: -0.9, z: -0.4 } },
  ] as const)(
    'reports the up vector and magnetic field on $platform',
    async ({ platform, acceleration }) => {
      jest.replaceProperty(Platform, 'OS', platform);
      const { accelerometer, magnetometer, samples } = await startWatch({ hasGyroscope: false });

      magnetometer.emit({ x: 20, y: -40, z: 5, timestamp: 1 });
      accelerometer.emit({ ...acceleration, timestamp: 1 });

      expect(samples).toEqual([
        {
          source: 'vectors',
          up: { x: 0.1, y: 0.9, z: 0.4 },
          magneticField: { x: 20, y: -40, z: 5 },
        },
      ]);
    },
  );

  it('reports nothing before the first magnetic field', async () => {
    const { accelerometer, samples } = await startWatch({ hasGyroscope: false });

    accelerometer.emit({ x: 0, y: 1, z: 0 });

    expect(samples).toEqual([]);
  });

  it('stops both sensors when unsubscribed', async () => {
    const { accelerometer, magnetometer, unsubscribe } = await startWatch({ hasGyroscope: false });

    unsubscribe();
    await jest.runAllTimersAsync();

    expect([...accelerometer.listeners, ...magnetometer.listeners]).toEqual([]);
  });
});

describe('without a magnetometer', () => {
  it.each([true, false])(
    'reports a null magnetic field when hasGyroscope is %s',
    async (hasGyroscope) => {
      const { accelerometer, samples } = await startWatch({ hasGyroscope, hasMagnetometer: false });

      accelerometer.emit({ x: 0, y: 1, z: 0 });

      expect(samples).toMatchObject([{ source: 'vectors', magneticField: null }]);
    },
  );
});
