import { html, type SafeHtml } from '@remix-run/html-template';

import { type ChangeOrder, filterByStatus } from '../domain/changeOrder';
import { buildChangeOrderContent } from '../domain/changeOrderContent';
import { sumAuthorizedMinor, sumTotalsMinor } from '../domain/changeOrderCosts';
import { formatCount } from '../domain/countText';
import { getById, type JobRecord } from '../domain/jobRecord';
import { formatMoney } from '../domain/money';
import type { JobReportDocument } from './documentInputs';
import { renderSection } from './parts/blockFlow';
import { renderApprovalNote, renderClosure, renderStatusHeading } from './parts/itemStatus';
import { renderItemTerms } from './parts/itemTerms';
import { renderSignatureBlock } from './parts/signatureBlock';
import { listJobTotalRows, renderTotals } from './parts/totals';

function renderSignature(
  record: JobRecord,
  signatureId: string | null,
  locale: string,
): SafeHtml | null {
  if (signatureId === null) return null;
  const { payload } = getById(record.signatures, signatureId);
  return renderSignatureBlock(payload.role, payload, locale);
}

function renderItem(
  changeOrder: ChangeOrder,
  { record, keyFingerprint }: JobReportDocument,
  locale: string,
): SafeHtml {
  const content = buildChangeOrderContent(record, changeOrder, keyFingerprint);
  return html`<article class="item">
    ${renderStatusHeading(content, changeOrder, locale)} ${renderClosure(changeOrder, locale)}
    ${renderApprovalNote(changeOrder, locale)}
    <div class="columns">
      ${renderItemTerms(content, locale)}
      ${renderSignature(record, changeOrder.signatureId, locale)}
      ${renderSignature(record, changeOrder.contractorSignatureId, locale)}
    </div>
  </article>`;
}

/** Renders every change order, whatever its status. Their photos are in the photo sections. */
export function renderChangeOrderSection(
  document: JobReportDocument,
  locale: string,
): SafeHtml | null {
  const items = document.record.changeOrders.map((changeOrder) =>
    renderItem(changeOrder, document, locale),
  );
  const emptyText = html`<p class="paragraph prose">This job has no change orders.</p>`;
  return renderSection('Change orders', items.length > 0 ? items : [emptyText]);
}

function renderPendingNotice({ job, changeOrders }: JobRecord, locale: string): SafeHtml | null {
  const pendingChangeOrders = filterByStatus(changeOrders, 'pending');
  if (pendingChangeOrders.length === 0) return null;
  const pendingAmount = formatMoney(sumTotalsMinor(pendingChangeOrders), job.currency, locale);
  return html`<p class="notice prose">
    Not in the totals: ${formatCount(pendingChangeOrders.length, 'pending change order')} for
    ${pendingAmount}.
  </p>`;
}

export function renderJobTotals(record: JobRecord, locale: string): SafeHtml {
  const rows = listJobTotalRows(record.job, sumAuthorizedMinor(record.changeOrders), locale);
  return html`${renderTotals(rows)} ${renderPendingNotice(record, locale)}`;
}
