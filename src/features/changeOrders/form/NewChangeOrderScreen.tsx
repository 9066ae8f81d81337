import { type ReactNode, useState } from 'react';

import { DraftLoadScreen } from '../../../common/drafts/DraftLoadScreen';
import { useJobRecord } from '../../../common/job/JobRecordContext';
import { useLocaleInfo } from '../../../common/locale/localeHooks';
import { useServices } from '../../../services/ServicesContext';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { selectSettings } from '../../../store/sessionSlice';
import { useTranslator } from '../../../ui/LocaleContext';
import {
  getNewChangeOrderDraftId,
  hasUnsavedInput,
  useStoredChangeOrderDraft,
} from '../changeOrderDrafts';
import { createChangeOrder } from '../changeOrderThunks';
import { ChangeOrderForm } from './ChangeOrderForm';
import { createEmptyChangeOrderInput } from './changeOrderFormInput';

/** Resumes the job's draft of a new change order, or starts an empty one. */
export function NewChangeOrderScreen(): ReactNode {
  const t = useTranslator();
  const dispatch = useAppDispatch();
  const { crypto } = useServices();
  const record = useJobRecord();
  const settings = useAppSelector(selectSettings);
  const { locale } = useLocaleInfo();
  const [newId] = useState(() => crypto.randomUUID());
  const { job } = record;
  const draftId = getNewChangeOrderDraftId(job.id);
  const load = useStoredChangeOrderDraft(draftId);
  const title = t('Unexpected item');

  if (load.status !== 'loaded') return <DraftLoadScreen title={title} load={load} />;
  const draft = load.value && hasUnsavedInput(record, load.value) ? load.value : null;
  return (
    <ChangeOrderForm
      title={title}
      subtitle={draft ? t('Continuing your draft') : undefined}
      draftId={draftId}
      initialInput={draft ?? createEmptyChangeOrderInput(newId, record, settings, locale)}
      onSave={(id, input) => dispatch(createChangeOrder(job.id, { ...input, id }))}
    />
  );
}
