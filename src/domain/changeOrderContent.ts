import type { ChangeOrder, ChangeOrderTerms } from './changeOrder';
import {
  calculateCosts,
  type ChangeOrderCosts,
  sumAuthorizedMinor,
  sumTotalsMinor,
} from './changeOrderCosts';
import type { CurrencyCode } from './currency';
import { createJobSnapshot, type JobSnapshot } from './job';
import { getById, type JobRecord } from './jobRecord';
import { createPhotoSnapshot, type PhotoSnapshot } from './photo';
import { type Business, createBusinessSnapshot, type Profile } from './profile';
import { createPayloadHeader, type PayloadHeader } from './seal';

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

/** The parties and totals shown with the items that one signature covers. */
export interface ChangeOrderSummaryContent extends PayloadHeader<'changeOrderSummary'> {
  business: Business;
  job: JobSnapshot;
  changeOrderNumbers: number[];
  /** The sum of the items that were already authorized. */
  earlierChangesMinor: number;
  thisChangeMinor: number;
  /** Null when the job has no original price. */
  newTotalMinor: number | null;
}

/** Everything that a client sees before signing one or several change orders. */
export interface ChangeOrderReview {
  summary: ChangeOrderSummaryContent;
  items: ChangeOrderContent[];
}

export function buildChangeOrderContent(
  record: JobRecord,
  changeOrder: ChangeOrder,
  keyFingerprint: string,
): ChangeOrderContent {
  return {
    ...createPayloadHeader('changeOrder', keyFingerprint),
    jobId: record.job.id,
    changeOrderId: changeOrder.id,
    number: changeOrder.number,
    currency: record.job.currency,
    terms: changeOrder.terms,
    costs: calculateCosts(changeOrder.terms, record.job.currency),
    photos: changeOrder.photoIds.map((id) => createPhotoSnapshot(getById(record.photos, id))),
  };
}

/** Builds the review of `pendingChangeOrders` from the current state of their job. */
export function buildChangeOrderReview(
  record: JobRecord,
  pendingChangeOrders: readonly ChangeOrder[],
  profile: Profile,
  keyFingerprint: string,
): ChangeOrderReview {
  const { originalPriceMinor } = record.job;
  const earlierChangesMinor = sumAuthorizedMinor(record.changeOrders);
  const thisChangeMinor = sumTotalsMinor(pendingChangeOrders);
  return {
    summary: {
      ...createPayloadHeader('changeOrderSummary', keyFingerprint),
      business: createBusinessSnapshot(profile),
      job: createJobSnapshot(record.job),
      changeOrderNumbers: pendingChangeOrders.map(({ number }) => number),
      earlierChangesMinor,
      thisChangeMinor,
      newTotalMinor:
        originalPriceMinor === null
          ? null
          : originalPriceMinor + earlierChangesMinor + thisChangeMinor,
    },
    items: pendingChangeOrders.map((changeOrder) =>
      buildChangeOrderContent(record, changeOrder, keyFingerprint),
    ),
  };
}
