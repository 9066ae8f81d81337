import sharp from 'sharp';

import { viewAsBytes } from '../../dev/node/nodeCodecs';
import { drawScene, type SceneName } from '../../dev/scenes/drawScene';
import type { Bytes } from '../../src/domain/bytes';

const ZOOM_PER_REPEAT = 0.05;

export interface SampleImage {
  bytes: Bytes;
  /** Dimensions of the upright image. */
  widthPx: number;
  heightPx: number;
}

/** Stands in for the camera. No two calls return the same image, because a PDF would store it once. */
export type PhotoSource = (sceneName: SceneName) => Promise<SampleImage>;

/** Returns `jpeg` itself when `repeatCount` is 0, and otherwise an ever closer crop of it. */
async function createImage(jpeg: Buffer, repeatCount: number): Promise<SampleImage> {
  const { width, height } = (await sharp(jpeg).metadata()).autoOrient;
  if (repeatCount === 0) return { bytes: viewAsBytes(jpeg), widthPx: width, heightPx: height };

  const left = Math.floor((width * repeatCount * ZOOM_PER_REPEAT) / 2);
  const top = Math.floor((height * repeatCount * ZOOM_PER_REPEAT) / 2);
  const croppedJpeg = await sharp(jpeg)
    .autoOrient()
    .resize(width + 2 * left, height + 2 * top)
    .extract({ left, top, width, height })
    .jpeg({ quality: 90 })
    .toBuffer();
  return { bytes: viewAsBytes(croppedJpeg), widthPx: width, heightPx: height };
}

export function createSceneSource(): PhotoSource {
  const useCounts: Record<SceneName, number> = { before: 0, damaged: 0, finished: 0 };
  return async (sceneName) => {
    const jpeg = await sharp(Buffer.from(drawScene(sceneName)))
      .jpeg({ quality: 90 })
      .toBuffer();
    return createImage(jpeg, useCounts[sceneName]++);
  };
}

/** Cycles through `jpegs`, whatever the scene. */
export function createJpegSource(jpegs: readonly Buffer[]): PhotoSource {
  let useCount = 0;
  return () => {
    const index = useCount++;
    const jpeg = jpegs[index % jpegs.length];
    if (!jpeg) throw new RangeError('jpegs must not be empty');
    return createImage(jpeg, Math.floor(index / jpegs.length));
  };
}
