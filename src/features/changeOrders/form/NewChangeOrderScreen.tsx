import { type ReactNode, useState } from 'react';

import { DraftLoadScreen } from '../../../common/drafts/DraftLoadScreen';
import { useStoredDraft } from '../../../common/drafts/useStoredDraft';
import { useJobRecord } from '../../../common/job/JobRecordContext';
import { useServices } from '../../../services/ServicesContext';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { selectProfile } from '../../../store/sessionSlice';
import { useLocale } from '../../../ui/LocaleContext';
import { getNewChangeOrderDraftId, hasUnsavedInput } from '../changeOrderDrafts';
import { createChangeOrder } from '../changeOrderThunks';
import { ChangeOrderForm } from './ChangeOrderForm';
import { type ChangeOrderFormInput, createEmptyChangeOrderInput } from './changeOrderFormInput';

const TITLE = 'Unexpected item';

/** Resumes the job's unfinished change order, or starts an empty one. */
export function NewChangeOrderScreen(): ReactNode {
  const dispatch = useAppDispatch();
  const { crypto } = useServices();
  const record = useJobRecord();
  const profile = useAppSelector(selectProfile);
  const locale = useLocale();
  const [newId] = useState(() => crypto.randomUUID());
  const { job } = record;
  const draftId = getNewChangeOrderDraftId(job.id);
  const load = useStoredDraft<ChangeOrderFormInput>(draftId);

  if (load.status !== 'loaded') return <DraftLoadScreen title={TITLE} load={load} />;
  const draft = load.value && hasUnsavedInput(record, load.value) ? load.value : null;
  return (
    <ChangeOrderForm
      title={TITLE}
      subtitle={draft ? 'Continuing your draft' : undefined}
      draftId={draftId}
      initialInput={draft ?? createEmptyChangeOrderInput(newId, record, profile, locale)}
      onSave={(id, input) => dispatch(createChangeOrder(job.id, { ...input, id }))}
    />
  );
}
