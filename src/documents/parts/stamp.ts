import { html, type SafeHtml } from '@remix-run/html-template';

import type { PhotoStamp } from '../../domain/photo/photo';
import { type DisplayFormat, listStampRows } from '../../domain/photo/stampText';

/** Rows that share a line with the row before them when both fit. A warning never does. */
const TRAILING_ROW_LABELS = ['Accuracy', 'Tilt', 'Surface', 'Margin'];
const SHORT_STAMP_LABELS = ['Local time', 'GPS'];

export function renderFullStamp(stamp: PhotoStamp, format: DisplayFormat): SafeHtml {
  const rows = listStampRows(stamp, format).map(
    ({ label, value, isWarning }) =>
      html`<div class="${TRAILING_ROW_LABELS.includes(label) && !isWarning ? 'trailing' : ''}">
        <dt>${label}</dt>
        <dd class="${isWarning ? 'warning' : ''}">${value}</dd>
      </div>`,
  );
  return html`<dl class="stamp">${rows}</dl>`;
}

/** Renders the time and position, and the position's accuracy only when it is low. */
export function renderShortStamp(stamp: PhotoStamp, format: DisplayFormat): SafeHtml[] {
  return listStampRows(stamp, format)
    .filter(
      ({ label, isWarning }) =>
        SHORT_STAMP_LABELS.includes(label) || (label === 'Accuracy' && isWarning),
    )
    .map(
      ({ value, isWarning }) =>
        html`<p class="${isWarning ? 'warning' : 'secondary'}">${value}</p>`,
    );
}
