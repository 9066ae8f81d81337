import type { PhotoStamp } from '../photo/photo';
import { isLandscape } from '../photo/photoGeometry';

export type PhotoFraming = Pick<PhotoStamp, 'widthPx' | 'heightPx' | 'rollDeg'>;

/**
 * Returns the clockwise rotation that shows an upright photo as the portrait viewfinder showed it.
 * A floor or ceiling has no roll: the result then assumes that a sideways phone had its top edge to
 * the left, and may be wrong by 180°.
 */
export function calculateOverlayRotationDeg(framing: PhotoFraming): number {
  const rollDeg = framing.rollDeg ?? 0;
  if (isLandscape(framing)) return rollDeg > 0 ? 270 : 90;
  return Math.abs(rollDeg) > 135 ? 180 : 0;
}
