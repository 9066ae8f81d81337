import readExif from 'exif-reader';
import sharp from 'sharp';
import { buildMarkupShape } from '../../../../test/builders/buildMarkup';
import { buildPhoto } from '../../../../test/builders/buildPhoto';
import { createImagingServices } from '../../../../test/fakes/createImagingServices';
import { createSolidJpeg, decodePixels } from '../../../../test/images/pixels';
import {
  type JobScenario,
  type PhotoOptions,
  saveFirstJob,
} from '../../../../test/scenarios/JobScenario';
import { replaceStoredFile } from '../../../../test/scenarios/replaceStoredFile';
import type { Photo } from '../../../domain/photo/photo';
import {
  DEFAULT_SHARE_CHOICES,
  type ShareChoices,
  type SharedPhotoOptions,
} from '../../../domain/photo/sharedPhoto';
import { renderSharedPhoto, sharePhotos } from './shareThunks';

const SIZE = { widthPx: 1000, heightPx: 750 };
const PLAIN_OPTIONS: SharedPhotoOptions = {
  ...DEFAULT_SHARE_CHOICES,
  hasStamp: false,
  businessName: 'Ridgeline Remodeling',
  locale: 'en-US',
  tempUnit: 'C',
  invalidReadingIds: new Set(),
};

async function saveJobWithBluePhoto(options: PhotoOptions = {}) {
  const services = createImagingServices();
  const job = await saveFirstJob(services);
  const image = { bytes: await createSolidJpeg('blue', SIZE), ...SIZE };
  return { services, job, photo: await job.addPhoto({ image, ...options }) };
}

function renderJpeg(job: JobScenario, photo: Photo, choices: Partial<ShareChoices> = {}) {
  return job.store.dispatch(renderSharedPhoto(photo, { ...PLAIN_OPTIONS, ...choices }));
}

describe('renderSharedPhoto', () => {
  it('keeps the size of a photo without a stamp', async () => {
    const { job, photo } = await saveJobWithBluePhoto();

    expect(await decodePixels(await renderJpeg(job, photo))).toMatchObject(SIZE);
  });

  it('draws the stamp below the last row of the photo', async () => {
    const { job, photo } = await saveJobWithBluePhoto();

    const pixels = await decodePixels(await renderJpeg(job, photo, { hasStamp: true }));

    expect([745, 755].map((yPx) => pixels.getRoundedColor(5, yPx))).toEqual(['#00f', '#000']);
  });

  it.each([
    { hasPosition: false, expectedEquality: true },
    { hasPosition: true, expectedEquality: false },
  ])(
    'with hasPosition $hasPosition, draws equal pixels for two positions: $expectedEquality',
    async ({ hasPosition, expectedEquality }) => {
      const { job, photo } = await saveJobWithBluePhoto();
      const movedPhoto = { ...photo, stamp: { ...photo.stamp, lat: 1, lng: 2, accuracyM: 3 } };
      const choices = { hasStamp: true, hasPosition };

      const pixels = await sharp(await renderJpeg(job, photo, choices))
        .raw()
        .toBuffer();
      const movedPixels = await sharp(await renderJpeg(job, movedPhoto, choices))
        .raw()
        .toBuffer();

      expect(pixels.equals(movedPixels)).toBe(expectedEquality);
    },
  );

  it('drops EXIF that the resizer kept in the 2048 px copy', async () => {
    const { services, job } = await saveJobWithBluePhoto();
    const taggedJpeg = await sharp(await createSolidJpeg('blue', SIZE))
      .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '40/1 42/1 46/1' } })
      .toBuffer();
    services.images.resizeJpeg.mockResolvedValue(new Uint8Array(taggedJpeg));

    const jpegBytes = await renderJpeg(job, await job.addPhoto());

    expect((await sharp(jpegBytes).metadata()).exif).toBeUndefined();
  });

  it('writes the position to EXIF when it is turned on', async () => {
    const { job, photo } = await saveJobWithBluePhoto({ lat: 40.712776, lng: -74.005974 });

    const { exif = Buffer.alloc(0) } = await sharp(
      await renderJpeg(job, photo, { hasPosition: true }),
    ).metadata();

    expect(readExif(exif).GPSInfo).toMatchObject({
      GPSLatitudeRef: 'N',
      GPSLatitude: [40, 42, 45.9936],
      GPSLongitudeRef: 'W',
      GPSLongitude: [74, 0, 21.5064],
    });
  });

  it.each([
    { type: 'arrow', xPx: 300, yPx: 200 },
    { type: 'circle', xPx: 300, yPx: 300 },
    { type: 'freehand', xPx: 200, yPx: 150 },
    { type: 'text', xPx: 100, yPx: 74 },
  ] as const)('draws a red $type through $xPx, $yPx', async ({ type, xPx, yPx }) => {
    const { job, photo } = await saveJobWithBluePhoto();
    const points = [
      { x: 100, y: 100 },
      { x: 500, y: 300 },
    ];
    const markup = [buildMarkupShape({ type, points, text: 'Leak' })];

    const pixels = await decodePixels(await renderJpeg(job, { ...photo, markup }));

    expect(pixels.getRoundedColor(xPx, yPx)).toBe('#f00');
  });

  it('omits markup when it is turned off', async () => {
    const { job, photo } = await saveJobWithBluePhoto();
    const markedPhoto = { ...photo, markup: [buildMarkupShape()] };

    expect(await renderJpeg(job, markedPhoto, { hasMarkup: false })).toEqual(
      await renderJpeg(job, photo),
    );
  });

  it('labels an imported photo that has no stamp', async () => {
    const { job, photo } = await saveJobWithBluePhoto({
      importedFile: { localTime: null, lat: null, lng: null },
    });

    const pixels = await decodePixels(await renderJpeg(job, photo));

    expect([3, 500].map((xPx) => pixels.getRoundedColor(xPx, 745))).toEqual(['#000', '#00f']);
  });
});

describe('sharePhotos', () => {
  it('opens one share sheet with a distinct file name for each photo', async () => {
    const { services, job, photo } = await saveJobWithBluePhoto();

    await job.store.dispatch(sharePhotos([photo, photo], PLAIN_OPTIONS));

    expect(services.sharing.shareImages.mock.calls).toMatchObject([
      [[{ fileName: '001_Progress_2027-03-01.jpg' }, { fileName: '002_Progress_2027-03-01.jpg' }]],
    ]);
  });

  it('names a photo that cannot be decoded', async () => {
    const { job, photo } = await saveJobWithBluePhoto();
    await job.store.dispatch(replaceStoredFile(photo.displayFilePath));

    await expect(job.store.dispatch(sharePhotos([photo], PLAIN_OPTIONS))).rejects.toHaveProperty(
      'userMessage',
      expect.stringContaining('Progress photo, Mar 1, 2027'),
    );
  });

  it('deletes the files written before a failure', async () => {
    const { services, job, photo } = await saveJobWithBluePhoto();
    const photos = [photo, buildPhoto({ jobId: job.id })];

    await expect(job.store.dispatch(sharePhotos(photos, PLAIN_OPTIONS))).rejects.toThrow(
      /could not be drawn/,
    );

    expect(services.fileSystem.listUris('file:///cache/')).toEqual([]);
  });
});
