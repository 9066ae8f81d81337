import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { useJobRecord } from '../../../common/job/JobRecordContext';
import { getChangeOrderUrl } from '../../../common/navigation/changeOrderUrls';
import { useTranslator } from '../../../ui/LocaleContext';
import { Notice } from '../../../ui/Notice';
import { ChangeOrderDraftCard } from '../ChangeOrderDraftCard';
import { getEditDraftId, useChangeOrderDraftPreview } from '../changeOrderDrafts';
import type { ChangeOrderProps } from '../withChangeOrder';

/** The draft of edits to a pending change order, if it has one. */
export function UnsavedEdits({ changeOrder }: ChangeOrderProps): ReactNode {
  const t = useTranslator();
  const { job } = useJobRecord();
  const draftId = getEditDraftId(job.id, changeOrder.id);
  const { values, hasReadFailed, reloadDraft } = useChangeOrderDraftPreview(draftId);

  if (hasReadFailed) {
    return <Notice tone="danger" message={t('Drafts could not be read. Tap Edit to retry.')} />;
  }
  if (!values) return null;
  return (
    <ChangeOrderDraftCard
      title={t('Unsaved edits')}
      draftId={draftId}
      draft={values}
      onResume={() => router.navigate(getChangeOrderUrl(job.id, changeOrder.id, 'edit'))}
      onDiscarded={reloadDraft}
    />
  );
}
