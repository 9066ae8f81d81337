import { type Href, router } from 'expo-router';

import { getSendUrl, getSignUrl } from '../../../common/navigation/changeOrderUrls';
import { getJobUrl, type JobSubpath } from '../../../common/navigation/routes';
import { type ChangeOrderStatus, filterByStatus } from '../../../domain/changeOrder/changeOrder';
import type { JobRecord } from '../../../domain/job/jobRecord';

/** An operation on one or more selected change orders. */
export interface BatchAction {
  title: string;
  verb: string;
  /** The status of the change orders that it applies to. */
  status: ChangeOrderStatus;
  /** The route at which the change orders are chosen. */
  selectionPath: JobSubpath;
  getUrl: (jobId: string, changeOrderIds: readonly string[]) => Href;
}

export const SIGN_ACTION: BatchAction = {
  title: 'Get signature',
  verb: 'Sign',
  status: 'pending',
  selectionPath: 'change-orders/select/sign',
  getUrl: getSignUrl,
};

export const SEND_PENDING_ACTION: BatchAction = {
  title: 'Send for approval',
  verb: 'Send',
  status: 'pending',
  selectionPath: 'change-orders/select/send-pending',
  getUrl: getSendUrl,
};

export const SEND_SIGNED_ACTION: BatchAction = {
  title: 'Send signed copy',
  verb: 'Send',
  status: 'authorized',
  selectionPath: 'change-orders/select/send-signed',
  getUrl: getSendUrl,
};

/** Opens the selection of `action`, or skips it when only one change order qualifies. */
export function startBatchAction({ job, changeOrders }: JobRecord, action: BatchAction): void {
  const ids = filterByStatus(changeOrders, action.status).map(({ id }) => id);
  router.navigate(
    ids.length === 1 ? action.getUrl(job.id, ids) : getJobUrl(job.id, action.selectionPath),
  );
}
