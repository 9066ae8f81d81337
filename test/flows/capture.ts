import { screen, waitFor } from '@testing-library/react-native';

import { calculateDeviceRotation, type Pose } from '../../dev/preview/deviceRotation';
import type { PositionFix } from '../../src/domain/sensorSamples';
import type { FakeServices } from '../fakes/createFakeServices';
import { pressButton } from '../userActions';

/** Two seconds of samples, after which the smoothed pose equals the reported one. */
const SETTLING_SAMPLE_COUNT = 20;

/** Holds the phone still. The default pose is that of `buildShutterValues`. */
export async function aimPhone(services: FakeServices, pose: Partial<Pose> = {}) {
  const rotation = calculateDeviceRotation({ headingDeg: 90, pitchDeg: -10, rollDeg: 0, ...pose });
  for (let index = 0; index < SETTLING_SAMPLE_COUNT; index++) {
    await services.motion.samples.emitEvent({ source: 'rotation', rotation });
  }
}

/** Reports a fix of ±5 m, measured now. */
export function reportFix(services: FakeServices, overrides: Partial<PositionFix> = {}) {
  return services.location.fixes.emitEvent({
    lat: 39.761842,
    lng: -105.011237,
    accuracyM: 5,
    fixedAtMs: services.clock.getCurrentTime().timeMs,
    isMocked: false,
    ...overrides,
  });
}

/** Presses the shutter and waits for the review. */
export async function takePhoto() {
  await pressButton('Take photo');
  await screen.findByRole('button', { name: 'Keep' });
}

/** Presses Keep and waits until the review has closed. */
export async function keepReviewedPhoto() {
  await pressButton('Keep');
  await waitFor(() => expect(screen.queryAllByRole('button', { name: 'Retake' }).length).toBe(0));
}

export async function takeAndKeepPhoto() {
  await takePhoto();
  await keepReviewedPhoto();
}
