import { range, sumBy } from 'es-toolkit';

import { composeMatrices, type Matrix3, transformPoint } from '../../domain/photo/planeGeometry';
import { yieldToUi } from '../../services/yieldToUi';
import type { BlockVotes } from './blockVotes';
import type { Estimate } from './estimates';
import { fitHomography, type PointMatch } from './fitHomography';
import type { Level } from './levels';

const SUPPORT_TOLERANCE_PX = 2;
/** The nearby vote at which a block has half of the full weight in a fit. */
const HALF_WEIGHT_VOTE = 2;
const MIN_MATCH_WEIGHT = 0.1;
const MIN_MATCH_COUNT = 3;
/** The larger it is, the less a block that votes elsewhere counts against an estimate. */
const SUPPORT_DAMPING = 3;
const SHIFT_DIRECTION_COUNT = 8;

interface BlockMatch extends PointMatch {
  support: number;
}

/** Finds the center of a block's votes near the position to which `homography` maps the block. */
function matchBlock(block: BlockVotes, homography: Matrix3, tolerancePx: number): BlockMatch {
  const { beforeCenter, searchCenter, radiusPx, votes, meanVote } = block;
  const expected = transformPoint(homography, beforeCenter);
  const expectedColumn = expected.xPx - searchCenter.xPx + radiusPx;
  const expectedRow = expected.yPx - searchCenter.yPx + radiusPx;
  const sidePx = 2 * radiusPx + 1;
  const startColumn = Math.max(0, Math.ceil(expectedColumn - tolerancePx));
  const endColumn = Math.min(sidePx, expectedColumn + tolerancePx);
  const endRow = Math.min(sidePx, expectedRow + tolerancePx);
  let totalVote = 0;
  let totalOffsetX = 0;
  let totalOffsetY = 0;
  for (let row = Math.max(0, Math.ceil(expectedRow - tolerancePx)); row < endRow; row++) {
    const offsetY = row - expectedRow;
    const rowWeight = 1 - Math.abs(offsetY) / tolerancePx;
    for (let column = startColumn; column < endColumn; column++) {
      const offsetX = column - expectedColumn;
      const vote =
        (votes[row * sidePx + column] ?? 0) * rowWeight * (1 - Math.abs(offsetX) / tolerancePx);
      totalVote += vote;
      totalOffsetX += vote * offsetX;
      totalOffsetY += vote * offsetY;
    }
  }
  // The weights above add up to the square of the tolerance, so this is a mean.
  const nearbyVote = totalVote / tolerancePx ** 2;
  return {
    beforePoint: beforeCenter,
    afterPoint: {
      xPx: expected.xPx + totalOffsetX / totalVote,
      yPx: expected.yPx + totalOffsetY / totalVote,
    },
    weight: nearbyVote / (nearbyVote + HALF_WEIGHT_VOTE),
    // The logarithm lets many blocks that agree a little outweigh one that is certain.
    support: Math.log(1 + (nearbyVote - meanVote) / SUPPORT_DAMPING),
  };
}

export function calculateBlockSupport(block: BlockVotes, homography: Matrix3): number {
  return matchBlock(block, homography, SUPPORT_TOLERANCE_PX).support;
}

async function sumSupport(blockVotes: readonly BlockVotes[], homography: Matrix3): Promise<number> {
  const support = sumBy(blockVotes, (block) => calculateBlockSupport(block, homography));
  await yieldToUi();
  return support;
}

/** Repeatedly moves each block to its nearby votes, and fits a homography to where the blocks went. */
export async function refineEstimate(
  level: Level,
  blockVotes: readonly BlockVotes[],
  guess: Matrix3,
): Promise<Estimate> {
  let homography = guess;
  for (const tolerancePx of level.fitTolerancesPx) {
    const matches = blockVotes
      .map((block) => matchBlock(block, homography, tolerancePx))
      .filter(({ weight }) => weight > MIN_MATCH_WEIGHT);
    await yieldToUi();
    if (matches.length < MIN_MATCH_COUNT) return { homography, support: 0 };
    homography = fitHomography(matches, level.beforeSize, level.afterEdges);
    await yieldToUi();
  }
  return { homography, support: await sumSupport(blockVotes, homography) };
}

/**
 * Resolves the least support that `homography` loses to a small shift. Parallel lines fit any other
 * parallel lines, but they fit as well after a shift along the lines, so they add nothing to it.
 */
export async function calculateSupportMargin(
  blockVotes: readonly BlockVotes[],
  { homography, support }: Estimate,
): Promise<number> {
  let maxShiftedSupport = 0;
  for (const index of range(SHIFT_DIRECTION_COUNT)) {
    const angleRad = (2 * Math.PI * index) / SHIFT_DIRECTION_COUNT;
    const shiftXPx = SUPPORT_TOLERANCE_PX * Math.cos(angleRad);
    const shiftYPx = SUPPORT_TOLERANCE_PX * Math.sin(angleRad);
    const shifted = composeMatrices(homography, [1, 0, shiftXPx, 0, 1, shiftYPx, 0, 0, 1]);
    maxShiftedSupport = Math.max(maxShiftedSupport, await sumSupport(blockVotes, shifted));
  }
  return support - maxShiftedSupport;
}
