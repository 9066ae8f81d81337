import { listStoredPhotos } from '../../domain/changeOrder/changeOrderPhotos';
import type { JobRecord } from '../../domain/job/jobRecord';
import type { DraftId } from '../../storage/drafts';
import type { ChangeOrderFormInput } from './form/changeOrderFormInput';

/** A job has one draft of a new or duplicated change order. */
export function getNewChangeOrderDraftId(jobId: string): DraftId {
  return { jobId, formName: 'change-orders/new' };
}

/** Each change order has its own draft of edits. */
export function getEditDraftId(jobId: string, changeOrderId: string): DraftId {
  return { jobId, formName: `change-orders/${changeOrderId}` };
}

/** False for a draft of prefilled values only, and for one that outlived the save of its change order. */
export function hasUnsavedInput(record: JobRecord, draft: ChangeOrderFormInput): boolean {
  if (record.changeOrders.some(({ id }) => id === draft.id)) return false;
  const typedTexts = [
    draft.description,
    draft.laborHours,
    ...draft.materials.flatMap(({ name, qty, unitCostMinor }) => [name, qty, unitCostMinor]),
    draft.scheduleDays,
    draft.paymentChange,
  ];
  return (
    typedTexts.some((text) => text.trim() !== '') ||
    listStoredPhotos(record, draft.photoIds).length > 0
  );
}
