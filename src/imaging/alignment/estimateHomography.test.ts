import { createErrorHomography } from '../../../dev/scenes/cameraError';
import { createGrayImage, photographScene } from '../../../dev/scenes/grayScene';
import { SeededRandom } from '../../../dev/scenes/SeededRandom';
import { drawBoards, drawPlainFloor } from '../../../dev/scenes/surfaces';
import { drawTileWall } from '../../../dev/scenes/tileWall';
import {
  createSceneImage,
  SCENE_PHOTO_SIZE,
  type SceneOptions,
} from '../../../test/images/scenePhotos';
import {
  calculateDistancePx,
  IDENTITY_MATRIX,
  type Matrix3,
  transformCorners,
  transformPoint,
} from '../../domain/photo/planeGeometry';
import { estimateHomography } from './estimateHomography';
import type { GrayImage } from './grayImage';

const CAMERA_ERROR = { yawDeg: 4, pitchDeg: -3, rollDeg: 3, scale: 1.05 };
const TRUE_HOMOGRAPHY = createErrorHomography(CAMERA_ERROR, SCENE_PHOTO_SIZE);

function calculateCornerErrorPx(homography: Matrix3 | null, expectedHomography: Matrix3) {
  if (!homography) return Infinity;
  const errorsPx = transformCorners(IDENTITY_MATRIX, SCENE_PHOTO_SIZE).map((corner) =>
    calculateDistancePx(
      transformPoint(homography, corner),
      transformPoint(expectedHomography, corner),
    ),
  );
  return Math.max(...errorsPx);
}

function photographNoisyFloor(floorSeed: number, homography: Matrix3, random: SeededRandom) {
  const floor = drawPlainFloor(new SeededRandom(floorSeed));
  const photo = photographScene(floor, SCENE_PHOTO_SIZE, homography);
  return { ...photo, pixels: photo.pixels.map((value) => value + random.pickNumber(-10, 10)) };
}

function addLines(photo: GrayImage) {
  const pixels = photo.pixels.map((value, index) =>
    Math.floor(index / photo.widthPx) % 20 < 2 ? 60 : value,
  );
  return { ...photo, pixels };
}

it.each<SceneOptions>([
  {},
  { yawDeg: 5, pitchDeg: 5, rollDeg: 5, scale: 1.08 },
  { yawDeg: -5, pitchDeg: -5, rollDeg: -5, scale: 0.92 },
  { yawDeg: 3, size: { widthPx: 320, heightPx: 240 } },
  { yawDeg: 3, size: { widthPx: 180, heightPx: 320 } },
  { yawDeg: 3, scale: 1.33, size: { widthPx: 320, heightPx: 320 } },
])('recovers the camera movement %j', async (options) => {
  const homography = await estimateHomography(
    await createSceneImage(),
    await createSceneImage(options),
  );

  const expectedHomography = createErrorHomography(options, SCENE_PHOTO_SIZE, options.size);
  expect(calculateCornerErrorPx(homography, expectedHomography)).toBeLessThan(2);
});

it('aligns a photo whose contrast is reversed', async () => {
  const after = await createSceneImage(CAMERA_ERROR);
  const pixels = after.pixels.map((value) => 255 - value);

  const homography = await estimateHomography(await createSceneImage(), { ...after, pixels });

  expect(calculateCornerErrorPx(homography, TRUE_HOMOGRAPHY)).toBeLessThan(2);
});

it('aligns a photo whose top half is replaced', async () => {
  const after = await createSceneImage(CAMERA_ERROR);
  after.pixels.set((await createSceneImage({ sceneSeed: 2 })).pixels.subarray(0, 240 * 160));

  const homography = await estimateHomography(await createSceneImage(), after);

  expect(calculateCornerErrorPx(homography, TRUE_HOMOGRAPHY)).toBeLessThan(3.2);
});

it.each([
  ['decking', drawBoards('decking', new SeededRandom(1))],
  ['a plain floor', drawPlainFloor(new SeededRandom(1))],
])('aligns %s', async (_name, scene) => {
  const before = photographScene(scene, SCENE_PHOTO_SIZE);
  const after = photographScene(scene, SCENE_PHOTO_SIZE, TRUE_HOMOGRAPHY);

  const homography = await estimateHomography(before, after);

  expect(calculateCornerErrorPx(homography, TRUE_HOMOGRAPHY)).toBeLessThan(3.2);
});

it('returns null for a tile wall whose only fixtures are covered', async () => {
  const wall = await drawTileWall('mosaic', new SeededRandom(1));
  const homography = createErrorHomography({ ...CAMERA_ERROR, yawDeg: 5 }, SCENE_PHOTO_SIZE);
  const after = photographScene(wall, SCENE_PHOTO_SIZE, homography);
  after.pixels.fill(128, 240 * 70, 240 * 260);

  expect(await estimateHomography(photographScene(wall, SCENE_PHOTO_SIZE), after)).toBeNull();
});

it('aligns a plain floor through sensor noise', async () => {
  const homography = await estimateHomography(
    photographNoisyFloor(1, IDENTITY_MATRIX, new SeededRandom(10)),
    photographNoisyFloor(1, TRUE_HOMOGRAPHY, new SeededRandom(11)),
  );

  expect(calculateCornerErrorPx(homography, TRUE_HOMOGRAPHY)).toBeLessThan(3.2);
});

it('returns null for two different plain floors', async () => {
  const homography = await estimateHomography(
    photographNoisyFloor(1, IDENTITY_MATRIX, new SeededRandom(10)),
    photographNoisyFloor(2, IDENTITY_MATRIX, new SeededRandom(11)),
  );

  expect(homography).toBeNull();
});

it('returns null for two surfaces that have only parallel lines in common', async () => {
  const homography = await estimateHomography(
    addLines(photographNoisyFloor(1, IDENTITY_MATRIX, new SeededRandom(10))),
    addLines(photographNoisyFloor(2, IDENTITY_MATRIX, new SeededRandom(11))),
  );

  expect(homography).toBeNull();
});

it.each([2, 3, 4])('returns null for unrelated scene %d', async (sceneSeed) => {
  const after = await createSceneImage({ sceneSeed });

  await expect(estimateHomography(await createSceneImage(), after)).resolves.toBeNull();
});

it.each([
  ['blank', createGrayImage(SCENE_PHOTO_SIZE, () => 0)],
  ['one pixel high', createGrayImage({ widthPx: 320, heightPx: 1 }, ({ xPx }) => xPx)],
])('returns null when the After photo is %s', async (_name, after) => {
  await expect(estimateHomography(await createSceneImage(), after)).resolves.toBeNull();
});
