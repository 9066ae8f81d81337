import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { useDraftPreview } from '../../../common/drafts/useDraftPreview';
import { useJobRecord } from '../../../common/job/JobRecordContext';
import { getItemUrl } from '../../../common/navigation/changeOrderUrls';
import { Notice } from '../../../ui/Notice';
import type { ItemFormInput } from '../form/itemFormInput';
import { ItemDraftCard } from '../ItemDraftCard';
import { getEditDraftId } from '../itemDrafts';
import type { ChangeOrderProps } from '../withChangeOrder';

/** The draft of edits to a pending item, if it has one. */
export function UnsavedEdits({ changeOrder }: ChangeOrderProps): ReactNode {
  const { job } = useJobRecord();
  const draftId = getEditDraftId(job.id, changeOrder.id);
  const { values, hasReadFailed, reloadDraft } = useDraftPreview<ItemFormInput>(draftId);

  if (hasReadFailed) {
    return <Notice tone="danger" message="Drafts could not be read. Tap Edit to retry." />;
  }
  if (!values) return null;
  return (
    <ItemDraftCard
      title="Unsaved edits"
      draftId={draftId}
      draft={values}
      onResume={() => router.navigate(getItemUrl(job.id, changeOrder.id, 'edit'))}
      onDiscarded={reloadDraft}
    />
  );
}
