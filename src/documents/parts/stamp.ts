import { html, type SafeHtml } from '@remix-run/html-template';

import type { PhotoSnapshot, PhotoStamp } from '../../domain/photo/photo';
import { formatPhotoTime } from '../../domain/photo/photoText';
import { listStampRows, type StampOptions, type StampRowId } from '../../domain/photo/stampText';
import { formatShortHash } from '../../domain/seal';
import { getTranslator } from '../../domain/text/translation';

const SHORT_STAMP_ROW_IDS: StampRowId[] = ['localTime', 'position'];

export function renderFullStamp(
  { stamp, sealHash }: PhotoSnapshot,
  options: StampOptions,
): SafeHtml {
  const t = getTranslator(options.locale);
  const rows = listStampRows(stamp, options).map(
    ({ id, label, value, isWarning }) =>
      html`<div class="${id}">
        <dt>${label}</dt>
        <dd class="${isWarning ? 'warning' : ''}">${value}</dd>
      </div>`,
  );
  return html`<dl class="stamp">
    ${rows}
    <div>
      <dt>${t('Seal')}</dt>
      <dd class="hash">${formatShortHash(sealHash)}</dd>
    </div>
  </dl>`;
}

/** Renders the time and position, and the position's accuracy only when it is low. */
export function renderShortStamp(stamp: PhotoStamp, options: StampOptions): SafeHtml[] {
  if (stamp.importedFile) {
    return [html`<p class="secondary">${formatPhotoTime(stamp, options.locale)}</p>`];
  }
  return listStampRows(stamp, options)
    .filter(
      ({ id, isWarning }) => SHORT_STAMP_ROW_IDS.includes(id) || (id === 'accuracy' && isWarning),
    )
    .map(
      ({ value, isWarning }) =>
        html`<p class="${isWarning ? 'warning' : 'secondary'}">${value}</p>`,
    );
}
