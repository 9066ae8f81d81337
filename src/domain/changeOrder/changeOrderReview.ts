import { createJobSnapshot } from '../job/job';
import { getById, type JobRecord } from '../job/jobRecord';
import { createPhotoSnapshot } from '../photo/photo';
import { createBusinessSnapshot, type Profile } from '../profile/profile';
import { createPayloadHeader } from '../seal';
import type { ChangeOrder } from './changeOrder';
import type { ChangeOrderContent, ChangeOrderReview } from './changeOrderContent';
import { calculateCosts, sumAuthorizedMinor, sumTotalsMinor } from './changeOrderCosts';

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
  const { originalPriceMinor, clientLanguage } = record.job;
  const earlierChangesMinor = sumAuthorizedMinor(record.changeOrders);
  const thisChangeMinor = sumTotalsMinor(pendingChangeOrders);
  return {
    summary: {
      ...createPayloadHeader('changeOrderSummary', keyFingerprint),
      ...(clientLanguage !== 'en' && { language: clientLanguage }),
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
    changeOrderContents: pendingChangeOrders.map((changeOrder) =>
      buildChangeOrderContent(record, changeOrder, keyFingerprint),
    ),
  };
}

/** Returns the signed or sent review that `contentHashes` names. Null when they name other content. */
export function findStoredReview(
  { signedContents }: JobRecord,
  contentHashes: readonly string[],
): ChangeOrderReview | null {
  const contents = contentHashes.map((hash) => signedContents[hash]);
  const summary = contents.find((content) => content?.type === 'changeOrderSummary');
  const changeOrderContents = contents.filter((content) => content?.type === 'changeOrder');
  return summary ? { summary, changeOrderContents } : null;
}
