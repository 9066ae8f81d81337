import { html, type SafeHtml } from '@remix-run/html-template';

import { getReviewLocale } from '../domain/changeOrder/changeOrderContent';
import type { Signature } from '../domain/signature/signature';
import { getLanguage, replaceLanguage } from '../domain/text/language';
import { getTranslator, type Translator } from '../domain/text/translation';
import { renderGroupClosing } from './changeOrderClosing';
import { renderCurrentTotals, renderGroupTotals } from './changeOrderTotals';
import {
  getGroupPurpose,
  getNumberValues,
  GROUP_PURPOSE_LABELS,
  listReplacementSentences,
} from './changeOrderWording';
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
import { renderLetterhead, renderTitle } from './parts/letterhead';
import { renderSummaryTable } from './parts/summaryTable';
import { renderThumbnail, renderThumbnailRows } from './parts/thumbnail';

const LARGE_PHOTO_SIZE = { widthPx: 320, heightPx: 250 };

function listChangeOrderNumbers({ entries }: ChangeOrderGroup): number[] {
  return entries.map(({ content }) => content.number);
}

function formatTitle(numbers: readonly number[], t: Translator): string {
  return t('{count, plural, one {Change Order} other {Change Orders}}', { count: numbers.length });
}

function formatInstruction(group: ChangeOrderGroup, t: Translator): string {
  const isVoidNotice = getGroupPurpose(group) === 'voidNotice';
  if (!group.clientSignature) {
    return isVoidNotice
      ? t(
          'The contractor has withdrawn this change, so do not sign it. It does not count toward the price.',
        )
      : t(
          "This change is not authorized until you sign. To approve it, sign on the contractor's phone, or sign the line under the total and return this document to the contractor.",
        );
  }
  if (isVoidNotice) {
    return t(
      'The contractor has voided what you signed here, so it no longer counts toward the price. Keep this for your records.',
    );
  }
  const { method, signerName: name } = group.clientSignature.payload;
  return method === 'paper'
    ? t('Signed on paper by {name}. Keep it for your records.', { name })
    : t('Signed by {name}. Keep it for your records.', { name });
}

function renderPurpose(group: ChangeOrderGroup, locale: string): SafeHtml {
  const t = getTranslator(locale);
  return html`<p class="notice prose">
    <b>${t(GROUP_PURPOSE_LABELS[getGroupPurpose(group)])}.</b> ${formatInstruction(group, t)}
    <b>${listReplacementSentences(group.entries, locale).join(' ')}</b>
  </p>`;
}

/** The first photo is beside the terms, and the others are in rows under them. */
function renderEntry(
  { content, changeOrder }: ChangeOrderGroupEntry,
  clientSignature: Signature | null,
  isPhotoLarge: boolean,
  options: DocumentOptions,
): SafeHtml {
  const [firstPhoto, ...otherPhotos] = content.photos;
  return html`<article class="item ${changeOrder.cancellation && 'cancelled'}">
    ${renderStatusHeading(content, changeOrder, clientSignature, options.locale)}
    ${renderCancellation(changeOrder, options.locale)}
    <div class="columns">
      ${firstPhoto && renderThumbnail(firstPhoto, options, isPhotoLarge ? LARGE_PHOTO_SIZE : undefined)}
      ${renderChangeOrderTerms(content, options.locale)}
    </div>
    ${renderThumbnailRows(otherPhotos, options)}
  </article>`;
}

function renderGroup(
  group: ChangeOrderGroup,
  document: ChangeOrderDocument,
  documentOptions: DocumentOptions,
): SafeHtml {
  const { createdOn, currentTotals } = document;
  const locale = getReviewLocale(group.summary, documentOptions.locale);
  const options = { ...documentOptions, locale };
  const t = getTranslator(locale);
  const { business, job } = group.summary;
  const numbers = listChangeOrderNumbers(group);
  const title = renderTitle(formatTitle(numbers, t), t('No. {numbers}', getNumberValues(numbers)));
  const jobDetails = renderJobDetails(job, [{ label: t('Prepared'), date: createdOn }], locale);
  // A void notice leads with the current totals. A signed copy closes with them.
  const leadingTotals =
    currentTotals && getGroupPurpose(group) === 'voidNotice'
      ? renderCurrentTotals(currentTotals, locale)
      : null;
  const isOnlyEntry = group.entries.length === 1;
  // A signed copy needs the room for its consent and signatures.
  const isPhotoLarge = isOnlyEntry && getGroupPurpose(group) === 'approval';
  const items = group.entries.map((entry) =>
    renderEntry(entry, group.clientSignature, isPhotoLarge, options),
  );
  return html`<div lang="${getLanguage(locale)}">
    ${renderLetterhead(business, options)} ${title} ${jobDetails} ${renderPurpose(group, locale)}
    ${leadingTotals ?? (isOnlyEntry ? null : renderGroupTotals(group, currentTotals, locale))}
    ${renderSummaryTable(group.entries, locale)}
    ${renderBlockFlow(null, items, renderGroupClosing(group, document, locale))}
  </div>`;
}

/** Renders change orders with all their photos. Each group starts a page, in its own language. */
export function renderChangeOrderHtml(
  changeOrderDocument: ChangeOrderDocument,
  options: DocumentOptions,
): string {
  const { groups } = changeOrderDocument;
  const locale = replaceLanguage(options.locale, groups[0]?.summary.language ?? 'en');
  const t = getTranslator(locale);
  const numbers = groups.flatMap(listChangeOrderNumbers);
  return renderDocumentShell(
    {
      title: `${formatTitle(numbers, t)} ${t('No. {numbers}', getNumberValues(numbers))}`,
      sheets: groups.map((group) => renderGroup(group, changeOrderDocument, options)),
    },
    options,
  );
}
