import sharp from 'sharp';

import { loadSkia } from '../../../dev/node/loadSkia';
import { createFakeJpeg } from '../../../test/fakes/fakeJpeg';
import { createSolidJpeg, decodePixels } from '../../../test/images/pixels';
import { concatBytes } from '../../domain/bytes';
import type { Canvas } from './Canvas';
import { type Graphics, withGraphics } from './Graphics';

const images = { loadSkia };
const SIZE = { widthPx: 100, heightPx: 60 };
const TEXT_OPTIONS = { fontSizePx: 20, color: 'black', maxWidthPx: 100 };

async function drawOnWhite(drawContent: (canvas: Canvas, graphics: Graphics) => void) {
  const jpeg = await withGraphics(images, (graphics) => {
    const canvas = graphics.createCanvas(SIZE);
    canvas.fillRect(canvas.bounds, 'white');
    drawContent(canvas, graphics);
    return canvas.encodeJpeg(0.9);
  });
  return decodePixels(jpeg);
}

afterEach(() => jest.restoreAllMocks());

it('scales a bitmap into its destination', async () => {
  const jpeg = await createSolidJpeg('red', { widthPx: 400, heightPx: 400 });

  const pixels = await drawOnWhite((canvas, graphics) =>
    canvas.drawBitmap(graphics.decodeBitmap(jpeg), { xPx: 50, yPx: 0, widthPx: 50, heightPx: 60 }),
  );

  expect([pixels.getRoundedColor(40, 30), pixels.getRoundedColor(60, 30)]).toEqual([
    '#fff',
    '#f00',
  ]);
});

it('applies the EXIF orientation', async () => {
  const jpeg = await sharp(await createSolidJpeg('red', SIZE))
    .withMetadata({ orientation: 6 })
    .toBuffer();

  const bitmap = await withGraphics(images, (graphics) => graphics.decodeBitmap(jpeg));

  expect([bitmap.widthPx, bitmap.heightPx]).toEqual([60, 100]);
});

it('rejects bytes that are not an image', async () => {
  const decoding = withGraphics(images, (graphics) => graphics.decodeBitmap(createFakeJpeg()));

  await expect(decoding).rejects.toThrow('MakeImageFromEncoded returned null');
});

it('passes Skia a buffer that holds only the bytes of a subarray', async () => {
  const jpeg = await createSolidJpeg('red', SIZE);
  const subarray = concatBytes([new Uint8Array(12), jpeg]).subarray(12);
  const fromBytes = jest.spyOn((await loadSkia()).Skia.Data, 'fromBytes');

  await withGraphics(images, (graphics) => graphics.decodeBitmap(subarray));

  expect(fromBytes.mock.calls[0]?.[0].buffer.byteLength).toBe(jpeg.length);
});

it('disposes a bitmap when drawing throws', async () => {
  const dispose = jest.fn();

  const drawing = withGraphics(images, (graphics) => {
    graphics.createBitmap(new Uint8Array(4), { widthPx: 1, heightPx: 1 }).skImage.dispose = dispose;
    throw new Error('Drawing failed');
  });

  await expect(drawing).rejects.toThrow('Drawing failed');
  expect(dispose).toHaveBeenCalledTimes(1);
});

it('reads pixels in red, green, blue, alpha order', async () => {
  const pixels = await withGraphics(images, (graphics) => {
    const canvas = graphics.createCanvas({ widthPx: 1, heightPx: 1 });
    canvas.fillRect(canvas.bounds, '#102030');
    return canvas.readRgbaPixels();
  });

  expect([...pixels]).toEqual([16, 32, 48, 255]);
});

it('strokes a path through a transform', async () => {
  const pixels = await drawOnWhite((canvas) =>
    canvas.drawTransformed([1, 0, 0, 0, 1, 30, 0, 0, 1], () =>
      canvas.strokePath('M0 10 L100 10', { color: 'blue', widthPx: 8 }),
    ),
  );

  expect([pixels.getRoundedColor(50, 10), pixels.getRoundedColor(50, 40)]).toEqual([
    '#fff',
    '#00f',
  ]);
});

it('draws nothing outside a clip', async () => {
  const pixels = await drawOnWhite((canvas) =>
    canvas.drawClipped({ xPx: 0, yPx: 0, widthPx: 50, heightPx: 60 }, () =>
      canvas.fillRect(canvas.bounds, 'black'),
    ),
  );

  expect([pixels.getRoundedColor(40, 30), pixels.getRoundedColor(60, 30)]).toEqual([
    '#000',
    '#fff',
  ]);
});

it('draws text in the bundled font', async () => {
  const pixels = await drawOnWhite((canvas) =>
    canvas.drawText('I', { ...TEXT_OPTIONS, fontSizePx: 50, align: 'center', xPx: 0, yPx: 0 }),
  );

  expect([pixels.getRoundedColor(40, 30), pixels.getRoundedColor(50, 30)]).toEqual([
    '#fff',
    '#000',
  ]);
});

it.each([
  { maxLineCount: undefined, expectedHeightPx: 72 },
  { maxLineCount: 2, expectedHeightPx: 48 },
])('wraps text with a line limit of $maxLineCount', async ({ maxLineCount, expectedHeightPx }) => {
  const size = await withGraphics(images, (graphics) =>
    graphics
      .createCanvas(SIZE)
      .measureText('Ridgeline Roofing Company', { ...TEXT_OPTIONS, maxLineCount }),
  );

  expect(size.heightPx).toBe(expectedHeightPx);
});

it('averages every source pixel when it reduces a bitmap', async () => {
  // The top quarter is opaque, and the four central pixels are transparent.
  const rgbaPixels = new Uint8Array(8 * 8 * 4).fill(255, 0, 2 * 8 * 4);

  const [, , , alpha] = await withGraphics(images, (graphics) => {
    const canvas = graphics.createCanvas({ widthPx: 1, heightPx: 1 });
    canvas.drawBitmap(
      graphics.createBitmap(rgbaPixels, { widthPx: 8, heightPx: 8 }),
      canvas.bounds,
    );
    return canvas.readRgbaPixels();
  });

  expect(alpha).toBeCloseTo(64, -1);
});
