import { range } from 'es-toolkit';
import sharp from 'sharp';

import { type CameraError, createErrorHomography } from '../../dev/scenes/cameraError';
import { loadGrayScene, photographScene } from '../../dev/scenes/grayScene';
import { SeededRandom } from '../../dev/scenes/SeededRandom';
import type { ImageSize } from '../../src/domain/photo/photoGeometry';
import type { GrayImage } from '../../src/imaging/alignment/grayImage';

export const SCENE_PHOTO_SIZE = { widthPx: 240, heightPx: 320 };

export interface SceneOptions extends CameraError {
  /** Each seed is an unrelated scene. */
  sceneSeed?: number;
  size?: ImageSize;
}

/** Light gray triangles. No pixel is dark, so an empty corner shows. */
function drawTriangles(random: SeededRandom): string {
  const triangles = range(150).map(() => {
    const [x, y] = [random.pickNumber(0, 440), random.pickNumber(0, 440)];
    const points = range(3).map(() => [
      x + random.pickNumber(-60, 60),
      y + random.pickNumber(-60, 60),
    ]);
    const gray = Math.round(random.pickNumber(160, 250));
    return `<polygon points="${points.join(' ')}" fill="rgb(${gray},${gray},${gray})"/>`;
  });
  return `<svg width="440" height="440"><rect width="440" height="440" fill="#ccc"/>${triangles.join('')}</svg>`;
}

/** With no camera error it is the Before photo. */
export async function createSceneImage({
  sceneSeed = 1,
  size = SCENE_PHOTO_SIZE,
  ...cameraError
}: SceneOptions = {}): Promise<GrayImage> {
  const scene = await loadGrayScene(Buffer.from(drawTriangles(new SeededRandom(sceneSeed))));
  const homography = createErrorHomography(cameraError, SCENE_PHOTO_SIZE, size);
  return photographScene(scene, SCENE_PHOTO_SIZE, homography, size);
}

/** `createSceneImage` as a real JPEG, in the form that `JobScenario.addPhoto` takes. */
export async function createScenePhoto(options?: SceneOptions) {
  const { widthPx, heightPx, pixels } = await createSceneImage(options);
  const raw = { width: widthPx, height: heightPx, channels: 1 } as const;
  const jpeg = await sharp(Buffer.from(pixels), { raw }).jpeg({ quality: 90 }).toBuffer();
  return { bytes: new Uint8Array(jpeg), widthPx, heightPx };
}
