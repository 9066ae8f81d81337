import { calculateAspectRatio, type ImageSize } from './photoGeometry';

const COLLAGE_WIDTH_PX = 1600;
const PHOTO_GAP_PX = 8;
const LABEL_HEIGHT_PX = 96;
const FOOTER_HEIGHT_PX = 220;

/** A side-by-side image: a row of labels, the two photos, then a footer. */
export interface CollageLayout extends ImageSize {
  labelHeightPx: number;
  photoHeightPx: number;
  beforeWidthPx: number;
  afterWidthPx: number;
}

/** Gives both photos the same height and their own shape, so that neither is cropped. */
export function calculateCollageLayout(before: ImageSize, after: ImageSize): CollageLayout {
  const photosWidthPx = COLLAGE_WIDTH_PX - PHOTO_GAP_PX;
  const beforeAspectRatio = calculateAspectRatio(before);
  const exactHeightPx = photosWidthPx / (beforeAspectRatio + calculateAspectRatio(after));
  const photoHeightPx = Math.round(exactHeightPx);
  const beforeWidthPx = Math.round(exactHeightPx * beforeAspectRatio);
  return {
    widthPx: COLLAGE_WIDTH_PX,
    heightPx: LABEL_HEIGHT_PX + photoHeightPx + FOOTER_HEIGHT_PX,
    labelHeightPx: LABEL_HEIGHT_PX,
    photoHeightPx,
    beforeWidthPx,
    afterWidthPx: photosWidthPx - beforeWidthPx,
  };
}
