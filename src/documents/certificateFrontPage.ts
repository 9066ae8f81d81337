import { html, type SafeHtml } from '@remix-run/html-template';
import { compact } from 'es-toolkit';

import type { CertificateContent } from '../domain/certificate/certificate';
import { listFrontPagePhotos } from '../domain/certificate/certificatePhotos';
import {
  formatCertificateReference,
  formatCertificateTitle,
} from '../domain/certificate/certificateText';
import { PHOTO_KIND_LABELS } from '../domain/photo/photo';
import { getTranslator } from '../domain/text/translation';
import { getLocalDate } from '../domain/time';
import { isWarrantyInAppendix } from './certificateAppendix';
import { renderAttestation } from './certificateAttestation';
import type { CertificateDocument, DocumentOptions } from './documentInputs';
import { renderJobDetails } from './parts/jobDetails';
import { listBusinessDetails, renderLetterhead } from './parts/letterhead';
import { renderPhotoRow } from './parts/photoRow';
import { renderInlineList, renderParagraphs, splitLines } from './parts/userText';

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

function renderTexts(content: CertificateContent, locale: string): SafeHtml | null {
  const t = getTranslator(locale);
  const warranty = isWarrantyInAppendix(content)
    ? t('Printed in full after the change orders.')
    : content.warranty;
  const texts = [
    renderText(t('Work summary'), content.workSummary),
    renderText(t('Warranty'), warranty),
    renderText(t('Outstanding items'), content.outstandingItems),
  ];
  return texts.some(Boolean) ? html`<dl class="details certificate-texts">${texts}</dl>` : null;
}

/** Renders page 1: the parties, the statement, the photo pair, both signatures and the QR. */
export function renderFrontPage(document: CertificateDocument, options: DocumentOptions): SafeHtml {
  const { content, issue } = document;
  const letterhead = renderLetterhead({
    businessName: content.business.businessName,
    detailLines: listBusinessDetails(content.business, options.locale),
    title: formatCertificateTitle(content, options.locale),
    reference: formatCertificateReference(content, options.locale),
  });
  const dates = [
    { label: 'Started', date: content.startedOn },
    { label: 'Completed', date: content.completedOn },
    { label: 'Issued', date: issue && getLocalDate(issue.issuedAtUtc, issue.utcOffsetMinutes) },
  ];
  const t = getTranslator(options.locale);
  const photos = listFrontPagePhotos(content).map((photo) => ({
    title: t(PHOTO_KIND_LABELS[photo.stamp.kind]),
    photo,
  }));

  const sections = compact([
    renderJobDetails(content.job, dates, options.locale),
    html`<p class="statement">${content.completionStatement}</p>`,
    photos.length > 0 && renderPhotoRow(photos, MAX_PHOTO_HEIGHT_PX, options),
    renderTexts(content, options.locale),
  ]);
  const spacer = html`<div class="spacer"></div>`;
  return html`
    <div class="evidence">
      ${letterhead} ${spacer} ${sections.map((section) => html`${section} ${spacer}`)}
    </div>
    ${renderAttestation(document, options.locale)}
  `;
}
