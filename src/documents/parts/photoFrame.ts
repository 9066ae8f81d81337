import { html, type SafeHtml } from '@remix-run/html-template';

import { PHOTO_KIND_LABELS, type PhotoStamp } from '../../domain/photo/photo';
import type { DocumentOptions } from '../documentInputs';
import { renderInlineList, splitLines } from './userText';

/** Renders the whole photo, centred in a frame that its parent sizes. */
export function renderPhotoFrame(stamp: PhotoStamp, { photoUris }: DocumentOptions): SafeHtml {
  const photoUri = photoUris.get(stamp.photoId);
  if (photoUri === undefined) {
    return html`<div class="photo-frame placeholder">Photo could not be read</div>`;
  }
  // Base64 has no character to escape, so `html` returns photoUri after one native regex search.
  return html`<div class="photo-frame">
    <img src="${photoUri}" alt="${PHOTO_KIND_LABELS[stamp.kind]} photo" />
  </div>`;
}

export function renderCaption(caption: string): SafeHtml | null {
  return caption ? html`<p class="caption">${renderInlineList(splitLines(caption))}</p>` : null;
}
