import { html, type SafeHtml } from '@remix-run/html-template';
import { compact } from 'es-toolkit';

import type { CertificateContent, CertificateTexts } from '../domain/certificate';
import { formatMoney } from '../domain/money';
import { formatFingerprint, formatShortHash } from '../domain/seal';
import { getLocalDate } from '../domain/time';
import type { CertificateDocument, CertificateIssue, DocumentOptions } from './documentInputs';
import { renderJobFacts } from './parts/jobFacts';
import { listBusinessDetails, renderLetterhead } from './parts/letterhead';
import { renderPhotoRow } from './parts/photoRow';
import { renderQrCode } from './parts/qrCode';
import { SEAL_EXPLANATION } from './parts/sealNote';
import { renderSignatureBlock } from './parts/signatureBlock';
import { AUTHORIZED_TOTAL_LABEL } from './parts/totals';
import { renderInlineList, renderParagraphs, splitLines } from './parts/userText';
import { formatCertificateReference } from './referenceText';

const MAX_PHOTO_HEIGHT_PX = 440;

/** A text with more lines than this is run together, so that line breaks cannot overflow the page. */
const MAX_TEXT_LINE_COUNT = 4;

function renderText(label: string, text: string): SafeHtml | null {
  const lines = splitLines(text);
  if (lines.length === 0) return null;
  return html`<div>
    <dt>${label}</dt>
    <dd>
      ${lines.length > MAX_TEXT_LINE_COUNT ? renderInlineList(lines) : renderParagraphs(text)}
    </dd>
  </div>`;
}

function renderTexts({
  workSummary,
  warranty,
  outstandingItems,
}: CertificateTexts): SafeHtml | null {
  const texts = [
    renderText('Work summary', workSummary),
    renderText('Warranty', warranty),
    renderText('Outstanding items', outstandingItems),
  ];
  return texts.some(Boolean) ? html`<dl class="facts certificate-texts">${texts}</dl>` : null;
}

function renderSealFacts(
  content: CertificateContent,
  issue: CertificateIssue | null,
  locale: string,
): SafeHtml {
  const certificateSeal = issue
    ? html`<span class="hash">${formatShortHash(issue.payloadHash)}</span>`
    : 'Added on issue';
  return html`<dl class="seal-facts">
    <dt class="total">${AUTHORIZED_TOTAL_LABEL}</dt>
    <dd class="total amount">${formatMoney(content.totalMinor, content.job.currency, locale)}</dd>
    <dt>Certificate seal</dt>
    <dd>${certificateSeal}</dd>
    <dt>Key fingerprint</dt>
    <dd class="hash">${formatFingerprint(content.keyFingerprint)}</dd>
  </dl>`;
}

function renderVerification(issue: CertificateIssue | null): SafeHtml {
  if (!issue) {
    return html`<p class="qr-code placeholder">
      The QR code is added when the certificate is issued.
    </p>`;
  }
  return html`${renderQrCode(issue.qrText)}
    <p class="secondary">Verify in the Before After app</p>`;
}

function renderAttestation(document: CertificateDocument, locale: string): SafeHtml {
  const { content, contractorSignature, clientSignature, issue } = document;
  return html`<div class="attestation">
    <div class="columns unbroken">
      <div class="attestation-text">
        <div class="columns">
          ${renderSignatureBlock('contractor', contractorSignature, locale)}
          ${renderSignatureBlock('client', clientSignature, locale)}
        </div>
        ${renderSealFacts(content, issue, locale)}
        <p class="secondary">${SEAL_EXPLANATION}</p>
      </div>
      <div class="verification">${renderVerification(issue)}</div>
    </div>
  </div>`;
}

/** Renders page 1: the parties, the statement, the photo pair, both signatures and the QR. */
export function renderFrontPage(document: CertificateDocument, options: DocumentOptions): SafeHtml {
  const { content, issue } = document;
  const letterhead = renderLetterhead({
    businessName: content.business.businessName,
    detailLines: listBusinessDetails(content.business),
    title: 'Certificate of Completion',
    reference: formatCertificateReference(content),
  });
  const dates = [
    { label: 'Started', date: content.startedOn },
    { label: 'Completed', date: content.completedOn },
    { label: 'Issued', date: issue && getLocalDate(issue.issuedAtUtc, issue.utcOffsetMinutes) },
  ];
  const photos = [
    { title: 'Before', photo: content.beforePhoto },
    { title: 'After', photo: content.afterPhoto },
  ];
  const statement = html`<p class="statement">${content.completionStatement}</p>`;
  const sections = compact([
    renderJobFacts(content.job, dates, options.locale),
    statement,
    renderPhotoRow(photos, MAX_PHOTO_HEIGHT_PX, options),
    renderTexts(content),
    renderAttestation(document, options.locale),
  ]);
  return html`<div class="front-page full-height">
    ${letterhead}
    ${sections.map(
      (section) =>
        html`<div class="spacer"></div>
          ${section}`,
    )}
  </div>`;
}
