import { html, type SafeHtml } from '@remix-run/html-template';

import type { AmountRow } from '../../domain/changeOrder/changeOrderText';
import type { JobSnapshot } from '../../domain/job/job';
import { formatMoney } from '../../domain/money/money';
import { defineMessage, getTranslator } from '../../domain/text/translation';

export const AUTHORIZED_TOTAL_LABEL = defineMessage('Authorized changes');

/** Lists the authorized total, between the original price and the new total when `job` has one. */
export function listJobTotalRows(
  job: JobSnapshot,
  authorizedMinor: number,
  locale: string,
  totalLabel?: string,
): AmountRow[] {
  const t = getTranslator(locale);
  const createRow = (label: string, amountMinor: number): AmountRow => ({
    label,
    amount: formatMoney(amountMinor, job.currency, locale),
  });
  const authorizedRow = createRow(t(AUTHORIZED_TOTAL_LABEL), authorizedMinor);
  if (job.originalPriceMinor === null) return [authorizedRow];
  return [
    createRow(t('Original price'), job.originalPriceMinor),
    authorizedRow,
    createRow(totalLabel ?? t('New total'), job.originalPriceMinor + authorizedMinor),
  ];
}

/** Renders `rows` side by side in a band, with the last one in the accent color. */
export function renderTotals(rows: readonly AmountRow[]): SafeHtml {
  const renderRow = ({ label, amount }: AmountRow, index: number): SafeHtml =>
    html`<div class="${index === rows.length - 1 ? 'headline-total' : ''}">
      <dt>${label}</dt>
      <dd>${amount}</dd>
    </div>`;
  return html`<dl class="totals">${rows.map(renderRow)}</dl>`;
}
