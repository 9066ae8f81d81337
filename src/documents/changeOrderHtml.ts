import { html, type SafeHtml } from '@remix-run/html-template';
import { chunk } from 'es-toolkit';

import type { IsoDate } from '../domain/time';
import { renderGroupClosing } from './changeOrderClosing';
import type {
  ChangeOrderDocument,
  ChangeOrderGroup,
  ChangeOrderGroupEntry,
  DocumentOptions,
} from './documentInputs';
import { renderBlockFlow } from './parts/blockFlow';
import { renderCancellation, renderStatusHeading } from './parts/changeOrderStatus';
import { renderChangeOrderTerms } from './parts/changeOrderTerms';
import { renderDocumentShell } from './parts/documentShell';
import { renderJobDetails } from './parts/jobDetails';
import { listBusinessDetails, renderLetterhead } from './parts/letterhead';
import { renderThumbnail } from './parts/thumbnail';
import { formatNumberRanges } from './referenceText';

const THUMBNAILS_PER_ROW = 3;

function listChangeOrderNumbers({ entries }: ChangeOrderGroup): number[] {
  return entries.map(({ content }) => content.number);
}

function formatTitle(numbers: readonly number[]): string {
  return numbers.length === 1 ? 'Change Order' : 'Change Orders';
}

function renderPurpose(group: ChangeOrderGroup): SafeHtml {
  if (group.clientSignature) {
    return html`<p class="notice prose">
      <b>Client's copy.</b> Signed by <bdi>${group.clientSignature.payload.signerName}</bdi>. Keep
      it for your records.
    </p>`;
  }
  return html`<p class="notice prose">
    <b>For approval.</b> This change is not authorized until you sign. To approve it, sign on the
    contractor's phone, or sign the line under the total and return this document to the contractor.
  </p>`;
}

/** The first photo is beside the terms, and the others are in rows under them. */
function renderItem(
  { content, changeOrder }: ChangeOrderGroupEntry,
  options: DocumentOptions,
): SafeHtml {
  const [firstThumbnail, ...otherThumbnails] = content.photos.map((photo) =>
    renderThumbnail(photo, options),
  );
  const thumbnailRows = chunk(otherThumbnails, THUMBNAILS_PER_ROW).map(
    (thumbnails) => html`<div class="columns paragraph unbroken">${thumbnails}</div>`,
  );
  return html`<article class="item">
    ${renderStatusHeading(content, changeOrder, options.locale)}
    ${renderCancellation(changeOrder, options.locale)}
    <div class="columns">${firstThumbnail} ${renderChangeOrderTerms(content, options.locale)}</div>
    ${thumbnailRows}
  </article>`;
}

function renderGroup(
  group: ChangeOrderGroup,
  createdOn: IsoDate,
  options: DocumentOptions,
): SafeHtml {
  const { business, job } = group.summary;
  const numbers = listChangeOrderNumbers(group);
  const letterhead = renderLetterhead({
    businessName: business.businessName,
    detailLines: listBusinessDetails(business),
    title: formatTitle(numbers),
    reference: `No. ${formatNumberRanges(numbers)}`,
  });
  const jobDetails = renderJobDetails(
    job,
    [{ label: 'Prepared', date: createdOn }],
    options.locale,
  );
  return renderBlockFlow(
    html`${letterhead} ${jobDetails} ${renderPurpose(group)}`,
    group.entries.map((entry) => renderItem(entry, options)),
    renderGroupClosing(group, options.locale),
  );
}

/** Renders change orders with all their photos. Each group starts a page under its own letterhead. */
export function renderChangeOrderHtml(
  { groups, createdOn }: ChangeOrderDocument,
  options: DocumentOptions,
): string {
  const numbers = groups.flatMap(listChangeOrderNumbers);
  return renderDocumentShell({
    title: `${formatTitle(numbers)} No. ${formatNumberRanges(numbers)}`,
    paperSize: options.paperSize,
    sheets: groups.map((group) => renderGroup(group, createdOn, options)),
  });
}
