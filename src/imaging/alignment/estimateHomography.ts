/**
 * A homography is the 3 × 3 matrix that says how a picture moves when its camera is turned. The work
 * between two photos changes color, texture and light, but the edges that remain keep their
 * directions. So:
 *
 * 1. Reduce both photos to edge directions, at three levels of detail (`levels`, `edgeMap`).
 * 2. Cut the Before photo into blocks, which vote for where they fit (`edgeBlocks`, `blockVotes`).
 * 3. At the coarse level, try every camera movement against the votes (`roughSearch`).
 * 4. Improve the best few (`refineEstimate`), and go on only with a clear best (`chooseEstimate`).
 * 5. Accept the last one only if it has clearly more support than chance or a nearby position.
 */
import { uniqBy } from 'es-toolkit';

import { hasVisibleDistortion } from '../../domain/photo/pairAlignment';
import type { ImageSize } from '../../domain/photo/photoGeometry';
import {
  createCenteredRect,
  createRectMatrix,
  getBounds,
  getCenter,
  type Matrix3,
} from '../../domain/photo/planeGeometry';
import { collectVotes } from './blockVotes';
import { chooseEstimate } from './chooseEstimate';
import { type Estimate, pickBestEstimates } from './estimates';
import type { GrayImage } from './grayImage';
import { createLevels, type Level } from './levels';
import { calculateSupportMargin, refineEstimate } from './refineEstimate';
import { listRoughEstimates } from './roughSearch';

/** The size of the images that every constant in this directory was tuned for. */
export const ALIGNMENT_LONG_SIDE_PX = 320;

const ROUGH_ESTIMATE_COUNT = 8;
const COARSE_ESTIMATE_COUNT = 3;
/** At the fine level, where unrelated photos reach about 3. */
const MIN_SUPPORT_MARGIN = 7;

/** Center on center. Photos of different shapes may share their long side, width or height. */
function listFirstGuesses(beforeSize: ImageSize, afterSize: ImageSize): Matrix3[] {
  const afterCenter = getCenter(getBounds(afterSize));
  const scales = [
    1,
    afterSize.widthPx / beforeSize.widthPx,
    afterSize.heightPx / beforeSize.heightPx,
  ];
  return uniqBy(scales, (scale) => scale.toFixed(1)).map((scale) =>
    createRectMatrix(getBounds(beforeSize), createCenteredRect(afterCenter, beforeSize, scale)),
  );
}

async function searchCoarseLevel(level: Level): Promise<Estimate[]> {
  const estimates: Estimate[] = [];
  for (const guess of listFirstGuesses(level.beforeSize, level.afterEdges)) {
    const blockVotes = await collectVotes(level, guess);
    const roughEstimates = await listRoughEstimates(level, blockVotes, guess);
    for (const { homography } of pickBestEstimates(
      roughEstimates,
      level.beforeSize,
      ROUGH_ESTIMATE_COUNT,
    )) {
      estimates.push(await refineEstimate(level, blockVotes, homography));
    }
  }
  return pickBestEstimates(estimates, level.beforeSize, COARSE_ESTIMATE_COUNT);
}

/** Returns the same movement for images of twice the size. */
function doubleResolution([a, b, c, d, e, f, g, h, i]: Matrix3): Matrix3 {
  return [a, b, 2 * c, d, e, 2 * f, g / 2, h / 2, i];
}

/**
 * Resolves the matrix that maps a Before pixel to its After pixel. Resolves null when the photos have
 * too little in common, or when the best fit would visibly distort one. Both images must be
 * `ALIGNMENT_LONG_SIDE_PX` on their long side.
 */
export async function estimateHomography(
  before: GrayImage,
  after: GrayImage,
): Promise<Matrix3 | null> {
  const levels = await createLevels(before, after);
  const coarseEstimates = await searchCoarseLevel(levels.coarse);
  const guesses = coarseEstimates.map(({ homography }) => doubleResolution(homography));
  const middle = await chooseEstimate(levels.middle, guesses);
  if (!middle) return null;
  const fineVotes = await collectVotes(levels.fine, middle.homography);
  const fine = await refineEstimate(levels.fine, fineVotes, middle.homography);
  if ((await calculateSupportMargin(fineVotes, fine)) < MIN_SUPPORT_MARGIN) return null;
  const homography = doubleResolution(fine.homography);
  return hasVisibleDistortion(homography, before) ? null : homography;
}
