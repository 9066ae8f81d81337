import { calculateAngleDeltaDeg, type PoseCorrection } from './poseCorrection';

export const ALIGNMENT_TOLERANCE_DEG = 5;
/** An aligned angle stays aligned up to this delta, so noise at the tolerance changes nothing. */
const ALIGNMENT_RELEASE_DEG = 7;
/** Above the 0.5° of plain rounding, so that noise does not alternate between two numbers. */
const MIN_DELTA_CHANGE_DEG = 0.9;

export interface AngleAlignment {
  /** The whole degrees to add to the live angle to reach the Before photo's. */
  deltaDeg: number;
  isAligned: boolean;
}

/** A `PoseCorrection` as it is displayed. */
export interface PoseAlignment extends Pick<PoseCorrection, 'gripRollDeg' | 'isGripMatched'> {
  turn: AngleAlignment | null;
  tilt: AngleAlignment;
  lean: AngleAlignment;
}

function roundDelta(exactDeltaDeg: number, previous?: AngleAlignment | null): AngleAlignment {
  if (
    previous &&
    Math.abs(calculateAngleDeltaDeg(previous.deltaDeg, exactDeltaDeg)) < MIN_DELTA_CHANGE_DEG
  ) {
    return previous;
  }
  const deltaDeg = Math.round(exactDeltaDeg);
  const maxDeltaDeg = previous?.isAligned ? ALIGNMENT_RELEASE_DEG : ALIGNMENT_TOLERANCE_DEG;
  return { deltaDeg, isAligned: Math.abs(deltaDeg) <= maxDeltaDeg };
}

/** Rounds a correction and applies the tolerance, with hysteresis relative to `previous`. */
export function calculatePoseAlignment(
  { turnDeg, tiltDeg, leanDeg, ...grip }: PoseCorrection,
  previous?: PoseAlignment | null,
): PoseAlignment {
  return {
    ...grip,
    turn: turnDeg === null ? null : roundDelta(turnDeg, previous?.turn),
    tilt: roundDelta(tiltDeg, previous?.tilt),
    lean: roundDelta(leanDeg, previous?.lean),
  };
}
