import { useJobRecord } from '../../../common/job/JobRecordContext';
import { filterByStatus } from '../../../domain/changeOrder/changeOrder';
import type { ChangeOrderReview } from '../../../domain/changeOrder/changeOrderContent';
import { buildChangeOrderReview } from '../../../domain/changeOrder/changeOrderReview';
import { useAppSelector } from '../../../store/hooks';
import { selectKeyFingerprint, selectProfile } from '../../../store/sessionSlice';

/** Returns the current review of `changeOrderIds`, or null unless each names a pending item. */
export function usePendingReview(changeOrderIds: ReadonlySet<string>): ChangeOrderReview | null {
  const record = useJobRecord();
  const profile = useAppSelector(selectProfile);
  const keyFingerprint = useAppSelector(selectKeyFingerprint);
  const items = filterByStatus(record.changeOrders, 'pending').filter(({ id }) =>
    changeOrderIds.has(id),
  );
  if (items.length === 0 || items.length < changeOrderIds.size) return null;
  return buildChangeOrderReview(record, items, profile, keyFingerprint);
}
