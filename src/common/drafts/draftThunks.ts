import { deleteDraft, type DraftId, readDraft, writeDraft } from '../../storage/drafts';
import type { AppThunk } from '../../store/createAppStore';

/** Resolves null when there is no draft. The read is queued, so it follows every earlier write. */
export function loadDraft<Values>(draftId: DraftId): AppThunk<Promise<Values | null>> {
  return (_dispatch, _getState, { storage }) =>
    // A draft is authenticated under its id, so it holds the values that its own form wrote.
    storage.enqueueTask(() => readDraft(storage.unlocked, draftId) as Promise<Values | null>);
}

export function saveDraft(draftId: DraftId, values: unknown): AppThunk {
  return (_dispatch, _getState, { storage }) =>
    storage.enqueueTask(() => writeDraft(storage.unlocked, draftId, values));
}

export function discardDraft(draftId: DraftId): AppThunk {
  return (_dispatch, _getState, { storage }) =>
    storage.enqueueTask(() => deleteDraft(storage.unlocked, draftId));
}
