import type { PhotoStamp } from './photo';

export type PhotoFraming = Pick<PhotoStamp, 'widthPx' | 'heightPx' | 'rollDeg'>;

export function isLandscape({ widthPx, heightPx }: PhotoFraming): boolean {
  return widthPx > heightPx;
}

/**
 * Returns the clockwise rotation that shows an upright photo as the portrait viewfinder showed it.
 * A floor or ceiling has no roll: the result then assumes the usual grip, and may be 180° off.
 */
export function calculateOverlayRotationDeg(framing: PhotoFraming): number {
  const rollDeg = framing.rollDeg ?? 0;
  if (isLandscape(framing)) return rollDeg > 0 ? 270 : 90;
  return Math.abs(rollDeg) > 135 ? 180 : 0;
}
