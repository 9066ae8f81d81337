import { html, type SafeHtml } from '@remix-run/html-template';

import { PHOTO_NAMES, type PhotoSnapshot } from '../../domain/photo/photo';
import { getTranslator } from '../../domain/text/translation';
import type { DocumentOptions } from '../documentInputs';
import { renderMarkupSvg } from './markupSvg';
import { renderInlineList, splitLines } from './userText';

/** Renders the whole photo with its markup, centred in a frame that its parent sizes. */
export function renderPhotoFrame(
  { stamp, markup }: PhotoSnapshot,
  { photoUris, locale }: DocumentOptions,
): SafeHtml {
  const t = getTranslator(locale);
  const photoUri = photoUris.get(stamp.photoId);
  if (photoUri === undefined) {
    return html`<div class="photo-frame placeholder">${t('Photo could not be read')}</div>`;
  }
  // Base64 has no character to escape, so `html` returns photoUri after one native regex search.
  return html`<div class="photo-frame">
    <img src="${photoUri}" alt="${t(PHOTO_NAMES[stamp.kind])}" />
    ${markup && renderMarkupSvg(markup, stamp)}
    ${stamp.importedFile && html`<p class="imported-label">${t('Imported')}</p>`}
  </div>`;
}

export function renderCaption(caption: string): SafeHtml | null {
  return caption ? html`<p class="caption">${renderInlineList(splitLines(caption))}</p>` : null;
}
