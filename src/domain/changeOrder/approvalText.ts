import { compact } from 'es-toolkit';
import type { JobRecord } from '../job/jobRecord';
import type { CurrencyCode } from '../money/currency';
import { formatMoney } from '../money/money';
import { getTranslator } from '../text/translation';
import { formatDate, formatLocalTime } from '../time';
import { calculatePendingTotals, isNoteOutdated } from './approvalNotes';
import type { Cancellation, ChangeOrder, ChangeOrderStatus } from './changeOrder';
import type { ChangeOrderContent } from './changeOrderContent';

/** Formats the total in the currency in which it was sent. The job's can be corrected afterward. */
export function formatSentAmount({ costs, currency }: ChangeOrderContent, locale: string): string {
  return formatMoney(costs.totalMinor, currency, locale);
}

/** Describes the note of `changeOrder` for every screen, PDF and table. Null when it has none. */
export function formatApprovalNote(
  record: JobRecord,
  changeOrder: ChangeOrder,
  locale: string,
): string | null {
  if (!changeOrder.approvalNote) return null;
  const t = getTranslator(locale);
  const { approverName, method, approvedOn, contentHash, totalMinor } = changeOrder.approvalNote;
  const sentContent = record.signedContents[contentHash ?? ''];
  const amount =
    sentContent?.type === 'changeOrder'
      ? formatSentAmount(sentContent, locale)
      : formatMoney(totalMinor, record.job.currency, locale);
  const scopeText = isNoteOutdated(record, changeOrder)
    ? t('The approval covers a different version, for {amount}.', { amount })
    : contentHash !== null && t('The approval covers {amount}, as sent.', { amount });
  return compact([
    t('{name} approved by {method, select, text {text} email {e-mail} other {phone}} on {date}.', {
      name: approverName,
      method,
      date: formatDate(approvedOn, locale),
    }),
    scopeText,
    t('This note is not a signature.'),
  ]).join(' ');
}

/** "Approved, not signed: $500.00". Null when no pending change order has a note. */
export function formatApprovedTotal(
  { job, changeOrders }: JobRecord,
  locale: string,
): string | null {
  const t = getTranslator(locale);
  const { approvedCount, approvedMinor } = calculatePendingTotals(changeOrders);
  if (approvedCount === 0) return null;
  return t('Approved, not signed: {amount}', {
    amount: formatMoney(approvedMinor, job.currency, locale),
  });
}

/** "Voided on Mar 2, 2027, 9:30 AM". */
export function formatCancellationTime(
  status: ChangeOrderStatus,
  { cancelledAtUtc, utcOffsetMinutes }: Cancellation,
  locale: string,
): string {
  const t = getTranslator(locale);
  const time = formatLocalTime(cancelledAtUtc, utcOffsetMinutes, locale);
  return status === 'voided' ? t('Voided on {time}', { time }) : t('Declined on {time}', { time });
}

/** Formats a change to the price with its sign: "+$207.50" or "-$37.50". */
export function formatPriceChange(
  amountMinor: number,
  currency: CurrencyCode,
  locale: string,
): string {
  return `${amountMinor > 0 ? '+' : ''}${formatMoney(amountMinor, currency, locale)}`;
}
