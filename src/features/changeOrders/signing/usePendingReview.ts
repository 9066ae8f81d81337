import { useJobRecord } from '../../../common/job/JobRecordContext';
import { filterByStatus } from '../../../domain/changeOrder/changeOrder';
import type { ChangeOrderReview } from '../../../domain/changeOrder/changeOrderContent';
import { buildChangeOrderReview } from '../../../domain/changeOrder/changeOrderReview';
import { useAppSelector } from '../../../store/hooks';
import { selectKeyFingerprint, selectProfile } from '../../../store/sessionSlice';

/** Returns the current review of `changeOrderIds`, or null unless each names a pending change order. */
export function usePendingReview(changeOrderIds: ReadonlySet<string>): ChangeOrderReview | null {
  const record = useJobRecord();
  const profile = useAppSelector(selectProfile);
  const keyFingerprint = useAppSelector(selectKeyFingerprint);
  const changeOrders = filterByStatus(record.changeOrders, 'pending').filter(({ id }) =>
    changeOrderIds.has(id),
  );
  if (changeOrders.length === 0 || changeOrders.length < changeOrderIds.size) return null;
  return buildChangeOrderReview(record, changeOrders, profile, keyFingerprint);
}
