import { html, type SafeHtml } from '@remix-run/html-template';
import { groupBy, keyBy } from 'es-toolkit';
import { type CertificateContent, getCertificateKind } from '../domain/certificate/certificate';
import { listPrintedPhotos } from '../domain/certificate/certificatePhotos';
import { formatCertificateReference } from '../domain/certificate/certificateText';
import { hasAmounts, listCertificateTotals } from '../domain/certificate/certificateTotals';
import { formatTotalRows } from '../domain/pdf/documentSummary';
import type { PhotoSnapshot } from '../domain/photo/photo';
import type { Signature } from '../domain/signature/signature';
import { getTranslator } from '../domain/text/translation';
import { renderAppendix } from './certificateAppendix';
import type { CertificateDocument, DocumentOptions } from './documentInputs';
import { renderBlockFlow } from './parts/blockFlow';
import {
  formatChangeOrderTotal,
  renderChangeOrderTerms,
  renderUnchangedEffects,
} from './parts/changeOrderTerms';
import { renderSheetHeader } from './parts/letterhead';
import { renderCaption } from './parts/photoFrame';
import { renderSealNote } from './parts/sealNote';
import { renderCoveringSignature } from './parts/signatureBlock';
import { renderShortStamp } from './parts/stamp';
import { renderSummaryTable } from './parts/summaryTable';
import { renderFigure, renderThumbnailRows } from './parts/thumbnail';
import { renderTotals } from './parts/totals';

/** The largest frames with which one, two and three rows of photos fit on one sheet. */
const LARGE_FRAME_SIZES = [
  { widthPx: 330, heightPx: 440 },
  { widthPx: 280, heightPx: 256 },
  { widthPx: 176, heightPx: 158 },
];
const SMALL_FRAME_SIZE = { widthPx: 124, heightPx: 104 };

function renderPhotoNote(
  photo: PhotoSnapshot,
  printedCount: number,
  count: number,
  options: DocumentOptions,
): SafeHtml {
  const t = getTranslator(options.locale);
  const countText = t('{printedCount, plural, one {Photo 1} other {Photos 1–#}} of {count}', {
    printedCount,
    count,
  });
  return html`<div class="photo-note">
    ${count > printedCount ? html`<p><b>${countText}</b></p>` : null}
    ${renderCaption(photo.caption)} ${renderShortStamp(photo.stamp, options)}
  </div>`;
}

function renderChangeOrders(
  certificateContent: CertificateContent,
  options: DocumentOptions,
): SafeHtml[] {
  const { items, certificateNumber } = certificateContent;
  const { locale } = options;
  const t = getTranslator(locale);
  return items.map(({ content }, index) => {
    const [photo, ...otherPhotos] = listPrintedPhotos(certificateContent, content);
    const thumbnailRows = renderThumbnailRows(otherPhotos, options);
    const frameSize =
      LARGE_FRAME_SIZES[items.length + thumbnailRows.length - 1] ?? SMALL_FRAME_SIZE;
    // The certificate's number repeats here, because iOS prints no running footer.
    const reference = t('Item {number} of {count} · No. {certificateNumber}', {
      number: index + 1,
      count: items.length,
      certificateNumber,
    });
    return html`<article class="certificate-item columns">
        ${photo && renderFigure(photo, frameSize, null, options)}
        <div>
          <div class="item-heading split">
            <h3>
              ${t('Change order {number}', { number: content.number })}
              <small class="secondary">${reference}</small>
            </h3>
            <p class="amount">${formatChangeOrderTotal(content, locale)}</p>
          </div>
          ${renderChangeOrderTerms(content, locale)}
          ${photo && renderPhotoNote(photo, 1 + otherPhotos.length, content.photos.length, options)}
        </div>
      </article>
      ${thumbnailRows}`;
  });
}

/** Renders each signature once, under the numbers of the change orders that it covers. */
function renderSignatures(
  { content, changeOrderSignatures }: CertificateDocument,
  locale: string,
): SafeHtml[] {
  const signaturesBySealHash: Partial<Record<string, Signature>> = keyBy(
    changeOrderSignatures,
    ({ seal }) => seal.sealHash,
  );
  const itemsBySealHash = groupBy(content.items, (item) => item.signatureSealHash);
  return Object.entries(itemsBySealHash).map(([sealHash, items]) => {
    const signature = signaturesBySealHash[sealHash];
    if (!signature) {
      throw new RangeError(`changeOrderSignatures has no signature with sealHash ${sealHash}`);
    }
    return renderCoveringSignature(
      signature,
      items.map((item) => item.content.number),
      locale,
    );
  });
}

/**
 * Renders page 2 onwards: the totals and their summary, then each authorized change order.
 * Returns null for a work sign-off that page 1 holds whole.
 */
export function renderContinuation(
  document: CertificateDocument,
  options: DocumentOptions,
): SafeHtml | null {
  const { content } = document;
  const { business, job, items } = content;
  const { locale } = options;
  const t = getTranslator(locale);
  const appendix = renderAppendix(content, options);
  if (
    getCertificateKind(content) === 'workSignOff' &&
    items.length === 0 &&
    !content.balance &&
    !appendix
  ) {
    return null;
  }

  const sealNote = renderSealNote([], locale);
  const totalRows = formatTotalRows(listCertificateTotals(content), job.currency, locale);
  const closing = html`${items.length > 0 ? renderUnchangedEffects(items, locale) : null}
    <div class="signatures">${renderSignatures(document, locale)}</div>
    ${appendix ? null : sealNote}`;
  const blocks =
    items.length > 0
      ? renderChangeOrders(content, options)
      : [html`<p class="paragraph prose">${t('This job has no authorized change orders.')}</p>`];
  return html`
    ${renderSheetHeader([t('Continuation sheet'), business.businessName, job.clientName, formatCertificateReference(content, locale)])}
    <h2 class="sheet-title">${t('Authorized Change Orders')}</h2>
    ${hasAmounts(content) ? renderTotals(totalRows) : null} ${renderSummaryTable(items, locale)}
    ${renderBlockFlow(null, blocks, closing)} ${appendix} ${appendix && sealNote}
  `;
}
