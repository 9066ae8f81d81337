import { type ReactNode, useState } from 'react';
import { useAsyncAction } from '../../common/async/useAsyncAction';
import type { BackupDestination } from '../../domain/backup/backupSet';
import { useServices } from '../../services/ServicesContext';
import { useAppDispatch } from '../../store/hooks';
import { Button } from '../../ui/Button';
import { Dialog } from '../../ui/Dialog';
import { useTranslator } from '../../ui/LocaleContext';
import { ErrorNotice } from '../../ui/Notice';
import { pickDestination, setDestination } from './backupThunks';
import { DestinationOptions } from './DestinationOptions';

interface DestinationDialogProps {
  initialType: BackupDestination['type'];
  onChanged: () => void;
  onCancel: () => void;
}

export function DestinationDialog({
  initialType,
  onChanged,
  onCancel,
}: DestinationDialogProps): ReactNode {
  const t = useTranslator();
  const dispatch = useAppDispatch();
  const { filePicker } = useServices();
  const [type, setType] = useState(initialType);
  const change = useAsyncAction(async () => {
    const destination = await pickDestination(filePicker, type);
    if (!destination) return;
    await dispatch(setDestination(destination));
    onChanged();
  }, t('That folder could not be used. Choose another one.'));
  return (
    <Dialog title={t('Save to')} onClose={onCancel}>
      <DestinationOptions value={type} onChange={setType} />
      <ErrorNotice message={change.errorMessage} />
      <Button
        variant="primary"
        label={t('Continue')}
        isPending={change.isPending}
        onPress={change.runAction}
      />
      <Button variant="tertiary" label={t('Cancel')} onPress={onCancel} />
    </Dialog>
  );
}
