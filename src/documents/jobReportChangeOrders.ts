import { html, type SafeHtml } from '@remix-run/html-template';

import { type ChangeOrder, filterByStatus } from '../domain/changeOrder/changeOrder';
import { sumAuthorizedMinor, sumTotalsMinor } from '../domain/changeOrder/changeOrderCosts';
import { buildChangeOrderContent } from '../domain/changeOrder/changeOrderReview';
import { getById, type JobRecord } from '../domain/job/jobRecord';
import { formatMoney } from '../domain/money/money';
import { formatCount } from '../domain/text/countText';
import type { JobReportDocument } from './documentInputs';
import { renderBlockFlow, renderSectionHeading } from './parts/blockFlow';
import {
  renderApprovalNote,
  renderCancellation,
  renderStatusHeading,
} from './parts/changeOrderStatus';
import { renderChangeOrderTerms } from './parts/changeOrderTerms';
import { renderSealNote } from './parts/sealNote';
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
    ${renderStatusHeading(content, changeOrder, locale)} ${renderCancellation(changeOrder, locale)}
    ${renderApprovalNote(changeOrder, locale)}
    <div class="columns">
      ${renderChangeOrderTerms(content, locale)}
      ${renderSignature(record, changeOrder.signatureId, locale)}
      ${renderSignature(record, changeOrder.contractorSignatureId, locale)}
    </div>
  </article>`;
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

/** A restored job can hold photos and signatures that another phone's key sealed. */
function listKeyFingerprints({ record, keyFingerprint }: JobReportDocument): string[] {
  return [
    keyFingerprint,
    ...record.photos.map(({ stamp }) => stamp.keyFingerprint),
    ...record.signatures.map(({ payload }) => payload.keyFingerprint),
  ];
}

/** Renders every change order, whatever its status, then the totals and the key fingerprints. */
export function renderChangeOrderSection(document: JobReportDocument, locale: string): SafeHtml {
  const { record } = document;
  const items =
    record.changeOrders.length > 0
      ? record.changeOrders.map((changeOrder) => renderItem(changeOrder, document, locale))
      : [html`<p class="paragraph prose">This job has no change orders.</p>`];
  const closing = html`
    ${renderTotals(listJobTotalRows(record.job, sumAuthorizedMinor(record.changeOrders), locale))}
    ${renderPendingNotice(record, locale)} ${renderSealNote(listKeyFingerprints(document))}
  `;
  return renderBlockFlow(renderSectionHeading('Change orders'), items, closing);
}
