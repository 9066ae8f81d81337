import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { calculateDeviceRotation, type Pose } from '../../dev/preview/deviceRotation';
import { getAfterCaptureUrl } from '../../src/common/navigation/captureUrls';
import { getJobUrl } from '../../src/common/navigation/routes';
import type { PositionFix } from '../../src/domain/pose/sensorSamples';
import { createFakeServices, type FakeServices } from '../fakes/createFakeServices';
import { flushEffects } from '../flushEffects';
import { renderApp } from '../renderApp';
import { type JobScenario, type PhotoOptions, saveFirstJob } from '../scenarios/JobScenario';
import { pressButton, pressControl } from '../userActions';

/** Two seconds of samples, after which the smoothed pose equals the reported one. */
const SETTLING_SAMPLE_COUNT = 20;

/** Launches the app on a new job and presses Add Before. */
export async function openBeforeCamera(services = createFakeServices()) {
  const job = await saveFirstJob(services);
  await renderApp({ services, url: getJobUrl(job.id) });
  await pressButton('Add Before');
  return { services, job };
}

/** Launches the app on the After camera of a new job's Before photo. */
export async function openAfterCamera(
  beforeOptions: PhotoOptions = {},
  services = createFakeServices(),
) {
  const job = await saveFirstJob(services);
  const pairId = services.crypto.randomUUID();
  await job.addPhoto({ kind: 'before', pairId, ...beforeOptions });
  await renderApp({ services, url: getAfterCaptureUrl(job.id, pairId) });
  await screen.findByRole('img', { name: 'Before photo overlay' });
  await flushEffects();
  return { services, job, pairId };
}

/** Holds the phone still. The default pose is that of `buildShutterValues`. */
export async function aimPhone(services: FakeServices, pose: Partial<Pose> = {}) {
  const rotation = calculateDeviceRotation({ headingDeg: 90, pitchDeg: -10, rollDeg: 0, ...pose });
  await flushEffects();
  for (let index = 0; index < SETTLING_SAMPLE_COUNT; index++) {
    await services.motion.samples.emitEvent({ source: 'rotation', rotation });
  }
}

/** Reports a fix of ±5 m, measured now. */
export async function reportFix(services: FakeServices, overrides: Partial<PositionFix> = {}) {
  await flushEffects();
  await services.location.fixes.emitEvent({
    lat: 39.761842,
    lng: -105.011237,
    accuracyM: 5,
    fixedAtMs: services.clock.getCurrentTime().timeMs,
    isMocked: false,
    ...overrides,
  });
}

/** Delivers both presses before React can render the button as disabled. */
export async function pressButtonTwice(name: string) {
  const button = await screen.findByRole('button', { name, disabled: false });
  act(() => {
    fireEvent.press(button);
    fireEvent.press(button);
  });
}

/** Taps the button `name` with a finger at the shutter's position, `timestampMs` into the test. */
export async function tapShutterPosition(name: string, timestampMs: number) {
  const button = await screen.findByRole('button', { name, disabled: false });
  fireEvent.press(button, { nativeEvent: { pageX: 180, pageY: 600 }, timeStamp: timestampMs });
}

export async function turnOnRapidMode() {
  await pressControl('switch', 'Rapid mode');
  await screen.findByRole('switch', { name: 'Rapid mode', checked: true });
}

export async function waitForReview() {
  await screen.findByText('Keep');
  await flushEffects();
}

export async function takePhoto() {
  await pressButton('Take photo');
  await waitForReview();
}

/** Presses Keep and waits until the review has closed. */
export async function keepReviewedPhoto() {
  await pressButton('Keep');
  await waitFor(() => expect(screen.queryByText('Keep')).not.toBeOnTheScreen());
  await flushEffects();
}

export async function takeAndKeepPhoto() {
  await takePhoto();
  await keepReviewedPhoto();
}

export function openPhotosTab({ services, id }: JobScenario) {
  return renderApp({ services, url: getJobUrl(id) });
}
