import { router } from 'expo-router';
import { getSendUrl } from '../../../common/navigation/changeOrderUrls';
import type { SignedReview } from '../../../domain/changeOrder/signedReview';

/** Replaces the current route, so that Back does not return to a finished step. */
export function openSignedCopy({ review, changeOrders }: SignedReview): void {
  const changeOrderIds = changeOrders.map(({ id }) => id);
  router.replace(getSendUrl(review.summary.job.id, changeOrderIds));
}
