import { maxBy } from 'es-toolkit';

import { defineMessage } from '../text/translation';
import type { PairAlignment } from './pairAlignment';
import { haveSameOrientation, isLandscape } from './photoGeometry';
import {
  calculateDistancePx,
  getBounds,
  getCenter,
  getLongSidePx,
  transformPoint,
} from './planeGeometry';

/** Of the long side. It is about 2° of aim, which is as steady as a hand is. */
const MAX_LINED_UP_OFFSET_FRACTION = 0.025;

export const ALIGNMENT_HINT_LABELS = {
  linesUp: defineMessage('Lines up'),
  stepCloser: defineMessage('Step closer'),
  stepBack: defineMessage('Step back'),
  aimLeft: defineMessage('Aim a little left'),
  aimRight: defineMessage('Aim a little right'),
  aimHigher: defineMessage('Aim a little higher'),
  aimLower: defineMessage('Aim a little lower'),
  rotateClockwise: defineMessage('Rotate the phone a little clockwise'),
  rotateCounterclockwise: defineMessage('Rotate the phone a little counterclockwise'),
  holdUpright: defineMessage('Hold the phone upright'),
  holdSideways: defineMessage('Hold the phone sideways'),
};

export type AlignmentHint = keyof typeof ALIGNMENT_HINT_LABELS;

interface Correction {
  hint: AlignmentHint;
  /** How far the error moves the scene in the frame. The sign is ignored. */
  offsetPx: number;
}

/** The camera must follow the scene: one that has moved right in the frame needs an aim further right. */
function listCorrections({ beforeSize, afterSize, homography }: PairAlignment): Correction[] {
  const beforeCenter = getCenter(getBounds(beforeSize));
  const afterCenter = getCenter(getBounds(afterSize));
  // A horizontal line of one pixel at the center shows the shift, the scale and the rotation.
  const start = transformPoint(homography, beforeCenter);
  const end = transformPoint(homography, { ...beforeCenter, xPx: beforeCenter.xPx + 1 });
  const shiftXPx = start.xPx - afterCenter.xPx;
  const shiftYPx = start.yPx - afterCenter.yPx;
  const scale = calculateDistancePx(start, end);
  const rotationRad = Math.atan2(end.yPx - start.yPx, end.xPx - start.xPx);
  const cornerDistancePx = Math.hypot(afterCenter.xPx, afterCenter.yPx);
  return [
    { hint: shiftXPx > 0 ? 'aimRight' : 'aimLeft', offsetPx: shiftXPx },
    { hint: shiftYPx > 0 ? 'aimLower' : 'aimHigher', offsetPx: shiftYPx },
    { hint: scale > 1 ? 'stepBack' : 'stepCloser', offsetPx: (scale - 1) * cornerDistancePx },
    {
      hint: rotationRad > 0 ? 'rotateClockwise' : 'rotateCounterclockwise',
      offsetPx: rotationRad * cornerDistancePx,
    },
  ];
}

/** Returns the one change that would most improve a retake of the After photo. */
export function getAlignmentHint(alignment: PairAlignment): AlignmentHint {
  const { beforeSize, afterSize } = alignment;
  if (!haveSameOrientation(beforeSize, afterSize)) {
    return isLandscape(beforeSize) ? 'holdSideways' : 'holdUpright';
  }
  const tolerancePx = MAX_LINED_UP_OFFSET_FRACTION * getLongSidePx(afterSize);
  const corrections = listCorrections(alignment).filter(
    ({ offsetPx }) => Math.abs(offsetPx) > tolerancePx,
  );
  return maxBy(corrections, ({ offsetPx }) => Math.abs(offsetPx))?.hint ?? 'linesUp';
}
