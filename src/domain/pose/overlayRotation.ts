import type { PhotoStamp } from '../photo/photo';
import { isLandscape } from '../photo/photoGeometry';
import { isSteepPitch } from './poseCorrection';

export type PhotoFraming = Pick<PhotoStamp, 'widthPx' | 'heightPx' | 'pitchDeg' | 'rollDeg'>;

/** A floor, a ceiling or an imported photo does not say which edge of the phone was up. */
export function isOverlayRotationUncertain({ pitchDeg }: PhotoFraming): boolean {
  return pitchDeg === null || isSteepPitch(pitchDeg);
}

/**
 * Returns the clockwise rotation that shows an upright photo as the portrait viewfinder showed it.
 * A floor or ceiling has no roll: the result then assumes that a sideways phone had its top edge to
 * the left, and may be wrong by 180°.
 */
export function calculateOverlayRotationDeg(framing: PhotoFraming): number {
  const rollDeg = framing.rollDeg ?? 0;
  if (isLandscape(framing)) return rollDeg > 0 ? 270 : 90;
  // A nearly flat phone keeps the orientation that it last had, whatever its roll.
  return Math.abs(rollDeg) > 135 && !isSteepPitch(framing.pitchDeg ?? 0) ? 180 : 0;
}
