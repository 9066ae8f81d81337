import type { AsyncValue } from '../../common/async/useAsyncValue';
import { type DraftPreview, useDraftPreview } from '../../common/drafts/useDraftPreview';
import { useStoredDraft } from '../../common/drafts/useStoredDraft';
import { listStoredPhotos } from '../../domain/changeOrder/changeOrderPhotos';
import type { JobRecord } from '../../domain/job/jobRecord';
import { hasVisibleCharacter } from '../../domain/text/typedText';
import type { DraftId } from '../../storage/drafts';
import { type ChangeOrderFormInput, hasPriceInput } from './form/changeOrderFormInput';
import {
  migrateChangeOrderDraft,
  type StoredChangeOrderDraft,
} from './form/migrateChangeOrderDraft';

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
  return (
    [draft.description, draft.scheduleDays, draft.paymentChange].some(hasVisibleCharacter) ||
    hasPriceInput(draft) ||
    listStoredPhotos(record, draft.photoIds).length > 0
  );
}

/** `useStoredDraft`, with the draft of any version converted to the current form. */
export function useStoredChangeOrderDraft(
  draftId: DraftId,
): AsyncValue<ChangeOrderFormInput | null> {
  const load = useStoredDraft<StoredChangeOrderDraft>(draftId);
  if (load.status !== 'loaded') return load;
  return { status: 'loaded', value: load.value && migrateChangeOrderDraft(load.value) };
}

/** `useDraftPreview`, with the draft of any version converted to the current form. */
export function useChangeOrderDraftPreview(draftId: DraftId): DraftPreview<ChangeOrderFormInput> {
  const preview = useDraftPreview<StoredChangeOrderDraft>(draftId);
  return { ...preview, values: preview.values && migrateChangeOrderDraft(preview.values) };
}
