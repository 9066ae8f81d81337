import { html, type SafeHtml } from '@remix-run/html-template';

import type { ChangeOrderContent } from '../../domain/changeOrder/changeOrderContent';
import type { ChangeOrderTerms } from '../../domain/changeOrder/changeOrderTerms';
import {
  type AmountRow,
  buildPriceTable,
  formatPaymentEffect,
  formatScheduleEffect,
} from '../../domain/changeOrder/changeOrderText';
import { getTranslator } from '../../domain/text/translation';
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
  const t = getTranslator(locale);
  const { description, scheduleChangeDays, paymentChange } = content.terms;
  return html`<div class="item-terms">
    <div class="item-description prose">${renderParagraphs(description)}</div>
    ${buildPriceTable(content, locale).costRows.map(renderCostRow)}
    <div class="item-effects unbroken">
      ${scheduleChangeDays === 0 ? null : html`<p>${formatScheduleEffect(scheduleChangeDays, locale)}</p>`}
      ${paymentChange && html`<p>${t('Payments:')} ${renderInlineList(splitLines(paymentChange))}</p>`}
    </div>
  </div>`;
}

/** States once what `entries` leave unchanged. `renderChangeOrderTerms` prints only the changes. */
export function renderUnchangedEffects(
  entries: readonly { content: ChangeOrderContent }[],
  locale: string,
): SafeHtml {
  const t = getTranslator(locale);
  const allTerms = entries.map(({ content }) => content.terms);
  function selectText(
    isUnchanged: (terms: ChangeOrderTerms) => boolean,
    allText: string,
    someText: string,
  ): string | null {
    if (allTerms.every(isUnchanged)) return allText;
    return allTerms.some(isUnchanged) ? someText : null;
  }
  const scheduleText = selectText(
    (terms) => terms.scheduleChangeDays === 0,
    formatScheduleEffect(0, locale),
    t('No other change to the completion date.'),
  );
  const paymentText = selectText(
    (terms) => terms.paymentChange === '',
    formatPaymentEffect('', locale),
    t('No other change to the payment schedule.'),
  );
  return html`<p class="paragraph">${scheduleText} ${paymentText}</p>`;
}
