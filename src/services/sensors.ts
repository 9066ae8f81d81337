import type { MotionSample, PositionFix } from '../domain/pose/sensorSamples';
import type { Permission } from './permission';

export type Unsubscribe = () => void;

export interface Location extends Permission {
  /** Never prompts or throws. Reports nothing without permission or a fix. */
  watchPosition: (onFix: (fix: PositionFix) => void) => Unsubscribe;
}

export interface Motion {
  /** Reports about ten unfiltered samples a second. Needs no permission. */
  watchMotion: (onSample: (sample: MotionSample) => void) => Unsubscribe;
}
