import { omit, sumBy } from 'es-toolkit';
import { getSentDate } from '../approval/delivery';
import { addAttachments, type SealedAttachment } from '../approval/sealedAttachment';
import { getById, type JobRecord } from '../job/jobRecord';
import { type ApprovalNote, type ChangeOrder, filterByIds, filterByStatus } from './changeOrder';
import { sumTotalsMinor } from './changeOrderCosts';
import { assertStatus, replaceChangeOrders } from './changeOrderTransitions';
import {
  assertJobCurrency,
  groupSentVersions,
  isEditedSince,
  type SentVersion,
} from './sentContent';

/** What the contractor enters about a yes that came without a signature. */
export type ApprovalDetails = Pick<ApprovalNote, 'approverName' | 'method' | 'approvedOn'>;

export interface ApprovalInput extends ApprovalDetails {
  /** The hash of the sent content that the user chose, by change order id. */
  chosenHashes?: Record<string, string>;
}

/** What a yes covers of one change order. */
export interface ApprovalScope extends Pick<ApprovalNote, 'contentHash' | 'totalMinor'> {
  changeOrder: ChangeOrder;
}

export interface PendingTotals {
  pendingCount: number;
  pendingMinor: number;
  /** Those of the pending change orders that have a noted approval. */
  approvedCount: number;
  /** At the approved amounts, which a later edit does not change. */
  approvedMinor: number;
}

/**
 * A yes covers the chosen version, else the last that was sent by `approvedOn`, else the first.
 * For a change order that was never sent, it covers the current terms.
 */
export function listApprovalScopes(
  record: JobRecord,
  changeOrders: readonly ChangeOrder[],
  { approvedOn, chosenHashes = {} }: Pick<ApprovalInput, 'approvedOn' | 'chosenHashes'>,
): ApprovalScope[] {
  const sentVersions = groupSentVersions(record);
  const isSentInTime = ({ delivery }: SentVersion): boolean => getSentDate(delivery) <= approvedOn;
  return changeOrders.map((changeOrder) => {
    const versions = sentVersions[changeOrder.id] ?? [];
    const version =
      versions.find(({ contentHash }) => contentHash === chosenHashes[changeOrder.id]) ??
      versions.findLast(isSentInTime) ??
      versions[0];
    return {
      changeOrder,
      contentHash: version?.contentHash ?? null,
      totalMinor: version?.content.costs.totalMinor ?? changeOrder.totalMinor,
    };
  });
}

/** Notes one yes on each of `changeOrderIds`. They stay pending. */
export function addApprovalNotes(
  record: JobRecord,
  changeOrderIds: readonly string[],
  input: ApprovalInput,
  attachments: readonly SealedAttachment[],
): JobRecord {
  const changeOrders = filterByIds(record.changeOrders, changeOrderIds);
  const details = omit(input, ['chosenHashes']);
  const notedChangeOrders = listApprovalScopes(record, changeOrders, input).map(
    ({ changeOrder, ...scope }) => {
      assertStatus(changeOrder, ['pending']);
      const sentContent = record.signedContents[scope.contentHash ?? ''];
      if (sentContent?.type === 'changeOrder') assertJobCurrency(record, sentContent);
      const earlierNote = changeOrder.approvalNote;
      // A corrected note keeps its screenshots. A yes to other content does not inherit them.
      const earlierIds =
        earlierNote?.contentHash === scope.contentHash ? earlierNote.attachmentIds : [];
      const attachmentIds = [...earlierIds, ...attachments.map(({ id }) => id)];
      return { ...changeOrder, approvalNote: { ...details, ...scope, attachmentIds } };
    },
  );
  return addAttachments(replaceChangeOrders(record, notedChangeOrders), attachments);
}

/** Its sealed screenshots stay in the record. */
export function removeApprovalNote(record: JobRecord, changeOrderId: string): JobRecord {
  const changeOrder = getById(record.changeOrders, changeOrderId);
  assertStatus(changeOrder, ['pending']);
  return replaceChangeOrders(record, [{ ...changeOrder, approvalNote: null }]);
}

/** Whether the terms of `changeOrder` differ from those that its note covers. */
export function isNoteOutdated({ signedContents }: JobRecord, changeOrder: ChangeOrder): boolean {
  const { approvalNote, totalMinor } = changeOrder;
  if (!approvalNote) return false;
  const content = signedContents[approvalNote.contentHash ?? ''];
  return content?.type === 'changeOrder'
    ? isEditedSince(changeOrder, content)
    : approvalNote.totalMinor !== totalMinor;
}

export function calculatePendingTotals(changeOrders: readonly ChangeOrder[]): PendingTotals {
  const pendingChangeOrders = filterByStatus(changeOrders, 'pending');
  const notes = pendingChangeOrders.flatMap(({ approvalNote }) => approvalNote ?? []);
  return {
    pendingCount: pendingChangeOrders.length,
    pendingMinor: sumTotalsMinor(pendingChangeOrders),
    approvedCount: notes.length,
    approvedMinor: sumBy(notes, ({ totalMinor }) => totalMinor),
  };
}
