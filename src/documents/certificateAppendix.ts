import { html, type SafeHtml } from '@remix-run/html-template';
import { compact } from 'es-toolkit';
import type { CertificateContent } from '../domain/certificate/certificate';
import { listFrontPagePhotos } from '../domain/certificate/certificatePhotos';
import {
  CERTIFICATE_TEXT_LABELS,
  type CertificateTextName,
  getCertificateTexts,
} from '../domain/certificate/certificateText';
import { PHOTO_KIND_LABELS } from '../domain/photo/photo';
import { getTranslator } from '../domain/text/translation';
import type { DocumentOptions } from './documentInputs';
import { calculateFrontPageLayout } from './frontPageLayout';
import { renderReadingsSection } from './jobReportReadings';
import { renderSection } from './parts/blockFlow';
import { renderCaption } from './parts/photoFrame';
import { renderPhotoRow } from './parts/photoRow';
import { renderFullStamp } from './parts/stamp';
import { renderParagraphs } from './parts/userText';

const MAX_PHOTO_HEIGHT_PX = 300;

function renderFrontPageStamps(content: CertificateContent, options: DocumentOptions): SafeHtml {
  const t = getTranslator(options.locale);
  const stamps = listFrontPagePhotos(content).map(
    (photo) =>
      html`<div>
        <h3>${t(PHOTO_KIND_LABELS[photo.stamp.kind])}</h3>
        ${renderCaption(photo.caption)} ${renderFullStamp(photo, options)}
      </div>`,
  );
  return html`<div class="columns half-columns">${stamps}</div>`;
}

/** Returns one block for each line, so that a page can break between any two. */
function renderLongText(text: string): SafeHtml[] {
  return text.split(/\n\s*\n/).flatMap((passage, passageIndex) =>
    renderParagraphs(passage).map((paragraph, index) => {
      const isAfterBlankLine = passageIndex > 0 && index === 0;
      return html`<div class="long-text prose ${isAfterBlankLine ? 'after-blank-line' : ''}">
        ${paragraph}
      </div>`;
    }),
  );
}

/** Renders the long texts, further pairs and readings, or nothing when `content` has none. */
export function renderAppendix(
  content: CertificateContent,
  options: DocumentOptions,
): SafeHtml | null {
  const t = getTranslator(options.locale);
  const { furtherPairs = [], readings = [] } = content;
  const texts = getCertificateTexts(content);
  const renderText = (name: CertificateTextName): SafeHtml | null =>
    renderSection(t(CERTIFICATE_TEXT_LABELS[name]), renderLongText(texts[name]));
  const pairRows = furtherPairs.map(({ beforePhoto, afterPhoto }) => {
    const photos = [
      { title: t('Before'), photo: beforePhoto },
      { title: t('After'), photo: afterPhoto },
    ];
    return renderPhotoRow(photos, MAX_PHOTO_HEIGHT_PX, options);
  });
  const layout = calculateFrontPageLayout(content, options);
  const sections = compact([
    renderText('paymentInstructions'),
    ...layout.texts.map(({ name, isContinued }) => isContinued && renderText(name)),
    renderText('terms'),
    !layout.hasFullStamps &&
      renderSection(t('Details of the photos on page 1'), [
        renderFrontPageStamps(content, options),
      ]),
    renderSection(t('More Before and After photos'), pairRows),
    renderReadingsSection(
      readings.map((reading) => ({ ...reading, isInvalid: false })),
      options,
    ),
  ]);
  return sections.length > 0 ? html`${sections}` : null;
}
