import { html, type SafeHtml } from '@remix-run/html-template';
import { type CertificateContent, getIssueDate } from '../domain/certificate/certificate';
import { listFrontPagePhotos } from '../domain/certificate/certificatePhotos';
import {
  CERTIFICATE_TEXT_LABELS,
  formatCertificateReference,
  formatCertificateTitle,
} from '../domain/certificate/certificateText';
import {
  getHeadlineTotal,
  hasAmounts,
  listBalanceTotals,
  listSupportingTotals,
} from '../domain/certificate/certificateTotals';
import { formatTotalRow } from '../domain/pdf/documentSummary';
import { PHOTO_KIND_LABELS } from '../domain/photo/photo';
import { formatShortHash } from '../domain/seal';
import { getTranslator, type Translator } from '../domain/text/translation';
import { renderAttestation } from './certificateAttestation';
import type { CertificateDocument, DocumentOptions } from './documentInputs';
import {
  calculateFrontPageLayout,
  type FrontPageLayout,
  MAX_FRONT_PHOTO_HEIGHT_PX,
} from './frontPageLayout';
import type { FrontPageText } from './frontPageTexts';
import { renderJobDetails } from './parts/jobDetails';
import { renderLetterhead, renderTitle } from './parts/letterhead';
import { renderPhotoRow, renderShortPhotoRow } from './parts/photoRow';
import { renderParagraphs } from './parts/userText';

function renderPhotos(
  content: CertificateContent,
  { hasFullStamps }: FrontPageLayout,
  options: DocumentOptions,
): SafeHtml | null {
  const t = getTranslator(options.locale);
  const photos = listFrontPagePhotos(content).map((photo) => ({
    title: t(PHOTO_KIND_LABELS[photo.stamp.kind]),
    photo,
  }));
  const renderRow = hasFullStamps ? renderPhotoRow : renderShortPhotoRow;
  return photos.length > 0 ? renderRow(photos, MAX_FRONT_PHOTO_HEIGHT_PX, options) : null;
}

function renderText({ name, text, isContinued }: FrontPageText, t: Translator): SafeHtml {
  return html`<dt>
      <b>${t(CERTIFICATE_TEXT_LABELS[name])}</b>
      ${isContinued ? t('(in full on a later page)') : null}
    </dt>
    <dd class="prose">${renderParagraphs(text)}</dd>`;
}

function renderPrice(
  content: CertificateContent,
  { priceRowCount }: FrontPageLayout,
  locale: string,
): SafeHtml | null {
  if (!hasAmounts(content)) return null;
  const { currency } = content.job;
  const headline = formatTotalRow(getHeadlineTotal(content), currency, locale);
  const allTotals = listSupportingTotals(content);
  // Page 2 has every total, so a full page keeps only the balance.
  const totals =
    allTotals.length <= priceRowCount ? allTotals : listBalanceTotals(content).slice(-1);
  const rows = totals.map((total) => {
    const { label, amount } = formatTotalRow(total, currency, locale);
    return html`<div class="split ${total.name}">
      <dt>${label}</dt>
      <dd class="amount">${amount}</dd>
    </div>`;
  });
  return html`<dl class="price">
    <div class="headline-total">
      <dt>${headline.label}</dt>
      <dd>${headline.amount}</dd>
    </div>
    ${rows}
  </dl>`;
}

function renderBody(content: CertificateContent, options: DocumentOptions): SafeHtml {
  const t = getTranslator(options.locale);
  const layout = calculateFrontPageLayout(content, options);
  const photos = html`<div>${renderPhotos(content, layout, options)}</div>`;
  const texts = html`<dl class="certificate-texts">
    ${layout.texts.map((text) => renderText(text, t))}
  </dl>`;
  const price = renderPrice(content, layout, options.locale);
  return layout.hasSideColumn
    ? html`<div class="side-by-side">
        ${photos}
        ${price || layout.texts.length > 0 ? html`<div class="side-column">${price} ${texts}</div>` : null}
      </div>`
    : html`${photos}
        <div class="spacer"></div>
        <div class="texts-and-price">${texts} ${price}</div>`;
}

/** Renders page 1: the photos, the work, the price and the warranty, then the signatures and the QR. */
export function renderFrontPage(document: CertificateDocument, options: DocumentOptions): SafeHtml {
  const { content, issue } = document;
  const { locale } = options;
  const t = getTranslator(locale);
  const sealText = html`${t('Certificate seal')}
  ${issue ? html`<span class="hash">${formatShortHash(issue.payloadHash)}</span>` : t('Added on issue')}`;
  const dates = [
    { label: t('[date] Started'), date: content.startedOn },
    { label: t('[date] Completed'), date: content.completedOn },
    { label: t('[date] Issued'), date: issue && getIssueDate(issue) },
  ];
  const hasPhotos = listFrontPagePhotos(content).length > 0;
  return html`
    <div class="front-content ${hasPhotos ? 'full-height' : ''}">
      ${renderLetterhead(content.business, options)}
      ${renderTitle(formatCertificateTitle(content, locale), formatCertificateReference(content, locale), sealText)}
      ${renderJobDetails(content.job, dates, locale)}
      <div class="spacer"></div>
      ${renderBody(content, options)}
    </div>
    ${renderAttestation(document, locale)}
  `;
}
