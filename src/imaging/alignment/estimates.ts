import { meanBy } from 'es-toolkit';

import type { ImageSize } from '../../domain/photo/photoGeometry';
import {
  calculateDistancePx,
  IDENTITY_MATRIX,
  type Matrix3,
  transformCorners,
  transformPoint,
} from '../../domain/photo/planeGeometry';

/** Refinement would take two estimates that are closer than this to the same result. */
const MIN_DIFFERENCE_PX = 3;

export interface Estimate {
  homography: Matrix3;
  /** How much more the blocks vote for it than for other positions. Chance gives about 0. */
  support: number;
}

function calculateDifferencePx(first: Estimate, second: Estimate, beforeSize: ImageSize): number {
  return meanBy(transformCorners(IDENTITY_MATRIX, beforeSize), (corner) =>
    calculateDistancePx(
      transformPoint(first.homography, corner),
      transformPoint(second.homography, corner),
    ),
  );
}

/** Returns a copy, best first. */
export function sortBySupport(estimates: readonly Estimate[]): Estimate[] {
  return [...estimates].sort((first, second) => second.support - first.support);
}

/** Returns at most `maxCount` estimates that differ from each other, best first. */
export function pickBestEstimates(
  estimates: readonly Estimate[],
  beforeSize: ImageSize,
  maxCount: number,
): Estimate[] {
  const bestEstimates: Estimate[] = [];
  for (const estimate of sortBySupport(estimates)) {
    const isDistinct = bestEstimates.every(
      (other) => calculateDifferencePx(estimate, other, beforeSize) > MIN_DIFFERENCE_PX,
    );
    if (isDistinct) bestEstimates.push(estimate);
    if (bestEstimates.length === maxCount) break;
  }
  return bestEstimates;
}
