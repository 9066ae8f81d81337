import fc from 'fast-check';

import { createErrorHomography } from '../../../dev/scenes/cameraError';
import { frameAlignedPair, hasVisibleDistortion } from './pairAlignment';
import {
  composeMatrices,
  createRectMatrix,
  getBounds,
  type Matrix3,
  transformCorners,
} from './planeGeometry';

const SIZE = { widthPx: 320, heightPx: 240 };
const SIZES = { beforeSize: SIZE, afterSize: SIZE };

const angleDeg = fc.integer({ min: -5, max: 5 });
const handHeldHomography = fc
  .record({
    yawDeg: angleDeg,
    pitchDeg: angleDeg,
    rollDeg: angleDeg,
    scale: fc.constantFrom(0.92, 1, 1.08),
  })
  .map((cameraError) => createErrorHomography(cameraError, SIZE));

function isCropInsideAfter(homography: Matrix3) {
  const crop = frameAlignedPair({ ...SIZES, homography })?.after.crop;
  if (!crop) return false;
  const cropToAfter = composeMatrices(createRectMatrix(getBounds(crop), crop), homography);
  return transformCorners(cropToAfter, crop).every(
    ({ xPx, yPx }) => Math.abs(xPx - 160) < 160.001 && Math.abs(yPx - 120) < 120.001,
  );
}

describe('hasVisibleDistortion', () => {
  it.each<[string, Matrix3]>([
    ['a stretch', [1.12, 0, 0, 0, 1, 0, 0, 0, 1]],
    ['a skew', [1, 0.15, 0, 0, 1, 0, 0, 0, 1]],
    ['a taper', createErrorHomography({ yawDeg: 12 }, SIZE)],
    ['NaN', [NaN, 0, 0, 0, 1, 0, 0, 0, 1]],
  ])('returns true for %s', (_name, homography) => {
    expect(hasVisibleDistortion(homography, SIZE)).toBe(true);
  });

  it('returns false for every hand-held camera error', () => {
    fc.assert(
      fc.property(handHeldHomography, (homography) => {
        expect(hasVisibleDistortion(homography, SIZE)).toBe(false);
      }),
      { seed: 1 },
    );
  });
});

describe('frameAlignedPair', () => {
  it('leaves no empty corner for any hand-held camera error', () => {
    fc.assert(
      fc.property(handHeldHomography, (homography) => {
        expect(isCropInsideAfter(homography)).toBe(true);
      }),
      { seed: 1 },
    );
  });

  it('crops away only what a shift leaves uncovered', () => {
    const framing = frameAlignedPair({ ...SIZES, homography: [1, 0, -20, 0, 1, 10, 0, 0, 1] });

    expect(framing?.before.crop).toEqual({ xPx: 20, yPx: 0, widthPx: 300, heightPx: 230 });
  });

  it('crops a landscape and a portrait photo to their common square', () => {
    const afterSize = { widthPx: 240, heightPx: 320 };

    const framing = frameAlignedPair({
      ...SIZES,
      afterSize,
      homography: [1, 0, -40, 0, 1, 40, 0, 0, 1],
    });

    expect(framing?.before.crop).toEqual({ xPx: 40, yPx: 0, widthPx: 240, heightPx: 240 });
  });

  it('returns null when only half of the photo is common', () => {
    expect(frameAlignedPair({ ...SIZES, homography: [1, 0, 160, 0, 1, 0, 0, 0, 1] })).toBeNull();
  });
});
