import { loadSkia } from '../../dev/node/loadSkia';
import { createSolidJpeg, decodePixels } from '../../test/images/pixels';
import { createScenePhoto, type SceneOptions } from '../../test/images/scenePhotos';
import { frameAlignedPair, framePhotoAsShot } from '../domain/photo/pairAlignment';
import { IDENTITY_MATRIX, transformCorners } from '../domain/photo/planeGeometry';
import { alignPhotos } from './alignPhotos';
import { renderFramedPhoto } from './framedPhoto';

const images = { loadSkia };

async function renderAlignedAfter(afterOptions: SceneOptions) {
  const { bytes: jpegBytes } = await createScenePhoto(afterOptions);
  const alignment = await alignPhotos(images, (await createScenePhoto()).bytes, jpegBytes);
  const framing = alignment && frameAlignedPair(alignment);
  if (!framing) throw new Error('The pair was not aligned');
  return decodePixels(
    await renderFramedPhoto(images, { jpegBytes, markup: [], framing: framing.after }),
  );
}

it.each<SceneOptions>([
  { yawDeg: 5, pitchDeg: -5, rollDeg: 5, scale: 1.08 },
  { rollDeg: -4, size: { widthPx: 320, heightPx: 240 } },
])('leaves no empty corner in an After photo with %j', async (afterOptions) => {
  const { widthPx, heightPx, getRoundedColor } = await renderAlignedAfter(afterOptions);

  const corners = transformCorners(IDENTITY_MATRIX, {
    widthPx: widthPx - 1,
    heightPx: heightPx - 1,
  });
  expect(corners.map(({ xPx, yPx }) => getRoundedColor(xPx, yPx))).toEqual([
    '#fff',
    '#fff',
    '#fff',
    '#fff',
  ]);
});

it('moves the markup with the photo', async () => {
  const size = { widthPx: 100, heightPx: 100 };
  const jpeg = await renderFramedPhoto(images, {
    jpegBytes: await createSolidJpeg('blue', size),
    markup: [
      {
        type: 'freehand',
        color: 'white',
        text: '',
        points: [
          { x: 500, y: 100 },
          { x: 500, y: 900 },
        ],
      },
    ],
    framing: { ...framePhotoAsShot(size), matrix: [1, 0, 25, 0, 1, 0, 0, 0, 1] },
  });

  expect((await decodePixels(jpeg)).getRoundedColor(1080, 720)).toBe('#fff');
});
