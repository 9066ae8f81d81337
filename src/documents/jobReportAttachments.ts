import { html, type SafeHtml } from '@remix-run/html-template';
import type { ReportedAttachment } from '../domain/approval/reportedAttachments';
import type { SealedAttachment } from '../domain/approval/sealedAttachment';
import type { ReportVolume } from '../domain/report/reportVolumes';
import { formatShortHash } from '../domain/seal';
import { getTranslator, type Translator } from '../domain/text/translation';
import { formatLocalTime } from '../domain/time';
import { getNumberValues } from './changeOrderWording';
import type { DocumentOptions } from './documentInputs';
import { renderSection } from './parts/blockFlow';

function formatHeading(
  { attachment, changeOrderNumbers }: ReportedAttachment,
  t: Translator,
): string {
  if (changeOrderNumbers.length === 0) return t('Signed on paper: certificate');
  const values = getNumberValues(changeOrderNumbers);
  return attachment.payload.kind === 'signedPage'
    ? t(
        'Signed on paper: {count, plural, one {change order} other {change orders}} {numbers}',
        values,
      )
    : t(
        'Approval without a signature: {count, plural, one {change order} other {change orders}} {numbers}',
        values,
      );
}

function formatPdfNotice(pageCount: number | undefined, t: Translator): string {
  return pageCount === undefined
    ? t(
        'The client returned a PDF that could not be copied here. The contractor has it, and it is in the evidence ZIP.',
      )
    : t(
        'The client returned a PDF. {pageCount, plural, one {Its page follows} other {Its # pages follow}} at the end of this report.',
        { pageCount },
      );
}

function renderFile(
  { id, payload }: SealedAttachment,
  heading: string,
  { photoUris, appendedPageCounts, locale }: DocumentOptions,
): SafeHtml {
  const t = getTranslator(locale);
  if (payload.mimeType === 'application/pdf') {
    return html`<p class="notice prose">${formatPdfNotice(appendedPageCounts.get(id), t)}</p>`;
  }
  const uri = photoUris.get(id);
  if (uri === undefined) {
    return html`<p class="notice prose">${t('This image could not be read.')}</p>`;
  }
  return html`<div class="photo-frame attachment-frame">
    <img src="${uri}" alt="${heading}" />
  </div>`;
}

function renderAttachment(reported: ReportedAttachment, options: DocumentOptions): SafeHtml {
  const t = getTranslator(options.locale);
  const { payload, seal } = reported.attachment;
  const heading = formatHeading(reported, t);
  const sealText = t('Attached by the contractor on {time}. Seal {seal}.', {
    time: formatLocalTime(payload.attachedAtUtc, payload.utcOffsetMinutes, options.locale),
    seal: formatShortHash(seal.sealHash),
  });
  return html`<article class="item">
    <div class="item-heading"><h3>${heading}</h3></div>
    <p class="item-note secondary">${sealText}</p>
    ${renderFile(reported.attachment, heading, options)}
  </article>`;
}

/** Renders the pages and screenshots that the client returned, large enough to read. */
export function renderAttachmentSection(
  { entries }: ReportVolume,
  options: DocumentOptions,
): SafeHtml | null {
  const t = getTranslator(options.locale);
  return renderSection(
    t('Returned by the client'),
    entries.flatMap((entry) =>
      entry.section === 'attachments' ? renderAttachment(entry.reported, options) : [],
    ),
  );
}
