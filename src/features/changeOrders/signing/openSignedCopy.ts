import { router } from 'expo-router';
import { getSendUrl } from '../../../common/navigation/changeOrderUrls';
import type { ChangeOrder } from '../../../domain/changeOrder/changeOrder';

/** Replaces the current route, so that Back does not return to a finished step. */
export function openSignedCopy(jobId: string, changeOrders: readonly ChangeOrder[]): void {
  router.replace(
    getSendUrl(
      jobId,
      changeOrders.map(({ id }) => id),
    ),
  );
}
