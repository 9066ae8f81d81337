import { type ReactNode, useState } from 'react';

import { useAsyncAction } from '../../../common/async/useAsyncAction';
import { DateField } from '../../../common/forms/DateField';
import { useServices } from '../../../services/ServicesContext';
import { getToday } from '../../../services/systemClock';
import { useAppDispatch } from '../../../store/hooks';
import { Button } from '../../../ui/Button';
import { Dialog } from '../../../ui/Dialog';
import { useTranslator } from '../../../ui/LocaleContext';
import { ErrorNotice } from '../../../ui/Notice';
import { markWorkComplete } from '../certificateThunks';

interface MarkCompleteDialogProps {
  jobId: string;
  onClose: () => void;
}

export function MarkCompleteDialog({ jobId, onClose }: MarkCompleteDialogProps): ReactNode {
  const dispatch = useAppDispatch();
  const t = useTranslator();
  const { clock } = useServices();
  const [completedOn, setCompletedOn] = useState(() => getToday(clock));
  const saving = useAsyncAction(async () => {
    await dispatch(markWorkComplete(jobId, completedOn));
    onClose();
  });
  return (
    <Dialog title={t('When was the work finished?')} onClose={onClose}>
      <DateField
        label={t('Completion date')}
        hint={t('You can undo this until the certificate is issued.')}
        value={completedOn}
        onChange={setCompletedOn}
      />
      <ErrorNotice message={saving.errorMessage} />
      <Button
        variant="primary"
        label={t('Mark complete')}
        isPending={saving.isPending}
        onPress={saving.runAction}
      />
      <Button
        variant="tertiary"
        label={t('Cancel')}
        isDisabled={saving.isPending}
        onPress={onClose}
      />
    </Dialog>
  );
}
