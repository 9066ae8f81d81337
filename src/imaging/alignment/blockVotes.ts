import { range } from 'es-toolkit';

import { type Matrix3, type PixelPoint, transformPoint } from '../../domain/photo/planeGeometry';
import { yieldToUi } from '../../services/yieldToUi';
import type { EdgeBlock } from './edgeBlocks';
import { DIRECTION_COUNT, NO_EDGE } from './edgeMap';
import type { Level } from './levels';

/** Agreements are whole numbers, which an interpreter adds faster than fractions. */
const FULL_AGREEMENT = 100;
/** A vote is e to the power of this times its score, so the best shifts take nearly all of it. */
const VOTE_SHARPNESS = 2.2;
/** Unrelated edges often reach this score. A block that does no better casts only weak votes. */
const CHANCE_SCORE = 1;

/**
 * Where in the After photo one block might be. A corner votes for one shift, a straight edge for a
 * line of shifts, and a row of tiles for several. No block has to decide alone.
 */
export interface BlockVotes {
  beforeCenter: PixelPoint;
  /** The position of `beforeCenter` in the After photo at a shift of zero. */
  searchCenter: PixelPoint;
  radiusPx: number;
  /** One vote for each shift from `-radiusPx` to `radiusPx` on both axes, row by row. */
  votes: Float64Array;
  /** Nearly 1 for a block that matches somewhere, and nearly 0 for one that does not. */
  meanVote: number;
}

/** Full for parallel edges, falling to 0 at 30° apart, and at most 0 beyond. Its mean is 0. */
function calculateAgreement(beforeDirection: number, afterDirection: number): number {
  if (afterDirection === NO_EDGE) return 0;
  const angleRad = ((afterDirection - beforeDirection) * Math.PI) / DIRECTION_COUNT;
  return Math.round((FULL_AGREEMENT * (Math.cos(2 * angleRad) + Math.cos(4 * angleRad))) / 2);
}

/** Indexed by the direction in the Before photo, then by the direction in the After photo. */
const AGREEMENT_TABLE = range(DIRECTION_COUNT).map((beforeDirection) =>
  Int8Array.from(range(NO_EDGE + 1), (afterDirection) =>
    calculateAgreement(beforeDirection, afterDirection),
  ),
);

/** For each shift, adds up how well the block's samples agree with the After pixels under them. */
function sumAgreements(
  block: EdgeBlock,
  { afterEdges, searchRadiusPx }: Level,
  guess: Matrix3,
): Int32Array {
  const { widthPx, heightPx, directions } = afterEdges;
  const sidePx = 2 * searchRadiusPx + 1;
  const sums = new Int32Array(sidePx * sidePx);
  for (const sample of block.samples) {
    const agreements = AGREEMENT_TABLE[sample.direction] ?? [];
    const { xPx, yPx } = transformPoint(guess, sample);
    const left = Math.floor(xPx) - searchRadiusPx;
    const top = Math.floor(yPx) - searchRadiusPx;
    const startX = Math.max(left, 0);
    const endX = Math.min(left + sidePx, widthPx);
    const endY = Math.min(top + sidePx, heightPx);
    for (let y = Math.max(top, 0); y < endY; y++) {
      let shiftIndex = (y - top) * sidePx + startX - left;
      const endIndex = y * widthPx + endX;
      // Most of an estimate's time is spent in this loop.
      for (let index = y * widthPx + startX; index < endIndex; index++, shiftIndex++) {
        sums[shiftIndex] = (sums[shiftIndex] ?? 0) + (agreements[directions[index] ?? 0] ?? 0);
      }
    }
  }
  return sums;
}

/** A score is a sum divided by the square root of the sample count, which is how chance sums grow. */
function convertToVotes(
  sums: Int32Array,
  sampleCount: number,
): Pick<BlockVotes, 'votes' | 'meanVote'> {
  const { exp } = Math;
  const shiftCount = sums.length;
  const exponentPerSum = VOTE_SHARPNESS / (FULL_AGREEMENT * Math.sqrt(sampleCount));
  const votes = new Float64Array(shiftCount);
  let totalVote = 0;
  for (let index = 0; index < shiftCount; index++) {
    const vote = exp(exponentPerSum * (sums[index] ?? 0));
    votes[index] = vote;
    totalVote += vote;
  }
  const divisor = totalVote / shiftCount + exp(VOTE_SHARPNESS * CHANCE_SCORE);
  for (let index = 0; index < shiftCount; index++) votes[index] = (votes[index] ?? 0) / divisor;
  return { votes, meanVote: totalVote / shiftCount / divisor };
}

/** Searches for each block around the position to which `guess` maps it. */
export async function collectVotes(level: Level, guess: Matrix3): Promise<BlockVotes[]> {
  const blockVotes: BlockVotes[] = [];
  for (const block of level.beforeBlocks) {
    blockVotes.push({
      beforeCenter: block.center,
      searchCenter: transformPoint(guess, block.center),
      radiusPx: level.searchRadiusPx,
      ...convertToVotes(sumAgreements(block, level, guess), block.samples.length),
    });
    await yieldToUi();
  }
  return blockVotes;
}
