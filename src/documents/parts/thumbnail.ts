import { html, type SafeHtml } from '@remix-run/html-template';

import type { PhotoSnapshot } from '../../domain/photo/photo';
import type { DocumentOptions } from '../documentInputs';
import { renderCaption, renderPhotoFrame } from './photoFrame';
import { renderShortStamp } from './stamp';

/** Renders a change order's photo with its time, position and caption. */
export function renderThumbnail(photo: PhotoSnapshot, options: DocumentOptions): SafeHtml {
  return html`<figure class="thumbnail">
    ${renderPhotoFrame(photo, options)}
    <figcaption>
      ${renderShortStamp(photo.stamp, options)} ${renderCaption(photo.caption)}
    </figcaption>
  </figure>`;
}
