import { type ReactNode, useState } from 'react';

import { useAsyncAction } from '../../../common/async/useAsyncAction';
import { DateField } from '../../../common/forms/DateField';
import { useServices } from '../../../services/ServicesContext';
import { getToday } from '../../../services/systemClock';
import { useAppDispatch } from '../../../store/hooks';
import { Button } from '../../../ui/Button';
import { Dialog } from '../../../ui/Dialog';
import { ErrorNotice } from '../../../ui/Notice';
import { markWorkComplete } from '../certificateThunks';

interface MarkCompleteDialogProps {
  jobId: string;
  onClose: () => void;
}

export function MarkCompleteDialog({ jobId, onClose }: MarkCompleteDialogProps): ReactNode {
  const dispatch = useAppDispatch();
  const { clock } = useServices();
  const [completedOn, setCompletedOn] = useState(() => getToday(clock));
  const saving = useAsyncAction(async () => {
    await dispatch(markWorkComplete(jobId, completedOn));
    onClose();
  });
  return (
    <Dialog title="When was the work finished?" onClose={onClose}>
      <DateField
        label="Completion date"
        hint="You can undo this until the certificate is issued."
        value={completedOn}
        onChange={setCompletedOn}
      />
      <ErrorNotice message={saving.errorMessage} />
      <Button
        variant="primary"
        label="Mark complete"
        isPending={saving.isPending}
        onPress={saving.runAction}
      />
      <Button variant="tertiary" label="Cancel" isDisabled={saving.isPending} onPress={onClose} />
    </Dialog>
  );
}
