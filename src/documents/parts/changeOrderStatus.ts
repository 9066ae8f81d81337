import { html, type SafeHtml } from '@remix-run/html-template';
import { formatApprovalNote, formatCancellationTime } from '../../domain/changeOrder/approvalText';
import { CHANGE_ORDER_STATUS_LABELS, type ChangeOrder } from '../../domain/changeOrder/changeOrder';
import type { ChangeOrderContent } from '../../domain/changeOrder/changeOrderContent';
import type { JobRecord } from '../../domain/job/jobRecord';
import type { Signature } from '../../domain/signature/signature';
import { formatSignatureMethod } from '../../domain/signature/signatureText';
import { getTranslator } from '../../domain/text/translation';
import { formatChangeOrderTotal } from './changeOrderTerms';
import { renderInlineList, splitLines } from './userText';

/** Renders the number, status and total of a change order. A closed one's total is struck out. */
export function renderStatusHeading(
  content: ChangeOrderContent,
  { status, cancellation }: ChangeOrder,
  clientSignature: Signature | null,
  locale: string,
): SafeHtml {
  const t = getTranslator(locale);
  const methodText = clientSignature && formatSignatureMethod(clientSignature.payload, locale);
  const total = formatChangeOrderTotal(content, locale);
  return html`<div class="item-heading split">
    <h3>
      ${t('Change order {number}', { number: content.number })}
      <span class="status ${cancellation && 'warning'}"
        >${t(CHANGE_ORDER_STATUS_LABELS[status])}</span
      >
      ${methodText && html`<span class="status">${methodText}</span>`}
    </h3>
    <p class="amount">${cancellation ? html`<s>${total}</s>` : total}</p>
  </div>`;
}

/** Renders when and why a change order was declined or voided, if it was. */
export function renderCancellation(
  { status, cancellation }: ChangeOrder,
  locale: string,
): SafeHtml | null {
  if (!cancellation) return null;
  const t = getTranslator(locale);
  return html`<p class="item-note">
    <span class="warning">${formatCancellationTime(status, cancellation, locale)}.</span>
    ${cancellation.reason && html`${t('Reason:')} ${renderInlineList(splitLines(cancellation.reason))}`}
  </p>`;
}

/** Renders the contractor's note of an approval that was given without a signature, if any. */
export function renderApprovalNote(
  record: JobRecord,
  changeOrder: ChangeOrder,
  locale: string,
): SafeHtml | null {
  const t = getTranslator(locale);
  const note = formatApprovalNote(record, changeOrder, locale);
  if (note === null) return null;
  return html`<p class="item-note">${t("Contractor's note: {note}", { note })}</p>`;
}
