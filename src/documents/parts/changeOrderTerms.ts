import { html, type SafeHtml } from '@remix-run/html-template';

import type { ChangeOrderContent } from '../../domain/changeOrder/changeOrderContent';
import {
  type AmountRow,
  formatPaymentEffect,
  formatScheduleEffect,
  listCostRows,
} from '../../domain/changeOrder/changeOrderText';
import { formatMoney } from '../../domain/money/money';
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
export function formatChangeOrderTotal(
  { terms, costs, currency }: ChangeOrderContent,
  locale: string,
): string {
  const total = formatMoney(costs.totalMinor, currency, locale);
  return terms.kind === 'credit' ? `Credit ${total}` : total;
}

/** Renders the scope of a change order, its cost lines, and its effect on schedule and payments. */
export function renderChangeOrderTerms(content: ChangeOrderContent, locale: string): SafeHtml {
  const { description, scheduleChangeDays, paymentChange } = content.terms;
  return html`<div class="item-terms">
    <div class="item-description prose">${renderParagraphs(description)}</div>
    ${listCostRows(content, locale).map(renderCostRow)}
    <div class="item-effects unbroken">
      <p>${formatScheduleEffect(scheduleChangeDays)}</p>
      <p>
        ${paymentChange && 'Payments:'}
        ${renderInlineList(splitLines(formatPaymentEffect(paymentChange)))}
      </p>
    </div>
  </div>`;
}
