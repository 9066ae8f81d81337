import { calculateCollageLayout } from './collageLayout';

const PORTRAIT = { widthPx: 3024, heightPx: 4032 };
const LANDSCAPE = { widthPx: 4032, heightPx: 3024 };

it.each([
  ['portrait', PORTRAIT, PORTRAIT, 796, 796, 1061],
  ['landscape', LANDSCAPE, LANDSCAPE, 796, 796, 597],
  ['mixed', PORTRAIT, LANDSCAPE, 573, 1019, 764],
])(
  'keeps the shape of both photos of a %s pair side by side',
  (_name, before, after, beforeWidthPx, afterWidthPx, heightPx) => {
    expect(calculateCollageLayout('sideBySide', before, after)).toMatchObject({
      before: { widthPx: beforeWidthPx, heightPx },
      after: { widthPx: afterWidthPx, heightPx },
    });
  },
);

it('fills a square with a row of portrait photos', () => {
  expect(calculateCollageLayout('square', PORTRAIT, PORTRAIT)).toMatchObject({
    before: { xPx: 0, yPx: 88, widthPx: 716, heightPx: 1132 },
    after: { xPx: 724, yPx: 88, widthPx: 716, heightPx: 1132 },
    footer: { yPx: 1220, heightPx: 220 },
  });
});

it('fills a story with a column of landscape photos, inside its margins', () => {
  expect(calculateCollageLayout('story', LANDSCAPE, LANDSCAPE)).toMatchObject({
    before: { xPx: 0, yPx: 208, widthPx: 1080, heightPx: 642 },
    after: { xPx: 0, yPx: 938, widthPx: 1080, heightPx: 642 },
    footer: { yPx: 1580, heightPx: 220 },
  });
});

it('cuts at most a quarter from a photo', () => {
  expect(calculateCollageLayout('story', PORTRAIT, PORTRAIT).before).toMatchObject({
    widthPx: 536,
    heightPx: 953,
  });
});

it('puts the footer below the taller photo of a mixed pair', () => {
  expect(calculateCollageLayout('square', PORTRAIT, LANDSCAPE).footer.yPx).toBe(1220);
});
