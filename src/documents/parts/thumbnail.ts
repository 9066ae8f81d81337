import { html, type SafeHtml } from '@remix-run/html-template';
import { chunk, clamp } from 'es-toolkit';

import type { PhotoSnapshot } from '../../domain/photo/photo';
import { calculateAspectRatio, type ImageSize } from '../../domain/photo/photoGeometry';
import type { DocumentOptions } from '../documentInputs';
import { renderCaption, renderPhotoFrame } from './photoFrame';
import { renderShortStamp } from './stamp';

const THUMBNAILS_PER_ROW = 3;

/** Three of these fit across the narrower paper. */
const THUMBNAIL_SIZE: ImageSize = { widthPx: 222, heightPx: 180 };

/** A narrower frame would wrap the caption under it after every word. */
const MIN_ASPECT_RATIO = 0.75;
const MAX_ASPECT_RATIO = 2;

/** Renders `photo` in the largest frame of its own shape that fits `maxSize`, above `caption`. */
export function renderFigure(
  photo: PhotoSnapshot,
  maxSize: ImageSize,
  caption: SafeHtml | null,
  options: DocumentOptions,
): SafeHtml {
  const aspectRatio = clamp(calculateAspectRatio(photo.stamp), MIN_ASPECT_RATIO, MAX_ASPECT_RATIO);
  const widthPx = Math.round(Math.min(maxSize.widthPx, maxSize.heightPx * aspectRatio));
  const heightPx = Math.round(widthPx / aspectRatio);
  return html`<figure
    class="thumbnail"
    style="--frame-width: ${widthPx}px; --frame-height: ${heightPx}px"
  >
    ${renderPhotoFrame(photo, options)} ${caption}
  </figure>`;
}

/** Renders a change order's photo with its time, position and caption. */
export function renderThumbnail(
  photo: PhotoSnapshot,
  options: DocumentOptions,
  maxSize = THUMBNAIL_SIZE,
): SafeHtml {
  const caption = html`<figcaption>
    ${renderShortStamp(photo.stamp, options)} ${renderCaption(photo.caption)}
  </figcaption>`;
  return renderFigure(photo, maxSize, caption, options);
}

export function renderThumbnailRows(
  photos: readonly PhotoSnapshot[],
  options: DocumentOptions,
): SafeHtml[] {
  return chunk(photos, THUMBNAILS_PER_ROW).map(
    (row) =>
      html`<div class="columns paragraph unbroken">
        ${row.map((photo) => renderThumbnail(photo, options))}
      </div>`,
  );
}
