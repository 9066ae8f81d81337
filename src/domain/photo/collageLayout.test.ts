import { calculateCollageLayout } from './collageLayout';

const PORTRAIT = { widthPx: 3024, heightPx: 4032 };
const LANDSCAPE = { widthPx: 4032, heightPx: 3024 };

it.each([
  ['portrait', PORTRAIT, PORTRAIT, { beforeWidthPx: 796, afterWidthPx: 796, photoHeightPx: 1061 }],
  [
    'landscape',
    LANDSCAPE,
    LANDSCAPE,
    { beforeWidthPx: 796, afterWidthPx: 796, photoHeightPx: 597 },
  ],
  ['mixed', PORTRAIT, LANDSCAPE, { beforeWidthPx: 573, afterWidthPx: 1019, photoHeightPx: 764 }],
])('keeps the shape of both photos of a %s pair', (_name, before, after, expectedSizes) => {
  expect(calculateCollageLayout(before, after)).toMatchObject(expectedSizes);
});
