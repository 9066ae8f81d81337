import type { ReactNode } from 'react';
import type { ClockConflict } from '../../domain/signature/clockConflict';
import { Button } from '../../ui/Button';
import { Dialog } from '../../ui/Dialog';
import { useTranslator } from '../../ui/LocaleContext';
import { Text } from '../../ui/Text';
import { useClockMessage } from './useClockMessage';

interface ClockDialogProps {
  conflict: ClockConflict;
  onConfirm: () => void;
  onClose: () => void;
}

export function ClockDialog({ conflict, onConfirm, onClose }: ClockDialogProps): ReactNode {
  const t = useTranslator();
  const message = useClockMessage(conflict);
  return (
    <Dialog title={t("Is this phone's clock right?")} onClose={onClose}>
      <Text>{message}</Text>
      <Button label={t('The clock is right')} onPress={onConfirm} />
      <Button variant="tertiary" label={t('Cancel')} onPress={onClose} />
    </Dialog>
  );
}
