import type { ReactNode } from 'react';

import { DraftLoadScreen } from '../../../common/drafts/DraftLoadScreen';
import { useJobRecord } from '../../../common/job/JobRecordContext';
import { useLocaleInfo } from '../../../common/locale/localeHooks';
import { useAppDispatch } from '../../../store/hooks';
import { useTranslator } from '../../../ui/LocaleContext';
import { getEditDraftId, useStoredChangeOrderDraft } from '../changeOrderDrafts';
import { editChangeOrder } from '../changeOrderThunks';
import { EditNotice } from '../EditNotice';
import { type ChangeOrderProps, withChangeOrder } from '../withChangeOrder';
import { ChangeOrderForm } from './ChangeOrderForm';
import { convertChangeOrderToInput } from './changeOrderFormInput';

function EditChangeOrder({ changeOrder }: ChangeOrderProps): ReactNode {
  const t = useTranslator();
  const dispatch = useAppDispatch();
  const { job } = useJobRecord();
  const { locale } = useLocaleInfo();
  const draftId = getEditDraftId(job.id, changeOrder.id);
  const load = useStoredChangeOrderDraft(draftId);
  const title = t('Edit change order {number}', { number: changeOrder.number });

  if (load.status !== 'loaded') return <DraftLoadScreen title={title} load={load} />;
  return (
    <ChangeOrderForm
      title={title}
      subtitle={load.value ? t('Continuing your draft') : undefined}
      draftId={draftId}
      initialInput={load.value ?? convertChangeOrderToInput(changeOrder, job.currency, locale)}
      notice={<EditNotice changeOrder={changeOrder} />}
      onSave={(id, input) => dispatch(editChangeOrder(job.id, id, input))}
    />
  );
}

export const EditChangeOrderScreen = withChangeOrder(EditChangeOrder);
