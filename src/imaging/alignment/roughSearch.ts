import {
  calculateDistancePx,
  composeMatrices,
  getBounds,
  getCenter,
  getLongSidePx,
  invertMatrix,
  type Matrix3,
  type PixelPoint,
  transformPoint,
} from '../../domain/photo/planeGeometry';
import { yieldToUi } from '../../services/yieldToUi';
import type { BlockVotes } from './blockVotes';
import { type Estimate, sortBySupport } from './estimates';
import type { Level } from './levels';

const SCALES = [0.9, 0.95, 1, 1.05, 1.1];
const ROTATIONS_DEG = [-5.5, -2.75, 0, 2.75, 5.5];
/** About 8° of aim at the coarse level. */
const MAX_SHIFT_PX = 9;
const SHIFT_GRID_SIDE = 2 * MAX_SHIFT_PX + 1;
/** For each combination of a scale and a rotation. */
const MAX_PEAK_COUNT = 8;
/** Supports are stored in hundredths, because an interpreter adds whole numbers faster. */
const SUPPORT_UNIT = 100;
/** Per squared pixel. Where repeating lines fit in several ways, the smallest movement wins. */
const MOVEMENT_PENALTY = 0.02;
/** From the center. Scale and rotation are penalized by how far they move this point. */
const TYPICAL_POSITION = { xPx: 30, yPx: 0 };

interface BlockSupports {
  /** Relative to the center of the After photo. */
  position: PixelPoint;
  radiusPx: number;
  /** One for each shift of the photo's center from `-radiusPx` to `radiusPx`, row by row. */
  supports: Int32Array;
}

/** Mixes a vote with its four neighbors, because the search takes steps of more than a pixel. */
function getBlurredVote(votes: Float64Array, index: number, sidePx: number): number {
  const rowNeighbors = (votes[index - 1] ?? 0) + (votes[index + 1] ?? 0);
  const columnNeighbors = (votes[index - sidePx] ?? 0) + (votes[index + sidePx] ?? 0);
  return (votes[index] ?? 0) / 4 + ((rowNeighbors + columnNeighbors) * 3) / 16;
}

/** Perspective makes a change of aim move a block near the border further than the center. */
function calculateSupports(
  { votes, radiusPx }: BlockVotes,
  position: PixelPoint,
  perspective: number,
): BlockSupports {
  const { abs, log, round } = Math;
  const { xPx, yPx } = position;
  const sidePx = 2 * radiusPx + 1;
  const supports = new Int32Array(votes.length);
  let index = 0;
  for (let shiftY = -radiusPx; shiftY <= radiusPx; shiftY++) {
    for (let shiftX = -radiusPx; shiftX <= radiusPx; shiftX++, index++) {
      const growth = perspective * (xPx * shiftX + yPx * shiftY);
      const blockShiftX = round(shiftX + xPx * growth);
      const blockShiftY = round(shiftY + yPx * growth);
      if (abs(blockShiftX) >= radiusPx || abs(blockShiftY) >= radiusPx) continue;
      const voteIndex = (blockShiftY + radiusPx) * sidePx + blockShiftX + radiusPx;
      supports[index] = SUPPORT_UNIT * log(1 + getBlurredVote(votes, voteIndex, sidePx) / 2);
    }
  }
  return { position, radiusPx, supports };
}

/** For each shift up to `MAX_SHIFT_PX`, adds up the supports of all blocks, moved by `matrix`. */
function sumSupports(blocks: readonly BlockSupports[], matrix: Matrix3): Int32Array {
  const totals = new Int32Array(SHIFT_GRID_SIDE ** 2);
  for (const { position, radiusPx, supports } of blocks) {
    const sidePx = 2 * radiusPx + 1;
    const moved = transformPoint(matrix, position);
    const left = Math.round(moved.xPx - position.xPx) + radiusPx - MAX_SHIFT_PX;
    const top = Math.round(moved.yPx - position.yPx) + radiusPx - MAX_SHIFT_PX;
    const startX = Math.max(left, 0);
    const endX = Math.min(left + SHIFT_GRID_SIDE, sidePx);
    const endY = Math.min(top + SHIFT_GRID_SIDE, sidePx);
    for (let y = Math.max(top, 0); y < endY; y++) {
      let totalIndex = (y - top) * SHIFT_GRID_SIDE + startX - left;
      const endIndex = y * sidePx + endX;
      for (let index = y * sidePx + startX; index < endIndex; index++, totalIndex++) {
        totals[totalIndex] = (totals[totalIndex] ?? 0) + (supports[index] ?? 0);
      }
    }
  }
  return totals;
}

/** Returns an estimate for each shift whose total is not exceeded by any of its four neighbors. */
function listPeakEstimates(totals: Int32Array, matrix: Matrix3, perspective: number): Estimate[] {
  const [a, b, , d, e] = matrix;
  const movementPx = calculateDistancePx(
    TYPICAL_POSITION,
    transformPoint(matrix, TYPICAL_POSITION),
  );
  const estimates: Estimate[] = [];
  totals.forEach((total, index) => {
    if (total <= (totals[index - 1] ?? 0) || total <= (totals[index - SHIFT_GRID_SIDE] ?? 0)) {
      return;
    }
    if (total < (totals[index + 1] ?? 0) || total < (totals[index + SHIFT_GRID_SIDE] ?? 0)) return;
    const shiftX = (index % SHIFT_GRID_SIDE) - MAX_SHIFT_PX;
    const shiftY = Math.floor(index / SHIFT_GRID_SIDE) - MAX_SHIFT_PX;
    estimates.push({
      homography: [a, b, shiftX, d, e, shiftY, -perspective * shiftX, -perspective * shiftY, 1],
      support:
        total / SUPPORT_UNIT - MOVEMENT_PENALTY * (shiftX ** 2 + shiftY ** 2 + movementPx ** 2),
    });
  });
  return estimates;
}

function createScaledRotation(scale: number, rotationDeg: number): Matrix3 {
  const cosine = scale * Math.cos((rotationDeg * Math.PI) / 180);
  const sine = scale * Math.sin((rotationDeg * Math.PI) / 180);
  return [cosine, -sine, 0, sine, cosine, 0, 0, 0, 1];
}

/** Tries every combination of a scale, a rotation and a change of aim on top of `guess`. */
export async function listRoughEstimates(
  { afterEdges }: Level,
  blockVotes: readonly BlockVotes[],
  guess: Matrix3,
): Promise<Estimate[]> {
  const center = getCenter(getBounds(afterEdges));
  const centering: Matrix3 = [1, 0, -center.xPx, 0, 1, -center.yPx, 0, 0, 1];
  const perspective = 1 / getLongSidePx(afterEdges) ** 2;
  const blocks: BlockSupports[] = [];
  for (const block of blockVotes) {
    blocks.push(
      calculateSupports(block, transformPoint(centering, block.searchCenter), perspective),
    );
    await yieldToUi();
  }
  const estimates: Estimate[] = [];
  for (const scale of SCALES) {
    for (const rotationDeg of ROTATIONS_DEG) {
      const matrix = createScaledRotation(scale, rotationDeg);
      const peaks = listPeakEstimates(sumSupports(blocks, matrix), matrix, perspective);
      for (const peak of sortBySupport(peaks).slice(0, MAX_PEAK_COUNT)) {
        const homography = composeMatrices(
          guess,
          centering,
          peak.homography,
          invertMatrix(centering),
        );
        estimates.push({ ...peak, homography });
      }
      await yieldToUi();
    }
  }
  return estimates;
}
