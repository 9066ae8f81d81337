import { html, type SafeHtml } from '@remix-run/html-template';

import type { PaperSize } from '../../domain/pdf/paperSize';
import type { PhotoSnapshot } from '../../domain/photo/photo';
import type { DocumentOptions } from '../documentInputs';
import { calculatePageLayout, COLUMN_GAP_PX } from '../pageLayout';
import { renderCaption, renderPhotoFrame } from './photoFrame';
import { renderFullStamp, renderShortStamp } from './stamp';

export const PHOTOS_PER_ROW = 2;

export interface TitledPhoto {
  title: string;
  photo: PhotoSnapshot;
}

function renderHeading({ title, photo }: TitledPhoto): SafeHtml {
  return html`<h3 class="photo-heading ${photo.stamp.kind}">${title}</h3>`;
}

/** Returns the height at which the taller of `photos` fills half a row, up to `maxHeightPx`. */
export function calculateFrameHeightPx(
  photos: readonly PhotoSnapshot[],
  maxHeightPx: number,
  paperSize: PaperSize,
): number {
  const frameWidthPx =
    (calculatePageLayout(paperSize).contentWidthPx - COLUMN_GAP_PX) / PHOTOS_PER_ROW;
  const heightsPx = photos.map(({ stamp }) => (frameWidthPx * stamp.heightPx) / stamp.widthPx);
  return Math.min(Math.ceil(Math.max(...heightsPx)), maxHeightPx);
}

function renderSinglePhotoRow(
  titledPhoto: TitledPhoto,
  maxFrameHeightPx: number,
  options: DocumentOptions,
): SafeHtml {
  const { photo } = titledPhoto;
  const frameHeightPx = calculateFrameHeightPx([photo], maxFrameHeightPx, options.paperSize);
  return html`
    <div class="columns half-columns">${renderHeading(titledPhoto)}</div>
    <div class="columns photo-frames single-photo" style="--frame-height: ${frameHeightPx}px">
      ${renderPhotoFrame(photo, options)}
      <div>${renderCaption(photo.caption)} ${renderFullStamp(photo, options)}</div>
    </div>
  `;
}

/** Headings and frames are sibling rows, as is whatever follows them, so that each stays level. */
function renderFrames(
  photos: readonly TitledPhoto[],
  maxFrameHeightPx: number,
  options: DocumentOptions,
): SafeHtml {
  const frameHeightPx = calculateFrameHeightPx(
    photos.map(({ photo }) => photo),
    maxFrameHeightPx,
    options.paperSize,
  );
  return html`
    <div class="columns half-columns">${photos.map(renderHeading)}</div>
    <div class="columns half-columns photo-frames" style="--frame-height: ${frameHeightPx}px">
      ${photos.map(({ photo }) => renderPhotoFrame(photo, options))}
    </div>
  `;
}

/** Renders two photos above their captions and full stamps, or one photo beside them. */
export function renderPhotoRow(
  photos: readonly TitledPhoto[],
  maxFrameHeightPx: number,
  options: DocumentOptions,
): SafeHtml {
  const [firstPhoto, secondPhoto] = photos;
  if (firstPhoto && !secondPhoto) {
    return renderSinglePhotoRow(firstPhoto, maxFrameHeightPx, options);
  }
  return html`
    ${renderFrames(photos, maxFrameHeightPx, options)}
    <div class="columns half-columns photo-captions">
      ${photos.map(({ photo }) => html`<div>${renderCaption(photo.caption)}</div>`)}
    </div>
    <div class="columns half-columns">
      ${photos.map(({ photo }) => renderFullStamp(photo, options))}
    </div>
  `;
}

/** Renders one or two photos with only the time and position of each. */
export function renderShortPhotoRow(
  photos: readonly TitledPhoto[],
  maxFrameHeightPx: number,
  options: DocumentOptions,
): SafeHtml {
  return html`
    ${renderFrames(photos, maxFrameHeightPx, options)}
    <div class="columns half-columns photo-captions">
      ${photos.map(({ photo }) => html`<div class="stamp">${renderShortStamp(photo.stamp, options)}</div>`)}
    </div>
  `;
}
