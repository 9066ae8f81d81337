import sharp, { type Sharp } from 'sharp';
import { createImagingServices } from '../../test/fakes/createImagingServices';
import { decodePixels } from '../../test/images/pixels';
import { saveFirstJob } from '../../test/scenarios/JobScenario';
import { getUnlockedStorage } from '../../test/scenarios/launchStore';
import { getById } from '../domain/job/jobRecord';
import { readEncryptedFile } from '../storage/encryptedFiles';
import { importPhotos } from './importThunks';

const QUADRANTS_SVG = `<svg width="80" height="60">
  <rect width="40" height="30" fill="#f00"/>
  <rect x="40" width="40" height="30" fill="#0f0"/>
  <rect y="30" width="40" height="30" fill="#00f"/>
  <rect x="40" y="30" width="40" height="30" fill="#fff"/>
</svg>`;

function createQuadrantImage() {
  return sharp(Buffer.from(QUADRANTS_SVG));
}

async function importImage(image: Sharp) {
  const services = createImagingServices();
  const job = await saveFirstJob(services);
  services.photoLibrary.selectFiles([{ bytes: new Uint8Array(await image.toBuffer()) }]);
  const {
    photoIds: [photoId = ''],
  } = await job.store.dispatch(importPhotos({ jobId: job.id, kind: 'progress' }, 1));
  const photo = getById((await job.loadRecord()).photos, photoId);
  const readStoredFile = (path: string) => readEncryptedFile(getUnlockedStorage(job.store), path);
  return {
    stamp: photo.stamp,
    originalBytes: await readStoredFile(photo.filePath),
    thumbnailBytes: await readStoredFile(photo.thumbnailFilePath),
  };
}

/** Returns the colors of the top left, top right, bottom left and bottom right quadrants. */
async function readQuadrantColors(bytes: Uint8Array) {
  const { widthPx, heightPx, getRoundedColor } = await decodePixels(bytes);
  return [0.25, 0.75]
    .flatMap((y) => [0.25, 0.75].map((x) => getRoundedColor(x * widthPx, y * heightPx)))
    .join(' ');
}

it.each([
  [1, 80, '#f00 #0f0 #00f #fff'],
  [2, 80, '#0f0 #f00 #fff #00f'],
  [3, 80, '#fff #00f #0f0 #f00'],
  [4, 80, '#00f #fff #f00 #0f0'],
  [5, 60, '#f00 #00f #0f0 #fff'],
  [6, 60, '#00f #f00 #fff #0f0'],
  [7, 60, '#fff #0f0 #00f #f00'],
  [8, 60, '#0f0 #fff #f00 #00f'],
])(
  'stores a JPEG with EXIF orientation %i upright',
  async (orientation, expectedWidthPx, expectedColors) => {
    const { stamp, originalBytes, thumbnailBytes } = await importImage(
      createQuadrantImage().withMetadata({ orientation }).jpeg(),
    );

    expect(stamp.widthPx).toBe(expectedWidthPx);
    expect(await readQuadrantColors(originalBytes)).toBe(expectedColors);
    expect(await readQuadrantColors(thumbnailBytes)).toBe(expectedColors);
  },
);

it.each([
  ['a PNG screenshot', 'png', [1170, 2532], { width: 1170, height: 2532 }],
  ['a PNG panorama', 'png', [8192, 200], { width: 4096, height: 100 }],
  ['a vertical panorama', 'jpeg', [1000, 16384], { width: 250, height: 4096 }],
  ['a 48 MP photo', 'jpeg', [8064, 6048], { width: 4096, height: 3072 }],
] as const)(
  'stores all of %s as a JPEG of at most 4096 px',
  async (_name, format, [width, height], expectedSize) => {
    const image = sharp(await createQuadrantImage().png().toBuffer());

    const { originalBytes } = await importImage(
      image.resize(width, height, { fit: 'fill', kernel: 'nearest' }).toFormat(format),
    );

    expect(await sharp(originalBytes).metadata()).toMatchObject({
      format: 'jpeg',
      ...expectedSize,
    });
    expect(await readQuadrantColors(originalBytes)).toBe('#f00 #0f0 #00f #fff');
  },
);

it('removes the EXIF that the iOS resizer would copy into PDFs', async () => {
  const exif = { IFD3: { GPSLatitude: '40/1 42/1 46/1' } };

  const { originalBytes } = await importImage(createQuadrantImage().withExif(exif).jpeg());

  expect((await sharp(originalBytes).metadata()).exif).toBeUndefined();
});
