import { html, type SafeHtml } from '@remix-run/html-template';

import { calculatePendingTotals } from '../domain/changeOrder/approvalNotes';
import { formatApprovedTotal } from '../domain/changeOrder/approvalText';
import type { ChangeOrder } from '../domain/changeOrder/changeOrder';
import { getReviewLocale } from '../domain/changeOrder/changeOrderContent';
import { sumAuthorizedMinor } from '../domain/changeOrder/changeOrderCosts';
import { buildChangeOrderContent, findStoredReview } from '../domain/changeOrder/changeOrderReview';
import { getById, type JobRecord } from '../domain/job/jobRecord';
import { formatMoney } from '../domain/money/money';
import type { Signature } from '../domain/signature/signature';
import { getTranslator } from '../domain/text/translation';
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

function renderSignature(signature: Signature | null, locale: string): SafeHtml | null {
  return signature ? renderSignatureBlock(signature.payload.role, signature.payload, locale) : null;
}

/** The terms of a signed change order print in the language in which they were signed. */
function renderItem(
  changeOrder: ChangeOrder,
  { record, keyFingerprint }: JobReportDocument,
  locale: string,
): SafeHtml {
  const content = buildChangeOrderContent(record, changeOrder, keyFingerprint);
  const { signatureId, contractorSignatureId } = changeOrder;
  const clientSignature = signatureId === null ? null : getById(record.signatures, signatureId);
  const contractorSignature =
    contractorSignatureId === null ? null : getById(record.signatures, contractorSignatureId);
  const review =
    clientSignature && findStoredReview(record, clientSignature.payload.signedContentHashes);
  const termsLocale = review ? getReviewLocale(review.summary, locale) : locale;
  return html`<article class="item">
    ${renderStatusHeading(content, changeOrder, locale)} ${renderCancellation(changeOrder, locale)}
    ${renderApprovalNote(record, changeOrder, locale)}
    <div class="columns">
      ${renderChangeOrderTerms(content, termsLocale)} ${renderSignature(clientSignature, locale)}
      ${renderSignature(contractorSignature, locale)}
    </div>
  </article>`;
}

function renderPendingNotice(record: JobRecord, locale: string): SafeHtml | null {
  const t = getTranslator(locale);
  const { pendingCount, pendingMinor } = calculatePendingTotals(record.changeOrders);
  if (pendingCount === 0) return null;
  const pendingText = t(
    'Not in the totals: {count, plural, one {# pending change order} other {# pending change orders}} for {amount}.',
    {
      count: pendingCount,
      amount: formatMoney(pendingMinor, record.job.currency, locale),
    },
  );
  const approvedText = formatApprovedTotal(record, locale);
  return html`<p class="notice prose">${pendingText} ${approvedText && `${approvedText}.`}</p>`;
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
  const t = getTranslator(locale);
  const { record } = document;
  const items =
    record.changeOrders.length > 0
      ? record.changeOrders.map((changeOrder) => renderItem(changeOrder, document, locale))
      : [html`<p class="paragraph prose">${t('This job has no change orders.')}</p>`];
  const closing = html`
    ${renderTotals(listJobTotalRows(record.job, sumAuthorizedMinor(record.changeOrders), locale))}
    ${renderPendingNotice(record, locale)} ${renderSealNote(listKeyFingerprints(document))}
  `;
  return renderBlockFlow(renderSectionHeading(t('Change orders')), items, closing);
}
