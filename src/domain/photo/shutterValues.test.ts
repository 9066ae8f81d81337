import { calculateDeviceRotation } from '../../../dev/preview/deviceRotation';
import { buildPhoto } from '../../../test/builders/buildPhoto';
import { buildReading } from '../../../test/builders/buildReading';
import { UNKNOWN_POSE } from '../pose/cameraPose';
import { updatePoseEstimate } from '../pose/poseEstimate';
import { createShutterValues, findLaterPhoto, type ShutterInputs } from './shutterValues';

const TIME_MS = Date.parse('2027-03-01T15:00:00.000Z');

function createValues(overrides: Partial<ShutterInputs>) {
  return createShutterValues({
    timeMs: TIME_MS,
    utcOffsetMinutes: -300,
    fix: null,
    poseEstimate: null,
    zoom: 0,
    readings: [],
    ...overrides,
  });
}

function buildFix(ageMs: number) {
  return { lat: 40.5, lng: -74.25, accuracyM: 8, fixedAtMs: TIME_MS - ageMs, isMocked: true };
}

function buildEstimate(headingDeg: number, ageMs = 0) {
  const rotation = calculateDeviceRotation({ headingDeg, pitchDeg: -10, rollDeg: 0 });
  return updatePoseEstimate(null, { source: 'rotation', rotation }, TIME_MS - ageMs, UNKNOWN_POSE);
}

describe('createShutterValues', () => {
  it('includes a fix that is 60 s old, with its own time and mock flag', () => {
    expect(createValues({ fix: buildFix(60_000) })).toMatchObject({
      lat: 40.5,
      lng: -74.25,
      accuracyM: 8,
      locationFixedAtUtc: '2027-03-01T14:59:00.000Z',
      isLocationMocked: true,
    });
  });

  it('includes a fix that is 30 s ahead of the clock', () => {
    expect(createValues({ fix: buildFix(-30_000) }).lat).toBe(40.5);
  });

  it.each([60_001, -30_001])('omits a fix whose age is %i ms', (ageMs) => {
    expect(createValues({ fix: buildFix(ageMs) })).toMatchObject({
      lat: null,
      lng: null,
      accuracyM: null,
      locationFixedAtUtc: null,
      isLocationMocked: null,
    });
  });

  it.each([
    [92.44, 92.4],
    [359.97, 0],
  ])('rounds a heading of %d° to %d°', (headingDeg, expectedDeg) => {
    expect(createValues({ poseEstimate: buildEstimate(headingDeg) }).headingDeg).toBe(expectedDeg);
  });

  it('omits a pose that is more than 2 s old', () => {
    expect(createValues({ poseEstimate: buildEstimate(90, 2001) })).toMatchObject({
      headingDeg: null,
      headingAxis: null,
      pitchDeg: null,
      rollDeg: null,
    });
  });

  it('includes a reading that is 59 minutes old', () => {
    const reading = buildReading({ takenAtUtc: '2027-03-01T14:01:00.000Z' });

    expect(createValues({ readings: [reading] }).reading).toEqual({
      ...reading,
      isInvalid: undefined,
    });
  });

  it('omits a reading that is 60 minutes old', () => {
    const reading = buildReading({ takenAtUtc: '2027-03-01T14:00:00.000Z' });

    expect(createValues({ readings: [reading] }).reading).toBeNull();
  });
});

describe('findLaterPhoto', () => {
  const photo = buildPhoto({ capturedAtUtc: '2027-03-01T15:00:00.000Z' });

  it('returns the last photo when the clock is earlier', () => {
    expect(findLaterPhoto([photo], '2027-03-01T14:59:59.000Z')).toBe(photo);
  });

  it('returns null when the times are equal', () => {
    expect(findLaterPhoto([photo], '2027-03-01T15:00:00.000Z')).toBeNull();
  });
});
