import type { JobSnapshot } from '../job/job';
import type { CurrencyCode } from '../money/currency';
import type { PhotoSnapshot } from '../photo/photo';
import type { Business } from '../profile/profile';
import type { PayloadHeader } from '../seal';
import { type Language, replaceLanguage } from '../text/language';
import type { ChangeOrderCosts } from './changeOrderCosts';
import type { ChangeOrderTerms } from './changeOrderTerms';

/** One change order as the client reviews it. */
export interface ChangeOrderContent extends PayloadHeader<'changeOrder'> {
  jobId: string;
  changeOrderId: string;
  number: number;
  currency: CurrencyCode;
  terms: ChangeOrderTerms;
  costs: ChangeOrderCosts;
  photos: PhotoSnapshot[];
}

/** The parties and totals shown with the change orders that one signature covers. */
export interface ChangeOrderSummaryContent extends PayloadHeader<'changeOrderSummary'> {
  /** The language in which the client read all of it. Omitted for English. */
  language?: Language;
  business: Business;
  job: JobSnapshot;
  changeOrderNumbers: number[];
  /** The sum of the change orders that were already authorized. */
  earlierChangesMinor: number;
  thisChangeMinor: number;
  /** Null when the job has no original price. */
  newTotalMinor: number | null;
}

/** Everything that a client sees before signing one or several change orders. */
export interface ChangeOrderReview {
  summary: ChangeOrderSummaryContent;
  changeOrderContents: ChangeOrderContent[];
}

/** Lists the contents of `review` in the order of their hashes in a signature or a delivery. */
export function listReviewContents({
  summary,
  changeOrderContents,
}: ChangeOrderReview): (ChangeOrderSummaryContent | ChangeOrderContent)[] {
  return [summary, ...changeOrderContents];
}

/** Returns `locale` with the language in which the client read the review of `summary`. */
export function getReviewLocale(
  { language = 'en' }: ChangeOrderSummaryContent,
  locale: string,
): string {
  return replaceLanguage(locale, language);
}
