import { compact } from 'es-toolkit';

import { isLandscape } from '../photo/photoGeometry';
import type { PhotoFraming } from './overlayRotation';
import { type Alignment, ALIGNMENT_TOLERANCE_DEG, type AngleAlignment } from './poseAlignment';

const MAX_SAME_GRIP_ROLL_DELTA_DEG = 45;

export type HintDirection =
  'aligned' | 'left' | 'right' | 'up' | 'down' | 'clockwise' | 'counterclockwise';

export interface AimingHint {
  direction: HintDirection;
  text: string;
}

/** Whether the phone has the same edge up as it had for the Before photo. */
export function isOrientationMatched({ roll }: Alignment): boolean {
  return roll !== null && Math.abs(roll.deltaDeg) <= MAX_SAME_GRIP_ROLL_DELTA_DEG;
}

function getHeadingHint({ deltaDeg, isAligned }: AngleAlignment): AimingHint {
  if (isAligned) return { direction: 'aligned', text: 'Heading OK' };
  const direction = deltaDeg > 0 ? 'right' : 'left';
  return { direction, text: `Turn ${direction} ${Math.abs(deltaDeg)}°` };
}

function getPitchHint({ deltaDeg, isAligned }: AngleAlignment): AimingHint {
  if (isAligned) return { direction: 'aligned', text: 'Tilt OK' };
  const direction = deltaDeg > 0 ? 'up' : 'down';
  return { direction, text: `Tilt ${direction} ${Math.abs(deltaDeg)}°` };
}

/** Upright and sideways both count as level. */
function isLevel(rollDeg: number): boolean {
  return Math.abs(rollDeg - 90 * Math.round(rollDeg / 90)) <= ALIGNMENT_TOLERANCE_DEG;
}

function findRollHint(alignment: Alignment, before: PhotoFraming): AimingHint | null {
  const { heading, roll } = alignment;
  const sidewaysText = 'Turn the phone sideways';
  if (!roll || before.rollDeg === null) {
    // Over a floor or ceiling, a matching heading means that the phone is already turned.
    const shouldTurn = isLandscape(before) && !heading?.isAligned;
    return shouldTurn ? { direction: 'counterclockwise', text: sidewaysText } : null;
  }
  if (roll.isAligned) return { direction: 'aligned', text: 'Level OK' };

  const direction = roll.deltaDeg > 0 ? 'clockwise' : 'counterclockwise';
  if (!isOrientationMatched(alignment)) {
    const portraitText = `Turn the phone ${Math.abs(before.rollDeg) > 90 ? 'upside down' : 'upright'}`;
    return { direction, text: isLandscape(before) ? sidewaysText : portraitText };
  }
  const leanText = `Lean ${roll.deltaDeg > 0 ? 'right' : 'left'} ${Math.abs(roll.deltaDeg)}°`;
  return { direction, text: isLevel(before.rollDeg) ? 'Level the phone' : leanText };
}

/** Lists what to do to match the Before photo. An angle that is unknown has no hint. */
export function listAimingHints(alignment: Alignment, before: PhotoFraming): AimingHint[] {
  const { heading, pitch } = alignment;
  return compact([
    heading && getHeadingHint(heading),
    pitch && getPitchHint(pitch),
    findRollHint(alignment, before),
  ]);
}
