import { html, type SafeHtml } from '@remix-run/html-template';

import type { CertificateContent } from '../domain/certificate/certificate';
import { listPriceTotals } from '../domain/certificate/certificateTotals';
import { formatTotalRows } from '../domain/pdf/documentSummary';
import { formatFingerprint, formatShortHash } from '../domain/seal';
import type { CertificateDocument, CertificateIssue } from './documentInputs';
import { renderQrCode } from './parts/qrCode';
import { SEAL_EXPLANATION } from './parts/sealNote';
import { renderSignatureBlock } from './parts/signatureBlock';

function renderSealDetails(
  content: CertificateContent,
  issue: CertificateIssue | null,
  locale: string,
): SafeHtml {
  const certificateSeal = issue
    ? html`<span class="hash">${formatShortHash(issue.payloadHash)}</span>`
    : 'Added on issue';
  const totalRows = formatTotalRows(
    listPriceTotals(content).slice(-2),
    content.job.currency,
    locale,
  );
  return html`<dl class="seal-details">
    <div class="split total">
      ${totalRows.map(
        ({ label, amount }) =>
          html`<dt>${label}</dt>
            <dd class="amount">${amount}</dd>`,
      )}
    </div>
    <div class="split">
      <dt>Certificate seal</dt>
      <dd>${certificateSeal}</dd>
    </div>
    <div class="split">
      <dt>Key fingerprint</dt>
      <dd class="hash">${formatFingerprint(content.keyFingerprint)}</dd>
    </div>
  </dl>`;
}

function renderVerification(issue: CertificateIssue | null): SafeHtml {
  if (!issue) {
    return html`<p class="qr-code placeholder">
      The QR code is added when the certificate is issued.
    </p>`;
  }
  return html`${renderQrCode(issue.qrText)}
    <p class="secondary">To verify, scan this code with the Before After app.</p>`;
}

/** Renders the foot of page 1: both signatures, the sealed total, the key fingerprint and the QR. */
export function renderAttestation(document: CertificateDocument, locale: string): SafeHtml {
  const { content, contractorSignature, clientSignature, issue } = document;
  return html`<div class="attestation unbroken">
    <div class="columns">
      <div class="attestation-text">
        <div class="columns">
          ${renderSignatureBlock('contractor', contractorSignature, locale)}
          ${renderSignatureBlock('client', clientSignature, locale)}
        </div>
        ${renderSealDetails(content, issue, locale)}
        <p class="secondary">${SEAL_EXPLANATION}</p>
      </div>
      <div class="verification">${renderVerification(issue)}</div>
    </div>
  </div>`;
}
