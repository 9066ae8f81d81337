import { html, type SafeHtml } from '@remix-run/html-template';
import { compact } from 'es-toolkit';

import type { JobSnapshot } from '../../domain/job/job';
import { TRADE_LABELS } from '../../domain/profile/trade';
import { getTranslator } from '../../domain/text/translation';
import { formatDate, type IsoDate } from '../../domain/time';
import { renderInlineList, splitLines } from './userText';

export interface LabeledDate {
  label: string;
  /** Null leaves the row out. */
  date: IsoDate | null;
}

/** Renders the first non-empty text in bold and the others under it, or nothing without any. */
function renderDetail(label: string, texts: string[]): SafeHtml | null {
  const [mainText, ...otherTexts] = compact(texts);
  if (mainText === undefined) return null;
  // Widths in proportion to the length of the texts keep the columns about equally tall.
  return html`<div style="flex-basis: ${texts.join('').length}ch">
    <dt>${label}</dt>
    <dd>
      <b><bdi>${mainText}</bdi></b>
    </dd>
    <dd>${renderInlineList(otherTexts)}</dd>
  </div>`;
}

function renderDateRow({ label, date }: LabeledDate, locale: string): SafeHtml | null {
  if (date === null) return null;
  return html`<dt>${label}</dt>
    <dd>${formatDate(date, locale)}</dd>`;
}

/** Renders the client, site, job and `dates` side by side. */
export function renderJobDetails(job: JobSnapshot, dates: LabeledDate[], locale: string): SafeHtml {
  const t = getTranslator(locale);
  const tradeLabel = job.trade === 'other' ? '' : t(TRADE_LABELS[job.trade]);
  const reference = job.reference && t('Ref. {reference}', { reference: job.reference });
  return html`<dl class="details">
    ${renderDetail(t('Client'), [job.clientName])}
    ${renderDetail(t('Site'), [job.siteLabel, ...splitLines(job.address)])}
    ${renderDetail(t('Job'), [job.title || tradeLabel, reference])}
    <div class="dates">${dates.map((labeledDate) => renderDateRow(labeledDate, locale))}</div>
  </dl>`;
}
