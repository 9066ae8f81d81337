import type { ReactNode } from 'react';
import { Button } from '../../../ui/Button';
import { ConfirmDialog } from '../../../ui/ConfirmDialog';
import { useTranslator } from '../../../ui/LocaleContext';
import type { SaveQueue } from './useSaveQueue';

interface FailedSaveDialogProps {
  saveQueue: SaveQueue;
  onCancel: () => void;
}

/** The only way to discard photos that could not be saved. */
export function FailedSaveDialog({ saveQueue, onCancel }: FailedSaveDialogProps): ReactNode {
  const t = useTranslator();
  return (
    <ConfirmDialog
      title={t(
        '{count, plural, one {Discard # unsaved photo?} other {Discard # unsaved photos?}}',
        { count: saveQueue.unsavedCount },
      )}
      message={saveQueue.errorMessage ?? ''}
      confirmLabel={t('Discard')}
      cancelLabel={t('Stay here')}
      onConfirm={saveQueue.discardFailedPhotos}
      onCancel={onCancel}
    >
      <Button variant="primary" label={t('Try again')} onPress={saveQueue.retrySave} />
    </ConfirmDialog>
  );
}
