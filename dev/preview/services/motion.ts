import type { Motion } from '../../../src/services/sensors';
import { calculateDeviceRotation } from '../deviceRotation';
import { getDeviceState } from '../deviceState';

const SAMPLE_INTERVAL_MS = 100;

export const motion: Motion = {
  watchMotion(onSample) {
    const timer = setInterval(() => {
      onSample({ source: 'rotation', rotation: calculateDeviceRotation(getDeviceState()) });
    }, SAMPLE_INTERVAL_MS);
    return () => clearInterval(timer);
  },
};
