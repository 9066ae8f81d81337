import { calculateDeviceRotation } from '../../../dev/preview/deviceRotation';
import { buildReading } from '../../../test/builders/buildReading';
import { updatePoseEstimate } from '../pose/poseEstimate';
import { createShutterValues, type ShutterInputs } from './shutterValues';

const TIME_MS = Date.parse('2027-03-01T15:00:00.000Z');

function createValues(overrides: Partial<ShutterInputs>) {
  return createShutterValues({
    timeMs: TIME_MS,
    utcOffsetMinutes: -300,
    fix: null,
    poseEstimate: null,
    zoom: 0,
    lens: 'standard',
    readings: [],
    ...overrides,
  });
}

function buildFix(ageMs: number) {
  const fixedAtMs = TIME_MS - ageMs;
  return {
    lat: 40.5,
    lng: -74.25,
    accuracyM: 8,
    fixedAtMs,
    measuredAtMs: fixedAtMs,
    isMocked: true,
  };
}

function buildEstimate(headingDeg: number, ageMs = 0) {
  const rotation = calculateDeviceRotation({ headingDeg, pitchDeg: -10, rollDeg: 0 });
  return updatePoseEstimate(null, { source: 'rotation', rotation }, TIME_MS - ageMs, null);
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

  it.each([60_001, -60_001])('omits a fix whose age is %i ms', (ageMs) => {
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

  it('skips a reading that was entered in error', () => {
    const readings = [buildReading({ id: 'valid' }), buildReading({ isInvalid: true })];

    expect(createValues({ readings }).reading?.id).toBe('valid');
  });

  it('omits the standard lens', () => {
    expect(createValues({ lens: 'standard' })).not.toHaveProperty('lens');
  });

  it('omits a reading that is 60 minutes old', () => {
    const reading = buildReading({ takenAtUtc: '2027-03-01T14:00:00.000Z' });

    expect(createValues({ readings: [reading] }).reading).toBeNull();
  });
});
