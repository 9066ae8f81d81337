import { html, type SafeHtml } from '@remix-run/html-template';

import type { ChangeOrderContent } from '../../domain/changeOrder/changeOrderContent';
import {
  type AmountRow,
  buildPriceTable,
  formatPaymentEffect,
  formatScheduleEffect,
} from '../../domain/changeOrder/changeOrderText';
import { renderInlineList, renderParagraphs, splitLines } from './userText';

/** Cost rows are blocks because WebKit breaks a page inside a table row. */
function renderCostRow({ label, detail, amount }: AmountRow): SafeHtml {
  return html`<div class="cost-row split unbroken">
    <p><bdi>${label}</bdi></p>
    <p class="secondary">${detail}</p>
    <p class="amount">${amount}</p>
  </div>`;
}

/** Formats the total of a change order. A credit is named as well as negative. */
export function formatChangeOrderTotal(content: ChangeOrderContent, locale: string): string {
  const { label, amount } = buildPriceTable(content, locale).totalRow;
  return content.terms.kind === 'credit' ? `${label} ${amount}` : amount;
}

/** Renders the scope of a change order, its cost lines, and its effect on schedule and payments. */
export function renderChangeOrderTerms(content: ChangeOrderContent, locale: string): SafeHtml {
  const { description, scheduleChangeDays, paymentChange } = content.terms;
  return html`<div class="item-terms">
    <div class="item-description prose">${renderParagraphs(description)}</div>
    ${buildPriceTable(content, locale).costRows.map(renderCostRow)}
    <div class="item-effects unbroken">
      <p>${formatScheduleEffect(scheduleChangeDays, locale)}</p>
      <p>
        ${paymentChange && 'Payments:'}
        ${renderInlineList(splitLines(formatPaymentEffect(paymentChange, locale)))}
      </p>
    </div>
  </div>`;
}
