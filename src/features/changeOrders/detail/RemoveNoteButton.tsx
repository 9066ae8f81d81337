import { type ReactNode, useState } from 'react';

import { ConfirmActionDialog } from '../../../common/async/ConfirmActionDialog';
import { useAsyncAction } from '../../../common/async/useAsyncAction';
import { useJobRecord } from '../../../common/job/JobRecordContext';
import { useAppDispatch } from '../../../store/hooks';
import { Button } from '../../../ui/Button';
import { useTranslator } from '../../../ui/LocaleContext';
import { deleteApprovalNote } from '../remote/remoteApprovalThunks';
import type { ChangeOrderProps } from '../withChangeOrder';

export function RemoveNoteButton({ changeOrder }: ChangeOrderProps): ReactNode {
  const dispatch = useAppDispatch();
  const t = useTranslator();
  const { job } = useJobRecord();
  const [isConfirming, setIsConfirming] = useState(false);
  const removal = useAsyncAction(() => dispatch(deleteApprovalNote(job.id, changeOrder.id)));

  return (
    <>
      <Button label={t('Remove note')} onPress={() => setIsConfirming(true)} />
      {isConfirming && (
        <ConfirmActionDialog
          title={t('Remove this note?')}
          message={t(
            'The change order will no longer show who approved it, how or when. A sealed screenshot stays in the evidence ZIP.',
          )}
          confirmLabel={t('Remove')}
          action={removal}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
