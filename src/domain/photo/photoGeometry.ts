import type { PhotoStamp } from './photo';

export type ImageSize = Pick<PhotoStamp, 'widthPx' | 'heightPx'>;

export function calculateAspectRatio({ widthPx, heightPx }: ImageSize): number {
  return widthPx / heightPx;
}

export function isLandscape({ widthPx, heightPx }: ImageSize): boolean {
  return widthPx > heightPx;
}

export function haveSameOrientation(before: ImageSize, after: ImageSize): boolean {
  return isLandscape(before) === isLandscape(after);
}

/** The shape of a frame in which both photos are overlaid. A square favors neither orientation. */
export function calculateOverlayAspectRatio(before: ImageSize, after: ImageSize): number {
  return haveSameOrientation(before, after) ? calculateAspectRatio(before) : 1;
}
