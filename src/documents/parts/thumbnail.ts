import { html, type SafeHtml } from '@remix-run/html-template';

import type { PhotoSnapshot } from '../../domain/photo/photo';
import type { DocumentOptions } from '../documentInputs';
import { renderCaption, renderPhotoFrame } from './photoFrame';
import { renderShortStamp } from './stamp';

/** Renders a change order's photo with its time, position and caption. */
export function renderThumbnail(
  { stamp, caption }: PhotoSnapshot,
  options: DocumentOptions,
): SafeHtml {
  return html`<figure class="thumbnail">
    ${renderPhotoFrame(stamp, options)}
    <figcaption>${renderShortStamp(stamp, options)} ${renderCaption(caption)}</figcaption>
  </figure>`;
}
