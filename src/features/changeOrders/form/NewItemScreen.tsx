import { type ReactNode, useState } from 'react';

import { DraftLoadScreen } from '../../../common/drafts/DraftLoadScreen';
import { useStoredDraft } from '../../../common/drafts/useStoredDraft';
import { useJobRecord } from '../../../common/job/JobRecordContext';
import { useLocale } from '../../../common/locale/localeHooks';
import { useServices } from '../../../services/ServicesContext';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { selectProfile } from '../../../store/sessionSlice';
import { createChangeOrder } from '../changeOrderThunks';
import { getNewItemDraftId, isUnfinishedItem } from '../itemDrafts';
import { ItemForm } from './ItemForm';
import { createEmptyItemInput, type ItemFormInput } from './itemFormInput';

const TITLE = 'Unexpected item';

/** Resumes the job's unfinished item, or starts an empty one. */
export function NewItemScreen(): ReactNode {
  const dispatch = useAppDispatch();
  const { crypto } = useServices();
  const record = useJobRecord();
  const profile = useAppSelector(selectProfile);
  const locale = useLocale();
  const [newId] = useState(() => crypto.randomUUID());
  const { job } = record;
  const draftId = getNewItemDraftId(job.id);
  const load = useStoredDraft<ItemFormInput>(draftId);

  if (load.status !== 'loaded') return <DraftLoadScreen title={TITLE} load={load} />;
  const draft = load.value && isUnfinishedItem(record, load.value) ? load.value : null;
  return (
    <ItemForm
      title={TITLE}
      subtitle={draft ? 'Continuing your draft' : undefined}
      draftId={draftId}
      initialInput={draft ?? createEmptyItemInput(newId, record, profile, locale)}
      onSave={(id, input) => dispatch(createChangeOrder(job.id, { ...input, id }))}
    />
  );
}
