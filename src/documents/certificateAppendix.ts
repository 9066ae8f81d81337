import { html, type SafeHtml } from '@remix-run/html-template';
import { compact } from 'es-toolkit';
import type { CertificateContent } from '../domain/certificate/certificate';
import {
  CERTIFICATE_TEXT_LABELS,
  type CertificateTextName,
  getCertificateTexts,
} from '../domain/certificate/certificateText';
import { getTranslator } from '../domain/text/translation';
import type { DocumentOptions } from './documentInputs';
import { renderReadingsSection } from './jobReportReadings';
import { renderSection } from './parts/blockFlow';
import { renderPhotoRow } from './parts/photoRow';
import { renderParagraphs } from './parts/userText';

const MAX_PHOTO_HEIGHT_PX = 260;
const MAX_FRONT_PAGE_WARRANTY_LENGTH = 200;

export function isWarrantyInAppendix({ warranty }: CertificateContent): boolean {
  return warranty.length > MAX_FRONT_PAGE_WARRANTY_LENGTH;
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
    renderSection(t(CERTIFICATE_TEXT_LABELS[name]), renderParagraphs(texts[name]));
  const pairRows = furtherPairs.map(({ beforePhoto, afterPhoto }) => {
    const photos = [
      { title: t('Before'), photo: beforePhoto },
      { title: t('After'), photo: afterPhoto },
    ];
    return renderPhotoRow(photos, MAX_PHOTO_HEIGHT_PX, options);
  });
  const sections = compact([
    isWarrantyInAppendix(content) && renderText('warranty'),
    renderText('terms'),
    renderSection(t('More Before and After photos'), pairRows),
    renderReadingsSection(
      readings.map((reading) => ({ ...reading, isInvalid: false })),
      options,
    ),
  ]);
  return sections.length > 0 ? html`${sections}` : null;
}
