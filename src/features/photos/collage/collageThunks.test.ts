import sharp from 'sharp';

import { createGrayImage } from '../../../../dev/scenes/grayScene';
import { SeededRandom } from '../../../../dev/scenes/SeededRandom';
import { createFakeJpeg } from '../../../../test/fakes/fakeJpeg';
import {
  calculateMeanDifference,
  createSolidJpeg,
  decodePixels,
} from '../../../../test/images/pixels';
import type { PhotoOptions } from '../../../../test/scenarios/JobScenario';
import { saveImagePair, saveScenePair } from '../../../../test/scenarios/saveImagePair';
import type { Markup } from '../../../domain/photo/markup';
import { Canvas } from '../../../imaging/graphics/Canvas';
import { type CollageOptions, createCollage, shareCollage } from './collageThunks';

const PORTRAIT = { widthPx: 300, heightPx: 400 };
const OPTIONS: CollageOptions = { format: 'sideBySide', isAsShot: false, locale: 'en-US' };

async function saveRedAndBluePair(beforeOptions: PhotoOptions = {}) {
  return saveImagePair(
    { image: { ...PORTRAIT, bytes: await createSolidJpeg('red', PORTRAIT) }, ...beforeOptions },
    {
      image: { ...PORTRAIT, bytes: await createSolidJpeg('blue', PORTRAIT) },
      capturedAtUtc: '2027-03-05T15:00:00.000Z',
    },
  );
}

/** Compares the same square of both photos of a side-by-side image. */
async function calculatePanelDifference(jpegBytes: Uint8Array) {
  const extractPanel = (left: number) =>
    sharp(jpegBytes).extract({ left, top: 100, width: 796, height: 796 }).toBuffer();
  return calculateMeanDifference(await extractPanel(0), await extractPanel(804));
}

function watchDrawnTexts() {
  const drawText = jest.spyOn(Canvas.prototype, 'drawText');
  return () => drawText.mock.calls.map(([text]) => text);
}

afterEach(() => jest.restoreAllMocks());

it.each([
  { format: 'sideBySide', widthPx: 1600, heightPx: 1369 },
  { format: 'square', widthPx: 1440, heightPx: 1440 },
  { format: 'story', widthPx: 1080, heightPx: 1920 },
] as const)(
  'draws Before, then After, at $widthPx × $heightPx for $format',
  async ({ format, widthPx, heightPx }) => {
    const { job, pair } = await saveRedAndBluePair();

    const { jpegBytes } = await job.store.dispatch(createCollage(pair, { ...OPTIONS, format }));

    const pixels = await decodePixels(jpegBytes);
    expect(pixels).toMatchObject({ widthPx, heightPx });
    expect(pixels.getRoundedColor(widthPx * 0.4, heightPx * 0.3)).toBe('#f00');
    expect(pixels.getRoundedColor(widthPx * 0.6, heightPx * 0.6)).toBe('#00f');
  },
);

it('shows the same view in both panels of a pair that was aimed differently', async () => {
  const { job, pair } = await saveScenePair({ yawDeg: 4, rollDeg: 3 });

  const { jpegBytes } = await job.store.dispatch(createCollage(pair, OPTIONS));

  expect(await calculatePanelDifference(jpegBytes)).toBeLessThan(3);
});

it('leaves the panels unaligned when isAsShot is set', async () => {
  const { job, pair } = await saveScenePair({ yawDeg: 4, rollDeg: 3 });

  const { jpegBytes } = await job.store.dispatch(
    createCollage(pair, { ...OPTIONS, isAsShot: true }),
  );

  expect(await calculatePanelDifference(jpegBytes)).toBeGreaterThan(10);
});

it('draws no text except the labels, the dates and the business', async () => {
  const { job, pair } = await saveRedAndBluePair();
  const listDrawnTexts = watchDrawnTexts();

  await job.store.dispatch(
    createCollage({ ...pair, after: { ...pair.after, caption: 'Back bedroom' } }, OPTIONS),
  );

  expect(listDrawnTexts()).toEqual([
    'BEFORE',
    'Mar 1, 2027',
    'AFTER',
    'Mar 5, 2027',
    'Ridgeline Roofing',
    'ROOFING AND WATERPROOFING',
  ]);
});

it('labels an imported photo in place of its date', async () => {
  const { job, pair } = await saveRedAndBluePair({
    importedFile: { localTime: null, lat: null, lng: null },
  });
  const listDrawnTexts = watchDrawnTexts();

  await job.store.dispatch(createCollage(pair, OPTIONS));

  expect(listDrawnTexts().slice(0, 2)).toEqual(['BEFORE', 'Imported']);
});

it('draws the markup of a photo', async () => {
  const { job, pair } = await saveRedAndBluePair();
  const markup: Markup = [
    {
      type: 'freehand',
      color: 'white',
      text: '',
      points: [
        { x: 100, y: 500 },
        { x: 650, y: 500 },
      ],
    },
  ];

  const { jpegBytes } = await job.store.dispatch(
    createCollage({ ...pair, after: { ...pair.after, markup } }, OPTIONS),
  );

  expect((await decodePixels(jpegBytes)).getRoundedColor(1200, 618)).toBe('#fff');
});

it('keeps markup at the left edge of a photo in the square format', async () => {
  const { job, pair } = await saveRedAndBluePair();
  const points = [
    { x: 20, y: 100 },
    { x: 20, y: 900 },
  ];
  const markup: Markup = [{ type: 'freehand', color: 'white', text: '', points }];

  const { jpegBytes } = await job.store.dispatch(
    createCollage(
      { ...pair, before: { ...pair.before, markup } },
      { ...OPTIONS, format: 'square' },
    ),
  );

  expect((await decodePixels(jpegBytes)).getRoundedColor(19, 650)).toBe('#fff');
});

it('leaves out the EXIF data of a photo', async () => {
  const { services, job, pair } = await saveRedAndBluePair();
  const exif = { IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '40/1 42/1 46/1' } };
  const jpeg = await sharp(await createSolidJpeg('red', PORTRAIT))
    .withExif(exif)
    .toBuffer();
  services.images.resizeJpeg.mockResolvedValue(new Uint8Array(jpeg));
  const after = await job.addPhoto({ kind: 'after', pairId: pair.id });

  const { jpegBytes } = await job.store.dispatch(createCollage({ ...pair, after }, OPTIONS));

  expect((await sharp(jpegBytes).metadata()).exif).toBeUndefined();
});

it('reduces an image of pure noise until it is under 500 KB', async () => {
  const random = new SeededRandom(1);
  const { pixels, ...size } = createGrayImage({ widthPx: 796, heightPx: 1061 }, () =>
    random.pickNumber(0, 255),
  );
  const jpeg = await sharp(pixels, { raw: { width: 796, height: 1061, channels: 1 } })
    .jpeg()
    .toBuffer();
  const image = { ...size, bytes: new Uint8Array(jpeg) };
  const { job, pair } = await saveImagePair({ image }, { image });

  const { jpegBytes } = await job.store.dispatch(
    createCollage(pair, { ...OPTIONS, isAsShot: true }),
  );

  expect(jpegBytes.length).toBeLessThan(500_000);
  expect((await decodePixels(jpegBytes)).widthPx).toBe(1200);
});

it('rejects when no encoding is under 500 KB', async () => {
  const { job, pair } = await saveRedAndBluePair();
  jest.spyOn(Canvas.prototype, 'encodeJpeg').mockReturnValue(createFakeJpeg(500_000));

  await expect(job.store.dispatch(createCollage(pair, OPTIONS))).rejects.toThrow(
    'No encoding of the collage is under 500000 bytes',
  );
});

it("names the file after the business and the After photo's date", async () => {
  const { services, job, pair } = await saveRedAndBluePair();

  await job.store.dispatch(shareCollage(pair, createFakeJpeg()));

  expect(services.sharing.openShareSheet.mock.calls).toMatchObject([
    [{ fileName: 'Before-After_Ridgeline-Roofing_2027-03-05.jpg', mimeType: 'image/jpeg' }],
  ]);
});
