import type { StampPose } from '../photo/photo';
import { type Attitude, isVerticalPitch } from './cameraPose';
import {
  calculateTwistDeg,
  composeRotations,
  createRotation,
  DEGREES_PER_RADIAN,
  type Quaternion,
} from './quaternion';
import type { Vector3 } from './sensorSamples';

/** Beyond this pitch the phone is nearly flat, and its roll no longer says which edge is up. */
const MAX_UPRIGHT_PITCH_DEG = 60;
const MAX_SAME_GRIP_ROLL_DELTA_DEG = 45;

/** The pose of a Before photo. */
export interface TargetPose extends StampPose {
  /** The roll, in quarter turns, at which the overlay appears upright. */
  gripRollDeg: number;
}

/**
 * The rotation from the live pose to the target, as angles about three perpendicular axes. Each
 * angle, applied alone, reduces the rotation that remains.
 */
export interface PoseCorrection {
  /** About the vertical, positive to the right. Null when either pose has no heading. */
  turnDeg: number | null;
  /** About the user's left-right axis, positive upward. */
  tiltDeg: number;
  /** About the user's forward axis, positive when the right edge must go down. */
  leanDeg: number;
  /** The roll, in quarter turns, at which the user is assumed to hold the phone. */
  gripRollDeg: number;
  /** False when another edge must be up. `leanDeg` is then the roll that brings it there. */
  isGripMatched: boolean;
}

export function isSteepPitch(pitchDeg: number): boolean {
  return Math.abs(pitchDeg) > MAX_UPRIGHT_PITCH_DEG;
}

/** Returns the shortest turn from `fromDeg` to `toDeg`: −180 to 180, positive clockwise. */
export function calculateAngleDeltaDeg(fromDeg: number, toDeg: number): number {
  const differenceDeg = toDeg - fromDeg;
  return differenceDeg - 360 * Math.round(differenceDeg / 360);
}

export function roundToQuarterTurn(angleDeg: number): number {
  return 90 * Math.round(angleDeg / 90);
}

/** A stamp without a roll measures its heading along the top edge. The grip stands in for the roll. */
function convertTargetToAttitude(target: TargetPose): Attitude | null {
  const { headingDeg, pitchDeg, rollDeg, gripRollDeg } = target;
  if (pitchDeg === null) return null;
  if (rollDeg !== null) return { headingDeg, pitchDeg, rollDeg };

  const topEdgeOffsetDeg = pitchDeg < 0 ? gripRollDeg : 180 - gripRollDeg;
  return {
    headingDeg: headingDeg === null ? null : headingDeg - topEdgeOffsetDeg,
    // The direction of the last few degrees is unknown, so vertical is the closest estimate.
    pitchDeg: isVerticalPitch(pitchDeg) ? roundToQuarterTurn(pitchDeg) : pitchDeg,
    rollDeg: gripRollDeg,
  };
}

/** Returns the rotation from `live` to `target`, with y along the live heading and z up. */
function calculateRemainingRotation(live: Attitude, target: Attitude): Quaternion {
  const rotation = composeRotations(
    createRotation('x', -live.pitchDeg),
    createRotation('y', target.rollDeg - live.rollDeg),
    createRotation('x', target.pitchDeg),
  );
  // Without both headings, the smallest rotation that matches gravity has no twist about z.
  const headingDeltaDeg =
    live.headingDeg === null || target.headingDeg === null
      ? calculateTwistDeg(rotation, { x: 0, y: 0, z: 1 })
      : target.headingDeg - live.headingDeg;
  return composeRotations(rotation, createRotation('z', -headingDeltaDeg));
}

/** Returns the horizontal direction of the edge on the user's right. Unlike heading, it is stable over a floor. */
function calculateRightAxis({ pitchDeg, rollDeg }: Attitude, gripRollDeg: number): Vector3 {
  const pitch = pitchDeg / DEGREES_PER_RADIAN;
  const roll = (rollDeg - gripRollDeg) / DEGREES_PER_RADIAN;
  const azimuth = Math.atan2(Math.sin(roll) * Math.sin(pitch), Math.cos(roll));
  return { x: Math.cos(azimuth), y: Math.sin(azimuth), z: 0 };
}

/** Compares two whole rotations. Returns null when `targetPose` has no pitch. */
export function calculatePoseCorrection(
  live: Attitude,
  targetPose: TargetPose,
): PoseCorrection | null {
  const target = convertTargetToAttitude(targetPose);
  if (!target) return null;

  const isLiveSteep = isSteepPitch(live.pitchDeg);
  const gripRollDeg = isLiveSteep ? targetPose.gripRollDeg : roundToQuarterTurn(live.rollDeg);
  const rollDeltaDeg = calculateAngleDeltaDeg(live.rollDeg, target.rollDeg);
  const isGripMatched =
    isLiveSteep ||
    isSteepPitch(target.pitchDeg) ||
    Math.abs(rollDeltaDeg) <= MAX_SAME_GRIP_ROLL_DELTA_DEG;

  const rotation = calculateRemainingRotation(
    isGripMatched ? live : { ...live, rollDeg: target.rollDeg },
    target,
  );
  const rightAxis = calculateRightAxis(live, gripRollDeg);
  const forwardAxis = { x: -rightAxis.y, y: rightAxis.x, z: 0 };
  const hasHeadings = live.headingDeg !== null && target.headingDeg !== null;
  return {
    turnDeg: hasHeadings ? calculateTwistDeg(rotation, { x: 0, y: 0, z: -1 }) : null,
    tiltDeg: calculateTwistDeg(rotation, rightAxis),
    leanDeg: isGripMatched ? calculateTwistDeg(rotation, forwardAxis) : rollDeltaDeg,
    gripRollDeg,
    isGripMatched,
  };
}
