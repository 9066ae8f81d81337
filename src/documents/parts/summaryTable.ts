import { html, type SafeHtml } from '@remix-run/html-template';
import { CHANGE_ORDER_STATUS_LABELS, type ChangeOrder } from '../../domain/changeOrder/changeOrder';
import type { ChangeOrderContent } from '../../domain/changeOrder/changeOrderContent';
import { getTranslator } from '../../domain/text/translation';
import { truncateToLines } from '../textFit';
import { formatChangeOrderTotal } from './changeOrderTerms';

const DESCRIPTION_BOX = { widthPx: 520, fontSizePx: 12 };

interface SummaryEntry {
  content: ChangeOrderContent;
  /** Omitted when every entry is authorized. */
  changeOrder?: ChangeOrder;
}

function renderRow({ content, changeOrder }: SummaryEntry, locale: string): SafeHtml {
  const t = getTranslator(locale);
  const total = formatChangeOrderTotal(content, locale);
  return html`<div class="summary-row split unbroken">
    <b>${content.number}</b>
    <p><bdi>${truncateToLines(content.terms.description, DESCRIPTION_BOX, 1)}</bdi></p>
    ${changeOrder && html`<span class="secondary">${t(CHANGE_ORDER_STATUS_LABELS[changeOrder.status])}</span>`}
    <span class="amount">${changeOrder?.cancellation ? html`<s>${total}</s>` : total}</span>
  </div>`;
}

/** Renders one line for each of several change orders, or nothing for a single one. */
export function renderSummaryTable(
  entries: readonly SummaryEntry[],
  locale: string,
): SafeHtml | null {
  if (entries.length < 2) return null;
  return html`<div class="summary">${entries.map((entry) => renderRow(entry, locale))}</div>`;
}
