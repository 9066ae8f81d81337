import { html, type SafeHtml } from '@remix-run/html-template';

import {
  APPROVAL_METHOD_LABELS,
  CHANGE_ORDER_STATUS_LABELS,
  type ChangeOrder,
} from '../../domain/changeOrder/changeOrder';
import type { ChangeOrderContent } from '../../domain/changeOrder/changeOrderContent';
import { formatDate, formatLocalTime } from '../../domain/time';
import { formatChangeOrderTotal } from './changeOrderTerms';
import { renderInlineList, splitLines } from './userText';

/** Renders the number, status and total of a change order. A closed one's total is struck out. */
export function renderStatusHeading(
  content: ChangeOrderContent,
  { status, cancellation }: ChangeOrder,
  locale: string,
): SafeHtml {
  const total = formatChangeOrderTotal(content, locale);
  return html`<div class="item-heading split">
    <h3>
      Change order ${content.number}
      <span class="status ${cancellation && 'warning'}">${CHANGE_ORDER_STATUS_LABELS[status]}</span>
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
  const cancelledAt = formatLocalTime(
    cancellation.cancelledAtUtc,
    cancellation.utcOffsetMinutes,
    locale,
  );
  return html`<p class="item-note">
    <span class="warning">${CHANGE_ORDER_STATUS_LABELS[status]} on ${cancelledAt}.</span>
    ${cancellation.reason && html`Reason: ${renderInlineList(splitLines(cancellation.reason))}`}
  </p>`;
}

/** Renders the contractor's note of an approval that was given without a signature, if any. */
export function renderApprovalNote({ approvalNote }: ChangeOrder, locale: string): SafeHtml | null {
  if (!approvalNote) return null;
  const { approverName, method, approvedOn } = approvalNote;
  const methodAndDateText = `by ${APPROVAL_METHOD_LABELS[method].toLowerCase()} on ${formatDate(approvedOn, locale)}`;
  return html`<p class="item-note">
    Contractor's note: <bdi>${approverName}</bdi> approved ${methodAndDateText}. This note is not a
    signature.
  </p>`;
}
