import { sumAuthorizedMinor } from '../changeOrder/changeOrderCosts';
import type { AmountRow } from '../changeOrder/changeOrderText';
import type { JobSnapshot } from '../job/job';
import type { JobRecord } from '../job/jobRecord';
import type { CurrencyCode } from '../money/currency';
import { formatMoney } from '../money/money';
import type { Business } from '../profile/profile';
import { defineMessage, getTranslator } from '../text/translation';
import type { IsoDate } from '../time';

export const DOCUMENT_KIND_LABELS = {
  certificate: defineMessage('Certificate of Completion'),
  workSignOff: defineMessage('Work Sign-off'),
  signingCopy: defineMessage('Copy for the client to sign'),
  changeOrder: defineMessage('Change Order'),
  jobReport: defineMessage('Job Report'),
};

export type DocumentKind = keyof typeof DOCUMENT_KIND_LABELS;

export const TOTAL_LABELS = {
  originalPrice: defineMessage('Original price'),
  authorizedChanges: defineMessage('Authorized changes'),
  pendingChanges: defineMessage('Changes to approve'),
  voidedChanges: defineMessage('Voided changes'),
  finalPrice: defineMessage('Final price'),
  paid: defineMessage('Payments received'),
  balanceDue: defineMessage('Balance due'),
  overpaid: defineMessage('Overpaid'),
};

export interface NamedTotal {
  name: keyof typeof TOTAL_LABELS;
  amountMinor: number;
}

/** What tells whether a job has changed since a PDF of it was printed. */
interface PrintedJob {
  id: string;
  authorizedMinor: number;
  /** The pending and authorized ones in a PDF of change orders. */
  changeOrderIds?: string[];
}

/** What the seal of a PDF says about its document, in no language. */
export interface DocumentSummary {
  kind: DocumentKind;
  /** The job's number, or those of the change orders: "1–3, 7". */
  number: string;
  businessName: string;
  clientName: string;
  /** The local date that the document prints. */
  date: IsoDate;
  currency: CurrencyCode;
  totals: NamedTotal[];
  /** A change order and a job report have it. */
  job?: PrintedJob;
  /** Only an issued certificate or work sign-off has it. */
  issue?: { certId: string; version: number; payloadHash: string };
}

export function summarizeParties(
  { businessName }: Business,
  { clientName, currency }: JobSnapshot,
): Pick<DocumentSummary, 'businessName' | 'clientName' | 'currency'> {
  return { businessName, clientName, currency };
}

export function summarizeJob({ job, changeOrders }: JobRecord): PrintedJob {
  return { id: job.id, authorizedMinor: sumAuthorizedMinor(changeOrders) };
}

export function formatTotalRow(
  { name, amountMinor }: NamedTotal,
  currency: CurrencyCode,
  locale: string,
): AmountRow {
  const t = getTranslator(locale);
  return { label: t(TOTAL_LABELS[name]), amount: formatMoney(amountMinor, currency, locale) };
}

export function formatTotalRows(
  totals: readonly NamedTotal[],
  currency: CurrencyCode,
  locale: string,
): AmountRow[] {
  return totals.map((total) => formatTotalRow(total, currency, locale));
}
