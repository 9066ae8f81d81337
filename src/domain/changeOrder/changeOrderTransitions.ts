import { isEqual } from 'es-toolkit';
import { UserFacingError } from '../errors';
import { getById, type JobRecord } from '../job/jobRecord';
import { indexById } from '../job/recordEntries';
import { translateMessage } from '../text/appTranslation';
import { defineMessage } from '../text/translation';
import type { Cancellation, ChangeOrder, ChangeOrderStatus } from './changeOrder';

export const VOID_REASON_MESSAGE = defineMessage('Enter the reason for voiding this change order.');

export type CancelledStatus = Extract<ChangeOrderStatus, 'declined' | 'voided'>;

/** The fields that the change order form sets. */
export type ChangeOrderEdit = Pick<ChangeOrder, 'terms' | 'photoIds' | 'totalMinor'>;

export type NewChangeOrder = ChangeOrderEdit & Pick<ChangeOrder, 'id' | 'createdAt'>;

const STATUSES_BEFORE_CANCELLATION: Record<CancelledStatus, ChangeOrderStatus[]> = {
  declined: ['pending'],
  voided: ['pending', 'authorized'],
};

export function assertStatus(
  { id, number, status }: ChangeOrder,
  allowedStatuses: readonly ChangeOrderStatus[],
): void {
  if (allowedStatuses.includes(status)) return;
  throw new UserFacingError(
    `Change order ${id} must be ${allowedStatuses.join(' or ')}, received ${status}`,
    {
      userMessage: translateMessage(
        'Change order {number} is already {status, select, authorized {authorized} declined {declined} other {voided}}, so this was not saved.',
        { number, status },
      ),
    },
  );
}

/** Adds a pending change order, numbered after the highest. An `id` that is stored already is refused. */
export function addChangeOrder(record: JobRecord, fields: NewChangeOrder): JobRecord {
  const { changeOrders } = record;
  if (changeOrders.some(({ id }) => id === fields.id)) {
    throw new UserFacingError(`Change order ${fields.id} is already stored`, {
      userMessage: translateMessage(
        'This change order is already saved. Find it on the Unexpected tab.',
      ),
    });
  }
  const changeOrder: ChangeOrder = {
    ...fields,
    number: Math.max(0, ...changeOrders.map(({ number }) => number)) + 1,
    status: 'pending',
    signatureId: null,
    contractorSignatureId: null,
    approvalNote: null,
    cancellation: null,
  };
  return { ...record, changeOrders: [...changeOrders, changeOrder] };
}

/** Returns a copy of `record` in which each of `replacements` takes the index of the one with its id. */
export function replaceChangeOrders(
  record: JobRecord,
  replacements: readonly ChangeOrder[],
): JobRecord {
  const replacementsById = indexById(replacements);
  return {
    ...record,
    changeOrders: record.changeOrders.map(
      (changeOrder) => replacementsById.get(changeOrder.id) ?? changeOrder,
    ),
  };
}

/** A note that is bound to no sent content covers only the terms that it was written for. */
export function isNoteRemovedByEdit({ approvalNote }: ChangeOrder): boolean {
  return approvalNote?.contentHash === null;
}

/** Edits a pending change order. */
export function applyEdit(
  record: JobRecord,
  changeOrderId: string,
  edit: ChangeOrderEdit,
): JobRecord {
  const changeOrder = getById(record.changeOrders, changeOrderId);
  assertStatus(changeOrder, ['pending']);
  const isNoteRemoved = isNoteRemovedByEdit(changeOrder) && !isEqual(edit.terms, changeOrder.terms);
  const approvalNote = isNoteRemoved ? null : changeOrder.approvalNote;
  return replaceChangeOrders(record, [{ ...changeOrder, ...edit, approvalNote }]);
}

/** Declines or voids a change order permanently. Its terms and signatures stay on record. */
export function applyCancellation(
  record: JobRecord,
  changeOrderId: string,
  status: CancelledStatus,
  cancellation: Cancellation,
): JobRecord {
  const changeOrder = getById(record.changeOrders, changeOrderId);
  assertStatus(changeOrder, STATUSES_BEFORE_CANCELLATION[status]);
  if (status === 'voided' && cancellation.reason.trim() === '') {
    throw new UserFacingError(
      `cancellation.reason is required to void change order ${changeOrderId}`,
      {
        userMessage: translateMessage(VOID_REASON_MESSAGE),
      },
    );
  }
  return replaceChangeOrders(record, [{ ...changeOrder, status, cancellation }]);
}
