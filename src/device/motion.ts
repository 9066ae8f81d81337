import {
  Accelerometer,
  DeviceMotion,
  type DeviceMotionMeasurement,
  Magnetometer,
} from 'expo-sensors';
import { Platform } from 'react-native';

import type { DeviceRotation, MotionSample, Vector3 } from '../domain/pose/sensorSamples';
import type { Motion } from '../services/sensors';
import { type Listener, type Subscription, watchSensor } from './watchSensor';

const SAMPLE_INTERVAL_MS = 100;

/** At zero `alpha`, iOS has the x axis pointing north and Android the y axis. */
function convertToAndroidRotation({ alpha, beta, gamma }: DeviceRotation): DeviceRotation {
  return { alpha: Platform.OS === 'ios' ? alpha + Math.PI / 2 : alpha, beta, gamma };
}

/** At rest, the accelerometer's vector points down on iOS and up on Android. */
function convertToUpVector({ x, y, z }: Vector3): Vector3 {
  return Platform.OS === 'ios' ? { x: -x, y: -y, z: -z } : { x, y, z };
}

function subscribeToRotation(onSample: Listener<MotionSample>): Subscription {
  let firstTimestamp: number | undefined;
  DeviceMotion.setUpdateInterval(SAMPLE_INTERVAL_MS);
  return DeviceMotion.addListener(({ rotation }: Partial<DeviceMotionMeasurement>) => {
    // Until the sensor reports, Android omits `rotation` or repeats the previous subscription's.
    if (!rotation) return;
    firstTimestamp ??= rotation.timestamp;
    if (rotation.timestamp === firstTimestamp) return;
    onSample({ source: 'rotation', rotation: convertToAndroidRotation(rotation) });
  });
}

function subscribeToUpVector(onUpVector: Listener<Vector3>): Subscription {
  Accelerometer.setUpdateInterval(SAMPLE_INTERVAL_MS);
  return Accelerometer.addListener((acceleration) => onUpVector(convertToUpVector(acceleration)));
}

function subscribeToCompassVectors(onSample: Listener<MotionSample>): Subscription {
  let magneticField: Vector3 | undefined;
  Magnetometer.setUpdateInterval(SAMPLE_INTERVAL_MS);
  const magnetometerSubscription = Magnetometer.addListener(({ x, y, z }) => {
    magneticField = { x, y, z };
  });
  const accelerometerSubscription = subscribeToUpVector((up) => {
    if (magneticField) onSample({ source: 'vectors', up, magneticField });
  });
  return {
    remove() {
      magnetometerSubscription.remove();
      accelerometerSubscription.remove();
    },
  };
}

async function subscribeToMotion(onSample: Listener<MotionSample>): Promise<Subscription> {
  const [hasMagnetometer, hasRotationSensor] = await Promise.all([
    Magnetometer.isAvailableAsync(),
    DeviceMotion.isAvailableAsync(),
  ]);
  // Without a magnetometer, a rotation sensor measures `alpha` from an arbitrary direction.
  if (!hasMagnetometer) {
    return subscribeToUpVector((up) => onSample({ source: 'vectors', up, magneticField: null }));
  }
  return hasRotationSensor ? subscribeToRotation(onSample) : subscribeToCompassVectors(onSample);
}

export const motion: Motion = {
  watchMotion: (onSample) => watchSensor(subscribeToMotion, onSample),
};
