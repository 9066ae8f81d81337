import type { ReactNode } from 'react';

import { DraftLoadScreen } from '../../../common/drafts/DraftLoadScreen';
import { useStoredDraft } from '../../../common/drafts/useStoredDraft';
import { useJobRecord } from '../../../common/job/JobRecordContext';
import { useAppDispatch } from '../../../store/hooks';
import { useLocale } from '../../../ui/LocaleContext';
import { getEditDraftId } from '../changeOrderDrafts';
import { editChangeOrder } from '../changeOrderThunks';
import { EditNotice } from '../EditNotice';
import { type ChangeOrderProps, withChangeOrder } from '../withChangeOrder';
import { ChangeOrderForm } from './ChangeOrderForm';
import { type ChangeOrderFormInput, convertChangeOrderToInput } from './changeOrderFormInput';

function EditChangeOrder({ changeOrder }: ChangeOrderProps): ReactNode {
  const dispatch = useAppDispatch();
  const { job } = useJobRecord();
  const locale = useLocale();
  const draftId = getEditDraftId(job.id, changeOrder.id);
  const load = useStoredDraft<ChangeOrderFormInput>(draftId);
  const title = `Edit change order ${changeOrder.number}`;

  if (load.status !== 'loaded') return <DraftLoadScreen title={title} load={load} />;
  return (
    <ChangeOrderForm
      title={title}
      subtitle={load.value ? 'Continuing your draft' : undefined}
      draftId={draftId}
      initialInput={load.value ?? convertChangeOrderToInput(changeOrder, job.currency, locale)}
      notice={<EditNotice changeOrder={changeOrder} />}
      onSave={(id, input) => dispatch(editChangeOrder(job.id, id, input))}
    />
  );
}

export const EditChangeOrderScreen = withChangeOrder(EditChangeOrder);
