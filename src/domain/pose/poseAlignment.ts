import type { StampPose } from '../photo/photo';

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

/** An angle is null when either pose lacks it. */
export interface Alignment {
  heading: AngleAlignment | null;
  pitch: AngleAlignment | null;
  roll: AngleAlignment | null;
}

export const UNKNOWN_ALIGNMENT: Alignment = { heading: null, pitch: null, roll: null };

/** Returns the shortest turn from `fromDeg` to `toDeg`: −180 to 180, positive clockwise. */
export function calculateAngleDeltaDeg(fromDeg: number, toDeg: number): number {
  const differenceDeg = toDeg - fromDeg;
  return differenceDeg - 360 * Math.round(differenceDeg / 360);
}

function compareAngles(
  liveDeg: number | null,
  beforeDeg: number | null,
  previous: AngleAlignment | null,
): AngleAlignment | null {
  if (liveDeg === null || beforeDeg === null) return null;
  const exactDeltaDeg = calculateAngleDeltaDeg(liveDeg, beforeDeg);
  const changeDeg = previous ? calculateAngleDeltaDeg(previous.deltaDeg, exactDeltaDeg) : Infinity;
  if (Math.abs(changeDeg) < MIN_DELTA_CHANGE_DEG) return previous;

  const deltaDeg = Math.round(exactDeltaDeg);
  const maxDeltaDeg = previous?.isAligned ? ALIGNMENT_RELEASE_DEG : ALIGNMENT_TOLERANCE_DEG;
  return { deltaDeg, isAligned: Math.abs(deltaDeg) <= maxDeltaDeg };
}

/** Compares the live pose with a Before photo's, with hysteresis relative to `previous`. */
export function calculateAlignment(
  livePose: StampPose,
  beforePose: StampPose,
  previous = UNKNOWN_ALIGNMENT,
): Alignment {
  return {
    heading: compareAngles(livePose.headingDeg, beforePose.headingDeg, previous.heading),
    pitch: compareAngles(livePose.pitchDeg, beforePose.pitchDeg, previous.pitch),
    roll: compareAngles(livePose.rollDeg, beforePose.rollDeg, previous.roll),
  };
}
