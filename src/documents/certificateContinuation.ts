import { html, type SafeHtml } from '@remix-run/html-template';
import { groupBy, keyBy } from 'es-toolkit';
import type { CertificateContent } from '../domain/certificate/certificate';
import { formatCertificateReference } from '../domain/certificate/certificateText';
import { hasAmounts, listCertificateTotals } from '../domain/certificate/certificateTotals';
import { formatTotalRows } from '../domain/pdf/documentSummary';
import type { PhotoSnapshot } from '../domain/photo/photo';
import { calculateAspectRatio } from '../domain/photo/photoGeometry';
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
import { renderCaption, renderPhotoFrame } from './parts/photoFrame';
import { renderSealNote } from './parts/sealNote';
import { renderCoveringSignature } from './parts/signatureBlock';
import { renderShortStamp } from './parts/stamp';
import { renderSummaryTable } from './parts/summaryTable';
import { renderTotals } from './parts/totals';

/** The largest frames with which one, two and three change orders fit on one sheet. */
const LARGE_FRAME_SIZES = [
  { widthPx: 330, heightPx: 440 },
  { widthPx: 280, heightPx: 256 },
  { widthPx: 176, heightPx: 158 },
];
const SMALL_FRAME_SIZE = { widthPx: 124, heightPx: 104 };

function renderPhoto(
  photo: PhotoSnapshot,
  changeOrderCount: number,
  options: DocumentOptions,
): SafeHtml {
  const maxSize = LARGE_FRAME_SIZES[changeOrderCount - 1] ?? SMALL_FRAME_SIZE;
  const aspectRatio = Math.max(calculateAspectRatio(photo.stamp), calculateAspectRatio(maxSize));
  return html`<div
    class="thumbnail"
    style="--photo-width: ${maxSize.widthPx}px; --aspect-ratio: ${aspectRatio}"
  >
    ${renderPhotoFrame(photo, options)}
  </div>`;
}

function renderPhotoNote(photo: PhotoSnapshot, count: number, options: DocumentOptions): SafeHtml {
  const t = getTranslator(options.locale);
  return html`<div class="photo-note">
    ${count > 1 ? html`<p><b>${t('Photo 1 of {count}', { count })}</b></p>` : null}
    ${renderCaption(photo.caption)} ${renderShortStamp(photo.stamp, options)}
  </div>`;
}

function renderChangeOrders(
  { items, certificateNumber }: CertificateContent,
  options: DocumentOptions,
): SafeHtml[] {
  const { locale } = options;
  const t = getTranslator(locale);
  return items.map(({ content }, index) => {
    const [photo] = content.photos;
    // The certificate's number repeats here, because iOS prints no running footer.
    const reference = t('Item {number} of {count} · No. {certificateNumber}', {
      number: index + 1,
      count: items.length,
      certificateNumber,
    });
    return html`<article class="certificate-item columns">
      ${photo && renderPhoto(photo, items.length, options)}
      <div>
        <div class="item-heading split">
          <h3>
            ${t('Change order {number}', { number: content.number })}
            <small class="secondary">${reference}</small>
          </h3>
          <p class="amount">${formatChangeOrderTotal(content, locale)}</p>
        </div>
        ${renderChangeOrderTerms(content, locale)}
        ${photo && renderPhotoNote(photo, content.photos.length, options)}
      </div>
    </article>`;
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

/** Renders page 2 onwards: the totals and their summary, then each authorized change order. */
export function renderContinuation(
  document: CertificateDocument,
  options: DocumentOptions,
): SafeHtml {
  const { content } = document;
  const { business, job, items } = content;
  const { locale } = options;
  const t = getTranslator(locale);
  const totalRows = formatTotalRows(listCertificateTotals(content), job.currency, locale);
  const closing = html`${items.length > 0 ? renderUnchangedEffects(items, locale) : null}
    <div class="signatures">${renderSignatures(document, locale)}</div>
    ${renderSealNote([], locale)}`;
  const blocks =
    items.length > 0
      ? renderChangeOrders(content, options)
      : [html`<p class="paragraph prose">${t('This job has no authorized change orders.')}</p>`];
  return html`
    ${renderSheetHeader([t('Continuation sheet'), business.businessName, job.clientName, formatCertificateReference(content, locale)])}
    <h2 class="sheet-title">${t('Authorized Change Orders')}</h2>
    ${hasAmounts(content) ? renderTotals(totalRows) : null} ${renderSummaryTable(items, locale)}
    ${renderBlockFlow(null, blocks, closing)} ${renderAppendix(content, options)}
  `;
}
