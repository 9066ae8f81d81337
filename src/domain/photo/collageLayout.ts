import { clamp } from 'es-toolkit';

import { defineMessage } from '../text/translation';
import { calculateAspectRatio, type ImageSize } from './photoGeometry';
import type { Rect } from './planeGeometry';

export const COLLAGE_FORMAT_LABELS = {
  sideBySide: defineMessage('Side by side'),
  square: defineMessage('[shape] Square'),
  story: defineMessage('9:16'),
};

export type CollageFormat = keyof typeof COLLAGE_FORMAT_LABELS;

/** Each photo has a label of this height above it. */
export const COLLAGE_LABEL_HEIGHT_PX = 88;

const SIDE_BY_SIDE_WIDTH_PX = 1600;
/** Apps that show stories put their own controls over the top and bottom margins. */
const FIXED_FORMATS = {
  square: { widthPx: 1440, heightPx: 1440, marginPx: 0 },
  story: { widthPx: 1080, heightPx: 1920, marginPx: 120 },
};
const PHOTO_GAP_PX = 8;
const FOOTER_HEIGHT_PX = 220;
/** To fill a fixed format, a photo may be cut to this share of its width or height. */
const MIN_VISIBLE_FRACTION = 0.75;

interface CollagePhoto extends ImageSize {
  /** Leaves margins in a fixed format instead of cropping the photo. */
  mustShowWhole?: boolean;
}

interface PhotoRects {
  before: Rect;
  after: Rect;
}

export interface CollageLayout extends ImageSize, PhotoRects {
  footer: Rect;
}

function getBottomPx({ yPx, heightPx }: Rect): number {
  return yPx + heightPx;
}

/** Puts the footer below the photos, and centers both vertically in `size`. */
function completeLayout(
  { widthPx, heightPx }: ImageSize,
  { before, after }: PhotoRects,
): CollageLayout {
  const photosHeightPx = Math.max(getBottomPx(before), getBottomPx(after));
  const topPx = Math.round((heightPx - photosHeightPx - FOOTER_HEIGHT_PX) / 2);
  return {
    widthPx,
    heightPx,
    before: { ...before, yPx: topPx + before.yPx },
    after: { ...after, yPx: topPx + after.yPx },
    footer: { xPx: 0, yPx: topPx + photosHeightPx, widthPx, heightPx: FOOTER_HEIGHT_PX },
  };
}

/** Gives both photos the same height and their own shape, so that neither is cut. */
function layOutSideBySide(before: ImageSize, after: ImageSize): CollageLayout {
  const beforeAspectRatio = calculateAspectRatio(before);
  const exactHeightPx =
    (SIDE_BY_SIDE_WIDTH_PX - PHOTO_GAP_PX) / (beforeAspectRatio + calculateAspectRatio(after));
  const row = { yPx: COLLAGE_LABEL_HEIGHT_PX, heightPx: Math.round(exactHeightPx) };
  const beforeWidthPx = Math.round(exactHeightPx * beforeAspectRatio);
  const afterXPx = beforeWidthPx + PHOTO_GAP_PX;
  return completeLayout(
    { widthPx: SIDE_BY_SIDE_WIDTH_PX, heightPx: row.yPx + row.heightPx + FOOTER_HEIGHT_PX },
    {
      before: { ...row, xPx: 0, widthPx: beforeWidthPx },
      after: { ...row, xPx: afterXPx, widthPx: SIDE_BY_SIDE_WIDTH_PX - afterXPx },
    },
  );
}

/** Returns the largest size within `cell` that does not cut away too much of `photo`. */
function fitPhoto(photo: CollagePhoto, cell: ImageSize): ImageSize {
  const minVisibleFraction = photo.mustShowWhole ? 1 : MIN_VISIBLE_FRACTION;
  const photoAspectRatio = calculateAspectRatio(photo);
  const aspectRatio = clamp(
    calculateAspectRatio(cell),
    photoAspectRatio * minVisibleFraction,
    photoAspectRatio / minVisibleFraction,
  );
  const widthPx = Math.min(cell.widthPx, cell.heightPx * aspectRatio);
  return { widthPx: Math.round(widthPx), heightPx: Math.round(widthPx / aspectRatio) };
}

function arrangeRow(area: ImageSize, before: CollagePhoto, after: CollagePhoto): PhotoRects {
  const yPx = COLLAGE_LABEL_HEIGHT_PX;
  const cell = { widthPx: (area.widthPx - PHOTO_GAP_PX) / 2, heightPx: area.heightPx - yPx };
  const beforeSize = fitPhoto(before, cell);
  return {
    before: { ...beforeSize, xPx: cell.widthPx - beforeSize.widthPx, yPx },
    after: { ...fitPhoto(after, cell), xPx: cell.widthPx + PHOTO_GAP_PX, yPx },
  };
}

function arrangeColumn(area: ImageSize, before: CollagePhoto, after: CollagePhoto): PhotoRects {
  const cell = { widthPx: area.widthPx, heightPx: area.heightPx / 2 - COLLAGE_LABEL_HEIGHT_PX };
  function positionPhoto(photo: CollagePhoto, topPx: number): Rect {
    const size = fitPhoto(photo, cell);
    const xPx = Math.round((area.widthPx - size.widthPx) / 2);
    return { ...size, xPx, yPx: topPx + COLLAGE_LABEL_HEIGHT_PX };
  }
  const beforeRect = positionPhoto(before, 0);
  return { before: beforeRect, after: positionPhoto(after, getBottomPx(beforeRect)) };
}

function calculatePhotoArea({ before, after }: PhotoRects): number {
  return before.widthPx * before.heightPx + after.widthPx * after.heightPx;
}

/** A fixed format has the photos in a row or in a column, whichever shows them larger. */
export function calculateCollageLayout(
  format: CollageFormat,
  before: CollagePhoto,
  after: CollagePhoto,
): CollageLayout {
  if (format === 'sideBySide') return layOutSideBySide(before, after);
  const { marginPx, ...size } = FIXED_FORMATS[format];
  const area = { ...size, heightPx: size.heightPx - FOOTER_HEIGHT_PX - 2 * marginPx };
  const row = arrangeRow(area, before, after);
  const column = arrangeColumn(area, before, after);
  return completeLayout(size, calculatePhotoArea(row) >= calculatePhotoArea(column) ? row : column);
}
