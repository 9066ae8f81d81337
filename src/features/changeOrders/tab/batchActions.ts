import { difference } from 'es-toolkit';
import { type Href, router } from 'expo-router';

import {
  getApprovalNoteUrl,
  getSendUrl,
  getSignUrl,
} from '../../../common/navigation/changeOrderUrls';
import { getJobUrl, type JobSubpath } from '../../../common/navigation/routes';
import { isNoteOutdated } from '../../../domain/changeOrder/approvalNotes';
import { type ChangeOrderStatus, filterByStatus } from '../../../domain/changeOrder/changeOrder';
import { groupSentVersions } from '../../../domain/changeOrder/sentContent';
import type { JobRecord } from '../../../domain/job/jobRecord';
import { defineMessage, type Message } from '../../../domain/text/translation';

/** An operation on one or more selected change orders. */
export interface BatchAction {
  title: Message;
  /** Takes `count`. */
  confirmLabel: Message<'count'>;
  /** The status of the change orders that it applies to. */
  status: ChangeOrderStatus;
  /** The route at which the change orders are chosen. */
  selectionPath: JobSubpath;
  getUrl: (jobId: string, changeOrderIds: readonly string[]) => Href;
  /** Lists the ids that start unselected. By default none does. */
  listUnselectedIds?: (record: JobRecord) => string[];
}

const SEND_LABEL: Message<'count'> = defineMessage(
  'Send {count, plural, one {# change order} other {# change orders}}',
);

export const SIGN_ACTION: BatchAction = {
  title: defineMessage('Get signature'),
  confirmLabel: defineMessage('Sign {count, plural, one {# change order} other {# change orders}}'),
  status: 'pending',
  selectionPath: 'change-orders/select/sign',
  getUrl: getSignUrl,
};

export const SEND_PENDING_ACTION: BatchAction = {
  title: defineMessage('Send for approval'),
  confirmLabel: SEND_LABEL,
  status: 'pending',
  selectionPath: 'change-orders/select/send-pending',
  getUrl: getSendUrl,
};

export const SEND_SIGNED_ACTION: BatchAction = {
  title: defineMessage('Send signed copy'),
  confirmLabel: SEND_LABEL,
  status: 'authorized',
  selectionPath: 'change-orders/select/send-signed',
  getUrl: getSendUrl,
};

/** A yes most likely answers the change orders that were sent and have no yes yet. */
function listUnsentOrNotedIds(record: JobRecord): string[] {
  const sentVersions = groupSentVersions(record);
  const pendingChangeOrders = filterByStatus(record.changeOrders, 'pending');
  const unnotedChangeOrders = pendingChangeOrders.filter(
    (changeOrder) => !changeOrder.approvalNote || isNoteOutdated(record, changeOrder),
  );
  const sentChangeOrders = unnotedChangeOrders.filter(({ id }) => sentVersions[id]);
  const selectedChangeOrders = sentChangeOrders.length > 0 ? sentChangeOrders : unnotedChangeOrders;
  return difference(pendingChangeOrders, selectedChangeOrders).map(({ id }) => id);
}

export const NOTE_APPROVAL_ACTION: BatchAction = {
  title: defineMessage('Note an approval'),
  confirmLabel: defineMessage(
    'Note a yes for {count, plural, one {# change order} other {# change orders}}',
  ),
  status: 'pending',
  selectionPath: 'change-orders/select/approval',
  getUrl: getApprovalNoteUrl,
  listUnselectedIds: listUnsentOrNotedIds,
};

/** Opens the selection of `action`, or skips it when only one change order qualifies. */
export function startBatchAction({ job, changeOrders }: JobRecord, action: BatchAction): void {
  const ids = filterByStatus(changeOrders, action.status).map(({ id }) => id);
  router.navigate(
    ids.length === 1 ? action.getUrl(job.id, ids) : getJobUrl(job.id, action.selectionPath),
  );
}
