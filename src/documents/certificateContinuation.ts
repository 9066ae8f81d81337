import { html, type SafeHtml } from '@remix-run/html-template';

import type { CertifiedChangeOrder } from '../domain/certificate/certificate';
import {
  formatCertificateReference,
  getCertificateTexts,
} from '../domain/certificate/certificateText';
import { listCertificateTotals } from '../domain/certificate/certificateTotals';
import { formatTotalRows } from '../domain/pdf/documentSummary';
import { formatFingerprint } from '../domain/seal';
import type { Signature } from '../domain/signature/signature';
import { getTranslator } from '../domain/text/translation';
import type { CertificateDocument, DocumentOptions } from './documentInputs';
import { renderBlockFlow } from './parts/blockFlow';
import { formatChangeOrderTotal, renderChangeOrderTerms } from './parts/changeOrderTerms';
import { renderLetterhead } from './parts/letterhead';
import { renderSignatureBlock } from './parts/signatureBlock';
import { renderThumbnail } from './parts/thumbnail';
import { renderTotals } from './parts/totals';
import { renderParagraphs } from './parts/userText';

function getSignature(changeOrderSignatures: readonly Signature[], sealHash: string): Signature {
  const signature = changeOrderSignatures.find(({ seal }) => seal.sealHash === sealHash);
  if (!signature) throw new RangeError(`itemSignatures has no signature with sealHash ${sealHash}`);
  return signature;
}

/**
 * The heading repeats the certificate number, because iOS prints no running footer. The caption has
 * the full width instead of the thumbnail's, so that four captioned change orders fit on one page.
 */
function renderItem(
  { content, signatureSealHash }: CertifiedChangeOrder,
  index: number,
  document: CertificateDocument,
  options: DocumentOptions,
): SafeHtml {
  const { items, certificateNumber } = document.content;
  const [firstPhoto] = content.photos;
  const signature = getSignature(document.changeOrderSignatures, signatureSealHash);
  return html`<article class="item certificate-item">
    <div class="item-heading split">
      <h3>Item ${index + 1} of ${items.length}</h3>
      <p class="secondary">Change order ${content.number} · Certificate ${certificateNumber}</p>
      <p class="amount">${formatChangeOrderTotal(content, options.locale)}</p>
    </div>
    <div class="columns">
      ${firstPhoto && renderThumbnail({ ...firstPhoto, caption: '' }, options)}
      ${renderChangeOrderTerms(content, options.locale)}
      ${renderSignatureBlock('client', signature.payload, options.locale)}
    </div>
    ${firstPhoto?.caption && html`<p class="caption">Photo: <bdi>${firstPhoto.caption}</bdi></p>`}
  </article>`;
}

/** Renders page 2 onwards: each authorized change order with its first photo, then the totals. */
export function renderContinuation(
  document: CertificateDocument,
  options: DocumentOptions,
): SafeHtml {
  const { content } = document;
  const letterhead = renderLetterhead({
    businessName: content.business.businessName,
    detailLines: [['Continuation sheet', content.job.clientName]],
    title: 'Authorized Change Orders',
    reference: formatCertificateReference(content, options.locale),
  });
  const items =
    content.items.length > 0
      ? content.items.map((certifiedChangeOrder, index) =>
          renderItem(certifiedChangeOrder, index, document, options),
        )
      : [html`<p class="notice prose">This job has no authorized change orders.</p>`];
  const t = getTranslator(options.locale);
  const { paymentInstructions } = getCertificateTexts(content);
  const totalRows = formatTotalRows(
    listCertificateTotals(content),
    content.job.currency,
    options.locale,
  );
  const closing = html`<div class="columns certificate-closing">
    <dl>
      ${
        paymentInstructions &&
        html`<dt>${t('How to pay')}</dt>
          <dd>${renderParagraphs(paymentInstructions)}</dd>`
      }
      <dt>Key fingerprint</dt>
      <dd class="hash">${formatFingerprint(content.keyFingerprint)}</dd>
    </dl>
    ${renderTotals(totalRows)}
  </div>`;
  return renderBlockFlow(letterhead, items, closing);
}
