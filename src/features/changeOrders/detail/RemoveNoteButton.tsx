import { type ReactNode, useState } from 'react';

import { ConfirmActionDialog } from '../../../common/async/ConfirmActionDialog';
import { useAsyncAction } from '../../../common/async/useAsyncAction';
import { useJobRecord } from '../../../common/job/JobRecordContext';
import { useAppDispatch } from '../../../store/hooks';
import { Button } from '../../../ui/Button';
import { saveApprovalNote } from '../changeOrderThunks';
import type { ChangeOrderProps } from '../withChangeOrder';

export function RemoveNoteButton({ changeOrder }: ChangeOrderProps): ReactNode {
  const dispatch = useAppDispatch();
  const { job } = useJobRecord();
  const [isConfirming, setIsConfirming] = useState(false);
  const removal = useAsyncAction(() => dispatch(saveApprovalNote(job.id, changeOrder.id, null)));

  return (
    <>
      <Button label="Remove note" onPress={() => setIsConfirming(true)} />
      {isConfirming && (
        <ConfirmActionDialog
          title="Remove this note?"
          message="The change order will no longer show who approved it, how or when."
          confirmLabel="Remove"
          action={removal}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
