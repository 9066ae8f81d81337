import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { useJobRecord } from '../../../common/job/JobRecordContext';
import { getNewChangeOrderUrl } from '../../../common/navigation/changeOrderUrls';
import { useTranslator } from '../../../ui/LocaleContext';
import { Notice } from '../../../ui/Notice';
import { ChangeOrderDraftCard } from '../ChangeOrderDraftCard';
import {
  getNewChangeOrderDraftId,
  hasUnsavedInput,
  useChangeOrderDraftPreview,
} from '../changeOrderDrafts';

/** The job's draft of a new change order, if it has one. */
export function NewChangeOrderDraft(): ReactNode {
  const t = useTranslator();
  const record = useJobRecord();
  const draftId = getNewChangeOrderDraftId(record.job.id);
  const { values, hasReadFailed, reloadDraft } = useChangeOrderDraftPreview(draftId);

  if (hasReadFailed) {
    return (
      <Notice tone="danger" message={t('Drafts could not be read. Tap + UNEXPECTED to retry.')} />
    );
  }
  if (!values || !hasUnsavedInput(record, values)) return null;
  return (
    <ChangeOrderDraftCard
      title={t('Draft')}
      draftId={draftId}
      draft={values}
      onResume={() => router.navigate(getNewChangeOrderUrl(record.job.id))}
      onDiscarded={reloadDraft}
    />
  );
}
