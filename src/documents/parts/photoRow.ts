import { html, type SafeHtml } from '@remix-run/html-template';

import type { PhotoSnapshot } from '../../domain/photo/photo';
import { formatShortHash } from '../../domain/seal';
import type { DocumentOptions } from '../documentInputs';
import { calculatePageLayout, COLUMN_GAP_PX } from '../pageLayout';
import { renderCaption, renderPhotoFrame } from './photoFrame';
import { renderFullStamp } from './stamp';

export const PHOTOS_PER_ROW = 2;

export interface TitledPhoto {
  title: string;
  photo: PhotoSnapshot;
}

function renderHeading({ title, photo }: TitledPhoto): SafeHtml {
  return html`<div class="photo-heading split">
    <h3>${title}</h3>
    <p class="secondary">Seal <span class="hash">${formatShortHash(photo.sealHash)}</span></p>
  </div>`;
}

/**
 * Renders one or two photos side by side with their full stamps. Headings, frames, captions and
 * stamps are sibling rows, so each stays level and a flex parent can shrink the frames alone.
 */
export function renderPhotoRow(
  photos: readonly TitledPhoto[],
  maxFrameHeightPx: number,
  options: DocumentOptions,
): SafeHtml {
  const { contentWidthPx } = calculatePageLayout(options.paperSize);
  const frameWidthPx = (contentWidthPx - COLUMN_GAP_PX) / PHOTOS_PER_ROW;
  const fullWidthHeightsPx = photos.map(
    ({ photo: { stamp } }) => (frameWidthPx * stamp.heightPx) / stamp.widthPx,
  );
  const frameHeightPx = Math.min(Math.ceil(Math.max(...fullWidthHeightsPx)), maxFrameHeightPx);
  return html`
    <div class="columns half-columns">${photos.map(renderHeading)}</div>
    <div class="columns half-columns photo-frames" style="--frame-height: ${frameHeightPx}px">
      ${photos.map(({ photo }) => renderPhotoFrame(photo, options))}
    </div>
    <div class="columns half-columns photo-captions">
      ${photos.map(({ photo }) => html`<div>${renderCaption(photo.caption)}</div>`)}
    </div>
    <div class="columns half-columns">
      ${photos.map(({ photo }) => renderFullStamp(photo.stamp, options))}
    </div>
  `;
}

/** Renders one photo with its caption and full stamp beside it, so that it fills a row alone. */
export function renderSinglePhotoRow(titledPhoto: TitledPhoto, options: DocumentOptions): SafeHtml {
  const { stamp, caption } = titledPhoto.photo;
  return html`
    ${renderHeading(titledPhoto)}
    <div class="columns single-photo">
      ${renderPhotoFrame(titledPhoto.photo, options)}
      <div>${renderCaption(caption)} ${renderFullStamp(stamp, options)}</div>
    </div>
  `;
}
