import sharp from 'sharp';

import { loadSkia } from '../../../dev/node/loadSkia';
import { decodePixels } from '../../../test/images/pixels';
import { renderOutline } from './renderOutline';

const WALL_SVG = `<svg width="400" height="300">
  <rect width="400" height="300" fill="#ccc"/>
  <rect id="window" x="100" y="100" width="200" height="100" fill="#444"/>
  <rect id="speck" x="40" y="40" width="3" height="3" fill="#444"/>
</svg>`;

it.each([
  { name: 'the edge of a window', xPx: 99, yPx: 150, expectedRgba: [255, 208, 0, 255] },
  { name: 'a flat area', xPx: 200, yPx: 150, expectedRgba: [0, 0, 0, 0] },
  { name: 'the edge of a speck', xPx: 39, yPx: 41, expectedRgba: [0, 0, 0, 0] },
])('draws $name as $expectedRgba', async ({ xPx, yPx, expectedRgba }) => {
  const jpeg = await sharp(Buffer.from(WALL_SVG)).jpeg({ quality: 100 }).toBuffer();

  const outline = await decodePixels(await renderOutline({ loadSkia }, jpeg));

  expect(outline.getRgba(xPx, yPx)).toEqual(expectedRgba);
});

const TILED_WALL_SVG = `<svg width="400" height="300">
  <pattern id="grout" width="400" height="14" patternUnits="userSpaceOnUse">
    <rect width="400" height="2" fill="#333"/>
  </pattern>
  <rect width="400" height="300" fill="#ccc"/>
  <rect width="400" height="180" fill="url(#grout)"/>
  <rect id="tub" x="100" y="200" width="200" height="80" fill="#f4f4f4"/>
</svg>`;

it('draws the faint edge of a tub below longer and darker grout lines', async () => {
  const jpeg = await sharp(Buffer.from(TILED_WALL_SVG)).jpeg({ quality: 100 }).toBuffer();

  const outline = await decodePixels(await renderOutline({ loadSkia }, jpeg));

  expect(outline.getRgba(99, 240)).toEqual([255, 208, 0, 255]);
});
