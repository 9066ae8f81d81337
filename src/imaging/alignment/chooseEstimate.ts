import { orderBy, sum, sumBy, zip } from 'es-toolkit';
import {
  calculateDistancePx,
  type Matrix3,
  transformPoint,
} from '../../domain/photo/planeGeometry';
import { collectVotes } from './blockVotes';
import type { Estimate } from './estimates';
import type { Level } from './levels';
import { calculateBlockSupport, refineEstimate } from './refineEstimate';

/** An estimate with this share of the best one's support could be the true one. */
const MIN_RUNNER_UP_SUPPORT_RATIO = 0.8;
/** The lead that the best estimate then needs on the blocks that both keep in the picture. */
const MIN_SUPPORT_LEAD = 4;
/** Two estimates that place the matching blocks closer than this are the same result. */
const MIN_DISPLACEMENT_PX = 3;
/** A block whose center is closer than this to the border has too little of the picture to vote. */
const BORDER_WIDTH_PX = 6;

interface Candidate extends Estimate {
  /** One for each block of the level. Null for a block that the estimate moves out of the picture. */
  blockSupports: (number | null)[];
}

async function createCandidate(level: Level, guess: Matrix3): Promise<Candidate> {
  const blockVotes = await collectVotes(level, guess);
  const { homography, support } = await refineEstimate(level, blockVotes, guess);
  const { widthPx, heightPx } = level.afterEdges;
  const blockSupports = blockVotes.map((block) => {
    const { xPx, yPx } = transformPoint(homography, block.beforeCenter);
    const isInside = Math.min(xPx, yPx, widthPx - xPx, heightPx - yPx) >= BORDER_WIDTH_PX;
    return isInside ? calculateBlockSupport(block, homography) : null;
  });
  return { homography, support, blockSupports };
}

/** Measures where `best` has support. Elsewhere both only extrapolate, and may differ harmlessly. */
function calculateDisplacementPx(
  { beforeBlocks }: Level,
  best: Candidate,
  other: Candidate,
): number {
  const weights = best.blockSupports.map((support) => Math.max(0, support ?? 0));
  const totalPx = sumBy(
    zip(beforeBlocks, weights),
    ([{ center }, weight]) =>
      weight *
      calculateDistancePx(
        transformPoint(best.homography, center),
        transformPoint(other.homography, center),
      ),
  );
  return totalPx / sum(weights);
}

/** Compares only shared blocks, because a total favors whichever estimate overlaps more. */
function calculateSupportLead(best: Candidate, other: Candidate): number {
  return sumBy(zip(best.blockSupports, other.blockSupports), ([bestSupport, otherSupport]) =>
    bestSupport === null || otherSupport === null ? 0 : bestSupport - otherSupport,
  );
}

/**
 * Searches `level` around each guess, and resolves the best result. Tiles and bricks also fit one
 * row further on, so it resolves null when another result fits nearly as well.
 */
export async function chooseEstimate(
  level: Level,
  guesses: readonly Matrix3[],
): Promise<Estimate | null> {
  const candidates: Candidate[] = [];
  for (const guess of guesses) candidates.push(await createCandidate(level, guess));
  const [best, ...others] = orderBy(candidates, ['support'], ['desc']);
  if (!best) return null;
  const isAmbiguous = others.some(
    (other) =>
      other.support > MIN_RUNNER_UP_SUPPORT_RATIO * best.support &&
      calculateDisplacementPx(level, best, other) > MIN_DISPLACEMENT_PX &&
      calculateSupportLead(best, other) < MIN_SUPPORT_LEAD,
  );
  return isAmbiguous ? null : best;
}
