import type { ReactNode } from 'react';

import { ConfirmActionButton } from '../../../common/async/ConfirmActionButton';
import { useJobRecord } from '../../../common/job/JobRecordContext';
import { useAppDispatch } from '../../../store/hooks';
import { useTranslator } from '../../../ui/LocaleContext';
import { deleteApprovalNote } from '../remote/remoteApprovalThunks';
import type { ChangeOrderProps } from '../withChangeOrder';

export function RemoveNoteButton({ changeOrder }: ChangeOrderProps): ReactNode {
  const dispatch = useAppDispatch();
  const t = useTranslator();
  const { job } = useJobRecord();

  return (
    <ConfirmActionButton
      label={t('Remove note')}
      title={t('Remove this note?')}
      message={t(
        'The change order will no longer show who approved it, how or when. A sealed screenshot stays in the evidence ZIP.',
      )}
      confirmLabel={t('Remove')}
      onConfirm={() => dispatch(deleteApprovalNote(job.id, changeOrder.id))}
    />
  );
}
