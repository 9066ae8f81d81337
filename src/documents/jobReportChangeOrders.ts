import { html, type SafeHtml } from '@remix-run/html-template';
import { chunk, compact, groupBy } from 'es-toolkit';

import { calculatePendingTotals } from '../domain/changeOrder/approvalNotes';
import { formatApprovedTotal } from '../domain/changeOrder/approvalText';
import type { ChangeOrder } from '../domain/changeOrder/changeOrder';
import { getReviewLocale } from '../domain/changeOrder/changeOrderContent';
import { sumAuthorizedMinor } from '../domain/changeOrder/changeOrderCosts';
import { buildChangeOrderContent, findStoredReview } from '../domain/changeOrder/changeOrderReview';
import { getById, type JobRecord } from '../domain/job/jobRecord';
import { formatMoney } from '../domain/money/money';
import { getLanguage } from '../domain/text/language';
import { getTranslator } from '../domain/text/translation';
import type { DocumentOptions, JobReportDocument } from './documentInputs';
import { renderReportPhotoRow } from './jobReportPhotos';
import { renderBlockFlow, renderSectionHeading } from './parts/blockFlow';
import {
  renderApprovalNote,
  renderCancellation,
  renderStatusHeading,
} from './parts/changeOrderStatus';
import { renderChangeOrderTerms, renderUnchangedEffects } from './parts/changeOrderTerms';
import { PHOTOS_PER_ROW } from './parts/photoRow';
import { renderCoveringSignature } from './parts/signatureBlock';
import { renderSummaryTable } from './parts/summaryTable';
import { listJobTotalRows, renderTotals } from './parts/totals';

/** Returns the terms with the first row of photos, then each further row. Signed terms keep their language. */
function renderChangeOrderBlocks(
  changeOrder: ChangeOrder,
  { record, keyFingerprint, volume }: JobReportDocument,
  options: DocumentOptions,
): SafeHtml[] {
  const { locale } = options;
  const t = getTranslator(locale);
  const content = buildChangeOrderContent(record, changeOrder, keyFingerprint);
  const { signatureId, number } = changeOrder;
  const signature = signatureId === null ? null : getById(record.signatures, signatureId);
  const review = signature && findStoredReview(record, signature.payload.signedContentHashes);
  const termsLocale = review ? getReviewLocale(review.summary, locale) : locale;
  const photos = content.photos
    .map((photo, index) => ({
      title: t('No. {number}, photo {index} of {count}', {
        number,
        index: index + 1,
        count: content.photos.length,
      }),
      photo,
    }))
    .filter(({ photo }) => volume.selection.photoIds.has(photo.stamp.photoId));
  const [firstRow, ...otherRows] = chunk(photos, PHOTOS_PER_ROW).map((row) =>
    renderReportPhotoRow(row, options),
  );
  const article = html`<article class="item ${changeOrder.cancellation && 'cancelled'}">
    ${renderStatusHeading(content, changeOrder, signature, locale)}
    ${renderCancellation(changeOrder, locale)} ${renderApprovalNote(record, changeOrder, locale)}
    <div lang="${getLanguage(termsLocale)}">${renderChangeOrderTerms(content, termsLocale)}</div>
    ${firstRow}
  </article>`;
  return [article, ...otherRows];
}

function renderSignatures(
  record: JobRecord,
  changeOrders: readonly ChangeOrder[],
  locale: string,
): SafeHtml[] {
  const references = changeOrders.flatMap(({ number, signatureId, contractorSignatureId }) =>
    compact([signatureId, contractorSignatureId]).map((id) => ({ id, number })),
  );
  return Object.entries(groupBy(references, ({ id }) => id)).map(([id, group]) =>
    renderCoveringSignature(
      getById(record.signatures, id),
      group.map(({ number }) => number),
      locale,
    ),
  );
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

/** Renders the totals of the whole job, and a line for each change order. */
export function renderReportTotals(
  { record, keyFingerprint }: JobReportDocument,
  locale: string,
): SafeHtml {
  const t = getTranslator(locale);
  const { job, changeOrders } = record;
  const entries = changeOrders.map((changeOrder) => ({
    changeOrder,
    content: buildChangeOrderContent(record, changeOrder, keyFingerprint),
  }));
  const hasTotals = changeOrders.length > 0 || job.originalPriceMinor !== null;
  return html`
    ${hasTotals ? renderTotals(listJobTotalRows(job, sumAuthorizedMinor(changeOrders), locale)) : null}
    ${renderSummaryTable(entries, locale)} ${renderPendingNotice(record, locale)}
    ${changeOrders.length === 0 ? html`<p class="paragraph prose">${t('This job has no change orders.')}</p>` : null}
  `;
}

/** Renders the change orders of the volume, whatever their status, then each signature once. */
export function renderChangeOrderSection(
  document: JobReportDocument,
  options: DocumentOptions,
): SafeHtml | null {
  const { locale } = options;
  const t = getTranslator(locale);
  const changeOrders = document.volume.entries.flatMap((entry) =>
    entry.section === 'changeOrders' ? entry.changeOrder : [],
  );
  if (changeOrders.length === 0) return null;
  const signatures = renderSignatures(document.record, changeOrders, locale);
  return renderBlockFlow(
    renderSectionHeading(t('Change orders')),
    changeOrders.flatMap((changeOrder) => renderChangeOrderBlocks(changeOrder, document, options)),
    html`${renderUnchangedEffects(
        changeOrders
          .filter(({ cancellation }) => !cancellation)
          .map((changeOrder) => ({
            content: buildChangeOrderContent(document.record, changeOrder, document.keyFingerprint),
          })),
        locale,
      )}
      ${signatures.length > 0 ? renderSectionHeading(t('Signatures')) : null}
      <div class="signatures">${signatures}</div>`,
  );
}
