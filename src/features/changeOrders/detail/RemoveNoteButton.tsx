import { type ReactNode, useState } from 'react';

import { useAppDispatch } from '../../../store/hooks';
import { Button } from '../../../ui/Button';
import { ConfirmDialog } from '../../../ui/ConfirmDialog';
import { useAsyncAction } from '../../async/useAsyncAction';
import { useJobRecord } from '../../jobs/JobRecordContext';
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
        <ConfirmDialog
          title="Remove this note?"
          message="The change order will no longer show who approved it, how or when."
          confirmLabel="Remove"
          onConfirm={removal.runAction}
          onCancel={() => setIsConfirming(false)}
          isPending={removal.isPending}
          errorMessage={removal.errorMessage}
        />
      )}
    </>
  );
}
