import sharp from 'sharp';

import { createImagingServices } from '../../test/fakes/createImagingServices';
import { flattenImage } from './flattenImage';

it.each([
  { alpha: 0, expectedPixel: [255, 255, 255] },
  { alpha: 1, expectedPixel: [0, 0, 0] },
])('converts black with alpha $alpha to $expectedPixel', async ({ alpha, expectedPixel }) => {
  const background = { r: 0, g: 0, b: 0, alpha };
  const png = sharp({ create: { width: 1, height: 1, channels: 4, background } }).png();

  const jpegBytes = await flattenImage(createImagingServices().images, await png.toBuffer(), 0.9);

  expect([...(await sharp(jpegBytes).raw().toBuffer())]).toEqual(expectedPixel);
});
