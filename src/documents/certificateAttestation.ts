import { html, type SafeHtml } from '@remix-run/html-template';
import { getTranslator } from '../domain/text/translation';
import type { CertificateDocument } from './documentInputs';
import { renderQrCode } from './parts/qrCode';
import { renderKeyFingerprint } from './parts/sealNote';
import { renderSignatureBlock } from './parts/signatureBlock';

function renderSealDetails({ content, issue }: CertificateDocument, locale: string): SafeHtml {
  const t = getTranslator(locale);
  return html`<div class="secondary">
    ${issue && html`<p>${t('To verify, scan this code or open this PDF with the Before After app.')}</p>`}
    ${renderKeyFingerprint(content.keyFingerprint, locale)}
  </div>`;
}

/** Renders the foot of page 1: the statement above both signatures, the key and the QR. */
export function renderAttestation(document: CertificateDocument, locale: string): SafeHtml {
  const t = getTranslator(locale);
  const { content, contractorSignature, clientSignature, issue } = document;
  const qrCode = issue
    ? renderQrCode(issue.qrText)
    : html`<p class="qr-code placeholder">
        ${t('The QR code is added when the certificate is issued.')}
      </p>`;
  return html`<div class="attestation unbroken">
    <div class="attestation-text">
      <p class="prose">${content.completionStatement}</p>
      <div class="columns">
        ${renderSignatureBlock('contractor', contractorSignature, locale)}
        ${renderSignatureBlock('client', clientSignature, locale)}
      </div>
      ${renderSealDetails(document, locale)}
    </div>
    <figure aria-label="${issue && t('Verification QR code')}">${qrCode}</figure>
  </div>`;
}
