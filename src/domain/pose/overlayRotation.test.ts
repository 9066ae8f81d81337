import { calculateOverlayRotationDeg } from './overlayRotation';

const PORTRAIT = { widthPx: 3024, heightPx: 4032, pitchDeg: 0 };
const LANDSCAPE = { widthPx: 4032, heightPx: 3024, pitchDeg: 0 };

it.each([
  ['upright', 0, { ...PORTRAIT, rollDeg: 3 }],
  ['upside down', 180, { ...PORTRAIT, rollDeg: -178 }],
  ['with the top edge to the left', 90, { ...LANDSCAPE, rollDeg: -88 }],
  ['with the top edge to the right', 270, { ...LANDSCAPE, rollDeg: 91 }],
  ['tipped past vertical', 0, { ...PORTRAIT, pitchDeg: -80, rollDeg: 180 }],
  ['of a floor in portrait', 0, { ...PORTRAIT, rollDeg: null }],
  ['of a floor in landscape', 90, { ...LANDSCAPE, rollDeg: null }],
])('rotates a photo taken %s by %i°', (_description, expectedRotationDeg, framing) => {
  expect(calculateOverlayRotationDeg(framing)).toBe(expectedRotationDeg);
});
