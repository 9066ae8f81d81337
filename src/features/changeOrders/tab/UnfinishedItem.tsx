import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { useDraftPreview } from '../../../common/drafts/useDraftPreview';
import { useJobRecord } from '../../../common/job/JobRecordContext';
import { getNewItemUrl } from '../../../common/navigation/changeOrderUrls';
import { Notice } from '../../../ui/Notice';
import type { ItemFormInput } from '../form/itemFormInput';
import { ItemDraftCard } from '../ItemDraftCard';
import { getNewItemDraftId, isUnfinishedItem } from '../itemDrafts';

/** The job's draft of a new item, if it has one. */
export function UnfinishedItem(): ReactNode {
  const record = useJobRecord();
  const draftId = getNewItemDraftId(record.job.id);
  const { values, hasReadFailed, reloadDraft } = useDraftPreview<ItemFormInput>(draftId);

  if (hasReadFailed) {
    return <Notice tone="danger" message="Drafts could not be read. Tap + UNEXPECTED to retry." />;
  }
  if (!values || !isUnfinishedItem(record, values)) return null;
  return (
    <ItemDraftCard
      title="Draft"
      draftId={draftId}
      draft={values}
      onResume={() => router.navigate(getNewItemUrl(record.job.id))}
      onDiscarded={reloadDraft}
    />
  );
}
