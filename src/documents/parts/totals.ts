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
    createRow(t('New total'), job.originalPriceMinor + authorizedMinor),
  ];
}

/** Renders `rows` at the right margin, with the last one emphasized. */
export function renderTotals(rows: readonly AmountRow[]): SafeHtml {
  const renderRow = ({ label, amount }: AmountRow): SafeHtml =>
    html`<div class="split">
      <dt>${label}</dt>
      <dd class="amount">${amount}</dd>
    </div>`;
  return html`<dl class="totals">${rows.map(renderRow)}</dl>`;
}
